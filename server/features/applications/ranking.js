// Fit and score depend on today's profiles and today's post, so no index can order them. The few
// facts that they need are read for every applicant at once, and ranked by the domain's own rules.
import {
	distanceBetween,
	fitChecklist,
	fitRank,
	id,
	koreanDate,
	scoreMatch,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { z } from "zod";
import { readCursor, toPage } from "../../platform/paging.js";
import { visibleProfile } from "../talent/candidate.js";

const SCORED_FIELDS = ["categories", "periods", "availableDays", "lat", "lng", "radiusKm"];
const CHECKED_FIELDS = [
	"specialties",
	"experienceMonths",
	"certificates",
	"healthCertificateExpiresOn",
	"licences",
	"vehicles",
];
const NO_SCORE = -1;

/** Fit, score, time and id, each descending. */
const position = z.tuple([z.number(), z.number(), z.number(), id]);

function compare(a, b) {
	const at = a.findIndex((part, index) => part !== b[index]);
	if (at < 0) return 0;
	return a[at] > b[at] ? -1 : 1;
}

/** One page of the ids in a select of `applications`, best first by "fit" or "score". */
export async function rankApplicants(ctx, post, applications, { sort, cursor, limit }) {
	const after = cursor && readCursor(cursor, position);
	const byFit = sort === "fit";
	const facts = await applications
		.clearSelect()
		.select([
			"id",
			sql`date_part('epoch', created_at)`.as("time"),
			visibleProfile("seekerId", byFit ? [...SCORED_FIELDS, ...CHECKED_FIELDS] : SCORED_FIELDS),
		])
		.$if(byFit, (select) => select.select(["resume", "confirmsAdult"]))
		.execute();

	const today = koreanDate(ctx.clock.now());
	const scoreOf = ({ profile }) =>
		profile ? scoreMatch(post, profile, distanceBetween(post, profile)).score : NO_SCORE;
	const positions = facts
		.map((row) => [
			byFit ? fitRank(fitChecklist(post, row, today)) : 0,
			scoreOf(row),
			row.time,
			row.id,
		])
		.filter((place) => !after || compare(place, after) > 0)
		.sort(compare);
	return toPage(
		positions,
		limit,
		(place) => place,
		(place) => place.at(-1),
	);
}
