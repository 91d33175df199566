// Everything that an owner learns of a seeker passes through here.
import {
	distanceBetween,
	fitChecklist,
	scoreMatch,
	withoutHealthDate,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import { notBlocked } from "../blocks/blocks.js";

const SHOWN_FIELDS = [
	"intro",
	"categories",
	"periods",
	"availableDays",
	"desiredPayType",
	"desiredPay",
	"specialties",
	"skills",
	"experienceMonths",
	"certificates",
	"healthCertificateExpiresOn",
	"licences",
	"vehicles",
];

/**
 * Selects the profile of the seeker in `column`, as `profile`. It is null if the profile is hidden
 * or missing, or if there is a block.
 */
export function visibleProfile(ownerId, column) {
	const fields = [...SHOWN_FIELDS, "lat", "lng", "radiusKm"];
	const values = Object.fromEntries(fields.map((field) => [field, sql.ref(`shown.${field}`)]));
	return sql`(select ${jsonBuildObject(values)} from talent_profiles shown
		where shown.user_id = ${sql.ref(column)} and shown.visible and ${notBlocked(ownerId, "shown.userId")})`.as(
		"profile",
	);
}

/**
 * Gives a visible profile without its home point, its radius or the date of its health certificate.
 */
export const presentProfile = (profile, today) =>
	withoutHealthDate(
		Object.fromEntries(SHOWN_FIELDS.map((field) => [field, profile[field]])),
		today,
	);

/**
 * How well a seeker suits a post. Without a visible `profile` there is no score and no distance.
 */
export function presentMatch(post, candidate, today) {
	const fit = fitChecklist(post, candidate, today);
	if (!candidate.profile) return { fit, score: null, scoreParts: null, distanceM: null };
	const distanceM = distanceBetween(post, candidate.profile);
	const { score, parts } = scoreMatch(post, candidate.profile, distanceM);
	return { fit, score: Math.round(score), scoreParts: parts, distanceM };
}

/**
 * Describes a seeker who applied or was sent an offer: the match and, if it is visible, the
 * `profile`.
 */
export const presentCandidate = (post, candidate, today) => ({
	...presentMatch(post, candidate, today),
	profile: candidate.profile && presentProfile(candidate.profile, today),
});
