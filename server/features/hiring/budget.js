import {
	addMonths,
	BUDGET_MONTHS,
	costOfHire,
	costOfPlaces,
	koreanDate,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { prepared } from "../../platform/database/prepared.js";
import { isOpen, POST_COLUMNS } from "../posts/post.js";
import { ownShop } from "../shops/shop.js";
import { hiresOf } from "./hires.js";

const COLUMNS = ["monthlyBudget", "advertPrice"];

export const budgetOf = async (ctx, shopId) =>
	(await ctx.db
		.selectFrom("hiringBudgets")
		.select(COLUMNS)
		.where("shopId", "=", shopId)
		.executeTakeFirst()) ?? { monthlyBudget: null, advertPrice: null };

export const changeBudget = (ctx, ownerId, shopId, changes) =>
	transact(ctx, async (ctx) => {
		await ownShop(ctx, ownerId, shopId);
		const row = { shopId, ...changes };
		return ctx.db
			.insertInto("hiringBudgets")
			.values(row)
			.onConflict((conflict) => conflict.column("shopId").doUpdateSet(row))
			.returning(COLUMNS)
			.executeTakeFirst();
	});

/** What each hire of a shop costs in each of `months`: `{ hire, month, total, isEstimate }`. */
export async function plannedCosts(ctx, shop, months) {
	const [first, after] = [`${months[0]}-01`, `${addMonths(months.at(-1), 1)}-01`];
	const { rows } = await prepared(sql`
		select posts.id as post_id, posts.title, specialty, period, start_date, end_date, weekdays, start_time, end_time,
			break_minutes, hourly_wage, seeker_id, hired_at, left_on
		from ${hiresOf(shop.ownerId)} hires left join departures using (seeker_id, job_post_id)
			join posts on posts.id = hires.job_post_id
		where posts.shop_id = ${shop.id} and start_date < ${after}
			and coalesce(end_date, case when period = 'same_day' then start_date end, ${first}) >= ${first}`).execute(
		ctx.db,
	);
	return rows.flatMap((hire) =>
		costOfHire(
			{ ...hire, fiveOrMoreStaff: shop.fiveOrMoreStaff },
			{ hiredOn: koreanDate(hire.hiredAt), leftOn: hire.leftOn },
			months,
			ctx.settings.rates,
		).map((cost) => ({ hire, ...cost })),
	);
}

/** What the free places on a shop's open posts would cost if they were filled today. */
async function unfilledCosts(ctx, shop, months, exceptPostId) {
	const posts = await ctx.db
		.selectFrom("posts")
		.select([...POST_COLUMNS, placesTaken(shop.ownerId, sql`posts.id`).as("hired")])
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

const placesTaken = (ownerId, postId) =>
	sql`(select count(*) from ${hiresOf(ownerId)} hires where job_post_id = ${postId})`;

/** A shop's budget, and what its hires and open posts cost in `month` and the months after it. */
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
		.selectNoFrom(placesTaken(ownerId, exceptPostId).as("hired"))
		.executeTakeFirst();
	return {
		...(await budgetOf(ctx, shopId)),
		fiveOrMoreStaff: shop.fiveOrMoreStaff,
		planned: byMonth(costs.filter((cost) => !isExcepted(cost))),
		unfilled: byMonth(await unfilledCosts(ctx, shop, months, exceptPostId)),
		excepted: { hired, planned: byMonth(costs.filter(isExcepted)) },
	};
}
