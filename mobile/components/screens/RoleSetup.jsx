import { accountRecord, ROLES } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { changeAccount } from "../../services/accountService";
import { optionsOf } from "../../utils/options";
import { PillsField, TextField } from "../form";
import { Button, Screen } from "../ui";

export default function RoleSetup() {
	const { t } = useTranslation();
	const form = useSchemaForm({
		schema: accountRecord.create,
		defaultValues: { activeRole: "seeker", displayName: "" },
		save: changeAccount,
	});
	return (
		<Screen
			scroll
			title={t("account.setup")}
			footer={<Button grow label={t("common.done")} busy={form.pending} onPress={form.submit} />}
		>
			<PillsField
				form={form}
				name="activeRole"
				label={t("account.role")}
				options={optionsOf("account.roles", ROLES)}
			/>
			<TextField form={form} name="displayName" label={t("account.name")} max={30} />
		</Screen>
	);
}
