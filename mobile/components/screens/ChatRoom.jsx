import { useTranslation } from "react-i18next";
import { useSendMessage } from "../../hooks/chat/useRoom";
import { useEndThread, useThread } from "../../hooks/chat/useThreads";
import { peerName } from "../../utils/text/chatText";
import Composer from "../chat/Composer";
import MessageList from "../chat/MessageList";
import SubjectCard from "../chat/SubjectCard";
import { SafetyMenu } from "../safety";
import { QueryScreen } from "../shared";
import { Screen, Stack, Text } from "../ui";

/** In a concealed chat the guest can name only the listing, and neither side can block by id. */
function RoomMenu({ thread }) {
	const { id, peer, subjectId, hostConcealed, readOnlyReason } = thread;
	const end = useEndThread(id);
	if (peer.deleted) return null;
	const target = peer.concealed
		? { type: "premises", id: subjectId }
		: { type: "user", id: peer.id };
	if (readOnlyReason === "ended" && hostConcealed) return <SafetyMenu target={target} />;
	if (hostConcealed) return <SafetyMenu target={target} onBlock={end.run} />;
	return <SafetyMenu target={target} userId={peer.id} />;
}

function RoomHeading({ thread }) {
	useTranslation();
	return (
		<Stack grow gap="xxs">
			<Text role="heading" variant={thread.shopName ? "heading" : "title"} numberOfLines={1}>
				{peerName(thread.peer)}
			</Text>
			{thread.shopName && (
				<Text variant="tiny" tone="secondary" numberOfLines={1}>
					{thread.shopName}
				</Text>
			)}
		</Stack>
	);
}

function Room({ thread }) {
	const { t } = useTranslation();
	const send = useSendMessage(thread.id);
	const footer = thread.readOnlyReason ? (
		<Text variant="caption" tone="secondary" center grow>
			{t(`chat.readOnly.${thread.readOnlyReason}`)}
		</Text>
	) : (
		<Composer threadId={thread.id} onSend={send} />
	);
	return (
		<Screen
			heading={<RoomHeading thread={thread} />}
			actions={<RoomMenu thread={thread} />}
			top={<SubjectCard thread={thread} />}
			footer={footer}
		>
			<MessageList thread={thread} />
		</Screen>
	);
}

export default function ChatRoom({ route }) {
	const { t } = useTranslation();
	return (
		<QueryScreen query={useThread(route.params.id)} title={t("chat.title")}>
			{(thread) => <Room thread={thread} />}
		</QueryScreen>
	);
}
