import { z } from "zod";
import { defineRecord, problem } from "../input/check.js";
import { calendarDate, id, idParams, optional, won } from "../input/fields.js";
import { isRealDate } from "../time.js";
import { mapValues } from "./arithmetic.js";
import { costOfPlaces } from "./hireCost.js";

/** A post's cost is checked against its shop's budget for this many months ahead. */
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
	exceptPostId: id
		.optional()
		.describe("A post that is being edited or filled, to be counted apart"),
});

/**
 * Finds the first month in which a plan's cost `byMonth`, added to what is `planned` already,
 * exceeds the budget. It gives `{ month, total, excess }`, or undefined if no month does.
 */
export function firstMonthOverBudget(byMonth, { monthlyBudget, planned }) {
	if (monthlyBudget === null) return undefined;
	return Object.keys(planned)
		.filter((name) => byMonth[name] > 0)
		.map((name) => ({ month: name, total: planned[name] + byMonth[name] }))
		.map((cost) => ({ ...cost, excess: cost.total - monthlyBudget }))
		.find((cost) => cost.excess > 0);
}

/**
 * Finds the first month in which filling a `post` would exceed its shop's `budget`, which is the
 * answer of `GET /shops/:id/budget`. It gives `{ month, total, excess, unfilled, isEstimate }`, or
 * undefined. `people` defaults to the post's free places. If the post is also given as it was
 * `before` an edit, only the months that the edit makes dearer count.
 */
export function budgetOverrun({ post, from, people, before }, budget, rates) {
	const { monthlyBudget, fiveOrMoreStaff, planned, unfilled, excepted } = budget;
	if (monthlyBudget === null) return undefined;
	function costsOf(terms) {
		const places = { people: people ?? Math.max(0, terms.headcount - excepted.hired), from };
		return costOfPlaces({ fiveOrMoreStaff, ...terms }, places, Object.keys(planned), rates);
	}
	const former = before && before.shopId === post.shopId ? costsOf(before) : [];
	const formerIn = (name) => former.find((cost) => cost.month === name)?.total ?? 0;
	const dearer = costsOf(post).filter((cost) => cost.total > formerIn(cost.month));

	const over = firstMonthOverBudget(
		Object.fromEntries(dearer.map((cost) => [cost.month, cost.total])),
		{
			monthlyBudget,
			planned: mapValues(planned, (cost, name) => cost + unfilled[name] + excepted.planned[name]),
		},
	);
	if (!over) return undefined;
	const { isEstimate } = dearer.find((cost) => cost.month === over.month);
	return { ...over, unfilled: unfilled[over.month], isEstimate };
}
