import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared.js";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { markViewed } from "./marks.js";
import { concealDetail, isVisibleTo, listingRows } from "./visibility.js";

const DETAIL_FIELDS = [
	"buildingUse",
	"region",
	"leaseEndsOn",
	"landlordConsent",
	"moveInOn",
	"seats",
	"fittings",
	"monthlySales",
	"monthlyProfit",
	"description",
	"priceHistory",
	"exactLat",
	"exactLng",
];

/** How much interest a listing has had. It is null for everyone but the seller. */
const interestFor = (viewerId) => sql`case when listings.owner_id = ${viewerId} then (
	select json_build_object(
		'views', count(*) filter (where viewed),
		'saves', count(saved_at),
		'enquirers', (select count(*) from threads where subject_id = listings.id))
	from listing_marks where listing_id = listings.id) end`;

const detailRows = (ctx, viewerId) =>
	listingRows(ctx, viewerId)
		.innerJoin("users as seller", "seller.id", "listings.ownerId")
		.leftJoin("threads as reserved", "reserved.id", "listings.reservedThreadId")
		.select(DETAIL_FIELDS.map((field) => `listings.${field}`))
		.select([
			"seller.displayName as sellerName",
			interestFor(viewerId).as("interest"),
			sql`case when ${viewerId} in (reserved.host_id, reserved.guest_id) then reserved.id end`.as(
				"reservedThreadId",
			),
			sql`coalesce(marks.checks, '{}')`.as("checks"),
			"marks.viewed",
		]);

async function findListing(ctx, viewerId, id) {
	const { rows } = await prepared(
		detailRows(ctx, viewerId).where("listings.id", "=", id).where(isVisibleTo(viewerId)),
	).execute(ctx.db);
	if (rows.length === 0) throw notFound();
	return rows[0];
}

const present = ({ viewed, ...row }) => concealDetail(row);

/** Reads a listing's details, leaving out whatever is concealed from this viewer. */
export const readListing = async (ctx, viewerId, id) =>
	present(await findListing(ctx, viewerId, id));

/** Reads a listing and counts the view. Each viewer is counted once, and the seller not at all. */
export async function viewListing(ctx, viewerId, id) {
	const row = await findListing(ctx, viewerId, id);
	if (!row.viewed && row.ownerId !== viewerId) await markViewed(ctx, viewerId, id);
	return present(row);
}

export const listOwnListings = (ctx, ownerId, page) =>
	newestFirst(detailRows(ctx, ownerId).where("listings.ownerId", "=", ownerId), page, {
		time: "listings.createdAt",
		key: "listings.id",
		present,
	});
