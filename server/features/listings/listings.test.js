import assert from "node:assert/strict";
import { test } from "node:test";
import {
	coarsePoint,
	DAY_MS,
	distanceBetween,
	pointFrom,
	LISTING_RADII_KM,
} from "@local-part-time-job/domain";
import fc from "fast-check";
import { freshPlace, makeListing } from "../../../tests/support/fixtures.js";
import { noticeKinds } from "../../../tests/support/hireScene.js";
import { copyListing, enquire, people, server } from "../../../tests/support/listingScene.js";
import { createListing } from "./listing.js";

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
