import { useDeletionForm } from "../../../hooks/account/useAccount";
import { useTranslation } from "../../../src/locales/useTranslation";
import { PasswordField } from "../../account/CredentialFields";
import Paragraphs from "../../account/Paragraphs";
import KeepRecords from "../../papers/KeepRecords";
import { Banner, Button, Panel, Screen } from "../../ui";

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
			<Panel title={t("settings.deletion.goes")} icon="trash-outline">
				<Paragraphs variant="caption" text={t("settings.deletion.goesList")} />
			</Panel>
			<Panel title={t("settings.deletion.stays")} icon="archive-outline">
				<Paragraphs variant="caption" text={t("settings.deletion.staysList")} />
			</Panel>
			<PasswordField form={form} label={t("settings.password.current")} />
		</Screen>
	);
}
