// This file decides who may see a listing, and how much of it. Every answer about a listing is
// built here.
import { withoutSecrets } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";
import { notHeld } from "../holds/holds.js";

/**
 * An SQL condition that is true if a listing is concealed from the viewer, who is given as an id or
 * as a column that holds one.
 */
const isConcealedFrom = (viewer) => sql`(
	listings.confidential and listings.owner_id <> ${viewer} and not exists (
		select from threads where threads.subject_id = listings.id
			and threads.guest_id = ${viewer} and not threads.host_concealed))`;

export const SELLER_IN_GOOD_STANDING = sql`not exists (
	select from users where users.id = listings.owner_id and users.suspended_at is not null)`;

/**
 * A block hides a listing only from viewers who already know its seller. If a confidential listing
 * vanished when someone was blocked, the viewer would learn who is selling. A suspension hides a
 * listing from everyone, and an operator's hold hides it from all but the seller.
 */
export const isVisibleTo = (viewer) => sql`(
	(${notBlocked(viewer, "listings.ownerId")} or ${isConcealedFrom(viewer)} and ${SELLER_IN_GOOD_STANDING})
	and (${notHeld("premises", "listings.id")} or listings.owner_id = ${viewer}))`;

const ROW_FIELDS = [
	"id",
	"title",
	"dealType",
	"price",
	"deposit",
	"monthlyRent",
	"maintenanceFee",
	"areaM2",
	"floor",
	"topFloor",
	"trade",
	"status",
	"confidential",
	"lat",
	"lng",
	"createdAt",
	"confirmedAt",
	"ownerId",
	"addressText",
	"photoUrls",
];

/**
 * Selects listings as the rows of a list, joined to the viewer's own `marks`. The caller must pass
 * each row through `conceal`.
 */
export const listingRows = (ctx, viewerId) =>
	ctx.db
		.selectFrom("listings")
		.leftJoin("listingMarks as marks", (join) =>
			join.onRef("marks.listingId", "=", "listings.id").on("marks.userId", "=", viewerId),
		)
		.select(ROW_FIELDS.map((field) => `listings.${field}`))
		.select([
			// A lower price that came with a higher rent or key money is not shown as a cut.
			sql`case when listings.price_history -> -1 -> 'costsRose' is null
				then (listings.price_history -> -2 ->> 'price')::bigint end`.as("previousPrice"),
			sql`marks.saved_at is not null`.as("saved"),
			sql`listings.checked_at is not null`.as("sellerChecked"),
			isConcealedFrom(viewerId).as("concealed"),
		]);

export const conceal = (row) => (row.concealed ? withoutSecrets(row) : row);

/**
 * Conceals a listing's details or, for a viewer who may know them, puts the exact point in place of
 * the rounded one.
 */
export const concealDetail = ({ exactLat, exactLng, ...detail }) =>
	detail.concealed ? conceal(detail) : { ...detail, lat: exactLat, lng: exactLng };

/**
 * Starts a select of one listing, with no columns yet. It finds nothing if the viewer may not see
 * the listing.
 */
export const visibleListing = (ctx, viewerId, id) =>
	ctx.db.selectFrom("listings").where("listings.id", "=", id).where(isVisibleTo(viewerId));
