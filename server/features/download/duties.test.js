// These tests cover consents, the location log, and the download that contains both.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { CONSENTS, consentTo, DAY_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { say, sayOnce } from "../../../tests/support/chat.js";
import { makeListing, makeProfile } from "../../../tests/support/fixtures.js";
import { workedScene } from "../../../tests/support/reputationScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { loadFromFeatures } from "../../platform/featureFiles.js";
import { collect, rowsNaming } from "../../platform/ownData.js";
import { PURPOSE_BY_ROUTE } from "../locationLog/purposes.js";

const server = await startTestServer();
after(server.close);
server.clock.set("2027-04-05T01:00:00Z");
const { db } = server.ctx;

const HERE = { lat: 37.123457, lng: 127.765431 };
const stored = ({ id }) =>
	db.selectFrom("locationUses").selectAll().where("userId", "=", id).execute();

test("a consent is kept with its version and first time, and is due again for a new text", async () => {
	const user = await server.signUp("seeker");
	assert.deepEqual((await user.get("/me/consents")).due, CONSENTS);
	const given = await user.put("/me/consents", consentTo([...CONSENTS, "trackRecord"]));
	assert.deepEqual(given.due, []);
	const givenAt = server.clock.now().toISOString();
	server.clock.advance(1000);
	await user.put("/me/consents", consentTo(CONSENTS));
	await assert.rejects(user.put("/me/consents", { terms: "unpublished" }), /422/);
	await assert.rejects(user.delete("/me/consents/terms"), /422/);
	await user.delete("/me/consents/trackRecord");
	const { consents } = await user.get("/me/data");
	assert.deepEqual(
		consents.map((record) => record.givenAt),
		Array(4).fill(givenAt),
	);
	assert.deepEqual(
		consents.filter((record) => record.withdrawnAt).map(({ purpose }) => purpose),
		["trackRecord"],
	);

	await db
		.updateTable("consents")
		.set({ version: "earlier" })
		.where("purpose", "=", "terms")
		.execute();
	assert.deepEqual((await user.get("/me/consents")).due, ["terms"]);
});

test("every route that takes a point is in the location log's list", () => {
	const hasPoint = (schema) => Boolean(schema?.properties?.lat || schema?.anyOf?.some(hasPoint));
	const takesPoint = ({ parameters = [], requestBody }) =>
		parameters.some(({ name }) => name === "lat") ||
		hasPoint(requestBody?.content["application/json"]?.schema);
	const routes = Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
		Object.keys(methods)
			.filter((method) => takesPoint(methods[method]))
			.map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`),
	);
	assert.deepEqual(routes.sort(), Object.keys(PURPOSE_BY_ROUTE).sort());
});

test("uses of a position are written in batches, without it, and read only by their user", async () => {
	const [user, leaver] = [await server.signUp("seeker"), await server.signUp("seeker")];
	for (const caller of [user, user, user, leaver, server.nobody]) await caller.get("/posts", HERE);
	await leaver.delete("/me");
	assert.deepEqual(await stored(user), []);
	await server.runTimers();
	assert.deepEqual(
		(await stored(user)).map(({ uses }) => uses),
		[3],
	);
	assert.doesNotMatch(JSON.stringify(await stored(user)), /37\.12|127\.76/);
	assert.deepEqual(await stored(leaver), []);

	const purposes = async (reader) =>
		(await reader.getAll("/me/location-uses", { limit: 1 })).map((use) => use.purpose);
	server.clock.advance(1000);
	await user.get("/eateries", HERE);
	server.clock.advance(1000);
	assert.deepEqual(await purposes(user), ["eateries", "posts"]);
	assert.deepEqual(await purposes(user), ["viewed", "eateries", "posts"]);
	assert.deepEqual(await purposes(await server.signUp("seeker")), []);

	server.clock.advance(183 * DAY_MS);
	await server.runTimers();
	assert.equal((await stored(user)).length, 4);
	server.clock.advance(2 * DAY_MS);
	await server.runTimers();
	assert.deepEqual(await stored(user), []);
});

test("a search with a session that has ended is not logged as its user's", async () => {
	const user = await server.signUp("seeker");
	await user.post("/sign-out");
	await assert.rejects(user.get("/posts", HERE), /401/);
	await server.ctx.locationLog.flush();
	assert.deepEqual(await stored(user), []);
});

test("a batch that cannot be written waits for the next", async () => {
	const user = await server.signUp("seeker");
	await user.get("/posts", HERE);
	await sql`alter table location_uses add constraint full_disk check (false) not valid`.execute(db);
	await assert.rejects(server.ctx.locationLog.flush());
	await sql`alter table location_uses drop constraint full_disk`.execute(db);
	await user.get("/posts", HERE);
	await server.ctx.locationLog.flush();
	assert.deepEqual(
		(await stored(user)).map(({ uses }) => uses),
		[2],
	);
});

test("every table that refers to a user is in its feature's ownData.js", async () => {
	const declared = (await loadFromFeatures("ownData.js"))
		.flatMap(({ read, leftOut = [] }) => [...Object.keys(read), ...leftOut])
		.map((table) => table.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`));
	const { rows } = await sql`
		select distinct conrelid::regclass::text as name from pg_constraint
		where confrelid = 'users'::regclass`.execute(db);
	assert.ok(rows.length > 0);
	assert.deepEqual(
		rows.filter(({ name }) => !declared.includes(name)),
		[],
	);
});

test("a download holds each of several pages of rows once, while writes go on", async () => {
	const user = await server.signUp("seeker");
	await sql`insert into consents (user_id, purpose, version, given_at)
		select ${user.id}, 'terms', n::text, now() from generate_series(1, 250) n`.execute(db);
	const pages = rowsNaming("consents", ["userId"])(server.ctx, user.id);
	const { value: first } = await pages.next();
	await sql`update consents set withdrawn_at = now() where user_id = ${user.id}`.execute(db);
	const rest = await collect(pages);
	assert.deepEqual([first.length, rest.length], [100, 150]);
	const { consents } = await user.get("/me/data");
	assert.equal(consents.length, 250);
	assert.equal(new Set(consents.map(({ version }) => version)).size, 250);
});

test("a download holds all of one's own, and none of other people's secrets", async () => {
	const { owner, worker, shop, staff, place, post } = await workedScene(server);
	const seller = await server.signUp("owner", { displayName: "비밀판매자" });
	const listing = await makeListing(seller, { confidential: true });
	const thread = await worker.post("/threads", { contextType: "premises", contextId: listing.id });
	const { id: messageId } = await sayOnce(seller, thread, "판매자의 답");
	const socket = await worker.connect();
	for (let sent = 0; sent < 100; sent++) await say(socket, thread, "문의");
	socket.close();
	await worker.post("/reports", { targetType: "message", targetId: messageId, reason: "scam" });
	await worker.put("/me", { phone: "010-1111-2222" });
	await makeProfile(worker, place);
	await owner.put(`/saved-candidates/${worker.id}`, { note: "사장님의 메모" });
	await staff[0].tag("well_taught");
	await staff[1].worker.put(`/blocks/${worker.id}`);

	const [mine, owners] = [await worker.get("/me/data"), await owner.get("/me/data")];
	assert.equal(mine.users[0].phone, "010-1111-2222");
	assert.deepEqual(
		mine.messages.map(({ seq }) => seq),
		Array.from({ length: 101 }, (_, index) => index + 1),
	);
	for (const table of ["talentProfiles", "resumes", "applications", "hires", "shopTags", "reports"])
		assert.equal(mine[table].length, 1, table);
	assert.equal(mine.locationUses.find(({ purpose }) => purpose === "clock_in").shopName, shop.name);
	assert.deepEqual(
		[owners.posts[0].id, owners.savedCandidates[0].note],
		[post.id, "사장님의 메모"],
	);

	const leaked = (data, secrets) =>
		secrets.filter((secret) => JSON.stringify(data).includes(secret));
	assert.deepEqual(
		leaked(mine, [seller.id, "비밀판매자", "사장님의 메모", staff[1].worker.id, "argon2", "Hash"]),
		[],
	);
	assert.deepEqual(leaked(owners, ["well_taught", "010-1111-2222", worker.loginId]), []);
});
