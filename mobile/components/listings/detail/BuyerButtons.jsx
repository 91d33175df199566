import { useAction } from "../../../hooks/shared/useAction";
import { useOpenChat } from "../../../hooks/chat/useOpenChat";
import { setListingSaved } from "../../../services/listingService";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Button, IconButton } from "../../ui";

export default function BuyerButtons({ listing: { id, saved, status } }) {
	const { t } = useTranslation();
	const save = useAction(() => setListingSaved(id, !saved), {
		changes: ["listings"],
		success: !saved && t("listings.saved.added"),
	});
	const chat = useOpenChat();
	return (
		<>
			{(saved || status !== "done") && (
				<IconButton
					filled
					icon={saved ? "heart" : "heart-outline"}
					tone="accent"
					label={saved ? t("listings.saved.remove") : t("listings.saved.add")}
					onPress={save.run}
				/>
			)}
			<Button
				grow
				kind={status === "done" ? "quiet" : "primary"}
				icon="chatbubble"
				label={t("listings.detail.contact")}
				busy={chat.pending}
				onPress={() => chat.run({ contextType: "premises", contextId: id })}
			/>
		</>
	);
}
