import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { sql } from "kysely";
import {
	makeListing,
	makePhoto,
	makePost,
	makeProfile,
	makeResume,
	makeShop,
} from "../../../tests/support/fixtures.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { loadFromFeatures } from "../../platform/featureFiles.js";
import { describeFailure } from "../../platform/refusals.js";
import { dismissReport, listOpenReports } from "../moderation/operator.js";
import { queueNotice } from "../notices/queue.js";

const server = await startTestServer();
after(server.close);

async function tablesHolding(text) {
	const { db } = server.ctx;
	const holding = [];
	for (const { name } of await db.introspection.getTables()) {
		const { rows } =
			await sql`select from ${sql.table(name)} as row where strpos(row::text, ${text}) > 0`.execute(
				db,
			);
		if (rows.length > 0) holding.push(name);
	}
	return holding.sort();
}

/** Someone who both hires and looks for work, with `mark` in all that this member writes. */
async function makeMember(mark, phone) {
	const user = await server.signUp("owner", { displayName: mark, phone });
	await user.put("/me", { activeRole: "seeker" });
	const photos = [await makePhoto(user, "shop"), await makePhoto(user, "resume")];
	const shop = await makeShop(user, { intro: mark, photoUrls: [photos[0]] });
	await makeProfile(user, { intro: mark });
	return {
		...user,
		mark,
		secrets: [mark, phone, user.loginId, ...photos.map((url) => url.split("/").at(-1))],
		advert: await makePost(user, shop, { description: mark, sharePhone: true }),
		offeredPost: await makePost(user, shop),
		listing: await makeListing(user, { title: mark }),
		resume: await makeResume(user, { title: mark, photoUrl: photos[1] }),
	};
}

async function dealWith(user, other) {
	await user.get(`/posts/${other.advert.id}`);
	await user.post(`/posts/${other.advert.id}/applications`, {
		resumeId: user.resume.id,
		note: user.mark,
	});
	await user.post(`/posts/${user.offeredPost.id}/offers`, {
		seekerId: other.id,
		message: user.mark,
	});
	await user.put(`/saved-candidates/${other.id}`, { note: other.mark });
	await user.put(`/premises/${other.listing.id}/saved`);
	await other.put(`/premises/${other.listing.id}`, { price: 70_000_000 });
	await user.post("/reports", { targetType: "user", targetId: other.id, reason: "scam" });
	await user.put("/device-token", { token: user.mark });
	const thread = await user.post("/threads", {
		contextType: "premises",
		contextId: other.listing.id,
	});
	const socket = await user.connect();
	await socket.emitWithAck("message:send", {
		threadId: thread.id,
		body: "안녕하세요",
		clientId: randomUUID(),
	});
	socket.close();
	return thread;
}

test("after a deletion no table holds anything personal, and the messages remain", async () => {
	const leaver = await makeMember("떠나는사람", "010-1111-2222");
	const stayer = await makeMember("남는사람", "010-3333-4444");
	const thread = await dealWith(leaver, stayer);
	await dealWith(stayer, leaver);
	await leaver.put(`/blocks/${stayer.id}`);
	for (const secret of leaver.secrets) assert.notDeepEqual(await tablesHolding(secret), [], secret);

	assert.equal((await leaver.send("DELETE", "/me")).status, 204);

	// The open report against the account quotes its name, and goes once it is closed.
	assert.deepEqual(await tablesHolding(leaver.mark), ["reports"]);
	const [report] = (await listOpenReports(server.ctx, { limit: 10 })).filter(
		({ authorId }) => authorId === leaver.id,
	);
	await dismissReport(server.ctx, report);
	for (const secret of leaver.secrets) assert.deepEqual(await tablesHolding(secret), [], secret);
	for (const secret of stayer.secrets) assert.notDeepEqual(await tablesHolding(secret), [], secret);
	assert.deepEqual(await tablesHolding(leaver.id), [
		"applications",
		"messages",
		"operator_log",
		"reports",
		"threads",
		"users",
	]);
	assert.equal((await leaver.send("GET", "/me")).status, 401);
	assert.equal((await stayer.get(`/threads/${thread.id}`)).peer.deleted, true);
	assert.equal((await stayer.get(`/threads/${thread.id}/messages`)).items[0].body, "안녕하세요");
	assert.equal((await stayer.get("/me/applications")).items[0].post.status, "closed");
});

test("every column that refers to a user is in its feature's erasure.js", async () => {
	const snakeCase = (name) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
	const declared = (await loadFromFeatures("erasure.js"))
		.flatMap(({ rows = {}, spared = {} }) => [...Object.entries(rows), ...Object.entries(spared)])
		.flatMap(([table, columns]) => columns.map((column) => snakeCase(`${table}.${column}`)));
	const { rows } = await sql`
		select conrelid::regclass || '.' || attname as name
		from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
		where confrelid = 'users'::regclass`.execute(server.ctx.db);
	assert.ok(rows.length > 0);
	assert.deepEqual(
		rows.map(({ name }) => name).filter((name) => !declared.includes(name)),
		[],
	);
});

test("no write that races a deletion leaves anything, and nothing needs clearing later", async () => {
	const { ctx } = server;
	const user = await server.signUp("owner");
	await user.put("/me", { activeRole: "seeker" });
	const mark = "늦은쓰기";
	const writes = () => [
		makeProfile(user, { intro: mark }),
		makeListing(user, { title: mark }),
		makeResume(user, { title: mark }),
		makeShop(user, { intro: mark }),
	];
	await Promise.allSettled([...writes(), user.delete("/me"), ...writes()]);
	assert.deepEqual(await tablesHolding(mark), []);

	// This imitates a request that passed its session check just before the account was deleted.
	const late = { userId: user.id, title: mark, updatedAt: server.clock.now() };
	const failure = await ctx.db
		.insertInto("resumes")
		.values(late)
		.execute()
		.catch((error) => error);
	assert.equal(describeFailure(failure, "en", ctx.log).status, 404);
	await queueNotice(ctx, [user.id], "same_day_post", { postId: randomUUID() }, { key: "late" });
	assert.deepEqual(await tablesHolding(user.id), ["users"]);
});
