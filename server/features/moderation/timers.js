import { DAY_MS, HOUR_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { erasePhotos } from "../photos/photos.js";
import { TARGET_STANDS } from "./targets.js";

const CASES_KEPT_MS = 365 * DAY_MS;
const LOG_KEPT_MS = 3 * 366 * DAY_MS;

async function sweep(ctx) {
	const yearAgo = new Date(ctx.clock.now() - CASES_KEPT_MS);
	await sql`
		delete from holds
		where not ${TARGET_STANDS} or target_type = 'message' and created_at <= ${yearAgo}`.execute(ctx.db);
	const { rows } = await sql`
		delete from reviews where closed_at <= ${yearAgo} or closed_at is null and not ${TARGET_STANDS}
		returning photo_url`.execute(ctx.db);
	await erasePhotos(
		ctx,
		rows.flatMap((review) => review.photoUrl ?? []),
	);
	await sql`
		delete from reports using users where users.id = author_id and (closed_at <= ${yearAgo}
			or deleted_at <= ${yearAgo} and reports.created_at <= ${yearAgo})`.execute(ctx.db);
	await ctx.db
		.deleteFrom("operatorLog")
		.where("createdAt", "<=", new Date(ctx.clock.now() - LOG_KEPT_MS))
		.execute();
}

export default function moderationTimers(timers) {
	timers.every("sweep the operator's records", HOUR_MS, sweep);
}
