// A feature whose records hold photos lists them in its `photoUses.js`. Each use has:
//
// - `purpose`, as the upload named it
// - `from`, the table or join whose rows may hold one
// - `holds({ url, ownerId })`, an SQL condition on such a row. `ownerId` is the uploader
// - `isPublic`, `shownTo(viewerId)` (a further condition), or both. With neither, only the uploader sees it
import { sql } from "kysely";
import { loadFromFeatures } from "../../platform/featureFiles.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { isAmong, PHOTO_PATH, readPhoto } from "./photos.js";

const PHOTO = { url: sql`(${PHOTO_PATH} || photos.id)`, ownerId: sql`photos.owner_id` };

/** A suspension hides an account's public records, and so their photos. */
const UPLOADER_IN_GOOD_STANDING = sql`(select suspended_at is null from users where users.id = photos.owner_id)`;

const declaredUses = async () => (await loadFromFeatures("photoUses.js")).flat();

/** An SQL condition on `photos`: a row of one of these uses holds it, and meets `further(use)`. */
function isHeldBy(uses, further = () => sql`true`) {
	// With `offset 0` the planner looks each photo up, and never reads a whole table to join it.
	const tests = uses.map(
		(use) => sql`photos.purpose = ${use.purpose} and exists (
			select from ${use.from} where (${use.holds(PHOTO)}) and (${further(use)}) offset 0)`,
	);
	return sql`(${sql.join([sql`false`, ...tests], sql` or `)})`;
}

export const heldCondition = async () => isHeldBy(await declaredUses());

/**
 * Refuses unless the viewer, who may be nobody, may see this photo now. Gives whether its purpose is
 * one that is ever public.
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

/** `{ mayBeKept, read }` for a photo that the viewer may see. Its bytes are read only on demand. */
export async function openPhoto(ctx, id, viewerId) {
	const url = PHOTO_PATH + id;
	return { mayBeKept: await assertShown(ctx, url, viewerId), read: () => readPhoto(ctx, url) };
}
