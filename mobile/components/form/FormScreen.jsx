import { useLeaveGuard } from "../../hooks/shared/useLeaveGuard";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, Screen } from "../ui";
import FooterShield from "./FooterShield";

/**
 * Shows a form as a whole screen, and asks before leaving with unsaved changes. The footer is a
 * Save button unless `footer` replaces it.
 */
export default function FormScreen({ form, submitLabel, footer, ...screen }) {
	const { t } = useTranslation();
	useLeaveGuard(form);
	const save = (
		<Button
			grow
			label={submitLabel ?? t("common.save")}
			busy={form.pending}
			onPress={form.submit}
		/>
	);
	const buttons = (
		<>
			{footer ?? save}
			<FooterShield step={screen.scrollKey} />
		</>
	);
	return <Screen scroll footer={buttons} {...screen} />;
}
