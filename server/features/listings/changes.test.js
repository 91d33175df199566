import assert from "node:assert/strict";
import { after, test } from "node:test";
import { distanceBetween, NATIONWIDE_KM, pointFrom } from "@local-part-time-job/domain";
import fc from "fast-check";
import { freshPlace, GANGNAM, makeListing } from "../../../tests/support/fixtures.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);

const seller = await server.signUp("owner");

async function followedListing(fields) {
	const listing = await makeListing(seller, { ...freshPlace(), ...fields });
	const path = `/premises/${listing.id}`;
	const saver = await server.signUp("seeker");
	await saver.put(`${path}/saved`);
	return { listing, path, saver };
}

/** Gives a function for the notices that `user` has had since it was last called. */
function newsFor(user) {
	const seen = new Set();
	return async () => {
		const fresh = (await user.getAll("/notices")).filter(({ id }) => !seen.has(id));
		fresh.forEach(({ id }) => seen.add(id));
		return fresh;
	};
}

test("a notice names the terms that changed, and only a plain fall in price is called a price cut", async () => {
	const { path, saver } = await followedListing();
	const news = newsFor(saver);
	async function change(fields) {
		const { previousPrice } = await seller.put(path, fields);
		return [previousPrice, (await news()).map(({ kind, data }) => [kind, data.changes])];
	}
	assert.deepEqual(await change({ monthlyRent: 1e6 }), [
		null,
		[["listing_terms_changed", [{ field: "monthlyRent", from: 2e6, to: 1e6 }]]],
	]);
	const mixed = [
		{ field: "deposit", from: 30e6, to: 10e6 },
		{ field: "keyMoney", from: 50e6, to: 60e6 },
		{ field: "monthlyRent", from: 1e6, to: 3e6 },
	];
	assert.deepEqual(await change({ deposit: 10e6, price: 70e6, monthlyRent: 3e6 }), [
		null,
		[["listing_terms_changed", mixed]],
	]);
	assert.deepEqual(await change({ price: 60e6 }), [70e6, [["listing_price_cut", undefined]]]);
	assert.deepEqual(await change({ title: "새 제목" }), [70e6, []]);
});

test("a corrected typing mistake leaves no price cut in the history or in a notice", async () => {
	const { path, saver } = await followedListing({ dealType: "sale", price: 300e9 });
	const { priceHistory, previousPrice } = await seller.put(path, { price: 300e6 });
	assert.deepEqual([priceHistory.map(({ price }) => price), previousPrice], [[300e6], null]);
	const [{ kind, data }] = await saver.getAll("/notices");
	assert.deepEqual(
		[kind, data.changes],
		["listing_terms_changed", [{ field: "price", from: null, to: 300e6 }]],
	);
});

test("the buyer who holds a reservation gets a notice of their own, and deletion tells everyone", async () => {
	const { listing, path, saver } = await followedListing();
	const buyers = [await server.signUp("seeker"), await server.signUp("seeker")];
	const [first, second] = await Promise.all(
		buyers.map((buyer) =>
			buyer.post("/threads", { contextType: "premises", contextId: listing.id }),
		),
	);
	const feeds = [...buyers, saver].map(newsFor);
	const heard = () =>
		Promise.all(
			feeds.map(async (news) =>
				(await news()).map(({ kind, data }) => data.reservation ?? kind).join(),
			),
		);

	await seller.put(path, { status: "reserved", reservedThreadId: first.id });
	assert.deepEqual(await heard(), ["yours", "listing_status_changed", "listing_status_changed"]);
	await seller.put(path, { reservedThreadId: second.id });
	assert.deepEqual(await heard(), ["cancelled", "yours", ""]);
	await seller.delete(path);
	assert.deepEqual(await heard(), ["listing_removed", "yours", "listing_removed"]);
});

test("the region follows the address, and one that was picked holds only within its town", async () => {
	const { path } = await followedListing({ region: "seoul" });
	const regionAfter = async (fields) => (await seller.put(path, fields)).region;
	assert.equal(await regionAfter({ addressText: "경기 평택시 중앙로 1" }), "elsewhere");
	assert.equal(
		await regionAfter({ addressText: "경기 수원시 1", region: "overcrowded" }),
		"overcrowded",
	);
	assert.equal(await regionAfter({ addressText: "경기 수원시 2" }), "overcrowded");
	assert.equal(await regionAfter({ addressText: "인천 강화군 1" }), null);
});

test("a listing takes a loss and several floors, and is on the ground floor if they include it", async () => {
	const place = freshPlace();
	const make = (floor, topFloor) =>
		makeListing(seller, { ...place, floor, topFloor, monthlySales: 1e6, monthlyProfit: -2e6 });
	assert.equal((await make(-1, 1)).monthlyProfit, -2e6);
	await Promise.all([make(1, 2), make(2, 3), make(-2, -1)]);
	const found = await seller.getAll("/premises", { ...place, groundFloor: true });
	assert.deepEqual(found.map(({ topFloor }) => topFloor).sort(), [1, 2]);
	await assert.rejects(make(2, 1), /422/);
});

test("a nationwide search reaches Jeju, and from anywhere pages as brute force does", async () => {
	const { db } = server.ctx;
	await db.deleteFrom("listings").execute();
	const jeju = await makeListing(seller, { lat: 33.25, lng: 126.56 });
	const row = await db.selectFrom("listings").selectAll().executeTakeFirst();
	// There are too many listings for the search simply to measure them all, and some share a point.
	const points = Array.from({ length: 260 }, (_, index) =>
		pointFrom(GANGNAM, (index % 90) * 150, (index % 90) * 137),
	);
	const copies = points.map((point, index) => ({
		...row,
		...point,
		id: undefined,
		band: undefined,
		priceHistory: undefined,
		status: index % 7 === 0 ? "reserved" : "open",
	}));
	const all = [
		jeju,
		...(await db.insertInto("listings").values(copies).returning(["id", "lat", "lng"]).execute()),
	];
	const GANGNEUNG = { lat: 37.75, lng: 128.88 };
	const anywhere = fc.tuple(fc.integer({ min: 0, max: 450 }), fc.integer({ min: 0, max: 359 }));
	const origins = fc
		.sample(anywhere, { seed: 6, numRuns: 5 })
		.map(([km, bearing]) => pointFrom(GANGNAM, km * 1000, bearing));
	for (const origin of [GANGNEUNG, GANGNAM, ...origins]) {
		const expected = all.toSorted(
			(a, b) => distanceBetween(origin, a) - distanceBetween(origin, b) || (a.id < b.id ? -1 : 1),
		);
		const query = { ...origin, radiusKm: NATIONWIDE_KM, status: "open,reserved", limit: 25 };
		assert.deepEqual(
			(await seller.getAll("/premises", query)).map(({ id }) => id),
			expected.map(({ id }) => id),
		);
	}
});
