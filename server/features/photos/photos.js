import { sql } from "kysely";
import { notFound } from "../../platform/refusals.js";
import { reencode } from "./reencode.js";

export const PHOTO_PATH = "/api/photos/";

/** Stores a JPEG from `reencode`, and gives its URL. */
export async function storePhoto(ctx, { ownerId, purpose, jpeg }) {
	const { id } = await ctx.db
		.insertInto("photos")
		.values({ ownerId, purpose, jpeg, createdAt: ctx.clock.now() })
		.returning("id")
		.executeTakeFirstOrThrow();
	return PHOTO_PATH + id;
}

/** The same for any image. */
export const savePhoto = async (ctx, { bytes, ...photo }) =>
	storePhoto(ctx, { ...photo, jpeg: await reencode(bytes) });

export const findPhoto = (ctx, id) =>
	ctx.db
		.selectFrom("photos")
		.select(["id", "ownerId", "purpose", "jpeg"])
		.where("id", "=", id)
		.executeTakeFirstOrThrow(notFound);

/** A resume's photo is for its seeker, and for the owners to whose posts she sent it. */
export async function assertEntitled(ctx, viewerId, photo) {
	if (viewerId === photo.ownerId) return;
	await ctx.db
		.selectFrom("applications")
		.select("id")
		.where("seekerId", "=", photo.ownerId)
		.where("ownerId", "=", viewerId)
		.where(sql`resume->>'photoUrl'`, "=", PHOTO_PATH + photo.id)
		.limit(1)
		.executeTakeFirstOrThrow(notFound);
}
