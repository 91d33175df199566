import { guestsToo, holder, signedIn, unblocked } from "../accessColumns.js";
import { GANGNAM } from "../fixtures.js";

export const addToScene = async ({ owner }) => ({
	search: (await owner.post("/saved-searches", GANGNAM)).id,
});

export const ROUTES = [
	["PUT /posts/{post}/link-view", guestsToo(200), { body: { visitorId: "{clientId}" } }],
	["PUT /posts/{post}/saved", unblocked(200), { as: "seeker" }],
	["PUT /posts/{draft}/saved", holder(409)],
	["GET /me/saved-posts", signedIn(200)],
	["GET /me/saved-posts/ids", signedIn(200)],
	["DELETE /posts/{post}/saved", signedIn(204)],
	["POST /saved-searches", signedIn(201), { body: { ...GANGNAM, q: "카페", category: ["cafe"] } }],
	["GET /saved-searches", signedIn(200)],
	["DELETE /saved-searches/{search}", holder(204)],
];
