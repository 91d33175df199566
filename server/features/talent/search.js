import { CATEGORIES, koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { findNearby } from "../../platform/nearby.js";
import { notBlocked } from "../moderation/blocks.js";
import { ownShop } from "../shops/shop.js";
import { presentProfile, visibleProfile } from "./candidate.js";

const holdsAny = (column, wanted) =>
	wanted?.length > 0 && sql`${sql.ref(`talentProfiles.${column}`)} && ${wanted}`;

const hasExperience = ({ category, minExperienceMonths }) =>
	minExperienceMonths > 0 &&
	sql`exists (
		select from unnest(${category?.length > 0 ? category : CATEGORIES}::text[]) trade
		where (talent_profiles.experience_months ->> trade)::int >= ${minExperienceMonths})`;

/** Visible profiles by distance from one of the owner's shops. */
export async function searchTalent(ctx, ownerId, query) {
	const { lat, lng } = await ownShop(ctx, ownerId, query.shopId);
	const today = koreanDate(ctx.clock.now());
	const conditions = [
		sql`talent_profiles.visible and talent_profiles.user_id <> ${ownerId}`,
		notBlocked(ownerId, "talentProfiles.userId"),
		holdsAny("categories", query.category),
		holdsAny("periods", query.period),
		holdsAny("specialties", query.specialty),
		holdsAny("certificates", query.certificate),
		hasExperience(query),
		query.healthCertificate && sql`talent_profiles.health_certificate_expires_on >= ${today}`,
	];
	return findNearby(
		ctx,
		{ ...query, lat, lng },
		{
			table: "talentProfiles",
			key: "userId",
			where: sql.join(conditions.filter(Boolean), sql` and `),
			rows: ctx.db
				.selectFrom("talentProfiles")
				.innerJoin("users", "users.id", "talentProfiles.userId")
				.select(["users.id as seekerId", "users.displayName", visibleProfile("users.id")]),
			present: ({ profile, ...seeker }) => ({ ...seeker, ...presentProfile(profile, today) }),
		},
	);
}
