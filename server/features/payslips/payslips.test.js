import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { monthlyIncomeTax, payOfShift, shutdownPayOf, sumOf } from "@local-part-time-job/domain";
import { noticeKinds, outcome } from "../../../tests/support/hireScene.js";
import { april, APRIL, sceneOn, server, setDay } from "../../../tests/support/payslipScene.js";
import { issuePayslips, preparePayslips } from "./issuing.js";

const amounts = ({ lines }) => Object.fromEntries(lines.map(({ item, amount }) => [item, amount]));

test("a week is paid from its shifts, once, and only when every shift is accounted for", async () => {
	const { owner, worker, hire, payslipsPath, ...scene } = await sceneOn(april("05"));
	const week = { from: april("01"), to: april("11"), payDate: april("12") };
	const issue = (more) => outcome(owner, "POST", payslipsPath, { ...week, ...more });
	await scene.workAll(april("05"), april("06"));
	assert.equal(await issue(), "409 shift_to_come");
	setDay(april("11"));
	assert.equal(await issue(), "409 shift_unclocked");
	const { questions } = await owner.get(`/hires/${hire.id}/payslip-draft`);
	assert.deepEqual(
		questions.map(({ kind, date }) => [kind, date]),
		[["unclocked", april("07")]],
	);

	const shiftPath = `/shifts/${questions[0].id}`;
	await owner.post(`${shiftPath}/as-planned`);
	await worker.put(`${shiftPath}/proposal`, { startTime: "10:00", endTime: "17:30" });
	assert.equal(await issue(), "409 hours_in_dispute");
	const anyway = { despiteDisputes: true };
	assert.equal(await issue({ ...anyway, seenNet: 1 }), "409 pay_changed");
	const overcharged = { ...anyway, billed: { worker: { pension: "100만" } } };
	assert.equal(await issue(overcharged), "422 deductions_exceed_pay");
	assert.equal(await outcome(worker, "POST", payslipsPath, week), "404 not_found");
	assert.deepEqual((await Promise.all([issue(anyway), issue(anyway)])).sort(), [
		"201",
		"409 already_paid",
	]);

	const [first] = await worker.getAll("/me/payslips");
	assert.deepEqual(amounts(first), { base: 270_000, weeklyHoliday: 54_000 });
	assert.deepEqual([first.from, first.gross, first.net], [april("05"), 324_000, 320_760]);
	assert.equal(first.ownerCost, undefined);

	const { proposal } = await owner.get(shiftPath);
	await owner.post(`${shiftPath}/proposal/answer`, { answer: "agreed", at: proposal.at });
	assert.deepEqual(await worker.get(`/payslips/${first.id}`), { ...first, needsCorrection: true });
	const allowances = [{ name: "식대", amount: "10,000원", taxFree: true }];
	const second = await scene.issue(first.from, first.to, {
		replaces: first.id,
		allowances,
		family: 3,
	});
	assert.equal(second.gross, 324_000 + 15_000 + 10_000);
	assert.equal(await issue({ replaces: first.id }), "409 already_paid");
	const replaced = { ...first, replacedBy: second.id, needsCorrection: false };
	assert.deepEqual(await worker.get(`/payslips/${first.id}`), replaced);
	assert.equal((await owner.get(`/hires/${hire.id}/payslip-draft`)).options.family, 3);

	const mark = (user, marks) => outcome(user, "PUT", `/payslips/${second.id}`, marks);
	assert.deepEqual(
		[await mark(worker, { paid: true }), await mark(owner, { received: true })],
		["404 not_found", "404 not_found"],
	);
	await mark(owner, { paid: true });
	await mark(worker, { received: true });
	const { paidAt, receivedAt } = await owner.get(`/payslips/${second.id}`);
	assert.ok(paidAt && receivedAt);
	assert.equal((await worker.get("/me/earnings", APRIL)).gross, second.gross);
});

test("a month's payslips withhold the month's tax between them, however they are issued", async () => {
	const fullTime = { endTime: "19:00", weekdays: [1, 2, 3, 4, 5] };
	const { owner, hire, issue, workAll } = await sceneOn(april("05"), fullTime);
	await workAll(april("05"), april("30"));
	async function assertWithheld(pay) {
		const standing = (await owner.getAll("/me/payslips")).filter(({ replacedBy }) => !replacedBy);
		const deductions = standing.map((payslip) => payslip.deductions);
		assert.equal(sumOf(standing, "gross"), pay);
		assert.equal(sumOf(deductions, "incomeTax"), monthlyIncomeTax({ pay }).incomeTax);
	}
	const second = await issue(april("12"), april("18"));
	const { items } = await owner.get("/me/payroll", APRIL);
	await owner.post("/payslips", { items: items.map((item) => ({ ...item, seenNet: item.net })) });
	await assertWithheld(2_760_000);

	const correction = { replaces: second.id, allowances: [{ name: "상여", amount: 300_000 }] };
	const { work } = await owner.get(`/hires/${hire.id}/payslip-draft`, { replaces: second.id });
	assert.equal(sumOf(work.taxedBefore, "pay"), 2_760_000 - second.gross);
	await issue(second.from, second.to, correction);
	await assertWithheld(3_060_000);
});

test("days that are paid while a batch is worked out are refused, and a repeat gets its first answer", async () => {
	const { owner, hire, workAll } = await sceneOn(april("05"));
	await workAll(april("05"), april("11"));
	const items = [{ hireId: hire.id, from: april("05"), to: april("11"), payDate: april("12") }];
	const overtaken = await preparePayslips(server.ctx, owner.id, items);
	const headers = { "idempotency-key": randomUUID() };
	const send = () => owner.send("POST", "/payslips", { items }, headers);
	const [first, repeat] = [await send(), await send()];
	assert.deepEqual([repeat.status, repeat.body], [201, first.body]);
	await assert.rejects(issuePayslips(server.ctx, overtaken), { code: "already_paid" });
	assert.equal((await owner.getAll("/me/payslips")).length, 1);
});

test("a shift's card and its payslip agree on a week of nights with two public holidays", async () => {
	const nights = { startTime: "18:00", endTime: "02:00", weekdays: [1, 2, 3, 4, 5] };
	const { owner, shop, issue, workAll } = await sceneOn("2027-05-03", nights);
	await owner.put(`/shops/${shop.id}`, { fiveOrMoreStaff: true });
	const [holiday, ordinary] = await workAll("2027-05-03", "2027-05-07");
	assert.deepEqual([payOfShift(holiday), shutdownPayOf(holiday)], [309_375, 0]);
	assert.deepEqual([payOfShift(ordinary), shutdownPayOf(ordinary)], [140_625, 78_750]);
	const payslip = await issue("2027-05-03", "2027-05-09");
	assert.deepEqual(amounts(payslip), {
		base: 562_500,
		weeklyHoliday: 112_500,
		night: 140_625,
		holiday: 112_500,
		publicHoliday: 225_000,
	});
	assert.equal(payslip.deductions.employment, 11_530);
});

test("a last day cannot fall within a payslip until that is corrected, but the worker can delete the account", async () => {
	const { owner, hire, issue, workAll } = await sceneOn(april("05"));
	const endOn = (lastDay) => outcome(owner, "PUT", `/hires/${hire.id}`, { lastDay });
	await workAll(april("05"), april("07"));
	const { id } = await issue(april("05"), april("11"));
	assert.equal(await endOn(april("07")), "409 days_already_paid");
	assert.equal((await owner.get(`/hires/${hire.id}`)).lastDay, null);
	await issue(april("05"), april("07"), { replaces: id });
	assert.equal(await endOn(april("07")), "200");

	const other = await sceneOn(april("05"));
	await other.workAll(april("05"), april("07"));
	const paid = await other.issue(april("05"), april("11"));
	await other.worker.delete("/me");
	const corrected = await other.issue(april("05"), april("07"), { replaces: paid.id });
	assert.equal(corrected.workerName, "민아");
	assert.equal((await other.owner.get(`/hires/${other.hire.id}`)).lastDay, april("07"));
});

test("last month's unclocked shift is put to the owner before it costs this month's holiday pay", async () => {
	const { owner, hire, workAll, shiftOn } = await sceneOn("2027-03-29");
	await workAll("2027-03-30", april("07"));
	const payroll = async () => (await owner.get("/me/payroll", APRIL)).items[0];
	const { from, to, isReady, gross } = await payroll();
	const { id } = await shiftOn("2027-03-29");
	const { questions } = await owner.get(`/hires/${hire.id}/payslip-draft`, { from, to });
	assert.deepEqual(questions, [{ kind: "unclockedBefore", id, date: "2027-03-29" }]);
	await owner.post(`/shifts/${id}/as-planned`);
	const settled = await payroll();
	assert.deepEqual([isReady, settled.isReady, settled.gross - gross], [false, true, 54_000]);
});

test("real hours near 15 a week are pointed out", async () => {
	const { owner, workAll } = await sceneOn(april("05"), { endTime: "15:00" });
	await workAll(april("05"), april("07"));
	const [{ thresholds }] = (await owner.get("/me/cost-report", APRIL)).nearThresholds;
	assert.deepEqual(thresholds, [{ kind: "weeklyHours", value: 810, limit: 900 }]);
});

test("the owner is reminded once of payday and once of the 14 days after leaving, unless the pay is marked paid", async () => {
	const [late, prompt] = [await sceneOn(april("26")), await sceneOn(april("26"))];
	for (const scene of [late, prompt]) {
		await scene.signContract();
		await scene.workAll(april("26"), april("26"));
		await scene.owner.put(`/hires/${scene.hire.id}`, { lastDay: april("26") });
	}
	const { id } = await prompt.issue(april("26"), april("26"));
	await prompt.owner.put(`/payslips/${id}`, { paid: true });
	const due = async ({ owner }) => (await owner.get("/me/papers-due")).withoutPayslip.length;
	assert.deepEqual([await due(late), await due(prompt)], [1, 0]);

	async function remindersOn(date, { owner }) {
		setDay(date);
		await server.runTimers();
		return (await noticeKinds(owner)).filter((kind) => /^(payday|final_pay_due)$/.test(kind));
	}
	assert.deepEqual(await remindersOn("2027-05-06", late), []);
	assert.deepEqual(await remindersOn("2027-05-07", late), ["final_pay_due"]);
	assert.deepEqual(await remindersOn("2027-05-10", late), ["final_pay_due", "payday"]);
	assert.deepEqual(await remindersOn("2027-05-10", prompt), []);
});

test("papers outlast the other side's account by three years, or until both have left", async () => {
	const scenes = [];
	for (let made = 0; made < 3; made++) {
		const scene = await sceneOn(april("05"));
		await scene.signContract();
		await scene.workAll(april("05"), april("05"));
		await scene.issue(april("05"), april("05"));
		await scene.owner.put(`/hires/${scene.hire.id}`, { lastDay: april("05") });
		scenes.push(scene);
	}
	const [oneLeft, bothLeft] = scenes;
	const before = await oneLeft.worker.get("/me/work-records");
	for (const user of [oneLeft.owner, bothLeft.owner, bothLeft.worker]) await user.delete("/me");
	assert.deepEqual(await oneLeft.worker.get("/me/work-records"), before);

	async function keptOn(date) {
		setDay(date);
		await server.runTimers();
		const count = async (table, { hire }) =>
			(await server.ctx.db.selectFrom(table).select("id").where("hireId", "=", hire.id).execute())
				.length;
		return Promise.all(
			scenes.map(
				async (scene) => (await count("contracts", scene)) + (await count("payslips", scene)),
			),
		);
	}
	assert.deepEqual(await keptOn("2030-04-05"), [2, 0, 2]);
	assert.deepEqual(await keptOn("2030-04-06"), [0, 0, 2]);
});
