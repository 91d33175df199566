import {
	addMonths,
	BUDGET_MONTHS,
	costOfPlaces,
	koreanDate,
	monthOf,
} from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { hiredCount, isActive } from "../hires/hires.js";
import { isOpen, POST_COLUMNS } from "../posts/post.js";
import { ownShop } from "../shops/shop.js";
import { plannedCosts } from "./hires.js";

const COLUMNS = ["monthlyBudget", "advertPrice"];

const thisMonth = (ctx) => monthOf(koreanDate(ctx.clock.now()));

/** The budget that applied, or will apply, in a month. */
export const budgetOf = async (ctx, shopId, month) =>
	(await ctx.db
		.selectFrom("hiringBudgets")
		.select(COLUMNS)
		.where("shopId", "=", shopId)
		.where("since", "<=", `${month}-01`)
		.orderBy("since", "desc")
		.limit(1)
		.executeTakeFirst()) ?? { monthlyBudget: null, advertPrice: null };

/** A change holds from this month on, so a finished month keeps the budget that it had. */
export const changeBudget = (ctx, ownerId, shopId, changes) =>
	transact(ctx, async (ctx) => {
		await ownShop(ctx, ownerId, shopId);
		const month = thisMonth(ctx);
		const budget = { ...(await budgetOf(ctx, shopId, month)), ...changes };
		return ctx.db
			.insertInto("hiringBudgets")
			.values({ shopId, ownerId, since: `${month}-01`, ...budget })
			.onConflict((conflict) => conflict.columns(["shopId", "since"]).doUpdateSet(budget))
			.returning(COLUMNS)
			.executeTakeFirst();
	});

/** What the unfilled places on a shop's open posts would cost if they were filled today. */
async function unfilledCosts(ctx, shop, months, exceptPostId) {
	const posts = await ctx.db
		.selectFrom("posts")
		.select([...POST_COLUMNS, hiredCount(ctx).as("hired")])
		.where("shopId", "=", shop.id)
		.where(isOpen(ctx))
		.execute();
	const [from, { fiveOrMoreStaff }] = [koreanDate(ctx.clock.now()), shop];
	return posts
		.filter((post) => post.id !== exceptPostId && post.headcount > post.hired)
		.flatMap((post) => {
			const places = { people: post.headcount - post.hired, from };
			return costOfPlaces({ ...post, fiveOrMoreStaff }, places, months, ctx.settings.rates);
		});
}

/**
 * Gives a shop's budget, and what its hires and open posts will cost in each of the 12 months from
 * `month`.
 */
export async function readCommitments(ctx, ownerId, shopId, { month, exceptPostId = null }) {
	const shop = await ownShop(ctx, ownerId, shopId);
	const months = Array.from({ length: BUDGET_MONTHS }, (_, index) => addMonths(month, index));
	function byMonth(costs) {
		const totals = Object.fromEntries(months.map((name) => [name, 0]));
		for (const cost of costs) totals[cost.month] += cost.total;
		return totals;
	}
	const costs = await plannedCosts(ctx, shop, months);
	const isExcepted = (cost) => cost.hire.postId === exceptPostId;
	const { hired } = await ctx.db
		.selectFrom("hires")
		.select((eb) => eb.fn.countAll().as("hired"))
		.where("ownerId", "=", ownerId)
		.where("postId", "=", exceptPostId)
		.where(isActive(ctx))
		.executeTakeFirst();
	return {
		...(await budgetOf(ctx, shopId, thisMonth(ctx))),
		fiveOrMoreStaff: shop.fiveOrMoreStaff,
		planned: byMonth(costs.filter((cost) => !isExcepted(cost))),
		unfilled: byMonth(await unfilledCosts(ctx, shop, months, exceptPostId)),
		excepted: { hired, planned: byMonth(costs.filter(isExcepted)) },
	};
}
