import { APPLICATION_STATUSES, koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { POST_COLUMNS } from "../posts/post.js";
import { presentCandidate, presentProfile, visibleProfile } from "../talent/candidate.js";
import { presentApplication } from "./application.js";
import { isListedFor, placesOf } from "../hires/hires.js";
import { selectWithPost } from "./postCopy.js";
import { rankedPage } from "./ranking.js";

/** Gives those of the posts with these ids that belong to the owner, including deleted ones. */
export const ownPostsAmong = (ctx, ownerId, ids) =>
	ctx.db
		.selectFrom("posts")
		.select(POST_COLUMNS)
		.where("id", "=", sql`any(${ids})`)
		.where("ownerId", "=", ownerId)
		.execute();

/**
 * The post whose applicants an owner asks for, or a 404. It is undefined if the post was deleted
 * along with its shop.
 */
export async function postOfApplicants(ctx, ownerId, postId) {
	const [post] = await ownPostsAmong(ctx, ownerId, [postId]);
	if (post) return post;
	const { rows } = await sql`
		select from applications where job_post_id = ${postId} and owner_id = ${ownerId}
		union all select from offers where job_post_id = ${postId} and owner_id = ${ownerId}
		limit 1`.execute(ctx.db);
	if (rows.length === 0) throw notFound();
}

/** Says how well a seeker suits a post. If the post is gone, only the profile is shown. */
export const presentSuitability = (post, row, today) =>
	post
		? presentCandidate(post, row, today)
		: {
				fit: [],
				score: null,
				scoreParts: null,
				distanceM: null,
				profile: row.profile && presentProfile(row.profile, today),
			};

const sentTo = (ownerId, postId) =>
	sql`job_post_id = ${postId} and ${isListedFor(ownerId, "status")}`;

/** Lists the applications to an owner's post, each with the seeker's score and fit. */
export async function listApplicants(ctx, ownerId, postId, query) {
	const post = await postOfApplicants(ctx, ownerId, postId);
	const today = koreanDate(ctx.clock.now());
	const applications = selectWithPost(ctx, "applications")
		.select(visibleProfile(ownerId, "seekerId"))
		.where(sentTo(ownerId, postId))
		.$if(query.status?.length > 0, (select) => select.where("status", "in", query.status));
	const present = (row) => ({
		...presentApplication(ctx, row),
		...presentSuitability(post, row, today),
	});

	if (query.sort === "time" || !post)
		return newestFirst(applications, query, { time: "createdAt", key: "id", present });

	const page = await rankedPage(ctx, post, applications, query);
	return { ...page, items: page.items.map(present) };
}

export async function countApplicants(ctx, ownerId, postId) {
	await postOfApplicants(ctx, ownerId, postId);
	const byStatus = await ctx.db
		.selectFrom("applications")
		.select(
			APPLICATION_STATUSES.map((status) =>
				sql`count(*) filter (where status = ${status})`.as(status),
			),
		)
		.where(sentTo(ownerId, postId))
		.executeTakeFirstOrThrow();
	const { hired = byStatus.hired, headcount = null } = (await placesOf(ctx, postId)) ?? {};
	return { byStatus, hired, headcount };
}
