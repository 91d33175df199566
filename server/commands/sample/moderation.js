import { check, shopRecord, TEMPLATES } from "@local-part-time-job/domain";
import { act } from "../../features/moderation/actions.js";
import { sendProof } from "../../features/moderation/checks.js";
import { setOperator } from "../../features/moderation/operator.js";
import { fileReport } from "../../features/moderation/reports.js";
import { findTarget } from "../../features/moderation/targets.js";
import { createPost } from "../../features/publishing/savePost.js";
import { createShop } from "../../features/shops/shop.js";
import { addBystander, addLogin } from "./accounts.js";
import { addPictures } from "./pictures.js";
import { placeOnSpiral } from "./places.js";
import { openPostFrom } from "./shops.js";

const SCAM = {
	title: "샘플 고수익 홀 서빙",
	description: "샘플 사기 공고예요. 문의는 텔레그램으로. 유니폼 보증금 10만원 입금 후 출근",
};

/**
 * Adds an operator with a held post, a report and a proof to decide, and gives a few shops the
 * badge of a checked business.
 */
export async function addModeration(ctx, near, posts) {
	const operatorId = await addLogin(ctx, "seeker", "운영자", "operator");
	await setOperator(ctx, { account: operatorId });

	const shopIds = [...new Set(posts.map((post) => post.shopId))];
	for (const shopId of shopIds.filter((_, index) => index % 2 === 1).slice(0, 8))
		await act(ctx, operatorId, await findTarget(ctx, "shop", shopId), { action: "approve" });

	const ownerId = await addBystander(ctx, "owner", "새 사장");
	const fields = { ...placeOnSpiral(near, 5, 150), name: "샘플 새 가게", category: "restaurant" };
	const shop = await createShop(ctx, ownerId, check(shopRecord.create, fields));
	const template = TEMPLATES.hall[0];
	const post = openPostFrom(ctx, { shopId: shop.id, category: "hall", template, extraWage: 0 });
	await createPost(ctx, ownerId, { ...post, ...SCAM });

	const [photoUrl] = await addPictures(ctx, { ownerId, purpose: "proof", colour: "#34558B" });
	await sendProof(ctx, ownerId, { type: "shop", id: shop.id }, photoUrl);
	await fileReport(ctx, await addBystander(ctx, "seeker", "신고자"), {
		targetType: "post",
		targetId: posts.at(-1).id,
		reason: "false_info",
		details: "샘플 신고예요. 가 보니 시급이 공고와 달랐어요.",
	});
}
