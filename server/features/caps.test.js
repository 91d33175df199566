// These tests cover the caps that stop one account from harming others, where they span features.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { DAY_MS, koreanDate } from "@local-part-time-job/domain";
import { PASSWORD } from "../../tests/support/apiClient.js";
import { freshPlace, makePost, makeProfile, makeShop } from "../../tests/support/fixtures.js";
import { startTestServer } from "../../tests/support/testServer.js";
import { allowsEach, QUOTAS, spendQuota } from "../platform/quotas.js";
import { ALERTS_A_SEEKER_A_DAY } from "./notices/alertCaps.js";

const server = await startTestServer({ env: { RATE_LIMITS: "on", TRUSTED_PROXY: "127.0.0.1" } });
after(server.close);
server.clock.set("2027-03-10T03:00Z");

test("a stranger's wrong passwords lock out only the stranger", async () => {
	const user = await server.signUp("seeker");
	const signIn = async (address, password) =>
		(
			await server.nobody.send(
				"POST",
				"/sign-in",
				{ loginId: user.loginId, password },
				{ "x-forwarded-for": address },
			)
		).status;
	const [stranger, home, elsewhere] = ["203.0.113.1", "203.0.113.2", "203.0.113.3"];
	for (let tries = 0; tries < QUOTAS.passwordTries.most; tries++)
		assert.equal(await signIn(stranger, "not-the-password"), 401);
	assert.deepEqual([await signIn(stranger, PASSWORD), await signIn(home, PASSWORD)], [429, 200]);

	// Guesses from many addresses stop sign-ins from new addresses, but not from those where the
	// holder has signed in before.
	const wider = "passwordTriesFromNewPlaces";
	await spendQuota(server.ctx, wider, user.id, QUOTAS[wider].most).catch(() => {});
	assert.deepEqual([await signIn(elsewhere, PASSWORD), await signIn(home, PASSWORD)], [429, 200]);
	await user.put("/me/password", { password: PASSWORD, newPassword: "a-new-password" });
});

test("a stranger at the account holder's network address does not lock out the holder's phone", async () => {
	const { loginId } = await server.signUp("seeker");
	const signIn = async (deviceKey, password) =>
		(await server.nobody.send("POST", "/sign-in", { loginId, password, deviceKey })).status;
	async function guessUntilLocked(keyOf) {
		for (let tries = 0; tries < QUOTAS.passwordTries.most; tries++)
			assert.equal(await signIn(keyOf(), "not-the-password"), 401);
		assert.equal(await signIn(keyOf(), PASSWORD), 429);
	}
	const phone = randomUUID();
	assert.equal(await signIn(phone, PASSWORD), 200);

	await guessUntilLocked(randomUUID);
	assert.deepEqual([await signIn(phone, PASSWORD), await signIn(undefined, PASSWORD)], [200, 429]);
	await guessUntilLocked(() => phone);
});

test("an owner can see a limited number of different profiles a day, and can see those again freely", async () => {
	const place = freshPlace();
	const owner = await server.signUp("owner");
	const shop = await makeShop(owner, place);
	const post = await makePost(owner, shop, { today: koreanDate(server.clock.now()) });
	await makeProfile(await server.signUp("seeker"), place);
	const others = Array.from({ length: QUOTAS.profilesRead.most - 1 }, (_, index) => `${index}`);
	await allowsEach(server.ctx, "profilesRead", owner.id, others);

	const statuses = async () => [
		(await owner.send("GET", `/talent?shopId=${shop.id}`)).status,
		(await owner.send("GET", `/posts/${post.id}/recommendations`)).status,
	];
	assert.deepEqual(await statuses(), [200, 200]);
	await makeProfile(await server.signUp("seeker"), place);
	assert.deepEqual(await statuses(), [429, 429]);
	server.clock.advance(DAY_MS);
	assert.deepEqual(await statuses(), [200, 200]);
});

test("job alerts are capped for each owner and each seeker, and switching a period adds none", async () => {
	const place = freshPlace();
	const seeker = await server.signUp("seeker");
	await makeProfile(seeker, { ...place, periods: ["same_day"] });
	const alerts = async () => (await seeker.getAll("/notices", { limit: 100 })).length;

	async function publish(count) {
		const owner = await server.signUp("owner");
		const shop = await makeShop(owner, place);
		const fields = { today: koreanDate(server.clock.now()), period: "same_day" };
		const posts = [];
		while (posts.length < count) posts.push(await makePost(owner, shop, fields));
		await server.runTimers();
		return { owner, posts };
	}
	const { most } = QUOTAS.announcedPosts;
	const { owner, posts } = await publish(most + 2);
	assert.equal(await alerts(), most);
	for (const period of ["long", "same_day"])
		for (const { id } of posts) await owner.put(`/posts/${id}`, { period });
	await server.runTimers();
	assert.equal(await alerts(), most);

	await publish(most);
	await publish(2);
	assert.equal(await alerts(), ALERTS_A_SEEKER_A_DAY);
	server.clock.advance(DAY_MS);
	await publish(1);
	assert.equal(await alerts(), ALERTS_A_SEEKER_A_DAY + 1);
});
