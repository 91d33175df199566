import { useIdentityForm } from "../../../hooks/account/useAccount";
import { useTranslation } from "../../../src/locales/useTranslation";
import IdentityFields from "../../account/IdentityFields";
import { FormScreen } from "../../form";

export default function Identity() {
	const { t } = useTranslation();
	const form = useIdentityForm();
	return (
		<FormScreen form={form} title={t("account.links.Identity.label")}>
			<IdentityFields form={form} />
		</FormScreen>
	);
}
