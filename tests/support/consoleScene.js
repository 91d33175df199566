// A server with an operator, for the tests of the console.
import assert from "node:assert/strict";
import { after } from "node:test";
import { koreanDate } from "@local-part-time-job/domain";
import { setOperator } from "../../server/features/moderation/operator.js";
import previews from "../../server/features/sharing/previews.js";
import { statusOf } from "./apiClient.js";
import { freshPlace, makePost, makeShop } from "./fixtures.js";
import { startTestServer } from "./testServer.js";

export const server = await startTestServer();
after(server.close);
server.clock.set("2027-03-10T03:00:00Z");
export const operator = await server.signUp("owner");
await setOperator(server.ctx, { account: operator.loginId });

export async function scene() {
	const place = freshPlace();
	const [owner, seeker] = await Promise.all([server.signUp("owner"), server.signUp("seeker")]);
	const shop = await makeShop(owner, { ...place, promoted: true });
	const publish = (fields, at = shop) =>
		makePost(owner, at, { today: koreanDate(server.clock.now()), ...fields });
	const report = async (targetType, { id }, by = seeker) =>
		(await by.post("/reports", { targetType, targetId: id, reason: "scam" })).id;
	return { place, owner, seeker, shop, publish, report };
}

export const decide = (id, action, why) => operator.put(`/console/cases/${id}`, { action, ...why });
export const noticesOf = async (user, kind) =>
	(await user.getAll("/notices")).filter((notice) => notice.kind === kind).map(({ data }) => data);
export const told = async (user, kind = "moderated") =>
	(await noticesOf(user, kind)).map(({ status }) => status).sort();

export const openCaseOn = async ({ id }) =>
	(
		await server.ctx.db
			.selectFrom("reviews")
			.select("id")
			.where("targetId", "=", id)
			.where("closedAt", "is", null)
			.executeTakeFirst()
	)?.id;

/** The names of the places where a seeker or a guest meets a post, which is the only one near. */
async function sightings({ place, seeker, shop }, post) {
	await server.runTimers();
	const has = async (user, path, query) =>
		JSON.stringify(await user.get(path, query)).includes(post.id);
	const found = {
		list: await has(seeker, "/posts", place),
		keywords: await has(seeker, "/posts", { ...place, q: "바리스타" }),
		guests: await has(server.nobody, "/posts", place),
		pins: (await seeker.get("/posts/pins", place)).pins.length > 0,
		shop: await has(seeker, `/shops/${shop.id}/posts`),
		alert: await has(seeker, "/notices"),
		count: (await seeker.get("/posts/counts", place)).total > 0,
		goingRate: (await operator.get("/wage-benchmark", place)).count > 0,
		page: (await statusOf(seeker, "GET", `/posts/${post.id}`)) === 200,
		preview: await previews["/jobs/:id"](server.ctx, post.id).then(Boolean, () => false),
	};
	return { seen: Object.keys(found).filter((name) => found[name]), everywhere: Object.keys(found) };
}

export const assertNowhere = async (...given) =>
	assert.deepEqual((await sightings(...given)).seen, []);

export async function assertEverywhere(...given) {
	const { seen, everywhere } = await sightings(...given);
	assert.deepEqual(seen, everywhere);
}
