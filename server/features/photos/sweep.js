import { UNUSED_PHOTO_KEPT_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { PHOTO_PATH } from "./photos.js";

/** A new column that holds photos must be added here, or its photos will be swept away. */
const isUnused = sql`not exists (
	select from (
		select unnest(photo_urls) from shops
		union all select unnest(photo_urls) from listings
		union all select photo_url from resumes
		union all select resume->>'photoUrl' from applications
	) as used (url)
	where used.url = ${PHOTO_PATH} || photos.id
)`;

/** Deletes the photos that no record holds: never attached, replaced, or left by a deletion. */
export async function sweepPhotos(ctx) {
	const unused = await ctx.db
		.selectFrom("photos")
		.select("id")
		.where("createdAt", "<=", new Date(ctx.clock.now() - UNUSED_PHOTO_KEPT_MS))
		.where(isUnused)
		.forUpdate()
		.skipLocked()
		.execute();
	if (unused.length === 0) return;
	// Asked again under the lock, since a save may have attached one while the first query ran.
	await ctx.db
		.deleteFrom("photos")
		.where("id", "=", sql`any(${unused.map(({ id }) => id)})`)
		.where(isUnused)
		.execute();
}
