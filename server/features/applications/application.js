import {
	applySchemaFor,
	check,
	copyOfPost,
	koreanDate,
	postStatusAt,
	withoutHealthDate,
} from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { newestFirst } from "../../platform/paging.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { moveThreadContext } from "../chat/threadRecord.js";
import { assertNotBlocked, notBlocked } from "../blocks/blocks.js";
import { notify } from "../notices/notify.js";
import { ownResume } from "../talent/resume.js";
import { fillsHeadcount } from "../hires/hires.js";
import { assertTermsAsSeen, holdPost } from "../hires/postTerms.js";
import { writeResult } from "../hires/result.js";
import { decide, lockDealings, lockDealingsOf, resultOnEntering, withdraw } from "./decision.js";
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

export const applyToPost = (ctx, seekerId, postId, input) =>
	transact(ctx, async (ctx) => {
		const now = ctx.clock.now();
		const dealings = await lockDealings(ctx, { postId, seekerId });
		const post = await holdPost(ctx, postId);
		if (!post) throw notFound();
		if (post.ownerId === seekerId) throw commonRefusals.self_dealing();
		await assertNotBlocked(ctx, seekerId, post.ownerId);
		if (postStatusAt(post, now) !== "open") throw refusals.post_closed();
		if (dealings.application) throw refusals.already_applied();
		assertTermsAsSeen(post, input.seenTerms);
		const { seenTerms, ...answers } = check(applySchemaFor(post), input);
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
			.returning("id")
			.executeTakeFirst();
		if (dealings.result) await writeResult(ctx, dealings, resultOnEntering(dealings));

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

/** Only the seeker withdraws, and only the owner decides. */
export const changeApplication = (ctx, userId, id, change) =>
	transact(ctx, async (ctx) => {
		const isWithdrawal = change.status === "withdrawn";
		const party = isWithdrawal ? "seekerId" : "ownerId";
		const dealings = await lockDealingsOf(ctx, "applications", id, party, userId);
		await (isWithdrawal ? withdraw(ctx, dealings) : decide(ctx, dealings, change));
		return {
			...(await readApplication(ctx, userId, id)),
			fillsHeadcount: change.status === "hired" && (await fillsHeadcount(ctx, dealings.postId)),
		};
	});
