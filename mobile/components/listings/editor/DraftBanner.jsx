import { useTranslation } from "../../../src/locales/useTranslation";
import { confirm } from "../../../src/stores/useConfirmStore";
import { Banner, Button } from "../../ui";

export default function DraftBanner({ draft, onDiscard }) {
	const { t } = useTranslation();
	async function discard() {
		const agreed = await confirm({
			title: t("listings.editor.discardTitle"),
			confirmLabel: t("listings.editor.discard"),
			destructive: true,
		});
		if (agreed) onDiscard();
	}
	return (
		<Banner
			hue="sky"
			message={t(draft.lostPhotos ? "listings.editor.resumedNoPhotos" : "listings.editor.resumed")}
		>
			<Button kind="link" label={t("listings.editor.discard")} onPress={discard} />
		</Banner>
	);
}
