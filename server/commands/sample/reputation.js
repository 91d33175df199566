import { consentTo, DAY_MS, koreanDate, PRAISE, SHOP_TAGS } from "@local-part-time-job/domain";
import { giveConsents } from "../../features/consents/consents.js";
import { createPost } from "../../features/publishing/savePost.js";
import { giveFeedback } from "../../features/reputation/feedback.js";
import { addBystander } from "./accounts.js";
import { at, hireAndWork, weekOfWork } from "./shifts.js";

const PAST_STAFF = ["오하늘", "배지우", "서도윤"];

/**
 * Adds enough workers with one day at this shop last week for the shop's feedback counts to show.
 */
async function addPastStaff(ctx, { ownerId, shopId }) {
	const earlier = at(ctx, ctx.clock.now() - 8 * DAY_MS);
	const day = koreanDate(ctx.clock.now() - 7 * DAY_MS);
	const terms = {
		title: "샘플 하루 홀 서빙",
		startDate: day,
		endDate: day,
		headcount: PAST_STAFF.length,
	};
	const post = await createPost(earlier, ownerId, { ...weekOfWork(ctx, shopId), ...terms });
	for (const name of PAST_STAFF)
		await hireAndWork(earlier, post, await addBystander(ctx, "seeker", name));
}

/**
 * Every worker who has finished a shift leaves feedback on the shop, is praised by its owner, and
 * agrees to show their track record.
 */
export async function addReputation(ctx, post) {
	await addPastStaff(ctx, post);
	const worked = await ctx.db
		.selectFrom("shifts")
		.select(["hireId", "ownerId", "seekerId"])
		.distinct()
		.where("status", "=", "done")
		.execute();
	for (const [index, { hireId, ownerId, seekerId }] of worked.entries()) {
		await giveFeedback(ctx, seekerId, hireId, { tags: SHOP_TAGS.slice(0, 2 + (index % 3)) });
		await giveFeedback(ctx, ownerId, hireId, { tags: PRAISE.slice(index % 2, 2) });
		await giveConsents(ctx, seekerId, consentTo(["trackRecord"]));
	}
}
