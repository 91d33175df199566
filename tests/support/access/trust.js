import { suspendAccount } from "../../../server/features/moderation/operator.js";
import { everyone, holder, signedIn } from "../accessColumns.js";
import { makePhoto, makePost, makeShop } from "../fixtures.js";

const operatorsOnly = (ok) => [401, 403, 403, 403, 403, ok];

export async function addToScene({ owner, seeker }, server) {
	const { today, post } = owner.values;
	const otherShop = await makeShop(owner);
	const heldPost = await makePost(owner, otherShop, { today, description: "선입금 5만원" });
	const sentProof = await makePhoto(owner, "proof");
	await owner.put(`/shops/${otherShop.id}/check`, { photoUrl: sentProof });
	const report = await seeker.post("/reports", {
		targetType: "post",
		targetId: post,
		reason: "scam",
	});
	const suspended = await server.signUp("seeker");
	await suspendAccount(server.ctx, { account: suspended.id, reason: "abuse" });
	return {
		heldPost: heldPost.id,
		sentProof: sentProof.split("/").at(-1),
		proof: await makePhoto(owner, "proof"),
		report: report.id,
		suspendedLogin: suspended.loginId,
	};
}

const login = { loginId: "{suspendedLogin}", password: "{password}" };
const proof = { body: { photoUrl: "{proof}" } };

export const ROUTES = [
	["GET /posts/{heldPost}", [404, 404, 404, 404, 404, 200]],
	["GET /photos/{sentProof}", holder(200), { operator: 200 }],
	["GET /me/standing", signedIn(200)],
	["GET /me/holds", signedIn(200)],
	["PUT /me/holds/{heldPost}/appeal", holder(200), { body: { note: "봐 주세요" } }],
	["POST /suspension", everyone(200), { body: login }],
	["PUT /suspension/appeal", everyone(200), { body: { ...login, note: "억울해요" } }],
	["GET /shops/{shop}/check", holder(200)],
	["PUT /shops/{shop}/check", holder(200), proof],
	["GET /premises/{listing}/check", holder(200)],
	["PUT /premises/{listing}/check", holder(200), proof],
	["GET /console/cases", operatorsOnly(200), { as: "operator" }],
	["GET /console/cases/{report}", operatorsOnly(200), { as: "operator" }],
	[
		"PUT /console/cases/{report}",
		operatorsOnly(200),
		{ as: "operator", body: { action: "dismiss" } },
	],
	["GET /console/log", operatorsOnly(200), { as: "operator" }],
];
