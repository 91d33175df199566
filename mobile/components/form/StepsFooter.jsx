import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { Button } from "../ui";

/**
 * The footer of a form that has `steps`. A new record is led through every step, and an edit can be
 * saved from any of them.
 */
export default function StepsFooter({ form, steps, isNew, saveLabel, onSave = form.submit }) {
	const { t } = useTranslation();
	async function goOn() {
		if (await form.trigger(steps.fields, { shouldFocus: true })) steps.goTo(steps.current + 1);
		else showToast("error", t("common.checkFields"));
	}
	const goBack = () => steps.goTo(steps.current - 1);

	return (
		<>
			{isNew && steps.current > 0 && (
				<Button kind="quiet" label={t("common.previous")} onPress={goBack} />
			)}
			{!steps.isLast && (
				<Button
					grow={isNew}
					kind={isNew ? "primary" : "quiet"}
					label={t("common.next")}
					onPress={goOn}
				/>
			)}
			{(!isNew || steps.isLast) && (
				<Button grow label={saveLabel ?? t("common.save")} busy={form.pending} onPress={onSave} />
			)}
		</>
	);
}
