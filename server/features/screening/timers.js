import { HOUR_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { refreshCandidates } from "../posts/audience.js";
import { isOpenOrHeld, POST_COLUMNS } from "../posts/post.js";
import { SHOP_COLUMNS } from "../shops/shop.js";
import { screenPost, screenShop } from "./screen.js";

const BATCH = 25;

/** Screens a few of the records that the first release saved, and says whether there were any. */
async function screenBacklog(ctx) {
	const { rows } = await sql`
		delete from unscreened where id = any(array(
			select id from unscreened limit ${BATCH} for update skip locked))
		returning id`.execute(ctx.db);
	if (rows.length === 0) return false;
	const ids = rows.map(({ id }) => id);
	const due = (table, columns) =>
		ctx.db
			.selectFrom(table)
			.select(columns)
			.where(sql`id = any(${ids})`)
			.forNoKeyUpdate();

	for (const shop of await due("shops", SHOP_COLUMNS).execute())
		if (await screenShop(ctx, shop)) await refreshCandidates(ctx, sql`shop_id = ${shop.id}`);
	for (const post of await due("posts", POST_COLUMNS).where(isOpenOrHeld(ctx)).execute())
		if (await screenPost(ctx, post)) await refreshCandidates(ctx, sql`id = ${post.id}`);
	return true;
}

export default function screeningTimers(timers) {
	timers.inBatches("screen what was saved before the rules", HOUR_MS, screenBacklog);
}
