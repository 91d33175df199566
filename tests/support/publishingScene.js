// A server whose clock is stopped, for the tests of publishing a post.
import { after } from "node:test";
import { makePost, makeShop } from "./fixtures.js";
import { startTestServer } from "./testServer.js";

export const server = await startTestServer();
after(server.close);

export const WEDNESDAY = "2027-01-06";
export const setKoreanTime = (moment) => server.clock.set(`${moment}+09:00`);

/** An owner with a shop and a seeker, with the Korean clock stopped at `moment`. */
export async function scene(moment = `${WEDNESDAY}T16:00`) {
	setKoreanTime(moment);
	const [owner, seeker] = await Promise.all([
		server.signUp("owner", { phone: "010-1234-5678" }),
		server.signUp("seeker"),
	]);
	const shop = await makeShop(owner);
	const publish = (fields) => makePost(owner, shop, { today: moment.slice(0, 10), ...fields });
	const change = (post, changes) => owner.put(`/posts/${post.id}`, changes);
	const statusOf = async (post) => (await owner.get(`/posts/${post.id}`)).status;
	return { owner, seeker, shop, publish, change, statusOf };
}

export const refusal = (status, code, field = "") =>
	new RegExp(`${status} .*"${code}".*${field && `"${field}":`}`);
