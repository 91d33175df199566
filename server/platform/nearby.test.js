import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pointFrom, RADII_KM } from "@local-part-time-job/domain";
import fc from "fast-check";
import { sql } from "kysely";
import { rowsNear } from "../../tests/support/bruteForce.js";
import { GANGNAM } from "../../tests/support/fixtures.js";
import { startTestServer } from "../../tests/support/testServer.js";
import { findNearby, jsonPageOf, pageValues, withinRadius } from "./nearby.js";
import { findPins, PIN_CAP } from "./pins.js";

const server = await startTestServer();
after(server.close);
const { ctx } = server;
const owner = await server.signUp("owner");

const pointNear = fc
	.tuple(fc.integer({ min: 0, max: 110 }), fc.integer({ min: 0, max: 359 }))
	.map(([step, bearing]) => pointFrom(GANGNAM, step ** 2, bearing));

// Paging is most likely to break on shops that share a point or a creation time.
const stacks = fc.sample(fc.tuple(pointNear, fc.integer({ min: 1, max: 6 })), {
	seed: 1,
	numRuns: 150,
});
const shops = await ctx.db
	.insertInto("shops")
	.values(
		stacks.flatMap(([point, height]) =>
			Array.from({ length: height }, (_, index) => ({
				...point,
				ownerId: owner.id,
				name: "shop",
				category: "cafe",
				addressText: "here",
				promoted: index !== 1,
				createdAt: new Date(index % 3),
			})),
		),
	)
	.returningAll()
	.execute();

const readPins = async (area, source) => JSON.parse(await findPins(ctx, area, source));

async function listAll(query) {
	const items = [];
	let cursor;
	do {
		const page = await findNearby(
			ctx,
			{ ...query, cursor },
			{
				table: "shops",
				where: sql`shops.promoted`,
				rows: ctx.db.selectFrom("shops").select("shops.id"),
			},
		);
		items.push(...page.items);
		cursor = page.nextCursor;
	} while (cursor);
	return items;
}

test("paging by distance equals brute force", () =>
	fc.assert(
		fc.asyncProperty(
			pointNear,
			fc.constantFrom(...RADII_KM),
			fc.integer({ min: 5, max: 60 }),
			async (origin, radiusKm, limit) => {
				const expected = rowsNear(
					shops.filter((shop) => shop.promoted),
					{ ...origin, radiusKm },
				);
				const listed = await listAll({ ...origin, radiusKm, limit });
				assert.deepEqual(
					listed.map((shop) => shop.id),
					expected.map((shop) => shop.id),
				);
				listed.forEach((shop, index) =>
					assert.ok(Math.abs(shop.distanceM - expected[index].distanceM) < 1e-6),
				);

				const inCircle = await ctx.db
					.selectFrom("shops")
					.select("id")
					.where("promoted", "=", true)
					.where(withinRadius("shops", { ...origin, radiusKm }))
					.execute();
				assert.equal(inCircle.length, expected.length);

				const { pins } = await readPins(
					{ ...origin, radiusKm },
					{ table: "shops", where: sql`shops.promoted` },
				);
				assert.equal(
					pins.reduce((sum, [, , count]) => sum + count, 0),
					expected.length,
				);
			},
		),
		{ seed: 2, numRuns: 30 },
	));

test("a page is the same in whatever order its rings are tried", () =>
	fc.assert(
		fc.asyncProperty(pointNear, fc.constantFrom(...RADII_KM), async (origin, radiusKm) => {
			const area = { ...origin, radiusKm };
			const values = pageValues({ ...area, limit: 20 });
			const last = values.rings.pop();
			const expected = rowsNear(shops, area).slice(0, 20);
			for (const rings of [
				[last, ...values.rings],
				[...values.rings.toReversed(), last],
			]) {
				const source = { table: "shops", where: sql`true` };
				const select = jsonPageOf({ ...values, rings }, source, sql`to_json(near.key)::text`);
				const [{ page }] = (await select.execute(ctx.db)).rows;
				assert.deepEqual(
					JSON.parse(page).items,
					expected.map((shop) => shop.id),
				);
			}
		}),
		{ seed: 3, numRuns: 10 },
	));

test("a search at a pole or the date line is answered", async () => {
	for (const origin of [
		{ lat: 90, lng: 0 },
		{ lat: -89.999, lng: 10 },
		{ lat: 0, lng: 180 },
	]) {
		assert.deepEqual(await listAll({ ...origin, radiusKm: 10, limit: 20 }), []);
	}
});

test("a cursor from elsewhere is refused", async () => {
	const search = findNearby(ctx, { ...GANGNAM, radiusKm: 1, limit: 20, cursor: "nonsense" }, {});
	await assert.rejects(search, { code: "invalid_cursor" });
});

test("pins are whole up to the cap, and past it stop short of the radius and say so", async () => {
	await sql`create table spots (lat float8, lng float8, band int generated always as (floor(lat * 1000)) stored)`.execute(
		ctx.db,
	);
	const add = (metres, count) => {
		const { lat, lng } = pointFrom(GANGNAM, metres);
		return sql`insert into spots (lat, lng) select ${lat}, ${lng} from generate_series(1, ${count}::int)`.execute(
			ctx.db,
		);
	};
	async function counts() {
		const area = { ...GANGNAM, radiusKm: 10 };
		const { pins, truncated } = await readPins(area, { table: "spots", where: sql`true` });
		return [pins.map(([, , count]) => count), truncated];
	}

	await add(9900, 1);
	await add(10_100, 5);
	await add(1000, PIN_CAP - 3);
	await add(10, 2);
	assert.deepEqual(await counts(), [[2, PIN_CAP - 3, 1], false]);
	await add(10, 2);
	assert.deepEqual(await counts(), [[4, PIN_CAP - 3], true]);
});
