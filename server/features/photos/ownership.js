import { sql } from "kysely";
import { defineRefusals } from "../../platform/refusals.js";

const refusals = defineRefusals({
	unknown_photo: (field) => ({
		status: 422,
		field,
		ko: "사진을 다시 올려 주세요.",
		en: "Please add the photo again.",
	}),
});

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
