// Everything here is measured from the point that viewers are shown, so it cannot reveal where a
// confidential listing really is.
import { compareWithOthers, DEFAULT_RADIUS_KM } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { findNearby, withinRadius } from "../../platform/nearby.js";
import { notFound } from "../../platform/refusals.js";
import { wageBenchmark } from "../hiring/goingRate.js";
import { LISTINGS_TABLE } from "./search.js";
import { notHeld } from "../holds/holds.js";
import { SELLER_IN_GOOD_STANDING, visibleListing } from "./visibility.js";

const TERMS = ["dealType", "price", "deposit", "monthlyRent", "areaM2"];
const MOST_COMPARABLES = 30;
const SEEKERS = { fewest: 5, most: 1000 };

async function countSeekers(ctx, area) {
	const { rows } = await sql`select count(*) from (
		select from talent_profiles where visible and ${withinRadius("talentProfiles", area)}
		limit ${SEEKERS.most + 1}) found`.execute(ctx.db);
	const [{ count }] = rows;
	return {
		count: count < SEEKERS.fewest ? null : Math.min(count, SEEKERS.most),
		more: count > SEEKERS.most,
	};
}

export async function readSurroundings(ctx, viewerId, id) {
	const { lat, lng, ...terms } = await visibleListing(ctx, viewerId, id)
		.select(["lat", "lng", ...TERMS])
		.executeTakeFirstOrThrow(notFound);
	const area = { lat, lng, radiusKm: DEFAULT_RADIUS_KM };
	const [others, wage, seekers] = await Promise.all([
		findNearby(
			ctx,
			{ ...area, limit: MOST_COMPARABLES },
			{
				...LISTINGS_TABLE,
				where: sql`status = 'open' and deal_type = ${terms.dealType} and listings.id <> ${id}
					and ${SELLER_IN_GOOD_STANDING} and ${notHeld("premises", "listings.id")}`,
				rows: ctx.db.selectFrom("listings").select(TERMS),
			},
		),
		wageBenchmark(ctx, area),
		countSeekers(ctx, area),
	]);
	return {
		radiusKm: area.radiusKm,
		comparison: compareWithOthers(terms, others.items),
		wage,
		seekers,
	};
}
