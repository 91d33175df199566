import { sql } from "kysely";
import { notFound } from "../../platform/refusals.js";
import { reencode } from "./reencode.js";

export const PHOTO_PATH = "/api/photos/";

/** Stores an image and gives its URL. */
export async function savePhoto(ctx, { ownerId, purpose, bytes }) {
	const jpeg = await reencode(bytes);
	const { id } = await ctx.db
		.insertInto("photos")
		.values({ ownerId, purpose, jpeg, createdAt: ctx.clock.now() })
		.returning("id")
		.executeTakeFirstOrThrow();
	return PHOTO_PATH + id;
}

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
