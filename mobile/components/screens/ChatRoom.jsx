import { useEndThread, useThread } from "../../hooks/chat/useThreads";
import { useUnblock } from "../../hooks/safety/useSafety";
import { useTranslation } from "../../src/locales/useTranslation";
import { peerName } from "../../utils/text/chatText";
import Composer from "../chat/Composer";
import MessageList from "../chat/MessageList";
import SubjectCard from "../chat/SubjectCard";
import { SafetyMenu } from "../safety";
import { QueryScreen } from "../shared";
import { Button, Screen, Stack, Text } from "../ui";

/**
 * While a seller is concealed, the enquirer can report the listing but not the seller. Neither side
 * can block the other by id, so blocking ends the thread instead.
 */
function RoomMenu({ thread }) {
	const { id, peer, subjectId, hostConcealed, readOnlyReason } = thread;
	const end = useEndThread(id);
	const target = peer.concealed
		? { type: "premises", id: subjectId }
		: { type: "user", id: peer.id };
	if (readOnlyReason === "ended" && hostConcealed) return <SafetyMenu target={target} />;
	if (thread.blockedByMe || peer.deleted) return <SafetyMenu target={target} />;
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

/** Takes the place of the message box, and says why nobody can write. */
function WhyReadOnly({ thread }) {
	const { t } = useTranslation();
	const unblock = useUnblock(thread.peer.id);
	const canUnblock = thread.readOnlyReason === "blocked" && thread.blockedByMe;
	return (
		<>
			<Text variant="caption" tone="secondary" center={!canUnblock} grow>
				{t(`chat.readOnly.${canUnblock ? "blockedByMe" : thread.readOnlyReason}`)}
			</Text>
			{canUnblock && (
				<Button
					kind="quiet"
					label={t("chat.unblock")}
					busy={unblock.pending}
					onPress={unblock.run}
				/>
			)}
		</>
	);
}

function Room({ thread }) {
	const Footer = thread.readOnlyReason ? WhyReadOnly : Composer;
	return (
		<Screen
			heading={<RoomHeading thread={thread} />}
			actions={<RoomMenu thread={thread} />}
			top={<SubjectCard thread={thread} />}
			footer={<Footer thread={thread} />}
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
