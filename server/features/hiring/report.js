import { addMonths, koreanInstant } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared.js";
import { ownShop } from "../shops/shop.js";
import { budgetOf, plannedCosts } from "./budget.js";
import { hiresOf } from "./hires.js";
import { staffAmong } from "./staff.js";

const COUNTS = ["published", "views", "applications", "offers", "hires"];

const sumOf = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

/** By nearest rank, over the rows that have the field. */
function medianOf(rows, field) {
	const values = rows.flatMap((row) => row[field] ?? []).sort((a, b) => a - b);
	return values[Math.ceil(values.length / 2) - 1] ?? null;
}

/** A shop's posts on which something happened in a month, or that are among `alsoIds`. */
async function activityByPost(ctx, shop, month, alsoIds) {
	const [from, to] = [month, addMonths(month, 1)].map((name) => koreanInstant(`${name}-01`));
	const inMonth = (time) => sql`(${sql.ref(time)} >= ${from} and ${sql.ref(time)} < ${to})`;
	const countAndFirst = (source, time) => sql`(
		select job_post_id as id, count(*) filter (where ${inMonth(time)}), min(${sql.ref(time)}) as first
		from ${source} group by job_post_id)`;
	const ownRows = (table) => sql`${sql.table(table)} where owner_id = ${shop.ownerId}`;
	// A post that was published again can have applicants from before that, whose wait is unknown.
	const minutesTo = (time) => sql`
		case when ${inMonth(time)} and ${sql.ref(time)} >= published_at
		then round(extract(epoch from ${sql.ref(time)} - published_at) / 60)::int end`;

	const { rows } = await prepared(sql`
		select * from (
			select id, title, hourly_wage, published_at, deleted_at is not null as deleted,
				coalesce(${inMonth("publishedAt")}, false)::int as published,
				(select count(*) from post_views where post_id = posts.id and ${inMonth("createdAt")}) as views,
				coalesce(applied.count, 0) as applications,
				coalesce(offered.count, 0) as offers,
				coalesce(hired.count, 0) as hires,
				${minutesTo("applied.first")} as minutes_to_first_applicant,
				${minutesTo("hired.first")} as minutes_to_hire
			from posts
			left join ${countAndFirst(ownRows("applications"), "createdAt")} applied using (id)
			left join ${countAndFirst(ownRows("offers"), "createdAt")} offered using (id)
			left join ${countAndFirst(sql`${hiresOf(shop.ownerId)} hires`, "hiredAt")} hired using (id)
			where shop_id = ${shop.id} offset 0
		) activity
		where published + views + applications + offers + hires > 0 or id = any(${alsoIds})
		order by published_at desc, id`).execute(ctx.db);
	return rows;
}

/** One shop's hiring in one Korean calendar month, with a row for each post, costliest first. */
export async function hiringReport(ctx, ownerId, shopId, month) {
	const shop = await ownShop(ctx, ownerId, shopId);
	const costs = await plannedCosts(ctx, shop, [month]);
	const costByPost = new Map();
	for (const { hire, total } of costs)
		costByPost.set(hire.postId, (costByPost.get(hire.postId) ?? 0) + total);

	const posts = (await activityByPost(ctx, shop, month, [...costByPost.keys()]))
		.map((post) => ({ ...post, plannedCost: costByPost.get(post.id) ?? 0 }))
		.sort((a, b) => b.plannedCost - a.plannedCost);
	const totals = Object.fromEntries(COUNTS.map((field) => [field, sumOf(posts, field)]));
	const budget = await budgetOf(ctx, shopId);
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
