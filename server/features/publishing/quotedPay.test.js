import assert from "node:assert/strict";
import { after, test } from "node:test";
import { CATEGORIES, DAY_PARTS, PERIODS, WEEKDAYS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { freshPlace, makePost, makeResume, makeShop } from "../../../tests/support/fixtures.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { bitsOf, KIND_BITS, WEEK_BITS } from "../posts/searchTraits.js";

const server = await startTestServer();
after(server.close);

const TODAY = "2027-01-06";
server.clock.set(`${TODAY}T08:00+09:00`);
const [owner, seeker] = await Promise.all([server.signUp("owner"), server.signUp("seeker")]);

/** Forty paid hours a week, which with weekly holiday pay make 209 a month. */
const FULL_TIME = { weekdays: [1, 2, 3, 4, 5], startTime: "10:00", endTime: "19:00" };
const monthly = (payAmount) => ({ ...FULL_TIME, payType: "monthly", payAmount });
const publish = (shop, fields) =>
	makePost(owner, shop, { today: TODAY, hourlyWage: undefined, ...fields });
const payOf = ({ payType, payAmount, hourlyWage }) => [payType, payAmount, hourlyWage];

test("monthly pay is listed as quoted, with the hourly wage that it holds", async () => {
	const place = freshPlace();
	const shop = await makeShop(owner, { ...place, directions: " 2층, 약국 옆 계단 " });
	const post = await publish(shop, { ...monthly("380만원"), hourlyWage: 10_700 });
	const [row] = await seeker.getAll("/posts", place);
	const detail = await seeker.get(`/posts/${post.id}`);
	for (const shown of [post, row, detail])
		assert.deepEqual(payOf(shown), ["monthly", 3_800_000, 18_181]);
	assert.equal(detail.shop.directions, "2층, 약국 옆 계단");

	const change = async (changes) => payOf(await owner.put(`/posts/${post.id}`, changes));
	assert.deepEqual(await change({ title: "주방장" }), ["monthly", 3_800_000, 18_181]);
	await assert.rejects(change({ payType: "daily" }), /422.*"payAmount"/);
	assert.deepEqual(await change({ payType: "daily", payAmount: 120_000 }), [
		"daily",
		120_000,
		15_000,
	]);
	assert.deepEqual(await change({ endTime: "17:00", breakMinutes: 60 }), [
		"daily",
		120_000,
		20_000,
	]);
	assert.deepEqual(await change({ hourlyWage: 13_000 }), ["hourly", null, 13_000]);
});

test("an amount under the minimum is refused beside its field, with the least that will do", async () => {
	const shop = await makeShop(owner);
	assert.equal((await publish(shop, monthly(2_236_300))).hourlyWage, 10_700);
	await assert.rejects(
		publish(shop, monthly(2_236_299)),
		/wage_below_minimum.*"payAmount".*2,236,300/,
	);
	const draft = await publish(shop, { ...monthly(38), status: "draft" });
	await assert.rejects(owner.put(`/posts/${draft.id}`, { status: "open" }), /wage_below_minimum/);
	await assert.rejects(publish(shop, { payType: "daily" }), /422.*"payAmount"/);
	await assert.rejects(publish(shop, {}), /422.*"hourlyWage"/);
	await assert.rejects(
		publish(shop, { ...monthly(3_000_000), period: "same_day" }),
		/422.*"payType"/,
	);
});

test("a shop that grows to five staff owes premiums out of a day's amount", async () => {
	const shop = await makeShop(owner);
	const night = { payType: "daily", startTime: "22:00", endTime: "02:00", breakMinutes: 0 };
	const posts = [
		await publish(shop, { ...night, payAmount: 90_000 }),
		await publish(shop, { ...night, payAmount: 60_000 }),
	];
	await owner.put(`/shops/${shop.id}`, { fiveOrMoreStaff: true });
	await server.runTimers();
	const now = await Promise.all(posts.map(({ id }) => owner.get(`/posts/${id}`)));
	assert.deepEqual(
		now.map(({ hourlyWage, status }) => [hourlyWage, status]),
		[
			[15_000, "open"],
			[10_000, "closed"],
		],
	);
});

test("a hire keeps the quoted pay, and new terms are held to the minimum", async () => {
	const post = await publish(await makeShop(owner), monthly(2_500_000));
	const resumeId = (await makeResume(seeker)).id;
	const { id } = await seeker.post(`/posts/${post.id}/applications`, { resumeId });
	const { hireId } = await owner.put(`/applications/${id}`, { status: "hired" });
	await owner.put(`/posts/${post.id}`, { hourlyWage: 11_000 });
	assert.deepEqual(payOf((await seeker.get(`/hires/${hireId}`)).terms), [
		"monthly",
		2_500_000,
		11_961,
	]);

	const change = (terms) => owner.post(`/hires/${hireId}/terms`, { from: "2027-02-01", ...terms });
	await assert.rejects(change({ endTime: "22:00" }), /wage_below_minimum.*"payAmount"/);
	const { termsHistory } = await change({ payAmount: 3_800_000 });
	assert.deepEqual(payOf(termsHistory.at(-1).terms), ["monthly", 3_800_000, 18_181]);
});

test("every choice has a bit of its own, which the database and its indexes share", async () => {
	const traits = [...CATEGORIES, ...PERIODS, ...WEEKDAYS, ...Object.keys(DAY_PARTS)];
	assert.equal(new Set(traits.map((trait) => bitsOf([trait]))).size, traits.length);
	const ask = async (query) => (await query.execute(server.ctx.db)).rows;
	for (const category of CATEGORIES)
		assert.deepEqual(await ask(sql`select trait_bits(${[category]}, '{}', '{}') as bits`), [
			{ bits: bitsOf([category]) },
		]);
	for (const mask of [KIND_BITS, WEEK_BITS]) {
		const key = `%(traits & ${mask})%`;
		assert.equal((await ask(sql`select from pg_indexes where indexdef like ${key}`)).length, 1);
	}
});
