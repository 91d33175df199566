import { sql } from "kysely";
import { tellChanged } from "../../platform/topics.js";
import { notify } from "../notices/notify.js";
import { isVisibleTo } from "./visibility.js";

/** Those who saved a listing or are chatting about it, and may still see it. */
async function followersOf(ctx, id) {
	const { rows } = await sql`
		select follower.id from listings, (
			select user_id as id from listing_marks where listing_id = ${id} and saved_at is not null
			union select guest_id from threads where subject_id = ${id} and ended_at is null
		) follower
		where listings.id = ${id} and follower.id <> listings.owner_id
			and ${isVisibleTo(sql.ref("follower.id"))}`.execute(ctx.db);
	return rows.map((row) => row.id);
}

/** Sends a listing's followers a notice of each of `kinds`, or with none just refreshes them. */
export async function tellFollowers(ctx, { id, title, price, status }, kinds = []) {
	const followers = await followersOf(ctx, id);
	if (followers.length === 0) return;
	if (kinds.length === 0) tellChanged(ctx, followers, ["listings"]);
	for (const kind of kinds)
		await notify(ctx, followers, kind, { listingId: id, listingTitle: title, price, status });
}
