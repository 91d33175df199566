import { formatKorean, koreanDate } from "@local-part-time-job/domain";
import i18n from "../../src/locales/i18n";
import { formatDay } from "./format";

export function peerName({ displayName, deleted, concealed }) {
	if (deleted) return i18n.t("chat.deletedUser");
	return concealed ? i18n.t("chat.concealedSeller") : displayName;
}

/** An appointment's `kind` and `when`, to fill a text. */
export const appointmentWords = ({ kind, startsAt }) => ({
	kind: i18n.t(`chat.appointment.kinds.${kind}`),
	when: `${formatDay(koreanDate(startsAt))} ${formatKorean(startsAt, "HH:mm")}`,
});

/** A message, sent or not, as one line of text. */
export function previewOf({ body, photo, photoUrl, appointment, removed }) {
	if (removed) return i18n.t("chat.removed");
	if (appointment)
		return i18n.t(`chat.appointment.step.${appointment.status}`, appointmentWords(appointment));
	return body || (photo || photoUrl ? i18n.t("chat.photo") : i18n.t("chat.noMessages"));
}

/** A thread that the first release stored has only `lastMessageBody`. */
export const lastMessageOf = (thread) => ({
	body: thread.lastMessageBody,
	photoUrl: thread.lastMessagePhotoUrl,
	appointment: thread.lastMessageAppointment,
	removed: thread.removedSeqs?.includes(thread.lastSeq),
});

/**
 * A room's lines, newest first. The first of each day has a `newDate`. Of several from one person
 * in one minute and one state, only the last is `stamped` with them. `missingBefore` counts the
 * messages that the device lacks between a line and the one before it.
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
	// A message's own broadcast can arrive before its acknowledgement.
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
