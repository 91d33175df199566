import { sql } from "kysely";
import { notFound } from "../../platform/refusals.js";
import { reencode } from "./reencode.js";

export const PHOTO_PATH = "/api/photos/";

/** An SQL condition on `photos` that is true of the photos with these URLs. */
export const isAmong = (urls) =>
	sql`photos.id = any(${urls.map((url) => url.slice(PHOTO_PATH.length))})`;

/** Stores a JPEG from `reencode`, and gives its URL. */
export async function storePhoto(ctx, { ownerId, purpose, jpeg }) {
	const now = ctx.clock.now();
	const { rows } = await sql`
		with file as (insert into photo_files (jpeg) values (${jpeg}) returning id)
		insert into photos (file_id, owner_id, purpose, created_at, checked_at)
		select id, ${ownerId}, ${purpose}, ${now}, ${now} from file returning id`.execute(ctx.db);
	return PHOTO_PATH + rows[0].id;
}

/** The same as `storePhoto`, for an image that has not been re-encoded yet. */
export const savePhoto = async (ctx, { bytes, ...photo }) =>
	storePhoto(ctx, { ...photo, jpeg: await reencode(bytes) });

/** Reads a photo's JPEG, without checking who may see it. */
export async function readPhoto(ctx, url) {
	const { jpeg } = await ctx.db
		.selectFrom("photos")
		.innerJoin("photoFiles", "photoFiles.id", "photos.fileId")
		.select("jpeg")
		.where(isAmong([url]))
		.executeTakeFirstOrThrow(notFound);
	return jpeg;
}

/** Deletes photos. Nobody can open them after the commit, and a timer then deletes their files. */
export const erasePhotos = (ctx, urls) =>
	ctx.db.deleteFrom("photos").where(isAmong(urls)).execute();

/**
 * Gives each photo a second URL that shares the same file, and returns the new URLs in the same
 * order.
 */
export async function copyPhotos(ctx, urls) {
	const copies = [];
	for (const url of urls) {
		const { rows } = await sql`
			insert into photos (file_id, owner_id, purpose, created_at, checked_at)
			select file_id, owner_id, purpose, created_at, checked_at from photos where ${isAmong([url])}
			returning id`.execute(ctx.db);
		copies.push(...rows.map(({ id }) => PHOTO_PATH + id));
	}
	return copies;
}
