import assert from "node:assert/strict";
import { test } from "node:test";
import {
	CATEGORIES,
	DAY_PARTS,
	foldText,
	passesFilters,
	POST_COUNT_CAP,
	PERIODS,
	RECOMMENDATION_COUNT,
	SPECIALTIES,
	WEEKDAYS,
} from "@local-part-time-job/domain";
import fc from "fast-check";
import { sql } from "kysely";
import { insertRows } from "../../../bench/support/load.js";
import { postRow, shopRow } from "../../../bench/support/records.js";
import { bestSeekerIds, rowsNear } from "../../../tests/support/bruteForce.js";
import { GANGNAM } from "../../../tests/support/fixtures.js";
import {
	anyArea,
	blockedSeekers,
	ctx,
	ids,
	many,
	now,
	otherOwners,
	owner,
	posts,
	profiles,
	random,
	seeker,
	shops,
	WORDS,
} from "../../../tests/support/searchScene.js";
import { topMatches } from "../matching/topMatches.js";
import { searchPosts } from "./search.js";
import { chooseIndex } from "./searchIndexes.js";
import { bitsRuledOut } from "./searchTraits.js";

const checkedShops = new Set(shops.filter((shop) => shop.businessCheckedAt).map(({ id }) => id));

const openPosts = posts.filter((post) => post.status === "open" && post.closesAt > now);
const listable = openPosts.filter((post) => otherOwners.some(({ id }) => id === post.ownerId));
const expectedPosts = (query) =>
	rowsNear(
		listable.filter((post) =>
			passesFilters({ ...post, shopChecked: checkedShops.has(post.shopId) }, query),
		),
		query,
	);

const FILTER_VALUES = {
	category: fc.subarray(CATEGORIES),
	period: fc.subarray(PERIODS),
	specialty: fc.subarray(SPECIALTIES),
	weekdays: fc.subarray(WEEKDAYS),
	timeOfDay: fc.subarray(Object.keys(DAY_PARTS)),
	minWage: fc.constantFrom(0, 11_000, 12_000, 12_001, 14_000, 30_000, 40_000, 1_000_000),
	beginnersWelcome: fc.boolean(),
	paidSameDay: fc.boolean(),
	shopChecked: fc.boolean(),
};

const anyKeywords = fc
	.array(
		fc.oneof(
			fc.constantFrom(...WORDS),
			fc.constantFrom("홀서빙", "latte", "café", "bar", "한식", "щи", "구해요", "요가게", "말"),
			fc.constantFrom("%", "_", "\\", "'", "a%b", "!&|", "없는말", "\u200b주말"),
			fc.constantFrom("카페", "바리", "주방", "홀", "chef", "배달대행"),
		),
		{ minLength: 1, maxLength: 2 },
	)
	.map((words) => words.join(" "));

const everyCombination = Object.entries(FILTER_VALUES).reduce(
	(combinations, [name, values]) =>
		combinations.flatMap((rest) => [rest, { ...rest, [name]: values }]),
	[{}],
);

test("every combination of filters lists what brute force lists", async () => {
	let listed = 0;
	for (const [seed, combination] of everyCombination.entries()) {
		const property = fc.asyncProperty(anyArea, fc.record(combination), async (area, filters) => {
			const query = { ...area, ...filters };
			const items = await seeker.getAll("/posts", { ...query, limit: 40 });
			assert.deepEqual(ids(items), ids(expectedPosts(query)));
			listed += items.length;
		});
		await fc.assert(property, { seed, numRuns: 1 });
	}
	assert.ok(listed > 2000, `only ${listed} posts were compared`);
});

test("a search takes the index of whichever filter the fewest posts pass", async () => {
	async function chosenFor({ minWage = 0, specialties = null, ...filters }) {
		const ruledOut = bitsRuledOut(filters);
		return (await chooseIndex(ctx, { ruledOut, minWage, specialties })).index.name ?? "plain";
	}
	// Of these posts, 2% are for chefs, 26% for cafés and 25% pay 30,000 won or more.
	assert.equal(await chosenFor({ category: ["kitchen_chef"], minWage: 30_000 }), "kind");
	assert.equal(await chosenFor({ category: ["cafe", "hall"], minWage: 30_000 }), "wage");
	assert.equal(await chosenFor({ category: ["cafe"], specialties: ["barista"] }), "specialty");
	assert.equal(await chosenFor({ period: ["long"], weekdays: [2, 4] }), "week");
	assert.equal(await chosenFor({ minWage: 11_000, weekdays: [0, 1, 2, 3, 4, 5] }), "plain");
});

test("keywords with any filters list what brute force lists", async () => {
	let listed = 0;
	const someFilters = fc.oneof(fc.constant({}), fc.record(FILTER_VALUES, { requiredKeys: [] }));
	const property = fc.asyncProperty(anyArea, anyKeywords, someFilters, async (area, q, filters) => {
		const query = { ...area, ...filters, q };
		const items = await seeker.getAll("/posts", { ...query, limit: 40 });
		assert.deepEqual(ids(items), ids(expectedPosts(query)));
		listed += items.length;
	});
	await fc.assert(property, { seed: 5, numRuns: 200 });
	assert.ok(listed > 1000, `only ${listed} posts were compared`);
});

test("the database folds text as the domain does", async () => {
	const everyLetter = many(0x530, (code) => String.fromCodePoint(code + 1)).join("");
	// Text of only these letters is folded by a shorter way.
	const ascii = everyLetter.slice(0x1f, 0x7e);
	const syllables = many(11_172, (index) => String.fromCodePoint(0xac00 + index)).join("");
	const samples = [
		everyLetter,
		`${ascii}\n${syllables}`,
		"",
		"Ｃａｆé　ㅋㅏ ㈜한\u2028글\ufeff",
		...WORDS,
	];
	const { rows } = await sql`select fold_text(unnest(${samples}::text[]))`.execute(ctx.db);
	assert.deepEqual(
		rows.map((row) => row.foldText),
		samples.map(foldText),
	);
});

test("searches that share a round trip each get their own answer", async () => {
	const views = [
		[seeker, listable],
		[owner, openPosts],
	];
	const searches = fc.sample(fc.tuple(anyArea, fc.constantFrom(...views)), {
		seed: 3,
		numRuns: 20,
	});
	await Promise.all(
		searches.map(async ([area, [viewer, visible]]) => {
			const { items } = JSON.parse(await searchPosts(ctx, viewer, { ...area, limit: 20 }));
			assert.deepEqual(ids(items), ids(rowsNear(visible, area).slice(0, 20)));
		}),
	);
});

test("counts and pins equal brute force", () =>
	fc.assert(
		fc.asyncProperty(
			anyArea,
			fc.record({ ...FILTER_VALUES, q: anyKeywords }, { requiredKeys: [] }),
			async (area, filters) => {
				const query = { ...area, ...filters };
				const expected = expectedPosts(query);
				const countOf = (category) =>
					expectedPosts({ ...query, category: [category], specialty: [] }).length;
				assert.deepEqual(await seeker.get("/posts/counts", query), {
					total: expected.length,
					byCategory: Object.fromEntries(
						CATEGORIES.map((category) => [category, countOf(category)]),
					),
				});

				const { pins, truncated } = await seeker.get("/posts/pins", query);
				const pinned = pins.flatMap(([lat, lng, count]) => many(count, () => [lat, lng]));
				assert.deepEqual(
					pinned,
					expected.map(({ lat, lng }) => [lat, lng]),
				);
				assert.equal(new Set(pins.map(([lat, lng]) => `${lat} ${lng}`)).size, pins.length);
				assert.equal(truncated, false);
			},
		),
		{ seed: 1, numRuns: 60 },
	));

test("the top matches equal brute force, without the owner or anyone blocked", async () => {
	const barred = new Set([owner.id, ...ids(blockedSeekers)]);
	const eligible = profiles.filter((profile) => !barred.has(profile.userId));
	const anyWork = fc.record({
		category: fc.constantFrom(...CATEGORIES),
		period: fc.constantFrom(...PERIODS),
		weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
	});
	const lengths = new Set();
	const property = fc.asyncProperty(anyArea, anyWork, async ({ radiusKm, ...point }, work) => {
		const post = { ...point, ...work };
		const found = await topMatches(ctx, post, { viewerId: owner.id, radiusKm });
		assert.deepEqual(found, bestSeekerIds(eligible, post, radiusKm));
		lengths.add(found.length);
	});
	await fc.assert(property, { seed: 1, numRuns: 200 });
	assert.ok(lengths.has(RECOMMENDATION_COUNT) && lengths.size > 5);

	const ownersProfile = { ...profiles.at(-1), lat: 10, lng: 10 };
	await ctx.db
		.updateTable("talentProfiles")
		.set({ visible: true, lat: 10, lng: 10 })
		.where("userId", "=", owner.id)
		.execute();
	const post = {
		...ownersProfile,
		category: ownersProfile.categories[0],
		period: "long",
		weekdays: [1],
	};
	assert.equal((await topMatches(ctx, post, { viewerId: seeker.id, radiusKm: 1 })).length, 1);
	assert.deepEqual(await topMatches(ctx, post, { viewerId: owner.id, radiusKm: 1 }), []);
});

test("the database writes any text as JSON in ASCII", async () => {
	const texts = fc
		.sample(fc.string({ unit: "binary" }), { seed: 4, numRuns: 300 })
		.map((text) => text.replaceAll("\0", ""))
		.concat('"\\\n\x7f\x80é한\uffff\u{10000}🍜\u{10ffff}');
	const { rows } = await sql`
		select ascii_json(words)::text as json from unnest(${texts}::text[]) with ordinality given(words, place)
		order by place`.execute(ctx.db);
	assert.deepEqual(
		rows.map(({ json }) => JSON.parse(json)),
		texts,
	);
	for (const { json } of rows) assert.match(json, /^\p{ASCII}+$/u);
});

test("counting stops at the cap", async () => {
	const shop = shopRow(random, owner.id, { lat: 33.5, lng: 126.5 });
	await insertRows(ctx, "shops", [shop]);
	await insertRows(
		ctx,
		"posts",
		many(POST_COUNT_CAP + 1, () => postRow(random, shop)),
	);
	const { total } = await seeker.get("/posts/counts", { lat: shop.lat, lng: shop.lng });
	assert.equal(total, POST_COUNT_CAP);
});

test("a bad filter is refused by name", async () => {
	const { status, body } = await seeker.send(
		"GET",
		"/posts?lat=91&lng=127&radiusKm=2&weekdays=7&category=bar",
	);
	assert.equal(status, 422);
	assert.deepEqual(Object.keys(body.error.fields).sort(), [
		"category",
		"lat",
		"radiusKm",
		"weekdays",
	]);
});

test("a filter left blank is no filter", async () => {
	const plain = `/posts?${new URLSearchParams(GANGNAM)}`;
	const blank = await seeker.send("GET", `${plain}&radiusKm=&minWage=&category=&cursor=&limit=`);
	assert.equal(blank.status, 200);
	assert.deepEqual(blank.body, await seeker.get(plain));
});
