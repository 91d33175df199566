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

const asItIs = (value) => value;

const ofProfile = (name) => ({ name, column: sql.ref(`shown.${name}`), read: asItIs });

const ofResume = (name) => ({ name, column: sql`resume -> ${sql.lit(name)}`, read: asItIs });

/** Past jobs are the longest part of a resume, and most posts ask only what trades they were in. */
const PAST_TRADES = {
	name: "experiences",
	column: sql`jsonb_path_query_array(resume, '$.experiences[*].category')`,
	read: (categories) => categories.map((category) => ({ category })),
};

function recordOf(fields, lists, row) {
	const record = {};
	fields.forEach(({ name, read }, index) => (record[name] = read(lists[index][row])));
	return record;
}

/**
 * The `columns` that a post's checklist reads, and `rank(lists)`, which takes a list of values for
 * each column and gives each row's fit.
 */
function judgeFit(post, today) {
	const checked = fieldsChecked(post);
	const profile = checked.profile.map(ofProfile);
	const resume = checked.resume.map((name) =>
		name === PAST_TRADES.name && !checked.monthsWorked ? PAST_TRADES : ofResume(name),
	);
	function rank([confirmations, hasProfile, hasResume, ...lists]) {
		const resumeLists = lists.slice(profile.length);
		return confirmations.map((confirmsAdult, row) => {
			const candidate = {
				confirmsAdult,
				profile: hasProfile[row] ? recordOf(profile, lists, row) : null,
				resume: hasResume[row] ? recordOf(resume, resumeLists, row) : null,
			};
			return fitRank(fitChecklist(post, candidate, today));
		});
	}
	const columns = [...profile, ...resume].map(({ column }) => column);
	// Someone who accepted an offer has sent no resume.
	const basics = [sql`confirms_adult`, sql`shown.visible`, sql`resume is not null`];
	return { columns: [...basics, ...columns], rank };
}

const IGNORING_FIT = { columns: [], rank: () => [] };

async function rankIds(ctx, post, applications, { sort, cursor, limit }) {
	const after = cursor && readCursor(cursor, position);
	const fit = sort === "fit" ? judgeFit(post, koreanDate(ctx.clock.now())) : IGNORING_FIT;
	const score = sql`${traitPoints(traitsOf(post))} + greatest(0, ${nearnessPoints(distanceSql("shown", post))})`;
	const columns = [
		sql`coalesce(${score}, ${NO_SCORE})`,
		sql`date_part('epoch', sent.created_at)`,
		sql`id`,
		...fit.columns,
	];
	// Writing and reading the facts takes most of the time, and is quickest as one JSON list a column.
	const { rows } = await sql`
		select json_build_array(${sql.join(columns.map((column) => sql`coalesce(json_agg(${column}), '[]')`))}) as lists
		from ${applications.clearSelect().selectAll()} sent
		left join lateral (
			select * from talent_profiles where user_id = seeker_id and visible offset 0) shown on true`.execute(
		ctx.db,
	);

	const [scores, times, ids, ...facts] = rows[0].lists;
	const fits = fit.rank(facts);
	const positions = ids
		.map((id, row) => [fits[row] ?? 0, scores[row], times[row], id])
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
