import { useOpenChat } from "../../hooks/chat/useOpenChat";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, IconButton } from "../ui";

/** Opens the chat about a post, application or offer. With `compact` it is only an icon. */
export default function ChatButton({ contextType, contextId, compact, kind = "quiet" }) {
	const { t } = useTranslation();
	const chat = useOpenChat();
	const props = {
		icon: "chatbubble-outline",
		label: t("people.chat"),
		onPress: () => chat.run({ contextType, contextId }),
	};
	return compact ? (
		<IconButton filled disabled={chat.pending} {...props} />
	) : (
		<Button grow kind={kind} busy={chat.pending} {...props} />
	);
}

/** Returns the context of a card's chat, which is its application or, failing that, its offer. */
export const chatOf = ({ application, offer }) =>
	application
		? { contextType: "application", contextId: application.id }
		: { contextType: "offer", contextId: offer.id };
