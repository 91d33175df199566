import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { newestFirst } from "../../platform/paging.js";
import { tellChanged } from "../../platform/topics.js";
import { notFound } from "../../platform/refusals.js";
import { notBlocked } from "../blocks/blocks.js";
import { notify } from "../notices/notify.js";
import { ownListing } from "./listing.js";
import { refusals } from "./refusals.js";

const enquiries = (ctx, id) =>
	ctx.db
		.selectFrom("threads")
		.innerJoin("users as guest", "guest.id", "threads.guestId")
		.where("threads.subjectId", "=", id);

const isGoing = (ownerId) =>
	sql`(threads.ended_at is null and guest.deleted_at is null and ${notBlocked(ownerId, "guest.id")})`;

/** Lists the chats about a listing that its seller can still answer. Each `id` is a thread's id. */
export async function listEnquirers(ctx, ownerId, id, page) {
	await ownListing(ctx, ownerId, id);
	return newestFirst(
		enquiries(ctx, id)
			.select(["threads.id", "guest.displayName", "threads.createdAt", "threads.lastMessageAt"])
			.select(sql`not threads.host_concealed`.as("revealed"))
			.where(isGoing(ownerId)),
		page,
		{ time: "threads.createdAt", key: "threads.id" },
	);
}

/**
 * Reveals the address, photos and seller to one enquirer. It cannot be undone, and repeating it
 * changes nothing.
 */
export const revealListing = (ctx, ownerId, id, threadId) =>
	transact(ctx, async (ctx) => {
		const { title } = await ownListing(ctx, ownerId, id);
		const { guestId, hostConcealed, going } = await enquiries(ctx, id)
			.select(["threads.guestId", "threads.hostConcealed", isGoing(ownerId).as("going")])
			.where("threads.id", "=", threadId)
			.executeTakeFirstOrThrow(notFound);
		if (!hostConcealed) return;
		if (!going) throw refusals.enquiry_ended();
		await ctx.db
			.updateTable("threads")
			.set({ hostConcealed: false })
			.where("id", "=", threadId)
			.execute();
		await notify(ctx, [guestId], "listing_revealed", { listingId: id, listingTitle: title });
		tellChanged(ctx, [ownerId], ["listings"]);
	});
