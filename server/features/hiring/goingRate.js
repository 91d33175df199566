import { GOING_RATE_NEEDS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { withinRadius } from "../../platform/nearby.js";

/** `{ count, p25, median, p75 }` of the open posts in an area, by nearest rank. */
export async function wageBenchmark(ctx, { category, ...area }) {
	const { rows } = await sql`
		select count(*), count(distinct shop_id) as shops,
			percentile_disc(array[0.25, 0.5, 0.75]) within group (order by hourly_wage) as quartiles
		from posts
		where status = 'open' and closes_at > ${ctx.clock.now()} and ${withinRadius("posts", area)}
			and ${category ? sql`category = ${category}` : true}`.execute(ctx.db);
	const [{ count, shops, quartiles }] = rows;
	const isEnough = count >= GOING_RATE_NEEDS.posts && shops >= GOING_RATE_NEEDS.shops;
	const [p25, median, p75] = isEnough ? quartiles : [null, null, null];
	return { count, p25, median, p75 };
}
