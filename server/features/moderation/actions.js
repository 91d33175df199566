// These are the actions that an operator can take. The console and the command line both use `act`.
import { transact } from "../../platform/context.js";
import { commonRefusals } from "../../platform/refusals.js";
import { endSessions } from "../../platform/sessions.js";
import { refreshThreadsOf } from "../chat/oversight.js";
import { liftHold, placeHold } from "../holds/holds.js";
import { closeReviews, refreshConsoles, tellAuthor } from "../screening/reviews.js";
import { setChecked } from "./checks.js";
import { logAction } from "./log.js";
import { closeReports } from "./reports.js";
import { hideTarget, REMOVALS, showTarget } from "./takeDown.js";

const HOLD_REVIEWS = ["hold", "appeal"];

export const accountOf = (userId) => ({ type: "account", id: userId, authorId: userId, label: "" });

async function afterTakeDown(ctx, target, status, why) {
	await closeReviews(ctx, target, HOLD_REVIEWS, status, why.note);
	await tellAuthor(ctx, target, status, why);
	return closeReports(ctx, { targetType: target.type, targetId: target.id }, "taken_down");
}

const showing = (status) => async (ctx, target, why) => {
	if (!(await showTarget(ctx, target, { restores: status === "restored" })))
		throw commonRefusals.invalid_transition();
	await closeReviews(ctx, target, HOLD_REVIEWS, status, why.note);
	await tellAuthor(ctx, target, status, why);
};

const checking = (status) => async (ctx, target, why) => {
	await setChecked(ctx, target, status === "approved");
	await closeReviews(ctx, target, ["check"], status, why.note);
	await tellAuthor(ctx, target, status, why);
};

async function setSuspension(ctx, id, suspendedAt) {
	await ctx.db.updateTable("users").set({ suspendedAt }).where("id", "=", id).execute();
	await refreshThreadsOf(ctx, id);
}

/**
 * Each action takes `(ctx, target, { reason, note })`, and gives the reports that it closed, if
 * any.
 */
const ACTIONS = {
	async hide(ctx, target, why) {
		await hideTarget(ctx, target, why);
		return afterTakeDown(ctx, target, "hidden", why);
	},
	async remove(ctx, target, why) {
		await REMOVALS[target.type](ctx, target.id);
		return afterTakeDown(ctx, target, "removed", why);
	},
	restore: showing("restored"),
	release: showing("released"),
	approve: checking("approved"),
	reject: checking("rejected"),

	/**
	 * For this action the target carries the `reportId` to close. With no `reportId`, it turns an
	 * appeal down.
	 */
	async dismiss(ctx, target, why) {
		if (target.reportId) return closeReports(ctx, { id: target.reportId }, "dismissed");
		await closeReviews(ctx, target, ["appeal"], "upheld", why.note);
		await tellAuthor(ctx, target, "upheld", why);
	},

	/** Nothing more is needed here, because blocks.js hides the content of a suspended account. */
	async suspend(ctx, { id }, why) {
		await setSuspension(ctx, id, ctx.clock.now());
		await placeHold(ctx, "account", id, { authorId: id, ...why });
		await endSessions(ctx, (eb) => eb("userId", "=", id));
		return closeReports(ctx, { authorId: id }, "suspended");
	},
	async reinstate(ctx, target, why) {
		await setSuspension(ctx, target.id, null);
		await liftHold(ctx, "account", target.id);
		await closeReviews(ctx, target, ["appeal"], "reinstated", why.note);
		await tellAuthor(ctx, target, "reinstated", why);
	},
};

/**
 * Carries out an action, tells everyone concerned and logs it. Gives the number of reports that it
 * closed.
 */
export const act = (ctx, operatorId, target, { action, reason, note = "" }) =>
	transact(ctx, async (ctx) => {
		const closed = await ACTIONS[action](ctx, target, { reason, note });
		await logAction(ctx, operatorId, action, target, { reason, note });
		await refreshConsoles(ctx);
		return closed?.length ?? 0;
	});
