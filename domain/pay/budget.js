import { z } from "zod";
import { defineRecord, problem } from "../input/check.js";
import { calendarDate, id, idParams, optional, won } from "../input/fields.js";
import { isRealDate } from "../time.js";

/** How many months ahead a post is held against its shop's budget. */
export const BUDGET_MONTHS = 12;

const month = z
	.string()
	.refine(
		(text) => isRealDate(`${text}-01`),
		problem("달을 2027-01처럼 입력해 주세요.", "Enter a month such as 2027-01."),
	)
	.meta({ examples: ["2027-01"] });

export const budgetRecord = defineRecord({
	monthlyBudget: optional(won(1, 10_000_000_000)),
	/** What the owner used to pay for one advert elsewhere. */
	advertPrice: optional(won(1, 100_000_000)),
});

export const hireParams = idParams.extend({ seekerId: id });

export const lastDaySchema = z.object({ leftOn: optional(calendarDate) });

export const reportQuery = z.object({ month });

export const commitmentsQuery = z.object({
	month,
	exceptPostId: id.optional().describe("Leaves out the hires of a post that is being edited"),
});

/**
 * The first month in which a plan's cost `byMonth`, on top of what is `planned` already, passes
 * the budget: `{ month, total, excess }`, or undefined.
 */
export function firstMonthOverBudget(byMonth, { monthlyBudget, planned }) {
	if (monthlyBudget === null) return undefined;
	return Object.keys(planned)
		.filter((name) => byMonth[name] > 0)
		.map((name) => ({ month: name, total: planned[name] + byMonth[name] }))
		.map((cost) => ({ ...cost, excess: cost.total - monthlyBudget }))
		.find((cost) => cost.excess > 0);
}
