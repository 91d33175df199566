import { compareTerms } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { tellChanged } from "../../platform/topics.js";
import { notify } from "../notices/notify.js";
import { isVisibleTo } from "./visibility.js";

/**
 * Gives the ids of a listing's followers: the buyers who saved it or are chatting about it, and who
 * may still see it.
 */
async function followersOf(ctx, id) {
	const { rows } = await sql`
		select follower.id from listings, (
			select user_id as id from listing_marks where listing_id = ${id} and saved_at is not null
			union select guest_id from threads where subject_id = ${id} and ended_at is null
		) follower
		where listings.id = ${id} and follower.id <> listings.owner_id
			and ${isVisibleTo(sql.ref("follower.id"))}`.execute(ctx.db);
	return rows.map((row) => row.id);
}

export const refreshFollowers = async (ctx, id) =>
	tellChanged(ctx, await followersOf(ctx, id), ["listings"]);

/** The buyer for whom a listing is reserved, or undefined. */
async function holderOf(ctx, { reservedThreadId }) {
	if (!reservedThreadId) return undefined;
	const thread = ctx.db.selectFrom("threads").select("guestId").where("id", "=", reservedThreadId);
	return (await thread.executeTakeFirst())?.guestId;
}

const detailsOf = ({ id, title, price, status }) => ({
	listingId: id,
	listingTitle: title,
	price,
	status,
});

/**
 * The buyer who holds the reservation, and one who has just lost it, each get a different notice
 * from the other followers.
 */
async function tellOfStatus(ctx, followers, before, after) {
	const [was, is] = [await holderOf(ctx, before), await holderOf(ctx, after)];
	const reservationOf = (id) => (id === is ? "yours" : id === was ? "cancelled" : undefined);
	const concerned =
		after.status !== before.status
			? followers
			: followers.filter((id) => was !== is && reservationOf(id));
	for (const reservation of ["yours", "cancelled", undefined]) {
		const readers = concerned.filter((id) => reservationOf(id) === reservation);
		await notify(ctx, readers, "listing_status_changed", { ...detailsOf(after), reservation });
	}
}

/** Refreshes the screens of a listing's followers, and tells them of new terms or a new status. */
export async function tellOfChange(ctx, before, after) {
	const followers = await followersOf(ctx, after.id);
	if (followers.length === 0) return;
	tellChanged(ctx, followers, ["listings"]);
	const { changes, isOnlyPriceCut } = compareTerms(before, after);
	if (changes.length > 0 && after.status !== "done") {
		const kind = isOnlyPriceCut ? "listing_price_cut" : "listing_terms_changed";
		await notify(ctx, followers, kind, { ...detailsOf(after), changes });
	}
	await tellOfStatus(ctx, followers, before, after);
}

/**
 * Tells a listing's followers that it is being deleted. Call it before the deletion, while they can
 * still be found.
 */
export async function tellOfRemoval(ctx, listing) {
	const followers = await followersOf(ctx, listing.id);
	// Nobody is told when a finished deal is deleted, since they have already heard that it is over.
	if (listing.status === "done") return tellChanged(ctx, followers, ["listings"]);
	const holder = await holderOf(ctx, listing);
	const tell = (readers, reservation) =>
		notify(ctx, readers, "listing_removed", { ...detailsOf(listing), reservation });
	await tell(
		followers.filter((id) => id === holder),
		"yours",
	);
	await tell(followers.filter((id) => id !== holder));
}
