import {
	check,
	coarsePoint,
	compareTerms,
	LISTING_MOVES,
	listingRecord,
	regionAfterMove,
} from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { countOwned } from "../../platform/owned.js";
import { spendQuota } from "../../platform/quotas.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { assertOwnPhotos } from "../photos/ownership.js";
import { tellOfChange, tellOfRemoval } from "./audience.js";
import { readListing } from "./detail.js";
import { refusals } from "./refusals.js";
import { updateTraces } from "./traces.js";
import { visibleListing } from "./visibility.js";

const MOST_LISTINGS = 100;
const PRICES_KEPT = 20;

const ownedBy = (ctx, ownerId, id) =>
	ctx.db.selectFrom("listings").where("id", "=", id).where("ownerId", "=", ownerId);

/**
 * Reads a seller's own listing with its exact position, and locks it for the present transaction.
 */
export async function ownListing(ctx, ownerId, id) {
	const { exactLat, exactLng, ...row } = await ownedBy(ctx, ownerId, id)
		.selectAll()
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow(notFound);
	return { ...row, lat: exactLat, lng: exactLng };
}

/**
 * Reads the details of a listing that are needed to open a chat about it. The lock stops
 * `confidential` from changing meanwhile.
 */
export const listingForEnquiry = (ctx, viewerId, id) =>
	visibleListing(ctx, viewerId, id)
		.select(["id", "ownerId", "title", "confidential"])
		.forShare()
		.executeTakeFirstOrThrow(notFound);

/**
 * The price history starts again when the deal type changes, since a sale's price cannot be
 * compared with a transfer's. A price that corrects a typing slip replaces the mistaken entry.
 */
function pricesAfter(stored, listing, at) {
	const { dealType, price } = listing;
	if (stored?.dealType !== dealType) return [{ price, at }];
	const { correctsPrice, costsRose } = compareTerms(stored, listing);
	if (price === stored.price) return stored.priceHistory;
	const earlier = correctsPrice ? stored.priceHistory.slice(0, -1) : stored.priceHistory;
	if (earlier.at(-1)?.price === price) return earlier;
	return [...earlier, { price, at, ...(costsRose && { costsRose }) }].slice(-PRICES_KEPT);
}

/**
 * Gives the columns to store. Any change by the seller also confirms that the listing is still
 * available.
 */
function columnsFor(ctx, listing, stored) {
	const now = ctx.clock.now();
	return {
		...listing,
		...(listing.confidential && coarsePoint(listing)),
		exactLat: listing.lat,
		exactLng: listing.lng,
		priceHistory: JSON.stringify(pricesAfter(stored, listing, now)),
		confirmedAt: now,
		reminded: false,
	};
}

const assertListingPhotos = (ctx, ownerId, urls) =>
	assertOwnPhotos(ctx, { ownerId, purpose: "premises", urls, field: "photoUrls" });

async function assertRoomForListing(ctx, ownerId) {
	if (ctx.settings.rateLimits && (await countOwned(ctx, "listings", ownerId)) >= MOST_LISTINGS)
		throw refusals.too_many_listings(MOST_LISTINGS);
}

export function createListing(ctx, ownerId, fields) {
	const listing = check(listingRecord.create, fields);
	return transact(ctx, async (ctx) => {
		await assertRoomForListing(ctx, ownerId);
		await assertListingPhotos(ctx, ownerId, listing.photoUrls);
		const { id } = await ctx.db
			.insertInto("listings")
			.values({ ...columnsFor(ctx, listing), ownerId, createdAt: ctx.clock.now() })
			.returning("id")
			.executeTakeFirst();
		return readListing(ctx, ownerId, id);
	});
}

/** The thread of the enquirer for whom the listing is reserved after this change, if any. */
async function reservationAfter(ctx, stored, status, threadId = stored.reservedThreadId) {
	if (threadId === stored.reservedThreadId) return status === "open" ? null : threadId;
	if (status !== "reserved" && threadId !== null) throw commonRefusals.invalid_transition();
	if (threadId === null) return null;
	await ctx.db
		.selectFrom("threads")
		.select("id")
		.where("id", "=", threadId)
		.where("subjectId", "=", stored.id)
		.where("endedAt", "is", null)
		.executeTakeFirstOrThrow(() => refusals.unknown_enquirer());
	return threadId;
}

/**
 * If the address changes and no region is given, the region of the old address must not be kept.
 */
function withRegion(stored, changes) {
	if (changes.addressText === undefined || changes.region !== undefined) return changes;
	return {
		...changes,
		region: regionAfterMove(stored.region, stored.addressText, changes.addressText),
	};
}

export async function changeListing(ctx, ownerId, id, { reservedThreadId, ...changes }) {
	await spendQuota(ctx, "listingChanges", ownerId);
	return transact(ctx, async (ctx) => {
		const stored = await ownListing(ctx, ownerId, id);
		const listing = listingRecord.merge(stored, withRegion(stored, changes));
		const { status } = listing;
		if (status !== stored.status && !LISTING_MOVES[stored.status].includes(status))
			throw commonRefusals.invalid_transition();
		await assertListingPhotos(ctx, ownerId, changes.photoUrls ?? []);
		const held = {
			reservedThreadId: await reservationAfter(ctx, stored, status, reservedThreadId),
		};
		await ctx.db
			.updateTable("listings")
			.set({ ...columnsFor(ctx, listing, stored), ...held })
			.where("id", "=", id)
			.execute();
		const changed = { ...stored, ...listing, ...held };
		await updateTraces(ctx, stored, changed);
		await tellOfChange(ctx, stored, changed);
		return readListing(ctx, ownerId, id);
	});
}

/** Deletes a listing, without checking who owns it. Its chats are kept. */
export const removeListing = (ctx, id) =>
	transact(ctx, async (ctx) => {
		const row = ctx.db.selectFrom("listings").selectAll().where("id", "=", id).forUpdate();
		await tellOfRemoval(ctx, await row.executeTakeFirstOrThrow(notFound));
		await ctx.db.deleteFrom("listings").where("id", "=", id).execute();
	});
