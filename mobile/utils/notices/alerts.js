// These functions word the phone's own notifications, each as `{ id, title, body, target }`.
import { REMINDER_LEAD_MS } from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import { appointmentWords, peerName, previewOf } from "../text/chatText";
import { describeNotice } from "./looks";

const room = (id) => ({ screen: "ChatRoom", params: { id } });
const remindAt = (startsAt) => Date.parse(startsAt) - REMINDER_LEAD_MS;
const joined = (...parts) => parts.filter(Boolean).join(" · ");

export const messageAlert = (thread, message) => ({
	id: thread.id,
	title: peerName(thread.peer),
	body: previewOf(message),
	target: room(thread.id),
});

/**
 * The server's reminder of an appointment uses the same id as the device's own, so that only one of
 * the two is shown.
 */
export const noticeAlert = (notice) => ({
	...describeNotice(notice),
	id: notice.data.appointmentId ?? notice.id,
});

export const appointmentReminder = (appointment) => ({
	id: appointment.id,
	at: remindAt(appointment.startsAt),
	title: t("chat.appointment.soon", appointmentWords(appointment)),
	body: joined(appointment.place, appointment.title),
	target: room(appointment.threadId),
});

/**
 * The reminder's id includes the shift's start, so a shift that moves loses its old reminder even
 * if the time for the new one has passed.
 */
export const shiftReminder = ({ id, startsAt, startTime, terms }) => ({
	id: `${id} ${startsAt}`,
	at: remindAt(startsAt),
	title: t("chat.closedApp.shiftSoon", { time: startTime }),
	body: joined(terms.shopName, terms.addressText),
	target: { screen: "Shift", params: { id } },
});
