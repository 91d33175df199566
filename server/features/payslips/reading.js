import {
	InvalidInput,
	stretchesWithin,
	sumOf,
	workIn,
	workingOfPay,
} from "@local-part-time-job/domain";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { papersOf } from "../contracts/reading.js";
import { booksOf, selectHires } from "./books.js";

/** The worker's copy leaves out what the shop itself pays the insurers. */
export function presentPayslip({ firstDay, lastDay, heading, figures, options, ...row }, userId) {
	const { ownerPremiums, ownerCost, durunuri, unsettledPremium, ...shared } = figures;
	return {
		...{ ...row, from: firstDay, to: lastDay, ...heading, ...shared },
		household: { family: options.family, children: options.children, percent: options.percent },
		...(row.ownerId === userId && { ownerPremiums, ownerCost }),
	};
}

export const ownPayslip = (ctx, userId, id) =>
	papersOf(ctx, "payslips", userId).where("id", "=", id).executeTakeFirstOrThrow(notFound);

/**
 * Says whether the hours and terms that are now on record would give different pay from the
 * payslip's.
 */
export async function isOvertaken(ctx, { hireId, firstDay: from, lastDay: to, figures }) {
	const hire = await selectHires(ctx).where("id", "=", hireId).executeTakeFirstOrThrow(notFound);
	if (stretchesWithin(hire, { from, to }).length === 0) return figures.gross > 0;
	const [book] = await booksOf(ctx, [hire], { from, to });
	const { work } = workIn(book, { from, to }, ctx.clock.now(), ctx.settings.rates);
	try {
		return workingOfPay(work, ctx.settings.rates).gross !== sumOf(figures.lines, "amount");
	} catch (error) {
		if (error instanceof InvalidInput) return true;
		throw error;
	}
}

export async function readPayslip(ctx, userId, id) {
	const row = await ownPayslip(ctx, userId, id);
	const needsCorrection = !row.replacedBy && (await isOvertaken(ctx, row));
	return { ...presentPayslip(row, userId), needsCorrection };
}

export const listPayslips = (ctx, userId, { as, hireId, ...page }) =>
	newestFirst(papersOf(ctx, "payslips", userId, { as, hireId }), page, {
		time: "createdAt",
		key: "id",
		present: (row) => presentPayslip(row, userId),
	});
