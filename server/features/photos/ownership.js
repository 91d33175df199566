import { sql } from "kysely";
import { refusals } from "./refusals.js";

/** Refuses `field` unless each of `urls` is a photo that this user uploaded for this purpose. */
export async function assertOwnPhotos(ctx, { ownerId, purpose, urls, field }) {
	if (urls.length === 0) return;
	const found = await ctx.db
		.selectFrom("photos")
		.select("id")
		.where("id", "=", sql`any(${urls.map((url) => url.split("/").at(-1))})`)
		.where("ownerId", "=", ownerId)
		.where("purpose", "=", purpose)
		.forKeyShare()
		.execute();
	if (found.length < urls.length) throw refusals.unknown_photo(field);
}
