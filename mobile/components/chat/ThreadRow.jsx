import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { isReadHere } from "../../hooks/chat/useThreads";
import { hasFailed } from "../../services/chat/outbox";
import { useTranslation } from "../../src/locales/useTranslation";
import { useOutboxStore } from "../../src/stores/useOutboxStore";
import { lastMessageOf, peerName, previewOf } from "../../utils/text/chatText";
import { formatWhen } from "../../utils/text/format";
import { InboxRow } from "../shared";
import { Avatar, Badge, CountBadge, Icon, Stack, Text, View } from "../ui";

function ThreadRow({ item: thread }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id, peer, title } = thread;
	const unreadCount = useOutboxStore(({ reads }) =>
		isReadHere(thread, reads) ? 0 : thread.unreadCount,
	);
	const unsent = useOutboxStore((outbox) =>
		outbox.unsent.filter((draft) => draft.threadId === id).at(-1),
	);
	// A seeker is more likely to know the shop's name than its owner's.
	const subject = [!thread.isHost && thread.shopName, title].filter(Boolean).join(" · ");
	const isListing = thread.contextType === "premises";
	const hue = thread.readOnlyReason ? "slate" : isListing ? "violet" : "amber";

	return (
		<InboxRow
			avatar={
				<Avatar name={peer.displayName} icon={peer.deleted ? "person" : "lock-closed"} hue={hue} />
			}
			isUnread={unreadCount > 0}
			onPress={() => navigation.navigate("ChatRoom", { id })}
		>
			<Stack row gap="sm">
				<Text variant="label" numberOfLines={1} grow>
					{peerName(peer)}
				</Text>
				<Text variant="tiny" tone="muted">
					{formatWhen(thread.lastMessageAt)}
				</Text>
			</Stack>
			{subject ? (
				<Stack row gap="xs">
					<Icon name={isListing ? "business" : "briefcase"} size="xs" hue={hue} />
					<Text variant="caption" tone="secondary" numberOfLines={1}>
						{subject}
					</Text>
				</Stack>
			) : null}
			<Stack row gap="sm">
				<Text tone={unreadCount > 0 ? "text" : "secondary"} numberOfLines={1} grow>
					{previewOf(unsent ?? lastMessageOf(thread))}
				</Text>
				{unsent && (
					<Badge
						hue={hasFailed(unsent) ? "rose" : "amber"}
						label={hasFailed(unsent) ? t("chat.state.failed") : t("chat.state.sending")}
					/>
				)}
				{unreadCount > 0 && (
					<View accessible role="img" aria-label={t("chat.unread", { unread: unreadCount })}>
						<CountBadge count={unreadCount} />
					</View>
				)}
			</Stack>
		</InboxRow>
	);
}

export default memo(ThreadRow);
