import { z } from "zod";
import { problem } from "../input/check.js";
import {
	calendarDate,
	clockTime,
	freeText,
	id,
	latitude,
	longitude,
	optional,
	requiredText,
	setOf,
	wholeNumber,
} from "../input/fields.js";
import { pageQuery } from "../input/paging.js";
import { shiftProblem } from "../pay/shift.js";
import { CLOCK_CODE_DIGITS, SHIFT_STATUSES } from "./shift.js";

/** How many days ahead a shift can be read, added or offered. */
export const FURTHEST_SHIFT_DAYS = 366;

export const COVER_GROUPS = ["regulars", "applicants", "matches"];

const breakMinutes = wholeNumber(0, 480);
const deliveries = optional(wholeNumber(0, 500)).describe("For a rider who is paid by delivery");

const hourFields = {
	startTime: clockTime,
	endTime: clockTime,
	breakMinutes: optional(breakMinutes),
};

function checkHours(hours, context) {
	const issue = shiftProblem(hours);
	if (issue) context.addIssue(issue);
}

export const shiftSchema = z.object({ date: calendarDate, ...hourFields }).superRefine(checkHours);

export const shiftChange = z.object({
	status: z.enum(SHIFT_STATUSES).optional(),
	lateMinutes: wholeNumber(1, 240).optional().describe("The worker will be this late"),
	reply: requiredText(300).optional().describe("The worker's answer to a no-show"),
	date: calendarDate.optional(),
	startTime: clockTime.optional(),
	endTime: clockTime.optional(),
	breakMinutes: hourFields.breakMinutes.unwrap().optional(),
	excused: z.boolean().optional().describe("The owner agrees to a missed shift as a day off"),
	earlyCounts: z.boolean().optional().describe("Whether minutes before the start are paid"),
});

export const noShowReply = z.object({ reply: shiftChange.shape.reply.unwrap() });

const clockCode = z.preprocess(
	(code) => (typeof code === "string" ? code.normalize("NFKC").replace(/[\s-]/g, "") : code),
	z
		.string()
		.refine(
			(code) => code.length === CLOCK_CODE_DIGITS && /^\d+$/.test(code),
			problem(
				`숫자 ${CLOCK_CODE_DIGITS}자리를 입력해 주세요.`,
				`Enter the ${CLOCK_CODE_DIGITS} digits.`,
			),
		),
);

export const clockCodeSchema = z.object({ code: clockCode });

export const clockInSchema = z
	.object({ lat: latitude.optional(), lng: longitude.optional(), code: clockCode.optional() })
	.refine(
		({ lat, lng, code }) => code !== undefined || (lat !== undefined && lng !== undefined),
		problem("현재 위치나 가게 코드가 필요해요.", "Send a position or the shop's code.", "code"),
	);

export const clockOutSchema = z.object({ deliveries });

export const proposalSchema = z
	.object({ ...hourFields, deliveries, note: freeText(200).default("") })
	.superRefine(checkHours);

export const proposalAnswer = z.object({
	answer: z.enum(["agreed", "declined", "withdrawn"]),
	at: z.string().max(40).describe("The proposal's `at`, so that no other one is answered"),
});

export const shiftsQuery = pageQuery
	.extend({
		from: calendarDate.optional(),
		to: calendarDate.optional(),
		as: z.enum(["owner", "worker"]).optional(),
		shopId: id.optional(),
		hireId: id.optional(),
		status: setOf(z.enum(SHIFT_STATUSES)).optional(),
		view: z.enum(["standing", "upcoming", "unsettled", "gaps"]).optional(),
	})
	.refine(
		({ from, to }) => !from || !to || from <= to,
		problem("종료일이 시작일보다 빨라요.", "The end date is before the start date.", "to"),
	);

export const rosterQuery = z.object({ from: calendarDate, shopId: id.optional() });

export const coverSchema = z.object({
	groups: setOf(z.enum(COVER_GROUPS)).default(COVER_GROUPS),
	message: requiredText(300),
});

export const askBackSchema = z
	.object({ date: calendarDate, ...hourFields, message: freeText(300).default("") })
	.superRefine(checkHours);

export const askBackChoice = z.object({ allowed: z.boolean() });
