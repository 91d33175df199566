import { ScrollView } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { useHistoryStore } from "../../src/stores/useHistoryStore";
import { useOutboxStore } from "../../src/stores/useOutboxStore";
import { makeStyles } from "../../src/styles/theming";
import { Chip } from "../ui";

function partIn({ contextType, hireId, isHost }) {
	if (contextType === "premises") return isHost ? "seller" : "buyer";
	if (hireId) return isHost ? "employer" : "worker";
	return isHost ? "owner" : "seeker";
}

/**
 * Offers a few common replies while it is the user's turn to write. Tapping one puts it in the
 * message box without sending it.
 */
export default function QuickReplies({ thread, onPick }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const last = useHistoryStore((history) => history.threads[thread.id]?.at(-1));
	const isSending = useOutboxStore(({ unsent }) =>
		unsent.some(({ threadId }) => threadId === thread.id),
	);
	const isMyTurn = last
		? last.senderId === thread.peer.id && !last.appointment
		: thread.lastSeq === 0;
	if (!isMyTurn || isSending) return null;
	const replies = Object.values(t(`chat.quick.${partIn(thread)}`, { returnObjects: true }));
	return (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			contentContainerStyle={styles.row}
		>
			{replies.map((reply) => (
				<Chip key={reply} role="button" label={reply} onPress={() => onPick(reply)} />
			))}
		</ScrollView>
	);
}

const useStyles = makeStyles(({ space }) => ({ row: { gap: space.xs } }));
