import { joinedOn, koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { defineRefusals, notFound } from "../../platform/refusals.js";
import { notBlocked } from "../blocks/blocks.js";
import { hiresOf } from "./hires.js";

const STAFF_SHOWN = 50;

const refusals = defineRefusals({
	left_before_start: (firstDay) => ({
		status: 422,
		field: "leftOn",
		ko: `첫 근무일(${firstDay})보다 빠를 수 없어요.`,
		en: `That is before the first day of work (${firstDay}).`,
	}),
});

/** The costliest of a month's `costs` that can be ended early, named unless there is a block. */
export async function staffAmong(ctx, ownerId, costs) {
	const shown = costs
		.filter(({ hire }) => hire.period !== "same_day")
		.sort((a, b) => b.total - a.total)
		.slice(0, STAFF_SHOWN);
	if (shown.length === 0) return [];
	const { rows } = await sql`
		select id, display_name from users
		where id = any(${shown.map(({ hire }) => hire.seekerId)}) and ${notBlocked(ownerId, "id")}`.execute(
		ctx.db,
	);
	return shown.map(({ hire, total, isEstimate }) => ({
		postId: hire.postId,
		postTitle: hire.title,
		seekerId: hire.seekerId,
		displayName: rows.find(({ id }) => id === hire.seekerId)?.displayName ?? null,
		period: hire.period,
		endDate: hire.endDate,
		leftOn: hire.leftOn,
		plannedCost: total,
		isEstimate,
	}));
}

export const setLastDay = (ctx, ownerId, { id: postId, seekerId }, { leftOn }) =>
	transact(ctx, async (ctx) => {
		const { rows } = await sql`
			select period, start_date, end_date, hired_at
			from ${hiresOf(ownerId)} hires join posts on posts.id = hires.job_post_id
			where posts.id = ${postId} and seeker_id = ${seekerId}
			for key share of posts`.execute(ctx.db);
		if (rows.length === 0) throw notFound();
		const { startDate } = joinedOn(rows[0], koreanDate(rows[0].hiredAt));
		if (leftOn && leftOn < startDate) throw refusals.left_before_start(startDate);
		return ctx.db
			.insertInto("departures")
			.values({ jobPostId: postId, seekerId, leftOn })
			.onConflict((conflict) => conflict.columns(["seekerId", "jobPostId"]).doUpdateSet({ leftOn }))
			.returning("leftOn")
			.executeTakeFirst();
	});
