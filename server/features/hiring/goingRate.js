import { GOING_RATE_NEEDS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { circleAround, inCircle } from "../../platform/nearby.js";
import { isOpen } from "../posts/post.js";
import { chooseIndex } from "../posts/searchIndexes.js";
import { bitsRuledOut } from "../posts/searchTraits.js";

/**
 * Gives the wage of the post at a `rank`, counted from 1. `tallies` are `{ wage, count }` in
 * ascending order of wage.
 */
function wageAt(rank, tallies) {
	let seen = 0;
	return tallies.find(({ count }) => (seen += count) >= rank).wage;
}

/**
 * Says whether the matching posts come from at least `wanted` shops. It finds one new shop at a
 * time and then stops, since counting the shops would read every post.
 */
async function hasShops(ctx, condition, wanted) {
	const { rows } = await sql`
		with recursive found(ids) as (
			select '{}'::uuid[]
			union all
			select ids || shop_id from found, lateral (
				select shop_id from posts where ${condition} and shop_id <> all(ids) limit 1) another
			where cardinality(ids) < ${wanted})
		select from found where cardinality(ids) = ${wanted}`.execute(ctx.db);
	return rows.length > 0;
}

/**
 * Gives the going rate of the open posts in an area, as `{ count, p25, median, p75 }`. The
 * quartiles are taken by nearest rank, and are null if there are too few posts or shops.
 */
export async function wageBenchmark(ctx, { category, ...area }) {
	const ruledOut = bitsRuledOut({ category: category && [category] });
	const { index, lanes } = await chooseIndex(ctx, { ruledOut, minWage: 0 });
	const condition = sql`${isOpen(ctx)} and traits & ${ruledOut} = 0
		and ${inCircle(circleAround(area), { table: "posts", box: index.box(lanes) })}`;
	const { rows: tallies } = await sql`
		select hourly_wage as wage, count(*) from posts where ${condition}
		group by hourly_wage order by hourly_wage`.execute(ctx.db);
	const count = tallies.reduce((total, tally) => total + tally.count, 0);
	const isEnough =
		count >= GOING_RATE_NEEDS.posts && (await hasShops(ctx, condition, GOING_RATE_NEEDS.shops));
	const quartile = (share) => (isEnough ? wageAt(Math.ceil(count * share), tallies) : null);
	return { count, p25: quartile(0.25), median: quartile(0.5), p75: quartile(0.75) };
}
