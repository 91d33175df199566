import { useTranslation } from "react-i18next";
import { useAction } from "../../../hooks/useAction";
import { useOpenChat } from "../../../hooks/useOpenChat";
import { setListingSaved } from "../../../services/premisesService";
import { Button, IconButton } from "../../ui";

export default function BuyerButtons({ listing: { id, saved } }) {
	const { t } = useTranslation();
	const save = useAction(() => setListingSaved(id, !saved), {
		success: !saved && t("premises.saved.added"),
	});
	const chat = useOpenChat();
	return (
		<>
			<IconButton
				filled
				icon={saved ? "heart" : "heart-outline"}
				tone="accent"
				label={saved ? t("premises.saved.remove") : t("premises.saved.add")}
				onPress={save.run}
			/>
			<Button
				grow
				icon="chatbubble"
				label={t("premises.detail.contact")}
				busy={chat.pending}
				onPress={() => chat.run({ contextType: "premises", contextId: id })}
			/>
		</>
	);
}
