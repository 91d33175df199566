// What a listing leaves outside its own row (chats, notices, photo URLs) must follow its changes,
// or it would go on telling what the seller has since chosen to hide.
import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";
import { isAbout } from "../notices/notify.js";
import { PHOTO_PATH } from "../photos/photos.js";

const photoIds = (urls) => urls.map((url) => url.slice(PHOTO_PATH.length));

const threadsAbout = (ctx, { id }) => ctx.db.updateTable("threads").where("subjectId", "=", id);

async function retitle(ctx, listing) {
	await threadsAbout(ctx, listing).set({ title: listing.title }).execute();
	await sql`
		update notices set data = jsonb_set(data, '{listingTitle}', to_jsonb(${listing.title}::text))
		where ${isAbout([listing.id])}`.execute(ctx.db);
}

/** A concealed chat outlasts a block. Such a one now ends, so that it never names the seller. */
async function revealToAll(ctx, listing) {
	const concealed = threadsAbout(ctx, listing)
		.where("hostConcealed", "=", true)
		.where("endedAt", "is", null);
	await concealed
		.set({ hostConcealed: false })
		.where(notBlocked(listing.ownerId, "guestId"))
		.execute();
	await concealed.set({ endedAt: ctx.clock.now() }).execute();
}

/** A photo opens for whoever has its URL, so each gets a new one and those once shown stop working. */
async function renamePhotos(ctx, before, { id, ownerId, photoUrls }) {
	const newIds = photoUrls.map(() => randomUUID());
	await sql`
		insert into photos (id, owner_id, purpose, jpeg, created_at)
		select new_id, owner_id, purpose, jpeg, created_at from photos
		join unnest(${photoIds(photoUrls)}::uuid[], ${newIds}::uuid[]) renamed (id, new_id) using (id)`.execute(
		ctx.db,
	);
	await ctx.db
		.updateTable("listings")
		.set({ photoUrls: newIds.map((photoId) => PHOTO_PATH + photoId) })
		.where("id", "=", id)
		.execute();
	await sql`
		delete from photos where id = any(${photoIds([...before.photoUrls, ...photoUrls])})
			and not exists (
				select from listings
				where owner_id = ${ownerId} and ${PHOTO_PATH} || photos.id = any(photo_urls))`.execute(ctx.db);
}

/** Turning confidential leaves earlier chats as they are: those enquirers already know the seller. */
export async function updateTraces(ctx, before, after) {
	if (after.title !== before.title) await retitle(ctx, after);
	if (before.confidential && !after.confidential) await revealToAll(ctx, after);
	if (!before.confidential && after.confidential) await renamePhotos(ctx, before, after);
}
