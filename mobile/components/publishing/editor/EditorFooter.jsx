import { useEditorBudgetQuestion } from "../../../hooks/hiring/useCost";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Button } from "../../ui";

/**
 * Shows the editor's buttons, which depend on the post's status. An unpublished post can be saved
 * as a draft or published, an open one saved, and a closed one saved or reopened.
 */
export default function EditorFooter({ editor, step }) {
	const { t } = useTranslation();
	const { form, post, place } = editor;
	const budget = useEditorBudgetQuestion(editor);
	const isBusy = form.pending || budget.pending;
	const publish = async () =>
		(await budget.allows(post?.publishedAt ? "reopen" : "publish")) && form.submit("open");
	const saveOpen = async () => (await budget.allows("save")) && form.submit();
	const next = () => place.goTo(place.current + 1);
	const save = { disabled: isBusy, onPress: form.submit };
	const open = { grow: true, busy: isBusy, onPress: publish };

	if (step === "template")
		return <Button grow kind="quiet" label={t("publishing.templates.skip")} onPress={next} />;
	if (post?.status === "open")
		return <Button grow label={t("common.save")} busy={isBusy} onPress={saveOpen} />;
	if (post?.publishedAt) {
		return (
			<>
				<Button kind="quiet" label={t("common.save")} {...save} />
				<Button label={t("publishing.editor.saveAndReopen")} {...open} />
			</>
		);
	}
	return (
		<>
			<Button kind="quiet" label={t("publishing.editor.saveDraft")} {...save} />
			{place.isLast ? (
				<Button label={t("publishing.editor.publish")} {...open} />
			) : (
				<Button grow label={t("common.next")} onPress={next} />
			)}
		</>
	);
}
