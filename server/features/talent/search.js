import { CATEGORIES, koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { findNearby } from "../../platform/nearby.js";
import { notBlocked } from "../blocks/blocks.js";
import { ownShop } from "../shops/shop.js";
import { presentProfile, visibleProfile } from "./candidate.js";

const holdsAny = (column, wanted) =>
	wanted?.length > 0 && sql`${sql.ref(`talentProfiles.${column}`)} && ${wanted}`;

/** The index holds only whole years of experience, so the exact months are tested as well. */
function hasExperience({ category, minExperienceMonths: months }) {
	if (!months) return false;
	const trades = category?.length > 0 ? category : CATEGORIES;
	const years = trades.map((trade) => `${trade} ${Math.floor(months / 12)}`);
	return sql`years_completed(talent_profiles.experience_months) && ${years} and exists (
		select from unnest(${trades}::text[]) trade
		where (talent_profiles.experience_months ->> trade)::int >= ${months})`;
}

/**
 * This is the `box` (see nearby.js) for the index `profiles_by_trade`, which finds a rare
 * qualification without reading every profile nearby.
 */
function inTradeIndex(table, { south, north, west, east }) {
	const strip = (degrees) => sql`floor(${degrees} * 100)::int`;
	const between = (column, from, to) => sql`array[${strip(sql.ref(`${table}.${column}`))}]
		&& array(select generate_series(${strip(from)}, ${strip(to)}))`;
	return sql`${between("lat", south, north)} and ${between("lng", west, east)}`;
}

/** Gives a page of visible profiles, ordered by distance from one of the owner's shops. */
export async function searchTalent(ctx, ownerId, query) {
	const { lat, lng } = await ownShop(ctx, ownerId, query.shopId);
	const today = koreanDate(ctx.clock.now());
	const qualifications = [
		holdsAny("specialties", query.specialty),
		holdsAny("certificates", query.certificate),
		hasExperience(query),
	].filter(Boolean);
	const conditions = [
		sql`talent_profiles.visible and talent_profiles.user_id <> ${ownerId}`,
		notBlocked(ownerId, "talentProfiles.userId"),
		holdsAny("categories", query.category),
		holdsAny("periods", query.period),
		...qualifications,
		query.healthCertificate && sql`talent_profiles.health_certificate_expires_on >= ${today}`,
	];
	return findNearby(
		ctx,
		{ ...query, lat, lng },
		{
			table: "talentProfiles",
			key: "userId",
			where: sql.join(conditions.filter(Boolean), sql` and `),
			box: qualifications.length > 0 ? inTradeIndex : undefined,
			rows: ctx.db
				.selectFrom("talentProfiles")
				.innerJoin("users", "users.id", "talentProfiles.userId")
				.select(["users.id as seekerId", "users.displayName", visibleProfile(ownerId, "users.id")]),
			present: ({ profile, ...seeker }) => ({ ...seeker, ...presentProfile(profile, today) }),
		},
	);
}
