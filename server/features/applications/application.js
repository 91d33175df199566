import {
	applySchemaFor,
	canMoveApplication,
	check,
	copyOfPost,
	koreanDate,
	postStatusAt,
	withoutHealthDate,
} from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { newestFirst } from "../../platform/paging.js";
import { tellChanged } from "../../platform/topics.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { moveThreadContext } from "../chat/threadRecord.js";
import { assertNotBlocked, isBlocked, notBlocked } from "../blocks/blocks.js";
import { notify } from "../notices/notify.js";
import { isOpen } from "../posts/post.js";
import { ownResume } from "../talent/resume.js";
import { fillsHeadcount } from "../hires/hires.js";
import { isParty, presentWithPost, selectWithPost } from "./postCopy.js";
import { refusals } from "./refusals.js";

export function presentApplication(ctx, row) {
	const resume = withoutHealthDate(row.resume, koreanDate(ctx.clock.now()));
	return { ...presentWithPost(row), resume };
}

export async function readApplication(ctx, userId, id) {
	const row = await selectWithPost(ctx, "applications")
		.where("id", "=", id)
		.where(isParty(userId))
		.executeTakeFirstOrThrow(notFound);
	return presentApplication(ctx, row);
}

export const listOwnApplications = (ctx, seekerId, { postId, ...page }) =>
	newestFirst(
		selectWithPost(ctx, "applications")
			.where("seekerId", "=", seekerId)
			.where(notBlocked(seekerId, "ownerId"))
			.$if(Boolean(postId), (select) => select.where("jobPostId", "=", postId)),
		page,
		{ time: "createdAt", key: "id", present: (row) => presentApplication(ctx, row) },
	);

export const listAppliedMarks = async (ctx, seekerId) => ({
	marks: await ctx.db
		.selectFrom("applications")
		.innerJoin("posts", "posts.id", "applications.jobPostId")
		.select(["posts.id as postId", "applications.status"])
		.where("applications.seekerId", "=", seekerId)
		.where(isOpen(ctx))
		.where(notBlocked(seekerId, "posts.ownerId"))
		.execute(),
});

/** Held until the application is stored, so that the post cannot close or change under it. */
const holdPublishedPost = (ctx, id) =>
	ctx.db
		.selectFrom("posts")
		.selectAll()
		.where("id", "=", id)
		.where("publishedAt", "is not", null)
		.forShare()
		.executeTakeFirstOrThrow(notFound);

export const applyToPost = (ctx, seekerId, postId, input) =>
	transact(ctx, async (ctx) => {
		const now = ctx.clock.now();
		const post = await holdPublishedPost(ctx, postId);
		if (post.ownerId === seekerId) throw commonRefusals.self_dealing();
		await assertNotBlocked(ctx, seekerId, post.ownerId);
		if (postStatusAt(post, now) !== "open") throw refusals.post_closed();
		const answers = check(applySchemaFor(post), input);
		const resume = await ownResume(ctx, seekerId, answers.resumeId);

		const { id } = await ctx.db
			.insertInto("applications")
			.values({
				...answers,
				jobPostId: postId,
				ownerId: post.ownerId,
				seekerId,
				resume,
				postCopy: copyOfPost(post),
				status: "submitted",
				createdAt: now,
			})
			.onConflict((conflict) => conflict.columns(["jobPostId", "seekerId"]).doNothing())
			.returning("id")
			.executeTakeFirstOrThrow(() => refusals.already_applied());

		await moveThreadContext(ctx, {
			subjectId: postId,
			guestId: seekerId,
			contextType: "application",
			contextId: id,
		});
		await notify(
			ctx,
			[post.ownerId],
			"application_received",
			{ postId, postTitle: post.title },
			{ actorId: seekerId },
		);
		return readApplication(ctx, seekerId, id);
	});

async function move(ctx, application, status) {
	const { id, seekerId, ownerId, jobPostId: postId, postCopy } = application;
	const isWithdrawal = status === "withdrawn";
	if (!canMoveApplication(application.status, status)) throw commonRefusals.invalid_transition();
	if (!isWithdrawal && application.status !== "hired")
		await assertNotBlocked(ctx, ownerId, seekerId);

	await ctx.db
		.updateTable("applications")
		.set({ status, hiredAt: status === "hired" ? ctx.clock.now() : null })
		.where("id", "=", id)
		.execute();

	const isQuiet =
		isWithdrawal || status === "submitted" || (await isBlocked(ctx, ownerId, seekerId));
	if (isQuiet) tellChanged(ctx, [ownerId, seekerId], ["applications", "hires"]);
	else
		await notify(ctx, [seekerId], "application_decided", {
			postId,
			postTitle: postCopy.title,
			status,
		});
}

/** Only the seeker withdraws, and only the owner decides. Repeating a change does nothing more. */
export const changeApplication = (ctx, userId, id, { status }) =>
	transact(ctx, async (ctx) => {
		const application = await ctx.db
			.selectFrom("applications")
			.selectAll()
			.where("id", "=", id)
			.where(status === "withdrawn" ? "seekerId" : "ownerId", "=", userId)
			.forUpdate()
			.executeTakeFirstOrThrow(notFound);
		if (application.status !== status) await move(ctx, application, status);
		return {
			...(await readApplication(ctx, userId, id)),
			fillsHeadcount: status === "hired" && (await fillsHeadcount(ctx, application.jobPostId)),
		};
	});
