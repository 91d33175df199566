import { useDeletionForm } from "../../../hooks/account/useAccount";
import { useTranslation } from "../../../src/locales/useTranslation";
import { PasswordField } from "../../account/CredentialFields";
import KeepRecords from "../../papers/KeepRecords";
import { Banner, Button, Panel, Screen, Text } from "../../ui";

export default function DeleteAccount() {
	const { t } = useTranslation();
	const form = useDeletionForm();
	return (
		<Screen
			scroll
			title={t("settings.deletion.title")}
			footer={
				<Button
					grow
					kind="danger"
					label={t("settings.deletion.submit")}
					busy={form.pending}
					onPress={form.submit}
				/>
			}
		>
			<Banner hue="rose" icon="warning" message={t("settings.deletion.final")} />
			<KeepRecords />
			<PasswordField form={form} label={t("settings.password.current")} />
			<Panel title={t("settings.deletion.goes")} icon="trash-outline">
				<Text tone="secondary">{t("settings.deletion.goesList")}</Text>
			</Panel>
			<Panel title={t("settings.deletion.stays")} icon="archive-outline">
				<Text tone="secondary">{t("settings.deletion.staysList")}</Text>
			</Panel>
		</Screen>
	);
}
