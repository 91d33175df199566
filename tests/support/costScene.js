// A server whose clock is stopped, for the tests of the owner's hiring figures.
import { after, beforeEach } from "node:test";
import { freshPlace, makePost, makeProfile, makeResume, makeShop } from "./fixtures.js";
import { startTestServer } from "./testServer.js";

export const server = await startTestServer();
after(server.close);

// Half past midnight on 1 March in Korea, while it is still February in UTC.
export const TODAY = "2027-03-01";
beforeEach(() => server.clock.set("2027-02-28T15:30:00Z"));

export async function openShop(place = freshPlace()) {
	const owner = await server.signUp("owner");
	const shop = await makeShop(owner, place);
	return {
		owner,
		shop,
		place,
		post: (fields) => makePost(owner, shop, { today: TODAY, ...fields }),
	};
}

export async function seekerAt(place, displayName = "구직자") {
	const seeker = await server.signUp("seeker", { displayName });
	await makeProfile(seeker, place);
	return seeker;
}

export async function apply(seeker, post) {
	const resume = await makeResume(seeker);
	return seeker.post(`/posts/${post.id}/applications`, { resumeId: resume.id });
}

export const hire = (owner, application) =>
	owner.put(`/applications/${application.id}`, { status: "hired" });
