import { UNUSED_PHOTO_KEPT_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { heldCondition } from "./uses.js";

const PHOTOS_A_BATCH = 100;
const FILES_A_BATCH = 10;

/**
 * Checks each photo once a day, and deletes it if no record holds it, because it was never
 * attached, was replaced, or belonged to a deleted record. It says whether there may be more to
 * check.
 */
export async function sweepPhotos(ctx) {
	const now = ctx.clock.now();
	// The photos are locked before they are checked, since a save may be attaching one of them.
	const due = await ctx.db
		.selectFrom("photos")
		.select("id")
		.where("checkedAt", "<=", new Date(now - UNUSED_PHOTO_KEPT_MS))
		.limit(PHOTOS_A_BATCH)
		.forUpdate()
		.skipLocked()
		.execute();
	if (due.length === 0) return false;
	const isDue = sql`id = any(${due.map(({ id }) => id)})`;
	await sql`delete from photos where ${isDue} and not ${await heldCondition()}`.execute(ctx.db);
	await ctx.db.updateTable("photos").set({ checkedAt: now }).where(isDue).execute();
	return true;
}

/** Deletes a few of the files that no photo names any more, and says whether there were any. */
export async function sweepFiles(ctx) {
	const { numAffectedRows } = await sql`
		delete from photo_files where id = any(array(
			select id from photo_files where not exists (select from photos where file_id = photo_files.id)
			limit ${FILES_A_BATCH} for update skip locked))`.execute(ctx.db);
	return numAffectedRows > 0;
}
