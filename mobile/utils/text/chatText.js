import { formatKorean, koreanDate } from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import { formatDay } from "./format";

export function peerName({ displayName, deleted, concealed }) {
	if (deleted) return t("chat.deletedUser");
	return concealed ? t("chat.concealedSeller") : displayName;
}

/** An appointment's `kind` and `when`, to fill a text. */
export const appointmentWords = ({ kind, startsAt }) => ({
	kind: t(`chat.appointment.kinds.${kind}`),
	when: `${formatDay(koreanDate(startsAt))} ${formatKorean(startsAt, "HH:mm")}`,
});

/** Sums up a message, whether sent or still in the outbox, in one line of text. */
export function previewOf({ body, photo, photoUrl, appointment, removed }) {
	if (removed) return t("chat.removed");
	if (appointment)
		return t(`chat.appointment.step.${appointment.status}`, appointmentWords(appointment));
	return body || (photo || photoUrl ? t("chat.photo") : t("chat.noMessages"));
}

/**
 * Returns a thread's last message. A thread cached by the first release has only `lastMessageBody`.
 */
export const lastMessageOf = (thread) => ({
	body: thread.lastMessageBody,
	photoUrl: thread.lastMessagePhotoUrl,
	appointment: thread.lastMessageAppointment,
	removed: thread.removedSeqs?.includes(thread.lastSeq),
});

/**
 * Builds a room's lines, newest first. The first line of each day has a `newDate`. When one person
 * sends several messages in the same minute and state, only the last is `stamped` with the time.
 * `missingBefore` counts the messages that the device lacks just before a line.
 */
export function roomLines({ messages, unsent, userId, peerReadSeq, removedSeqs = [] }) {
	const stored = messages.map((message, index) => {
		const { id, senderId, seq, clientId, body, photoUrl, appointment, createdAt } = message;
		const isMine = senderId === userId;
		return {
			key: isMine ? clientId : id,
			id,
			seq,
			...(message.removed || removedSeqs.includes(seq)
				? { removed: true }
				: { body, photoUrl, appointment }),
			missingBefore: index > 0 ? seq - messages[index - 1].seq - 1 : 0,
			isMine,
			date: koreanDate(createdAt),
			time: formatKorean(createdAt, "HH:mm"),
			state: isMine ? (seq <= peerReadSeq ? "read" : "sent") : null,
		};
	});
	// A sent message can come back as a broadcast before it is acknowledged. It is then in both the
	// history and the outbox, and must be shown only once.
	const arrived = new Set(stored.map((line) => line.key));
	const waiting = unsent
		.filter(({ clientId }) => !arrived.has(clientId))
		.map(({ clientId, body, photo, state }) => ({
			key: clientId,
			body,
			photo,
			isMine: true,
			state,
		}));

	const stamp = (line) => line && `${line.date} ${line.time} ${line.state}`;
	return [...stored, ...waiting]
		.map(({ date, ...line }, index, lines) => ({
			...line,
			newDate: date === lines[index - 1]?.date ? undefined : date,
			stamped: line.state === "failed" || stamp(lines[index]) !== stamp(lines[index + 1]),
		}))
		.reverse();
}
