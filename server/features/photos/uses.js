// A feature whose records hold photos lists those uses in its `photoUses.js`. Each use has these
// parts:
// - `purpose` is the one that the upload named.
// - `from` is the table or join whose rows may hold a photo.
// - `holds({ url, ownerId })` is an SQL condition on such a row, where `ownerId` is the uploader.
// - `isPublic` lets anyone see the photo, and `shownTo(viewerId)` is a condition on who may. A use
//   may have both. With neither, only the uploader can see it.
import { sql } from "kysely";
import { loadFromFeatures } from "../../platform/featureFiles.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { isAmong, PHOTO_PATH, readPhoto } from "./photos.js";

const PHOTO = { url: sql`(${PHOTO_PATH} || photos.id)`, ownerId: sql`photos.owner_id` };

/** A suspension hides an account's public records, and so their photos. */
const UPLOADER_IN_GOOD_STANDING = sql`(select suspended_at is null from users where users.id = photos.owner_id)`;

const declaredUses = async () => (await loadFromFeatures("photoUses.js")).flat();

/**
 * An SQL condition on `photos`. It is true if a row of one of these uses holds the photo and also
 * meets `further(use)`.
 */
function isHeldBy(uses, further = () => sql`true`) {
	// `offset 0` stops the planner from turning this into a join, which could read the whole table.
	// It looks each photo up instead.
	const tests = uses.map(
		(use) => sql`photos.purpose = ${use.purpose} and exists (
			select from ${use.from} where (${use.holds(PHOTO)}) and (${further(use)}) offset 0)`,
	);
	return sql`(${sql.join([sql`false`, ...tests], sql` or `)})`;
}

export const heldCondition = async () => isHeldBy(await declaredUses());

/**
 * Refuses unless the viewer, who may be a guest, may see this photo now. It says whether photos of
 * this purpose can ever be public.
 */
async function assertShown(ctx, url, viewerId) {
	const uses = await declaredUses();
	const open = uses.filter((use) => use.isPublic || (viewerId && use.shownTo));
	const isShown = isHeldBy(open, ({ isPublic, shownTo }) => {
		const isForViewer = shownTo?.(sql`${viewerId ?? null}::uuid`) ?? sql`true`;
		return isPublic ? sql`(${isForViewer}) and ${UPLOADER_IN_GOOD_STANDING}` : isForViewer;
	});
	const photo = await ctx.db
		.selectFrom("photos")
		.select(["ownerId", "purpose", isShown.as("isShown")])
		.where(isAmong([url]))
		.executeTakeFirstOrThrow(notFound);
	const isPublicKind = uses.some((use) => use.isPublic && use.purpose === photo.purpose);
	if (photo.isShown || photo.ownerId === viewerId) return isPublicKind;
	throw viewerId || isPublicKind ? notFound() : commonRefusals.unauthorized();
}

/**
 * Checks that the viewer may see a photo, and gives `{ mayBeKept, read }`. `mayBeKept` says whether
 * a client may cache it, and the bytes are fetched only when `read` is called.
 */
export async function openPhoto(ctx, id, viewerId) {
	const url = PHOTO_PATH + id;
	return { mayBeKept: await assertShown(ctx, url, viewerId), read: () => readPhoto(ctx, url) };
}
