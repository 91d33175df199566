import { useTranslation } from "react-i18next";
import { Button } from "../../ui";

/** A post that is still private is saved as a draft or published; a closed one can be reopened. */
export default function EditorFooter({ editor: { form, post, place }, step }) {
	const { t } = useTranslation();
	const next = () => place.goTo(place.current + 1);
	const save = { disabled: form.pending, onPress: form.submit };
	const open = { grow: true, busy: form.pending, onPress: () => form.submit("open") };

	if (step === "template")
		return <Button grow kind="quiet" label={t("posts.templates.skip")} onPress={next} />;
	if (post?.status === "open") return <Button grow label={t("common.save")} {...save} />;
	if (post?.publishedAt) {
		return (
			<>
				<Button kind="quiet" label={t("common.save")} {...save} />
				<Button label={t("posts.editor.saveAndReopen")} {...open} />
			</>
		);
	}
	return (
		<>
			<Button kind="quiet" label={t("posts.editor.saveDraft")} {...save} />
			{place.isLast ? (
				<Button label={t("posts.editor.publish")} {...open} />
			) : (
				<Button grow label={t("common.next")} onPress={next} />
			)}
		</>
	);
}
