import { randomUUID } from "node:crypto";
import { BUYER_CHECKS, koreanDate } from "@local-part-time-job/domain";
import { setOperator } from "../../server/features/moderation/operator.js";
import { PASSWORD } from "./apiClient.js";
import { sayOnce } from "./chat.js";
import { makeListing, makePhoto, makePost, makeProfile, makeResume, makeShop } from "./fixtures.js";

/**
 * Builds the records that the access table names, and its callers. `stranger` and `blocked` hold
 * both roles, so that a role check cannot hide a missing check of ownership. `blocked` dealt with
 * the owner just as `seeker` did, until the owner blocked that account.
 */
export async function makeAccessScene(server) {
	const roles = ["owner", "owner", "seeker", "seeker", "seeker", "seeker", "seeker"];
	const [owner, ownerOnly, seeker, seekerOnly, stranger, blocked, operator] = await Promise.all(
		roles.map((role) => server.signUp(role)),
	);
	for (const user of [stranger, blocked, operator]) await user.put("/me", { activeRole: "owner" });
	await setOperator(server.ctx, { account: operator.id });

	const today = koreanDate(server.clock.now());
	const shopPhoto = await makePhoto(owner, "shop");
	const shop = await makeShop(owner, { photoUrls: [shopPhoto] });
	const newPost = async (fields) =>
		(await makePost(owner, shop, { today, adultsOnly: false, ...fields })).id;
	const post = await newPost();
	const listing = (await makeListing(owner)).id;
	const photoId = (url) => url.split("/").at(-1);

	async function dealWithOwner(user) {
		await makeProfile(user);
		const ownResume = (await makeResume(user)).id;
		const application = await user.post(`/posts/${post}/applications`, { resumeId: ownResume });
		const offer = await owner.post(`/posts/${post}/offers`, { seekerId: user.id, message: "와요" });
		const thread = await user.post("/threads", { contextType: "job", contextId: post });
		return { ownResume, application: application.id, offer: offer.id, thread: thread.id };
	}
	const dealings = await dealWithOwner(seeker);
	const blockedDealings = await dealWithOwner(blocked);
	await owner.put(`/blocks/${blocked.id}`);

	const secretListing = (await makeListing(owner, { confidential: true })).id;
	const enquire = async (contextId) =>
		(await seeker.post("/threads", { contextType: "premises", contextId })).id;
	const message = await sayOnce(seeker, { id: dealings.thread }, "안녕하세요");

	const values = {
		...dealings,
		today,
		month: today.slice(0, 7),
		check: BUYER_CHECKS[0],
		topic: "offers",
		password: PASSWORD,
		loginId: owner.loginId,
		clientId: randomUUID(),
		seeker: seeker.id,
		blocked: blocked.id,
		bystander: (await server.signUp("seeker")).id,
		shop: shop.id,
		post,
		newPost: await newPost(),
		draft: await newPost({ status: "draft" }),
		resume: dealings.ownResume,
		message: message.id,
		listing,
		secretListing,
		enquiry: await enquire(secretListing),
		otherEnquiry: await enquire((await makeListing(owner, { confidential: true })).id),
		shopPhoto: photoId(shopPhoto),
		resumePhoto: photoId(await makePhoto(seeker, "resume")),
	};
	const caller = (client, own) => ({ ...client, values: { ...values, ...own } });
	const withResume = async (user) => caller(user, { ownResume: (await makeResume(user)).id });
	return {
		nobody: caller(server.nobody),
		stranger: await withResume(stranger),
		operator: await withResume(operator),
		blocked: caller(blocked, blockedDealings),
		seekerOnly: await withResume(seekerOnly),
		ownerOnly: caller(ownerOnly),
		owner: caller(owner),
		seeker: caller(seeker),
	};
}
