import { addMonths, koreanInstant, sumOf } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared.js";
import { notFound } from "../../platform/refusals.js";
import { budgetOf } from "./budget.js";
import { costsOfHires, hiresAt, hiresDuring, hiresMadeIn } from "./hires.js";
import { staffAmong } from "./staff.js";

const COUNTS = ["published", "views", "linkViews", "applications", "offers", "hires"];

/** Gives the median of a field by nearest rank, ignoring the rows that lack it. */
function medianOf(rows, field) {
	const values = rows.flatMap((row) => row[field] ?? []).sort((a, b) => a - b);
	return values[Math.ceil(values.length / 2) - 1] ?? null;
}

/**
 * A shop's posts on which something happened in a month, or that are among `alsoIds`. Triggers keep
 * the counts in `post_activity`, so nothing that is moved or deleted later changes them.
 */
async function activityByPost(ctx, shop, month, alsoIds) {
	const [from, to] = [month, addMonths(month, 1)].map((name) => koreanInstant(`${name}-01`));
	const isThisMonth = sql`month = ${`${month}-01`}::date`;
	const count = (column) =>
		sql`case when ${isThisMonth} then ${sql.ref(column)} else 0 end as ${sql.ref(column)}`;
	const firstApplied = sql`(select min(first_applied_at) from post_activity where post_id = counted.post_id)`;
	const firstHired = sql`(select min(created_at) from hires
		where post_id = counted.post_id and (first_day is not null or undone_at >= ${to}))`;
	// A post that was published again can have applicants from before that, whose wait is unknown.
	const minutesTo = (time) => sql`(
		select round(extract(epoch from at - counted.published_at) / 60)::int from (select ${time} as at offset 0) first
		where at >= ${from} and at < ${to} and at >= counted.published_at)`;

	const { rows } = await prepared(sql`
		select * from (
			select distinct on (post_id) post_id as id, counted.title, counted.hourly_wage,
				counted.published_at, posts.id is null or posts.deleted_at is not null as deleted,
				${sql.join(["published", "views", "linkViews", "applications", "offers"].map(count))},
				${minutesTo(sql`case when first_applied_at = ${firstApplied} then first_applied_at end`)}
					as minutes_to_first_applicant,
				${minutesTo(firstHired)} as minutes_to_hire
			from post_activity counted left join posts on posts.id = post_id
			where counted.owner_id = ${shop.ownerId} and counted.shop_id = ${shop.id}
				and (${isThisMonth} or post_id = any(${alsoIds}))
			order by post_id, ${isThisMonth} desc
		) activity
		where published + views + link_views + applications + offers > 0 or id = any(${alsoIds})
		order by published_at desc, id`).execute(ctx.db);
	return rows;
}

/** The report's row for a post that has hires at this shop, but nothing counted there. */
const NO_ACTIVITY = {
	publishedAt: null,
	published: 0,
	views: 0,
	linkViews: 0,
	applications: 0,
	offers: 0,
	minutesToFirstApplicant: null,
	minutesToHire: null,
};

/**
 * Gives the report's row for each post. A post with hires shows the title and wage that those hires
 * had in that month.
 */
async function rowsByPost(ctx, shop, month, { made, costs }) {
	const withHires = [...made, ...costs];
	const ids = withHires.map(({ hire }) => hire.postId);
	const activity = await activityByPost(ctx, shop, month, ids);
	const rows = new Map(activity.map((post) => [post.id, { ...post, hires: 0, plannedCost: 0 }]));
	for (const { hire, terms } of withHires) {
		const id = hire.postId;
		const row = rows.get(id) ?? {
			id,
			...NO_ACTIVITY,
			deleted: shop.deleted,
			hires: 0,
			plannedCost: 0,
		};
		rows.set(id, { ...row, title: terms.title, hourlyWage: terms.hourlyWage });
	}
	for (const { hire } of made) rows.get(hire.postId).hires++;
	for (const { hire, total } of costs) rows.get(hire.postId).plannedCost += total;
	// A post that moved within the month has a row at both shops, and only one of them hired.
	for (const row of rows.values()) if (row.hires === 0) row.minutesToHire = null;
	return [...rows.values()].sort((a, b) => b.plannedCost - a.plannedCost);
}

/** Finds an owner's shop, or throws a 404. A deleted shop is still found through its hires. */
async function reportedShop(ctx, ownerId, id) {
	const shop = await ctx.db
		.selectFrom("shops")
		.select("name")
		.where("id", "=", id)
		.where("ownerId", "=", ownerId)
		.executeTakeFirst();
	if (shop) return { id, ownerId, name: shop.name, deleted: false };
	const { termsHistory } = await hiresAt(ctx, { id, ownerId })
		.select("termsHistory")
		.orderBy("hiredAt", "desc")
		.limit(1)
		.executeTakeFirstOrThrow(notFound);
	const { terms } = termsHistory.findLast((entry) => entry.terms.shopId === id) ?? termsHistory[0];
	return { id, ownerId, name: terms.shopName, deleted: true };
}

/**
 * Reports one shop's hiring in one Korean calendar month, with a row for each post, costliest
 * first.
 */
export async function hiringReport(ctx, ownerId, shopId, month) {
	const shop = await reportedShop(ctx, ownerId, shopId);
	const hires = await hiresDuring(ctx, shop, [month]);
	const costs = await costsOfHires(ctx, shop, hires, [month]);
	const made = hiresMadeIn(month, shop, hires);
	const posts = await rowsByPost(ctx, shop, month, { made, costs });
	const totals = Object.fromEntries(COUNTS.map((field) => [field, sumOf(posts, field)]));
	const budget = await budgetOf(ctx, shopId, month);
	return {
		shopName: shop.name,
		month,
		...totals,
		minutesToFirstApplicant: medianOf(posts, "minutesToFirstApplicant"),
		minutesToHire: medianOf(posts, "minutesToHire"),
		plannedCost: sumOf(costs, "total"),
		isEstimate: costs.some((cost) => cost.isEstimate),
		...budget,
		notSpent: budget.advertPrice && budget.advertPrice * totals.published,
		staff: await staffAmong(ctx, ownerId, costs),
		postCount: posts.length,
		posts,
	};
}
