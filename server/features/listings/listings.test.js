import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
	coarsePoint,
	DAY_MS,
	distanceBetween,
	pointFrom,
	LISTING_RADII_KM,
} from "@local-part-time-job/domain";
import fc from "fast-check";
import { nextEvent, say } from "../../../tests/support/chat.js";
import { freshPlace, makeListing, makePhoto } from "../../../tests/support/fixtures.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { reinstateAccount, suspendAccount } from "../moderation/operator.js";
import { createListing } from "./listing.js";

const server = await startTestServer();
after(server.close);

const people = () =>
	Promise.all([
		server.signUp("owner", { displayName: "숨은사장" }),
		server.signUp("seeker"),
		server.signUp("seeker"),
	]);
const enquire = (buyer, { id }) =>
	buyer.post("/threads", { contextType: "premises", contextId: id });
const noticeKinds = async (user) => (await user.getAll("/notices")).map(({ kind }) => kind).sort();

/** Many more of one listing, faster than through the API. */
async function copyListing({ id }, count) {
	const { db } = server.ctx;
	const row = await db.selectFrom("listings").selectAll().where("id", "=", id).executeTakeFirst();
	const copy = { ...row, id: undefined, band: undefined, priceHistory: undefined };
	await db.insertInto("listings").values(Array(count).fill(copy)).execute();
}

test("acceptance 12: reserved, then done, leaves the open filter, and followers are told", async () => {
	const [seller, buyer, saver] = await people();
	const place = freshPlace();
	const listing = await makeListing(seller, place);
	const path = `/premises/${listing.id}`;
	const thread = await enquire(buyer, listing);
	await Promise.all([saver.put(`${path}/saved`), saver.get(path), saver.get(path)]);
	assert.equal((await buyer.getAll("/premises", place)).length, 1);
	assert.equal((await seller.send("PUT", path, { status: "done" })).status, 409);
	await seller.put(path, { price: 70e6, status: "reserved", reservedThreadId: thread.id });
	assert.equal((await buyer.get(path)).reservedThreadId, thread.id);
	assert.equal((await saver.get(path)).reservedThreadId, null);
	const done = await seller.put(path, { status: "done" });
	assert.deepEqual(done.interest, { views: 2, saves: 1, enquirers: 1 });
	assert.deepEqual(
		done.priceHistory.map(({ price }) => price),
		[80e6, 70e6],
	);
	assert.deepEqual(await buyer.getAll("/premises", place), []);
	assert.equal((await seller.send("PUT", path, { status: "open" })).status, 409);
	for (const user of [buyer, saver])
		assert.deepEqual(await noticeKinds(user), [
			"listing_price_cut",
			"listing_status_changed",
			"listing_status_changed",
		]);
	await seller.delete(path);
	assert.equal((await buyer.getAll("/threads")).length, 1);
});

test("bad values name their field, and only the seller may list or change", async () => {
	const [seller, buyer] = await people();
	const listing = await makeListing(seller, freshPlace());
	const path = `/premises/${listing.id}`;
	for (const [field, value] of [
		["price", 0],
		["deposit", 90e6],
		["areaM2", 0],
	]) {
		const { status, body } = await seller.send("PUT", path, { [field]: value });
		assert.deepEqual([status, Object.keys(body.error.fields)], [422, [field]]);
	}
	assert.equal((await buyer.send("POST", "/premises", listing)).status, 403);
	assert.equal((await buyer.send("PUT", path, { title: "x" })).status, 404);
	assert.equal((await buyer.send("DELETE", path)).status, 404);
});

test("nothing gives a confidential listing away until it is revealed, and then to one person", async (t) => {
	const [seller, buyer, chosen] = await people();
	const place = freshPlace();
	const exact = pointFrom(place, 170, 40);
	const photo = await makePhoto(seller, "premises");
	const listing = await makeListing(seller, {
		...exact,
		confidential: true,
		addressText: "비밀로 7",
		photoUrls: [photo],
	});
	const path = `/premises/${listing.id}`;
	const secrets = [seller.id, "숨은사장", "비밀로", photo, String(exact.lat), String(exact.lng)];
	const leaksIn = (seen) => secrets.filter((secret) => JSON.stringify(seen).includes(secret));
	const [buyerSocket, sellerSocket] = await Promise.all([buyer.connect(), seller.connect()]);
	t.after(() => [buyerSocket, sellerSocket].forEach((socket) => socket.close()));
	const seen = [];
	buyerSocket.onAny((...event) => seen.push(event));

	await buyer.put(`/blocks/${seller.id}`);
	const thread = await enquire(buyer, listing);
	const chosenThread = await enquire(chosen, listing);
	seen.push(thread, await buyer.put(`${path}/saved`), await say(buyerSocket, thread, "어디예요?"));
	assert.ok((await say(sellerSocket, thread, "근처예요")).ok);
	await sellerSocket.emitWithAck("message:read", { threadId: thread.id, seq: 1 });
	await seller.put(`${path}/reveals/${chosenThread.id}`);
	const told = nextEvent(buyerSocket, "notice:new");
	await seller.put(path, { price: 70e6 });
	await told;
	for (const route of [
		path,
		`${path}/surroundings`,
		"/me/saved-premises",
		"/threads",
		`/threads/${thread.id}/messages`,
		"/notices",
	])
		seen.push(await buyer.get(route));
	seen.push(
		await buyer.post("/reports", { targetType: "premises", targetId: listing.id, reason: "other" }),
	);
	const refused = await buyer.send("PUT", `${path}/reveals/${thread.id}`);
	const [row] = await buyer.getAll("/premises", place);
	const { pins } = await buyer.get("/premises/pins", place);

	assert.equal(refused.status, 404);
	assert.deepEqual(leaksIn([seen, refused.body, row, pins]), []);
	assert.equal(row.distanceM, distanceBetween(place, coarsePoint(exact)));
	assert.deepEqual(pins, [[place.lat, place.lng, 1]]);
	assert.deepEqual(leaksIn(await chosen.get(path)), secrets);
	assert.ok((await noticeKinds(chosen)).includes("listing_revealed"));

	const latecomer = await server.signUp("seeker");
	await enquire(latecomer, listing);
	await seller.put(path, { confidential: false });
	assert.equal((await latecomer.getAll("/threads"))[0].peer.id, seller.id);
	assert.equal((await buyer.send("GET", path)).status, 404);
	const [ended] = await buyer.getAll("/threads");
	assert.deepEqual([ended.readOnlyReason, leaksIn(ended)], ["ended", []], "the chat has ended");
});

test("turning confidential takes the old title and photos out of chats, notices and saved lists", async () => {
	const [seller, enquirer, saver] = await people();
	const [kept, dropped, shared] = await Promise.all(
		[1, 2, 3].map(() => makePhoto(seller, "premises")),
	);
	const listing = await makeListing(seller, {
		...pointFrom(freshPlace(), 170, 40),
		title: "달빛카페",
		photoUrls: [kept, dropped, shared],
	});
	await makeListing(seller, { ...freshPlace(), photoUrls: [shared] });
	const path = `/premises/${listing.id}`;
	await enquire(enquirer, listing);
	await saver.put(`${path}/saved`);
	await seller.put(path, { price: 70e6 });

	const { photoUrls } = await seller.put(path, {
		confidential: true,
		title: "작은 가게",
		photoUrls: [kept, shared],
	});
	await enquire(saver, listing);
	const seenBy = async (user) =>
		JSON.stringify(
			await Promise.all(
				[path, "/me/saved-premises", "/threads", "/notices"].map((route) => user.get(route)),
			),
		);
	const secrets = [
		"달빛카페",
		seller.id,
		"숨은사장",
		listing.addressText,
		String(listing.lat),
		...photoUrls,
	];
	const knownTo = async (user) => {
		const seen = await seenBy(user);
		return secrets.filter((secret) => seen.includes(secret));
	};
	assert.deepEqual(await knownTo(saver), []);
	assert.deepEqual(await knownTo(enquirer), secrets.slice(1));
	const statusOf = async (url) => (await fetch(server.url + url)).status;
	assert.deepEqual(
		await Promise.all([kept, dropped, shared, ...photoUrls].map(statusOf)),
		[404, 404, 200, 200, 200],
	);
});

test("a checklist is its buyer's own, and outlasts saving and unsaving", async () => {
	const [seller, buyer, other] = await people();
	const path = `/premises/${(await makeListing(seller, freshPlace())).id}`;
	const ticks = ["title_register", "title_register", "building_register", "succession_report"];
	await Promise.all(ticks.map((item) => buyer.put(`${path}/checks/${item}`)));
	await buyer.delete(`${path}/checks/building_register`);
	await buyer.put(`${path}/saved`);
	await buyer.delete(`${path}/saved`);
	assert.deepEqual((await buyer.get(path)).checks.sort(), ["succession_report", "title_register"]);
	for (const user of [seller, other]) assert.deepEqual((await user.get(path)).checks, []);
	assert.equal((await buyer.send("PUT", `${path}/checks/horoscope`)).status, 422);
	assert.equal((await seller.send("PUT", `${path}/checks/title_register`)).status, 409);
});

test("an owner keeps at most 100 listings, even with simultaneous requests", async () => {
	const [seller] = await people();
	const ctx = { ...server.ctx, settings: { ...server.ctx.settings, rateLimits: true } };
	const listing = await makeListing(seller, freshPlace());
	await copyListing(listing, 98);
	const tries = await Promise.allSettled(
		[1, 2, 3].map(() => createListing(ctx, seller.id, listing)),
	);
	assert.deepEqual(
		tries.flatMap(({ reason }) => reason?.code ?? []),
		["too_many_listings", "too_many_listings"],
	);
	await seller.delete(`/premises/${listing.id}`);
	await createListing(ctx, seller.id, listing);
});

test("a suspended seller's listings, confidential ones too, are gone until the seller is reinstated", async () => {
	const [seller, buyer] = await people();
	const place = freshPlace();
	const neighbour = await makeListing(await server.signUp("owner"), place);
	const listing = await makeListing(seller, { ...place, confidential: true });
	await copyListing(await makeListing(seller, place), 3);
	await buyer.put(`/premises/${listing.id}/saved`);
	const shown = async () => ({
		listed: (await buyer.getAll("/premises", place)).length,
		pinned: (await buyer.get("/premises/pins", place)).pins[0][2],
		saved: (await buyer.getAll("/me/saved-premises")).length,
		compared: (await buyer.get(`/premises/${neighbour.id}/surroundings`)).comparison.length > 0,
		detail: (await buyer.send("GET", `/premises/${listing.id}`)).status,
	});
	await suspendAccount(server.ctx, { account: seller.id });
	assert.deepEqual(await shown(), { listed: 1, pinned: 1, saved: 0, compared: false, detail: 404 });
	await assert.rejects(enquire(buyer, listing), /404/);
	await reinstateAccount(server.ctx, { account: seller.id });
	assert.deepEqual(await shown(), { listed: 6, pinned: 6, saved: 1, compared: true, detail: 200 });
});

test("filters and order equal brute force", async () => {
	const [seller, buyer] = await people();
	const origin = { lat: 60, lng: 127 };
	const millions = (min, max) => fc.integer({ min, max }).map((count) => count * 1e6);
	const dealType = fc.constantFrom("sale", "lease_transfer");
	const trade = fc.constantFrom("cafe", "pub");
	const status = fc.constantFrom("open", "reserved");
	const area = fc.integer({ min: 10, max: 20 });
	const listings = [];
	const terms = fc.record({
		dealType,
		trade,
		status,
		price: millions(3, 6),
		deposit: millions(2, 3),
		monthlyRent: millions(0, 3),
		areaM2: area,
		floor: fc.constantFrom(1, 2, null),
		confidential: fc.boolean(),
	});
	for (const [index, fields] of fc.sample(terms, { seed: 6, numRuns: 60 }).entries()) {
		const point = pointFrom(origin, 100 * 1.16 ** index, index * 47);
		const { id, createdAt } = await createListing(server.ctx, seller.id, {
			title: "점포",
			addressText: "주소",
			...fields,
			...point,
		});
		listings.push({
			...fields,
			id,
			createdAt,
			distanceM: distanceBetween(origin, fields.confidential ? coarsePoint(point) : point),
		});
	}
	// These lie outside the radius, but there are enough of them that a wide search which they match
	// has to use rings.
	const crowd = { lat: -60, lng: 0, trade: "cafe", price: 4e6, deposit: 2e6, areaM2: 15, floor: 1 };
	await copyListing(await makeListing(seller, crowd), 200);
	const tests = {
		radiusKm: (row, km) => row.distanceM <= km * 1000,
		status: (row, wanted) => row.status === wanted,
		dealType: (row, wanted) => row.dealType === wanted,
		trade: (row, wanted) => row.trade === wanted,
		minPrice: (row, least) => row.price >= least,
		maxPrice: (row, most) => row.price <= most,
		minArea: (row, least) => row.areaM2 >= least,
		maxArea: (row, most) => row.areaM2 <= most,
		maxRent: (row, most) => row.dealType !== "sale" && row.monthlyRent <= most,
		noKeyMoney: (row) => row.dealType !== "sale" && row.price === row.deposit,
		groundFloor: (row) => row.floor === 1,
	};
	const optional = Object.entries({
		dealType,
		trade,
		minPrice: millions(3, 4),
		maxPrice: millions(4, 6),
		minArea: fc.integer({ min: 10, max: 15 }),
		maxArea: fc.integer({ min: 15, max: 20 }),
		maxRent: millions(0, 3),
		noKeyMoney: fc.constant(true),
		groundFloor: fc.constant(true),
	});
	const someFilters = fc.subarray(optional, { maxLength: 3 }).chain((chosen) =>
		fc.record({
			radiusKm: fc.constantFrom(...LISTING_RADII_KM),
			status,
			...Object.fromEntries(chosen),
		}),
	);
	await fc.assert(
		fc.asyncProperty(someFilters, async (filters) => {
			const expected = listings
				.filter((row) => Object.entries(filters).every(([name, value]) => tests[name](row, value)))
				.sort((a, b) => a.distanceM - b.distanceM || b.createdAt - a.createdAt);
			const found = await buyer.getAll("/premises", { ...origin, ...filters, limit: 7 });
			assert.deepEqual(
				found.map(({ id }) => id),
				expected.map(({ id }) => id),
			);
		}),
		{ seed: 6, numRuns: 80 },
	);
});

test("a listing is compared only with five or more neighbours", async () => {
	const [seller, buyer] = await people();
	const place = freshPlace();
	const { id } = await makeListing(seller, place);
	for (let others = 1; others <= 5; others++) {
		await makeListing(seller, place);
		const { comparison, seekers } = await buyer.get(`/premises/${id}/surroundings`);
		assert.deepEqual([comparison.length, seekers.count], [others < 5 ? 0 : 3, null]);
	}
});

test("the seller is asked once to confirm after 30 days", async () => {
	const [seller] = await people();
	// Reminders go out in batches, and the earlier tests' listings would fill the first.
	await server.ctx.db.deleteFrom("listings").execute();
	await makeListing(seller, freshPlace());
	for (const [days, asked] of [
		[29, 0],
		[1, 1],
		[1, 1],
	]) {
		server.clock.advance(days * DAY_MS);
		await server.runTimers();
		assert.deepEqual(await noticeKinds(seller), Array(asked).fill("listing_confirm_due"));
	}
});
