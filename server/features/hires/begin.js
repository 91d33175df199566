import {
	agreedLastDay,
	earliestFirstDay,
	koreanDate,
	proposedStretch,
} from "@local-part-time-job/domain";
import { lockNamed } from "../../platform/locks.js";
import { hiredOn, storeHire } from "./hire.js";
import { placesOf } from "./hires.js";
import { assertTermsAsSeen, holdPost } from "./postTerms.js";
import { refusals } from "./refusals.js";

/**
 * Gives the first and last days that the owner chose, or else those that follow from the post. It
 * gives null if the owner chose none and the post has no day left.
 */
function chooseDays(post, before, chosen, now) {
	const proposed = proposedStretch(post, now, before);
	const firstDay = chosen.firstDay ?? proposed?.firstDay;
	if (!firstDay) return null;
	const earliest = earliestFirstDay(koreanDate(now), before);
	if (firstDay < earliest && firstDay !== proposed?.firstDay)
		throw refusals.first_day_too_early(earliest);
	if (post.period === "same_day") return { firstDay, lastDay: firstDay };

	const lastDay = chosen.lastDay ?? agreedLastDay(post, firstDay);
	if (!lastDay && post.endDate) throw refusals.last_day_needed();
	if (lastDay && lastDay < firstDay) throw refusals.left_before_start(firstDay);
	return { firstDay, lastDay };
}

/**
 * Hires someone on a post's present terms, and gives the record. `before` is the person's earlier
 * hire on that post, ended or cancelled, if there is one. The pair must be locked.
 */
export async function beginHire(ctx, { postId, seekerId, sharesPhone }, before, details) {
	const now = ctx.clock.now();
	const post = await holdPost(ctx, postId);
	if (!post) throw refusals.shop_deleted();
	assertTermsAsSeen(post, details.seenTerms);

	const days = chooseDays(post, before, details, now);
	if (!days) {
		// If every day has already been worked, hiring again only restores a decision that was undone.
		if (!before?.firstDay || !before.undoneBy) throw refusals.work_is_over();
		return storeHire(ctx, { ...before, undoneBy: null, undoneAt: null });
	}

	// Without this lock, two simultaneous hires would each count the taken places without the other.
	await lockNamed(ctx, `places ${postId}`);
	if (details.withinHeadcount) {
		const { working, headcount } = await placesOf(ctx, postId);
		if (working >= headcount) throw refusals.headcount_full(headcount);
	}
	return storeHire(ctx, {
		...hiredOn(post, { seekerId, before, days, now }),
		sharesPhone: before?.sharesPhone ?? sharesPhone,
		reportNote: details.reportNote,
	});
}
