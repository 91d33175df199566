import assert from "node:assert/strict";
import { after, test } from "node:test";
import { apiClient, PASSWORD, signUp } from "../../tests/support/apiClient.js";
import { makeChat, nextEvent, sayOnce } from "../../tests/support/chat.js";
import { freshPlace, makeListing, makeProfile, makeShop } from "../../tests/support/fixtures.js";
import { scratchFolder } from "../../tests/support/scratchFolder.js";
import { commandOutput, startServerProcess } from "../../tests/support/serverProcess.js";
import { createDatabaseOn } from "../../tests/support/testStore.js";

const postgres = process.env.TEST_POSTGRES_URL;
const env = {
	DATA_DIR: scratchFolder(),
	...(postgres && { DATABASE_URL: await createDatabaseOn(postgres) }),
};
const server = await startServerProcess(env);
after(() => server.stop());

const command = (...words) => commandOutput(env, ...words);

/** Makes an owner and a seeker who chat about a post, far from every other test's. */
async function scene() {
	const place = freshPlace();
	const [owner, seeker] = [await signUp(server.url, "owner"), await signUp(server.url, "seeker")];
	return {
		...(await makeChat(owner, seeker, place)),
		place,
		report: (targetType, { id }, by = seeker) =>
			by.post("/reports", { targetType, targetId: id, reason: "scam" }),
		listed: async (path) => (await seeker.getAll(path, place)).map(({ id }) => id),
	};
}

test("each kind of content can be taken down, which closes its reports", async () => {
	const { owner, seeker, post, thread, place, report, listed } = await scene();
	await makeProfile(seeker, { intro: "나쁜 소개" });
	const targets = {
		post,
		shop: await makeShop(owner, { ...place, promoted: true }),
		premises: await makeListing(owner, place),
		message: await sayOnce(owner, thread, "나쁜 말"),
		user: seeker,
	};
	assert.equal((await report("post", post)).id, (await report("post", post)).id);
	await Promise.all(
		Object.entries(targets).map(async ([type, target]) => {
			await report(type, target, type === "user" ? owner : seeker);
			assert.match(await command("take-down", type, target.id), /Reports closed: 1/, type);
		}),
	);

	for (const path of ["/posts", "/eateries", "/premises"]) assert.deepEqual(await listed(path), []);
	assert.equal((await owner.send("PUT", `/posts/${post.id}`, { status: "open" })).status, 404);
	const [message] = await seeker.getAll(`/threads/${thread.id}/messages`);
	assert.match(message.body, /Removed by the operator/);
	const { intro, visible } = await seeker.get("/me/profile");
	assert.deepEqual([intro, visible], ["", false]);
});

test("content can be hidden with a reason and restored, and the console granted and taken away", async () => {
	const { owner, seeker, post, listed } = await scene();
	await command("hide", "post", post.id, "--reason", "scam", "--note", "선입금 요구");
	const [{ reason, note }] = await owner.getAll("/me/holds");
	assert.deepEqual([await listed("/posts"), reason, note], [[], "scam", "선입금 요구"]);
	await Promise.all([
		command("restore-content", "post", post.id),
		command("operator", seeker.loginId),
	]);
	assert.deepEqual(await listed("/posts"), [post.id]);

	const log = (await seeker.getAll("/console/log")).filter(({ targetId }) => targetId === post.id);
	assert.deepEqual(
		log.map(({ action }) => action),
		["restore", "hide"],
	);
	await command("operator", seeker.id, "--undo");
	assert.equal((await seeker.send("GET", "/console/log")).status, 403);
});

test("a suspended account is signed out, kept out and hidden, until it is reinstated", async () => {
	const { owner, post, listed } = await scene();
	const signIn = async () =>
		(
			await apiClient(server.url).send("POST", "/sign-in", {
				loginId: owner.loginId,
				password: PASSWORD,
			})
		).status;
	const dropped = nextEvent(await owner.connect(), "disconnect");

	await command("suspend", owner.loginId);
	await dropped;
	assert.deepEqual(
		[await listed("/posts"), (await owner.send("GET", "/me")).status, await signIn()],
		[[], 401, 403],
	);
	await command("reinstate", owner.id);
	assert.deepEqual([await listed("/posts"), await signIn()], [[post.id], 200]);
});

test("a business number waits in a list, and only the number looked up earns the badge", async () => {
	const { owner, seeker } = await scene();
	const shop = await makeShop(owner, { name: "두 줄\n가게", businessNumber: "1234567891" });
	const [waiting] = await Promise.all([
		command("business-numbers"),
		assert.rejects(command("check-business", shop.id, "220-81-62517"), /There is no shop/),
	]);
	assert.equal(waiting, `${shop.id}\t123-45-67891\t두 줄 가게\t${shop.addressText}\n`);
	await command("check-business", shop.id, "123-45-67891");
	assert.equal((await seeker.get(`/shops/${shop.id}`)).businessChecked, true);
	assert.match(await command("business-numbers"), /No number awaits/);
});

test("a report can be dismissed, and the commands work once the server has stopped", async () => {
	const { owner, post, report, listed } = await scene();
	const [groundless] = [await report("post", post), await report("user", owner)];
	await command("dismiss", groundless.id);
	assert.deepEqual(await listed("/posts"), [post.id]);

	await server.stop();
	assert.match(await command("reports"), new RegExp(`user ${owner.id}[^]*Open reports: 1\\.`));
});
