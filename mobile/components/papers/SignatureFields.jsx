import { useTranslation } from "../../src/locales/useTranslation";
import { SwitchField, TextField } from "../form";
import { Panel } from "../ui";

export default function SignatureFields({ form }) {
	const { t } = useTranslation();
	const field = (name) => ({ form, name, label: t(`papers.contract.${name}`) });
	return (
		<Panel title={t("papers.contract.signatures")} icon="create">
			<TextField {...field("name")} hint={t("papers.contract.nameHint")} autoComplete="name" />
			<TextField {...field("address")} optional />
			<TextField {...field("phone")} optional inputMode="tel" />
			<SwitchField checkbox {...field("receivesInApp")} />
		</Panel>
	);
}
