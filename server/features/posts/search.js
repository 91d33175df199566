import { CATEGORIES, DAY_PARTS, JOB_COUNT_CAP } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { findNearby, findPins, withinRadius } from "../../platform/nearby.js";
import { notBlocked } from "../moderation/blocks.js";

const ROW =
	"id shopId shopName title category specialty period startDate endDate weekdays startTime endTime hourlyWage perDeliveryFee beginnersWelcome mealsProvided adultsOnly minExperienceMonths status lat lng createdAt".split(
		" ",
	);

const dayPart = sql`case ${sql.join(
	Object.entries(DAY_PARTS)
		.reverse()
		.map(([part, from]) => sql`when start_time >= ${sql.lit(from)} then ${sql.lit(part)}`),
	sql` `,
)} else 'night' end`;

function matching(ctx, viewerId, filters) {
	const { category, period, specialty, weekdays, timeOfDay, minWage, beginnersWelcome } = filters;
	const conditions = [
		sql`status = 'open' and closes_at > ${ctx.clock.now()}`,
		notBlocked(viewerId, "posts.ownerId"),
		category?.length && sql`category = any(${category})`,
		period?.length && sql`period = any(${period})`,
		specialty?.length && sql`specialty = any(${specialty})`,
		weekdays?.length && sql`weekdays <@ ${weekdays}`,
		timeOfDay?.length && sql`${dayPart} = any(${timeOfDay})`,
		minWage && sql`hourly_wage >= ${minWage}`,
		beginnersWelcome && sql`beginners_welcome`,
	];
	return sql.join(conditions.filter(Boolean), sql` and `);
}

export const searchPosts = (ctx, viewerId, query) =>
	findNearby(ctx, query, {
		table: "posts",
		where: matching(ctx, viewerId, query),
		rows: ctx.db.selectFrom("posts").select(ROW),
	});

export const pinPosts = (ctx, viewerId, query) =>
	findPins(ctx, query, { table: "posts", where: matching(ctx, viewerId, query) });

export async function countPosts(ctx, viewerId, query) {
	const count = (filters) => sql`(select count(*) from (
		select from posts where ${withinRadius("posts", query)} and ${matching(ctx, viewerId, filters)}
		limit ${JOB_COUNT_CAP}) counted)`;
	const ofCategories = CATEGORIES.map((category) =>
		count({ ...query, category: [category], specialty: [] }),
	);
	const { rows } =
		await sql`select array[${sql.join([count(query), ...ofCategories])}]::int[] as counts`.execute(
			ctx.db,
		);
	const [total, ...counts] = rows[0].counts;
	return {
		total,
		byCategory: Object.fromEntries(CATEGORIES.map((category, index) => [category, counts[index]])),
	};
}
