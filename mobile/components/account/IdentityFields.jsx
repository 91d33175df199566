import { DISPLAY_NAME_MAX } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { TextField } from "../form";
import { Panel } from "../ui";

export default function IdentityFields({ form, autoFocus }) {
	const { t } = useTranslation();
	return (
		<Panel gap="lg">
			<TextField
				form={form}
				name="displayName"
				icon="person-outline"
				label={t("account.name")}
				hint={t("account.nameHint")}
				max={DISPLAY_NAME_MAX}
				autoFocus={autoFocus}
				autoComplete="name"
			/>
			<TextField
				form={form}
				name="phone"
				icon="call-outline"
				label={t("account.phone")}
				hint={t("account.phoneHint")}
				optional
				inputMode="tel"
				autoComplete="tel"
			/>
		</Panel>
	);
}
