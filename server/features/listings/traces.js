// A listing leaves traces outside its own row: chats, notices and photo URLs. They must follow its
// changes, or they would go on showing what the seller has since chosen to hide.
import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";
import { isAbout } from "../notices/notify.js";
import { copyPhotos, erasePhotos } from "../photos/photos.js";

const threadsAbout = (ctx, { id }) => ctx.db.updateTable("threads").where("subjectId", "=", id);

async function retitle(ctx, listing) {
	await threadsAbout(ctx, listing).set({ title: listing.title }).execute();
	await sql`
		update notices set data = jsonb_set(data, '{listingTitle}', to_jsonb(${listing.title}::text))
		where ${isAbout([listing.id])}`.execute(ctx.db);
}

/**
 * When a listing turns public, its chats show the seller. A concealed chat with someone who is
 * blocked is ended instead, so that this person never learns who the seller is.
 */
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

/**
 * A photo opens for whoever has its URL. So each photo gets a new URL, and those that were shown
 * before stop working.
 */
async function renamePhotos(ctx, before, { id, ownerId, photoUrls }) {
	await ctx.db
		.updateTable("listings")
		.set({ photoUrls: await copyPhotos(ctx, photoUrls) })
		.where("id", "=", id)
		.execute();
	const { rows } = await sql`
		select unnest(${[...before.photoUrls, ...photoUrls]}::text[]) as url
		except select unnest(photo_urls) from listings where owner_id = ${ownerId}`.execute(ctx.db);
	await erasePhotos(
		ctx,
		rows.map(({ url }) => url),
	);
}

/**
 * Updates a listing's traces after a change. When a listing becomes confidential, its earlier chats
 * are left as they are, since those enquirers already know the seller.
 */
export async function updateTraces(ctx, before, after) {
	if (after.title !== before.title) await retitle(ctx, after);
	if (before.confidential && !after.confidential) await revealToAll(ctx, after);
	if (!before.confidential && after.confidential) await renamePhotos(ctx, before, after);
}
