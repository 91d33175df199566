import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { DAY_MS } from "@local-part-time-job/domain";
import * as make from "../../tests/support/fixtures.js";
import { startTestServer } from "../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);

/** The same client, whose creates all carry `key` and must answer 201. */
const withKey = (client, key = randomUUID()) => ({
	async post(path, body) {
		const answer = await client.send("POST", path, body, { "Idempotency-Key": key });
		assert.equal(answer.status, 201, JSON.stringify(answer.body));
		return answer.body;
	},
});

async function rowsIn(table) {
	const rows = await server.ctx.db.selectFrom(table).selectAll().execute();
	return rows.length;
}

test("every create, raced and repeated under one key, makes one record and always gives it", async () => {
	const [owner, seeker] = [await server.signUp("owner"), await server.signUp("seeker")];
	await make.makeProfile(seeker);
	async function once(table, client, create) {
		const before = await rowsIn(table);
		const keyed = withKey(client);
		const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => create(keyed)));
		for (const repeat of [...repeats, await create(keyed)]) assert.deepEqual(repeat, first, table);
		assert.equal(await rowsIn(table), before + 1, table);
		return first;
	}
	const shop = await once("shops", owner, make.makeShop);
	const post = await once("posts", owner, (client) => make.makePost(client, shop));
	const resume = await once("resumes", seeker, make.makeResume);
	await once("listings", owner, make.makeListing);
	await once("photos", owner, (client) => make.makePhoto(client, "shop"));
	await once("offers", owner, (client) =>
		client.post(`/posts/${post.id}/offers`, { seekerId: seeker.id, message: "같이 일해요" }),
	);
	await once("applications", seeker, (client) =>
		client.post(`/posts/${post.id}/applications`, { resumeId: resume.id }),
	);
	await once("reports", seeker, (client) =>
		client.post("/reports", { targetType: "post", targetId: post.id, reason: "scam" }),
	);

	await seeker.delete("/me");
	const kept = await server.ctx.db.selectFrom("idempotencyKeys").selectAll().execute();
	assert.equal(kept.length, 4, "the owner's answers that do not name the seeker");
});

test("a key belongs to one account and route, is not used up by a refusal, and lasts a day", async () => {
	const [owner, other] = [await server.signUp("owner"), await server.signUp("owner")];
	const key = randomUUID();
	const keyed = withKey(owner, key);
	await assert.rejects(
		make.makeShop(keyed, { photoUrls: [`/api/photos/${randomUUID()}`] }),
		/photoUrls/,
	);
	const shop = await make.makeShop(keyed);
	assert.deepEqual(await make.makeShop(keyed, { name: "다른 이름" }), shop);
	assert.equal((await make.makeShop(withKey(other, key))).ownerId, other.id);
	assert.equal((await make.makeListing(keyed)).dealType, "lease_transfer");
	await assert.rejects(make.makeShop(withKey(owner, "not-a-uuid")), /idempotency-key/);

	server.clock.advance(DAY_MS);
	assert.notEqual((await make.makeShop(keyed)).id, shop.id);
	await server.runTimers();
	assert.equal(await rowsIn("idempotencyKeys"), 1);
});

test("the API document offers the header on creates only", async () => {
	const { paths } = await server.nobody.get("/docs/json");
	const takesKey = ({ parameters = [] }) =>
		parameters.some(({ name }) => name === "idempotency-key");
	assert.deepEqual([paths["/api/shops"].post, paths["/api/shops"].get].map(takesKey), [
		true,
		false,
	]);
});
