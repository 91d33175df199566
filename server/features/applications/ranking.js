// Fit and score depend on the profiles and the post as they are today, so no index can order by
// them. The few facts that they need are read for all applicants at once, and ranked here.
import { fieldsChecked, fitChecklist, fitRank, id, koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { z } from "zod";
import { distanceSql } from "../../platform/nearby.js";
import { readCursor, toPage } from "../../platform/paging.js";
import { nearnessPoints, traitPoints, traitsOf } from "../talent/nearPost.js";

const NO_SCORE = -1;

/** A card's place in the order is set by fit, then score, time and id, each descending. */
const position = z.tuple([z.number(), z.number(), z.number(), id]);

const compare = (a, b) =>
	b[0] - a[0] || b[1] - a[1] || b[2] - a[2] || Number(a[3] < b[3]) - Number(a[3] > b[3]);

/**
 * Selects only the profile and resume fields that this post's checklist reads, because writing the
 * JSON takes most of the query's time. The profile's fields become columns of the row itself.
 */
function checkedColumns(post) {
	const { profile, resume } = fieldsChecked(post);
	const ofProfile = profile.map(
		(name) => sql`${sql.ref(`shown.${name}`)} as ${sql.raw(`"${name}"`)}`,
	);
	const ofResume = resume.map((name) => sql`${sql.lit(name)}, resume -> ${sql.lit(name)}`);
	return sql`, shown.visible, ${sql.join(ofProfile)}, json_build_object(${sql.join(ofResume)}) as resume,
		confirms_adult as "confirmsAdult"`;
}

async function rankIds(ctx, post, applications, { sort, cursor, limit }) {
	const after = cursor && readCursor(cursor, position);
	const byFit = sort === "fit";
	const score = sql`${traitPoints(traitsOf(post))} + greatest(0, ${nearnessPoints(distanceSql("shown", post))})`;
	const facts = sql`
		select id, date_part('epoch', sent.created_at) as time, coalesce(${score}, ${NO_SCORE}) as score
			${byFit ? checkedColumns(post) : sql``}
		from ${applications.clearSelect().selectAll()} sent
		left join lateral (select * from talent_profiles where user_id = seeker_id and visible offset 0) shown on true`;
	// One JSON value is read several times faster than thousands of rows of arrays.
	const { rows } =
		await sql`select coalesce(json_agg(facts), '[]') as applicants from (${facts}) facts`.execute(
			ctx.db,
		);

	const today = koreanDate(ctx.clock.now());
	function fitOf(row) {
		const { visible, resume, confirmsAdult } = row;
		return fitRank(fitChecklist(post, { profile: visible && row, resume, confirmsAdult }, today));
	}
	const positions = rows[0].applicants
		.map((row) => [byFit ? fitOf(row) : 0, row.score, row.time, row.id])
		.filter((place) => !after || compare(place, after) > 0)
		.sort(compare);
	return toPage(
		positions,
		limit,
		(place) => place,
		(place) => place.at(-1),
	);
}

/** Gives one page from a select of applications or cards, with the best "fit" or "score" first. */
export async function rankedPage(ctx, post, applications, query) {
	const { items: ids, nextCursor } = await rankIds(ctx, post, applications, query);
	const items = await applications
		.where("id", "=", sql`any(${ids})`)
		.orderBy(sql`array_position(${ids}::uuid[], id)`)
		.execute();
	return { items, nextCursor };
}
