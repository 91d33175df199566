import { holder, parties, signedIn } from "../accessColumns.js";

const ofPost = { query: { postId: "{post}" } };
const decision = (status) => ({ body: { status } });

export async function addToScene({ owner }) {
	const path = `/applications/${owner.values.application}`;
	return { hire: (await owner.put(path, { status: "hired" })).hireId };
}

export const ROUTES = [
	["GET /applicants", signedIn(200)],
	["GET /applicants", holder(200), ofPost],
	["GET /applicants/counts", holder(200), ofPost],
	["GET /me/standings", signedIn(200)],
	["GET /me/hires", signedIn(200)],
	["GET /hires/{hire}", holder(200)],
	["GET /hires/{hire}", holder(200), { as: "seeker" }],
	["PUT /hires/{hire}", holder(200), { body: { reportNote: "뒷문으로 와 주세요" } }],
	["PUT /hires/{hire}", holder(200), { as: "seeker", body: { sharesPhone: true } }],
	["POST /hires/{hire}/terms", holder(201), { body: { from: "{today}", hourlyWage: 16_000 } }],
	["PUT /posts/{post}/applicants/{seeker}", holder(200), decision("reviewed")],
	["PUT /me/standings/{post}", parties(200, 200), { as: "seeker", ...decision("withdrawn") }],
];
