// Whatever happens later, a finished month keeps its counts, its cost and its budget.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { addDays, addMonths, koreanDate, monthOf } from "@local-part-time-job/domain";
import fc from "fast-check";
import { makeShop } from "../../../tests/support/fixtures.js";
import { hiringScene } from "../../../tests/support/hiringScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);

const setDay = (date) => server.clock.set(`${date}T12:00+09:00`);
const today = () => koreanDate(server.clock.now());

/** These shifts run into the night, so that the shop's size changes their cost. */
const EVENINGS = { startTime: "18:00", endTime: "23:30", weekdays: [1, 2, 3, 4, 5] };

async function openShop(fields) {
	setDay("2027-04-01");
	const scene = await hiringScene(server, { ...EVENINGS, headcount: 2, ...fields });
	const { owner, shop } = scene;
	const decide = ({ id }, status) => owner.put(`/applications/${id}`, { status });
	const report = (month) => owner.get(`/shops/${shop.id}/hiring-report`, { month });
	return {
		...scene,
		decide,
		report,
		async hire(name) {
			const seeker = await scene.seeker(name);
			const application = await scene.apply(seeker);
			await decide(application, "hired");
			return { seeker, application };
		},
		async figures(month) {
			const { hires, plannedCost, monthlyBudget, posts, staff } = await report(month);
			const costed = posts.filter((post) => post.plannedCost > 0);
			return {
				hires,
				plannedCost,
				monthlyBudget,
				posts: costed.map((post) => [post.title, post.hourlyWage, post.plannedCost]),
				staff: staff.map((person) => person.plannedCost),
			};
		},
	};
}

test("April stays as it was through edits, a move, a lower budget and deletions", async () => {
	const dates = { period: "short", startDate: "2027-04-06", endDate: "2027-04-12" };
	const { owner, shop, post, hire, figures } = await openShop(dates);
	await owner.put(`/shops/${shop.id}/budget`, { monthlyBudget: 2_000_000 });
	const { seeker } = await hire("민아");
	await hire("준호");
	setDay("2027-05-03");
	const april = await figures("2027-04");
	// Each works 25 hours and earns 5 of weekly holiday at 15,000, with 1.25% and 0.86% on top.
	assert.deepEqual([april.hires, april.plannedCost], [2, 2 * (450_000 + 5620 + 3870)]);

	const other = await makeShop(owner);
	const edit = (changes) => owner.put(`/posts/${post.id}`, changes);
	for (const change of [
		() => edit({ endDate: "2027-05-31", status: "open" }),
		() => edit({ hourlyWage: 20_000, title: "새 제목" }),
		() => owner.put(`/shops/${shop.id}`, { fiveOrMoreStaff: true }),
		() => owner.put(`/shops/${shop.id}/budget`, { monthlyBudget: 100_000 }),
		() => edit({ shopId: other.id }),
		() => seeker.delete("/me"),
		() => owner.delete(`/posts/${post.id}`),
		() => owner.delete(`/shops/${shop.id}`),
	]) {
		await change();
		assert.deepEqual(await figures("2027-04"), april, String(change));
	}
	assert.equal((await figures("2027-05")).monthlyBudget, 100_000);
	const moved = await owner.get(`/shops/${other.id}/hiring-report`, { month: "2027-04" });
	assert.deepEqual([moved.hires, moved.plannedCost], [0, 0]);
});

test("a month keeps its views and applications when the post moves or anyone leaves", async () => {
	const { owner, shop, post, seeker, apply, offer, decide, report } = await openShop({
		endDate: "2027-06-30",
	});
	const [applicant, invited] = [await seeker("민아"), await seeker("준호", {})];
	for (const viewer of [applicant, invited]) await viewer.get(`/posts/${post.id}`);
	await server.nobody.put(`/posts/${post.id}/link-view`, { visitorId: randomUUID() });
	await offer(invited);
	setDay("2027-04-02");
	const application = await apply(applicant);
	setDay("2027-04-03");
	await decide(application, "hired");

	setDay("2027-05-03");
	const countsOf = (row) => [
		...[row.published, row.views, row.linkViews, row.applications, row.offers],
		...[row.minutesToFirstApplicant, row.minutesToHire],
	];
	const other = await makeShop(owner);
	const reportOfOther = (month) => owner.get(`/shops/${other.id}/hiring-report`, { month });
	for (const change of [
		() => owner.put(`/posts/${post.id}`, { shopId: other.id }),
		async () => apply(await seeker("서연")),
		() => Promise.all([applicant.delete("/me"), invited.delete("/me")]),
		() => owner.delete(`/shops/${shop.id}`),
	]) {
		await change();
		const april = await report("2027-04");
		for (const row of [april, ...april.posts])
			assert.deepEqual(countsOf(row), [1, 2, 1, 1, 1, 1440, 2880], String(change));
	}
	assert.equal((await reportOfOther("2027-04")).postCount, 0);
	assert.deepEqual(countsOf(await reportOfOther("2027-05")), [0, 0, 0, 1, 0, null, null]);
});

test("a month keeps the title and wage that its post had at its end", async () => {
	const { owner, shop, post, report } = await openShop({ endDate: "2027-06-30" });
	const edit = (changes) => owner.put(`/posts/${post.id}`, changes);
	const shown = async () =>
		(await report("2027-04")).posts.map((row) => [row.title, row.hourlyWage]);
	const edited = await edit({ title: "고친 제목", payType: "daily", payAmount: 110_000 });
	assert.deepEqual(await shown(), [["고친 제목", edited.hourlyWage]]);
	await owner.put(`/shops/${shop.id}`, { fiveOrMoreStaff: true });
	const { hourlyWage } = await owner.get(`/posts/${post.id}`);
	assert.ok(hourlyWage < edited.hourlyWage);

	setDay("2027-05-03");
	await edit({ title: "오월 제목", payAmount: 120_000 });
	assert.deepEqual(await shown(), [["고친 제목", hourlyWage]]);
});

test("a shop's size and new terms count from their own day", async () => {
	const dates = { period: "short", startDate: "2027-04-05", endDate: "2027-04-16" };
	const { owner, shop, hire, report } = await openShop({ ...dates, specialty: null });
	await hire("민아");
	const costOf = (pay) => pay + Math.floor(pay * 0.00125) * 10 + Math.floor(pay * 0.00086) * 10;
	const cost = async () => (await report("2027-04")).plannedCost;
	assert.equal(await cost(), costOf(55 * 15_000));

	setDay("2027-04-15");
	await owner.put(`/shops/${shop.id}`, { fiveOrMoreStaff: true });
	assert.equal(await cost(), costOf(45 * 15_000) + costOf((10 + 1.5) * 15_000));

	const [{ id }] = await owner.getAll("/me/hires");
	await owner.post(`/hires/${id}/terms`, { from: "2027-04-16", hourlyWage: 20_000 });
	assert.equal(await cost(), costOf(45 * 15_000) + costOf(5.75 * 15_000) + costOf(5.75 * 20_000));
});

test("a last day, an undo and a second hire keep the first month, and charge no day between", async () => {
	const { owner, post, hire, decide, figures } = await openShop();
	const { seeker, application } = await hire("민아");
	await owner.put(`/posts/${post.id}/hires/${seeker.id}`, { leftOn: "2027-04-09" });
	setDay("2027-04-20");
	const april = await figures("2027-04");
	// Seven shifts and one weekly holiday make 40 hours.
	assert.equal(april.plannedCost, 600_000 + 7500 + 5160);

	await decide(application, "reviewed");
	setDay("2027-05-10");
	await decide(application, "hired");
	assert.deepEqual(await figures("2027-04"), april);
	const may = await figures("2027-05");
	assert.deepEqual([may.hires, may.staff.length], [1, 1]);
	assert.equal((await owner.getAll("/past-hires"))[0].timesHired, 2);
});

test("a hire cancelled in the next month still counts in its own, but is no past hire", async () => {
	const { owner, hire, decide, report } = await openShop({ startDate: "2027-05-10" });
	const [early, late] = [await hire("민아"), await hire("준호")];
	await decide(early.application, "rejected");
	setDay("2027-05-03");
	await decide(late.application, "rejected");
	assert.equal((await report("2027-04")).hires, 1);
	assert.equal((await report("2027-05")).plannedCost, 0);
	assert.deepEqual(await owner.getAll("/past-hires"), []);
});

test("the budget counts the free places on open posts, until they are filled or closed", async () => {
	const { owner, shop, post, hire, anotherPost } = await openShop();
	const inApril = async (query) => {
		const budget = await owner.get(`/shops/${shop.id}/budget`, { month: "2027-04", ...query });
		return [budget.planned, budget.unfilled, budget.excepted.planned].map((by) => by["2027-04"]);
	};
	await anotherPost({ status: "draft" });
	const [, both] = await inApril();
	assert.ok(both > 0);
	await hire("민아");
	assert.deepEqual(await inApril(), [both / 2, both / 2, 0]);
	assert.deepEqual(await inApril({ exceptPostId: post.id }), [0, 0, both / 2]);
	await owner.put(`/posts/${post.id}`, { status: "closed" });
	assert.deepEqual(await inApril(), [both / 2, 0, 0]);
});

test("no run of decisions, edits and days changes a finished month's cost", async () => {
	const step = fc.tuple(fc.nat(9), fc.nat(1), fc.integer({ min: 0, max: 24 }));
	const runs = fc.sample(fc.array(step, { minLength: 24, maxLength: 24 }), {
		seed: 12,
		numRuns: 6,
	});
	let monthsWithCost = 0;
	for (const steps of runs) {
		const { owner, shop, post, hire, report } = await openShop();
		const people = [await hire("민아"), await hire("준호")];
		const finished = new Map();
		for (const [kind, who, count] of steps) {
			const { seeker, application } = people[who];
			const ahead = addDays(today(), count);
			const put = (path, body) => owner.send("PUT", path, body);
			const { id } = (await owner.getAll("/me/hires")).find((hire) => hire.seekerId === seeker.id);
			const actions = [
				() => put(`/applications/${application.id}`, { status: "hired" }),
				() => put(`/applications/${application.id}`, { status: "reviewed" }),
				() => put(`/hires/${id}`, { lastDay: ahead }),
				() => put(`/posts/${post.id}`, { hourlyWage: 12_000 + count * 100, endDate: ahead }),
				() => put(`/shops/${shop.id}`, { fiveOrMoreStaff: count % 2 === 0 }),
				() => owner.send("POST", `/hires/${id}/terms`, { from: ahead, endTime: "21:00" }),
			];
			// A last day that reaches back into a finished month is a correction, which may change it.
			const { lastDay } = await owner.get(`/hires/${id}`);
			if (kind === 2 && lastDay && lastDay < today()) continue;
			if (actions[kind]) assert.ok((await actions[kind]()).status < 500);
			else setDay(addDays(today(), Math.ceil(count / 2)));

			for (let month = "2027-04"; month < monthOf(today()); month = addMonths(month, 1)) {
				const { plannedCost } = await report(month);
				assert.equal(plannedCost, finished.get(month) ?? plannedCost, JSON.stringify(steps));
				finished.set(month, plannedCost);
			}
		}
		monthsWithCost += [...finished.values()].filter(Boolean).length;
	}
	assert.ok(monthsWithCost >= runs.length);
});
