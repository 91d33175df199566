import { isAmong } from "./photos.js";
import { refusals } from "./refusals.js";

/** Refuses `field` unless each of `urls` is a photo that this user uploaded for this purpose. */
export async function assertOwnPhotos(ctx, { ownerId, purpose, urls, field }) {
	if (urls.length === 0) return;
	const found = await ctx.db
		.selectFrom("photos")
		.select("id")
		.where(isAmong(urls))
		.where("ownerId", "=", ownerId)
		.where("purpose", "=", purpose)
		.forKeyShare()
		.execute();
	if (found.length < urls.length) throw refusals.unknown_photo(field);
}
