import { z } from "zod";
import { check, problem } from "../../input/check.js";
import { calendarDate, optional, weekdaySet, wholeNumber, won } from "../../input/fields.js";
import { shiftMinutes } from "../../posts/schedule.js";
import { daysBetween, koreanInstant, MINUTE_MS, weekdayOf } from "../../time.js";
import { describeJob } from "../job.js";
import { shiftFields, shiftProblem, STANDARD_DAY_MINUTES } from "../shift.js";

const MOST_DAYS = 5 * 366;
const NO_END = "2999-12-31";

const { hourlyWage, fiveOrMoreStaff, ...hoursFields } = shiftFields;

const possibleShift = (fields) =>
	z.object({ ...hoursFields, ...fields }).superRefine((shift, context) => {
		const issue = shiftProblem(shift);
		if (issue) context.addIssue(issue);
	});

const datedShift = possibleShift({
	date: calendarDate,
	deliveries: wholeNumber(0, 1000).default(0),
});

const payFields = {
	hourlyWage,
	fiveOrMoreStaff,
	isRider: z.boolean().default(false),
	perDeliveryFee: optional(won(0, 100_000)),
	payType: optional(z.enum(["hourly", "daily", "monthly"])),
	payAmount: optional(won(1, 1_000_000_000)),
};

const weekFields = {
	weekdays: weekdaySet(),
	/** These are paid minutes, so they leave out the break. */
	minutesPerDay: wholeNumber(0, 1440),
	weeklyHoliday: wholeNumber(0, 6),
	/** These are the agreed hours, which only daily and monthly pay need. */
	shift: optional(possibleShift()),
};

export const isQuoted = ({ payType }) => payType === "daily" || payType === "monthly";

function overlapAmong(shifts) {
	const spans = shifts
		.map((shift) => ({ shift, start: koreanInstant(shift.date, shift.startTime).getTime() }))
		.sort((a, b) => a.start - b.start);
	const endOf = ({ shift, start }) => start + shiftMinutes(shift) * MINUTE_MS;
	return spans.find((span, index) => index > 0 && span.start < endOf(spans[index - 1]))?.shift;
}

function checkWork(work, context) {
	const refuse = (field, ko, en) => context.addIssue(problem(ko, en, field));
	const { from, to, contract } = work;
	if (to < from) refuse("to", "종료일이 시작일보다 빨라요.", "The end is before the start.");
	if (daysBetween(from, to) > MOST_DAYS)
		refuse("to", "한 번에 5년까지 계산할 수 있어요.", "At most five years are worked out at once.");
	if (contract.lastDay && contract.lastDay < contract.firstDay)
		refuse("contract", "마지막 근무일이 첫날보다 빨라요.", "The last day is before the first.");
	const overlap = overlapAmong(work.shifts);
	if (overlap)
		refuse(
			"shifts",
			`${overlap.date} 근무가 다른 근무와 겹쳐요.`,
			`The shift on ${overlap.date} overlaps another.`,
		);
	const isIncomplete = (terms) => isQuoted(terms) && !(terms.payAmount && terms.contract.shift);
	if ([work, ...work.changes].some(isIncomplete))
		refuse(
			"payAmount",
			"일급과 월급은 금액과 근무 시간이 있어야 해요.",
			"Daily and monthly pay need an amount and agreed hours.",
		);
}

const workSchema = z
	.object({
		...payFields,
		contract: z.object({ ...weekFields, firstDay: calendarDate, lastDay: optional(calendarDate) }),
		/**
		 * Each change is a complete set of terms that applies from its date. They come in date order.
		 */
		changes: z
			.array(z.object({ from: calendarDate, ...payFields, contract: z.object(weekFields) }))
			.default([]),
		from: calendarDate,
		to: calendarDate,
		shifts: z.array(datedShift),
		excusedDays: z.array(calendarDate).default([]),
		cancelledShifts: z.array(datedShift).default([]),
		/** What other payslips have paid and withheld, by month. */
		taxedBefore: z
			.array(z.object({ month: z.string(), pay: z.number(), incomeTax: z.number() }))
			.default([]),
	})
	.superRefine(checkWork, { when: ({ issues }) => issues.length === 0 });

/** Describes one set of terms as a job, so that the same rules apply as in an estimate. */
function jobUnder(terms, { firstDay, lastDay }) {
	const { weekdays, minutesPerDay: paid } = terms.contract;
	const days = daysBetween(firstDay, lastDay ?? NO_END);
	return describeJob({
		...terms,
		startDate: firstDay,
		lastDay: lastDay ?? NO_END,
		weekdays: weekdays.filter((day) => (day - weekdayOf(firstDay) + 7) % 7 <= days),
		shift: { paid, unpaid: 0, night: 0, overtime: Math.max(0, paid - STANDARD_DAY_MINUTES) },
	});
}

/**
 * Adds `termsOn(date)` to work that has been checked. It gives the pay fields, the `contract` and
 * the `job` that apply on that date.
 */
export function withDatedTerms(work) {
	const sets = [work, ...work.changes].map((terms) => ({
		...terms,
		job: jobUnder(terms, work.contract),
	}));
	return {
		...work,
		termsOn: (date) => sets.findLast((set, index) => index === 0 || set.from <= date),
	};
}

/** Checks the input of `payForWork`, and adds `termsOn`. Impossible hours throw InvalidInput. */
export const readWork = (input) => withDatedTerms(check(workSchema, input));
