import { z } from "zod";
import { problem } from "../input/check.js";
import {
	calendarDate,
	id,
	numeric,
	optional,
	requiredText,
	wholeNumber,
	won,
} from "../input/fields.js";
import { reportQuery } from "../pay/budget.js";
import { daysBetween } from "../time.js";

const LONGEST_PAYSLIP_DAYS = 62;
export const MOST_ALLOWANCES = 10;
/**
 * A batch of payslips is issued in one transaction. It is kept this small because the embedded
 * database can do nothing else meanwhile.
 */
export const PAYSLIPS_AT_ONCE = 50;

export const WORKER_PREMIUMS = ["pension", "health", "longTermCare", "employment"];
export const OWNER_PREMIUMS = [...WORKER_PREMIUMS, "accident"];
export const TAX_PERCENTS = [80, 100, 120];

/**
 * These options stay the same from month to month, so each payslip starts from the last one's. The
 * values here are the defaults for a worker's first payslip.
 */
export const STANDING_OPTIONS = {
	family: 1,
	children: 0,
	percent: 100,
	reportedPay: null,
	hasDurunuri: false,
};

const premiums = (items) =>
	z.object(Object.fromEntries(items.map((item) => [item, optional(won(0, 10_000_000))])));

const optionFields = {
	allowances: z
		.array(
			z.object({
				name: requiredText(30),
				amount: won(1, 100_000_000),
				taxFree: z.boolean().default(false),
			}),
		)
		.max(MOST_ALLOWANCES)
		.default([]),
	family: wholeNumber(1, 20).optional(),
	children: wholeNumber(0, 19).optional(),
	percent: numeric(z.literal(TAX_PERCENTS)).optional(),
	reportedPay: optional(won(1, 1_000_000_000)).unwrap().optional(),
	hasDurunuri: z.boolean().optional(),
	billed: z
		.object({
			worker: premiums(WORKER_PREMIUMS).optional(),
			owner: premiums(OWNER_PREMIUMS).optional(),
		})
		.optional(),
};

export const payslipOptions = z.object(optionFields);

function checkPeriod({ from, to, payDate }, context) {
	const refuse = (field, ko, en) => context.addIssue(problem(ko, en, field));
	if (to < from) refuse("to", "종료일이 시작일보다 빨라요.", "The end is before the start.");
	if (daysBetween(from, to) >= LONGEST_PAYSLIP_DAYS)
		refuse(
			"to",
			`명세서 한 장에 ${LONGEST_PAYSLIP_DAYS}일까지 담을 수 있어요.`,
			`One payslip covers at most ${LONGEST_PAYSLIP_DAYS} days.`,
		);
	if (payDate < from)
		refuse("payDate", "지급일이 근무 시작일보다 빨라요.", "The pay date is before the work.");
}

const payslipFields = {
	from: calendarDate,
	to: calendarDate,
	payDate: calendarDate,
	...optionFields,
	despiteDisputes: z.boolean().default(false),
	replaces: id.optional().describe("The payslip that this one corrects"),
	seenNet: z.number().int().optional().describe("The net pay as shown. If it has changed, 409"),
};

export const payslipSchema = z.object(payslipFields).superRefine(checkPeriod);

export const payslipBatch = z.object({
	items: z
		.array(z.object({ hireId: id, ...payslipFields }).superRefine(checkPeriod))
		.min(1)
		.max(PAYSLIPS_AT_ONCE),
});

export const payslipDraftQuery = z
	.object({ from: calendarDate.optional(), to: calendarDate.optional(), replaces: id.optional() })
	.superRefine(checkPeriod);

export const payslipMarks = z.object({
	paid: z.boolean().optional(),
	received: z.boolean().optional(),
});

/** Asks for one month, at one shop or, with no `shopId`, at all of the owner's shops. */
export const shopsMonthQuery = reportQuery.extend({ shopId: id.optional() });
