// A mark is what is stored for each viewer of a listing: whether the viewer has seen or saved it,
// and the viewer's checklist.
import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared.js";
import { newestFirst } from "../../platform/paging.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { conceal, isVisibleTo, listingRows, visibleListing } from "./visibility.js";

/** Selecting the listing under a lock makes this do nothing if it is deleted meanwhile. */
const mark = (ctx, userId, id, column, first, later) =>
	prepared(sql`
		insert into listing_marks as old (listing_id, user_id, ${sql.ref(column)})
		select id, ${userId}, ${first} from listings where id = ${id} for key share
		on conflict (listing_id, user_id) do update set ${sql.ref(column)} = ${later}`).execute(ctx.db);

const ownMarks = (ctx, userId, id) =>
	ctx.db.updateTable("listingMarks").where("listingId", "=", id).where("userId", "=", userId);

export const markViewed = (ctx, userId, id) => mark(ctx, userId, id, "viewed", true, true);

async function assertMarkable(ctx, userId, id) {
	const { ownerId } = await visibleListing(ctx, userId, id)
		.select("ownerId")
		.executeTakeFirstOrThrow(notFound);
	if (ownerId === userId) throw commonRefusals.self_dealing();
}

export async function saveListing(ctx, userId, id) {
	await assertMarkable(ctx, userId, id);
	await mark(
		ctx,
		userId,
		id,
		"savedAt",
		ctx.clock.now(),
		sql`coalesce(old.saved_at, excluded.saved_at)`,
	);
}

export const unsaveListing = (ctx, userId, id) =>
	ownMarks(ctx, userId, id).set({ savedAt: null }).execute();

export async function tickCheck(ctx, userId, id, check) {
	await assertMarkable(ctx, userId, id);
	await mark(
		ctx,
		userId,
		id,
		"checks",
		[check],
		sql`array_remove(old.checks, ${check}) || excluded.checks`,
	);
}

export const untickCheck = (ctx, userId, id, check) =>
	ownMarks(ctx, userId, id)
		.set({ checks: sql`array_remove(checks, ${check})` })
		.execute();

export const listSavedListings = (ctx, userId, page) =>
	newestFirst(
		listingRows(ctx, userId)
			.select("marks.savedAt")
			.where("marks.savedAt", "is not", null)
			.where(isVisibleTo(userId)),
		page,
		{ time: "marks.savedAt", key: "listings.id", present: conceal },
	);
