import { formatKorean, koreanDate } from "@local-part-time-job/domain";
import i18n from "../../src/locales/i18n";

export function peerName({ displayName, deleted, concealed }) {
	if (deleted) return i18n.t("chat.deletedUser");
	return concealed ? i18n.t("chat.concealedSeller") : displayName;
}

/**
 * A room's lines, newest first. The first of each day has a `newDate`. Of several from one person
 * in one minute and one state, only the last is `stamped` with them.
 */
export function roomLines({ messages, unsent, userId, peerReadSeq }) {
	const stored = messages.map(({ id, senderId, seq, clientId, body, createdAt }) => {
		const isMine = senderId === userId;
		return {
			key: isMine ? clientId : id,
			id,
			body,
			isMine,
			date: koreanDate(createdAt),
			time: formatKorean(createdAt, "HH:mm"),
			state: isMine ? (seq <= peerReadSeq ? "read" : "sent") : null,
		};
	});
	// A message's own broadcast can arrive before its acknowledgement.
	const arrived = new Set(stored.map((line) => line.key));
	const waiting = unsent
		.filter(({ clientId }) => !arrived.has(clientId))
		.map(({ clientId, body, state }) => ({ key: clientId, body, isMine: true, state }));

	const stamp = (line) => line && `${line.date} ${line.time} ${line.state}`;
	return [...stored, ...waiting]
		.map(({ date, ...line }, index, lines) => ({
			...line,
			newDate: date === lines[index - 1]?.date ? undefined : date,
			stamped: line.state === "failed" || stamp(lines[index]) !== stamp(lines[index + 1]),
		}))
		.reverse();
}
