import { APPLICATION_STATUSES, koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { ownPost } from "../posts/post.js";
import { presentCandidate, visibleProfile } from "../talent/candidate.js";
import { presentApplication } from "./application.js";
import { hiredCount, isListedFor } from "../hires/hires.js";
import { selectWithPost } from "./postCopy.js";
import { rankApplicants } from "./ranking.js";

const sentTo = (post) => sql`job_post_id = ${post.id} and ${isListedFor(post.ownerId)}`;

/** The applications to an owner's post, each with the seeker's score and fit. */
export async function listApplicants(ctx, ownerId, postId, query) {
	const post = await ownPost(ctx, ownerId, postId);
	const today = koreanDate(ctx.clock.now());
	const applications = selectWithPost(ctx, "applications")
		.select(visibleProfile(ownerId, "seekerId"))
		.where(sentTo(post))
		.$if(query.status?.length > 0, (select) => select.where("status", "in", query.status));
	const present = (row) => ({
		...presentApplication(ctx, row),
		...presentCandidate(post, row, today),
	});

	if (query.sort === "time")
		return newestFirst(applications, query, { time: "createdAt", key: "id", present });

	const { items: ids, nextCursor } = await rankApplicants(ctx, post, applications, query);
	const rows = await applications
		.where("id", "=", sql`any(${ids})`)
		.orderBy(sql`array_position(${ids}::uuid[], id)`)
		.execute();
	return { items: rows.map(present), nextCursor };
}

export async function countApplicants(ctx, ownerId, postId) {
	const post = await ownPost(ctx, ownerId, postId);
	const byStatus = await ctx.db
		.selectFrom("applications")
		.select(
			APPLICATION_STATUSES.map((status) =>
				sql`count(*) filter (where status = ${status})`.as(status),
			),
		)
		.where(sentTo(post))
		.executeTakeFirstOrThrow();
	const { hired } = await ctx.db
		.selectFrom("posts")
		.select(hiredCount.as("hired"))
		.where("id", "=", postId)
		.executeTakeFirstOrThrow();
	return { byStatus, hired, headcount: post.headcount };
}
