import { CONSENTS, consentTo } from "@local-part-time-job/domain";
import { anyOwner, guestsToo, holder, signedIn } from "../accessColumns.js";

export async function addToScene({ owner }) {
	const path = `/applications/${owner.values.application}`;
	return { purpose: "trackRecord", hire: (await owner.put(path, { status: "hired" })).hireId };
}

export const ROUTES = [
	["GET /hires/{hire}/feedback", holder(200)],
	["GET /hires/{hire}/feedback", holder(200), { as: "seeker" }],
	["PUT /hires/{hire}/feedback", holder(409), { body: { tags: ["tidy"] } }],
	["GET /shops/{shop}/reputation", guestsToo(200)],
	["GET /me/track-record", signedIn(200)],
	["GET /track-records", anyOwner(200), { query: { seekerIds: "{hire}" } }],
	["GET /me/consents", signedIn(200)],
	["PUT /me/consents", signedIn(200), { body: consentTo([...CONSENTS, "trackRecord"]) }],
	["DELETE /me/consents/{purpose}", signedIn(204)],
	["GET /me/location-uses", signedIn(200)],
	["GET /me/data", signedIn(200)],
];
