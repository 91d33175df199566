import { z } from "zod";
import { problem } from "./input/check.js";
import {
	calendarDate,
	clockTime,
	freeText,
	id,
	optional,
	requiredText,
	wholeNumber,
} from "./input/fields.js";
import { pageQuery } from "./input/paging.js";
import { photoUrl } from "./photos.js";
import { HOUR_MS } from "./time.js";

export const MAX_MESSAGE_LENGTH = 1000;

/** A message's number within its thread. The upper limit is that of PostgreSQL's `int`. */
const seq = wholeNumber(0, 2 ** 31 - 1);

export const messageBody = requiredText(MAX_MESSAGE_LENGTH);

export const threadContextSchema = z.object({
	contextType: z.enum(["job", "application", "offer", "premises"]),
	contextId: id,
});

export const messagesQuery = pageQuery.extend({
	afterSeq: seq.optional(),
	beforeSeq: seq.optional(),
});

export const joinSchema = z.object({ threadId: id });

export const sendSchema = joinSchema
	.extend({
		body: freeText(MAX_MESSAGE_LENGTH).default(""),
		photoUrl: optional(photoUrl),
		clientId: id,
	})
	.refine(
		(draft) => draft.body || draft.photoUrl,
		problem("꼭 입력해 주세요.", "This is required.", "body"),
	);

export const readSchema = joinSchema.extend({ seq });

export const APPOINTMENT_PLACE_MAX = 100;

/** How long before an appointment or a shift its reminder comes. */
export const REMINDER_LEAD_MS = HOUR_MS;

const JOB_APPOINTMENTS = ["interview", "trial"];

export const appointmentKindsIn = ({ contextType }) =>
	contextType === "premises" ? ["viewing"] : JOB_APPOINTMENTS;

export const appointmentSchema = z.object({
	kind: z.enum([...JOB_APPOINTMENTS, "viewing"]),
	date: calendarDate,
	time: clockTime,
	place: freeText(APPOINTMENT_PLACE_MAX).default(""),
	replacesId: optional(id),
});

export const appointmentAnswer = z.object({
	status: z.enum(["accepted", "declined", "cancelled"]),
});

/** Whether an appointment is still ahead, and has been neither declined nor cancelled. */
export const isStanding = (appointment, now) =>
	["proposed", "accepted"].includes(appointment?.status) && new Date(appointment.startsAt) > now;

/**
 * Gives the statuses to which one side of a thread may set its appointment. Only the side that was
 * asked may accept or decline.
 */
export function answersTo(appointment, isHost, now) {
	if (!isStanding(appointment, now)) return [];
	const isAsked = appointment.status === "proposed" && appointment.byHost !== isHost;
	return isAsked ? ["accepted", "declined"] : ["cancelled"];
}
