import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
	coarsePoint,
	DAY_MS,
	distanceBetween,
	pointFrom,
	PREMISES_RADII_KM,
} from "@local-part-time-job/domain";
import fc from "fast-check";
import { nextEvent, say } from "../../../testing/chat.js";
import { freshPlace, makeListing, makePhoto } from "../../../testing/fixtures.js";
import { startTestServer } from "../../../testing/testServer.js";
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

	await seller.put(path, { confidential: false });
	assert.equal((await buyer.send("GET", path)).status, 404);
	assert.equal((await buyer.getAll("/threads"))[0].hostConcealed, false);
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
	const tests = {
		radiusKm: (row, km) => row.distanceM <= km * 1000,
		status: (row, wanted) => row.status === wanted,
		dealType: (row, wanted) => row.dealType === wanted,
		trade: (row, wanted) => row.trade === wanted,
		minPrice: (row, least) => row.price >= least,
		maxPrice: (row, most) => row.price <= most,
		minArea: (row, least) => row.areaM2 >= least,
		maxRent: (row, most) => row.dealType !== "sale" && row.monthlyRent <= most,
		noKeyMoney: (row) => row.dealType !== "sale" && row.price === row.deposit,
		groundFloor: (row) => row.floor === 1,
	};
	const optional = Object.entries({
		dealType,
		trade,
		minPrice: millions(3, 4),
		maxPrice: millions(4, 6),
		minArea: area,
		maxRent: millions(0, 3),
		noKeyMoney: fc.constant(true),
		groundFloor: fc.constant(true),
	});
	const someFilters = fc.subarray(optional, { maxLength: 3 }).chain((chosen) =>
		fc.record({
			radiusKm: fc.constantFrom(...PREMISES_RADII_KM),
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
		{ seed: 6, numRuns: 40 },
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
