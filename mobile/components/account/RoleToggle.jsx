import { useAccountField } from "../../hooks/account/useAccount";
import { useTranslation } from "../../src/locales/useTranslation";
import { Pills } from "../ui";
import { roleOptions } from "./roleOptions";

export default function RoleToggle() {
	const { t } = useTranslation();
	const [role, changeRole] = useAccountField("activeRole");
	return (
		<Pills label={t("account.role")} options={roleOptions()} value={role} onChange={changeRole} />
	);
}
