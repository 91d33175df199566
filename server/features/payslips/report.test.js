import assert from "node:assert/strict";
import { test } from "node:test";
import { datesFrom, shareInMonth, sumOf } from "@local-part-time-job/domain";
import fc from "fast-check";
import { outcome } from "../../../tests/support/hireScene.js";
import { april, APRIL, sceneOn, setDay } from "../../../tests/support/payslipScene.js";

test("the report follows each shift and payslip, exports both ledgers, and outlives the shop", async () => {
	const { owner, worker, shop, hire, ...scene } = await sceneOn("2027-03-29");
	const actual = async () => (await owner.get("/me/cost-report", APRIL)).actualCost;
	await scene.signContract({}, { name: "=1+1" });
	const other = await scene.hireSomeone("준호");
	await scene.workAll("2027-03-29", april("05"));
	const before = await actual();
	await scene.workAll(april("06"), april("06"));
	assert.ok((await actual()) - before > 90_000);
	const earned = await worker.get("/me/earnings", APRIL);
	assert.deepEqual([earned.gross, earned.minutes, earned.days.length], [234_000, 720, 3]);

	const { items } = await owner.get("/me/payroll", APRIL);
	assert.deepEqual(items.map(({ workerName, isReady }) => [workerName, isReady]).sort(), [
		["=1+1", true],
		["준호", false],
	]);
	const [ready, unready] = [hire, other.hire].map(({ id }) =>
		items.find(({ hireId }) => hireId === id),
	);
	assert.equal(ready.payDate, "2027-05-10");
	assert.equal(
		await outcome(owner, "POST", "/payslips", { items: [ready, unready] }),
		"409 shift_unclocked",
	);
	assert.deepEqual(await owner.getAll("/me/payslips"), []);

	const issuedIn = async (month) => (await owner.get("/me/cost-report", { month })).issuedCost;
	const across = { ...ready, from: "2027-03-29", hasDurunuri: true };
	const [{ id }] = (await owner.post("/payslips", { items: [across] })).items;
	assert.equal(
		(await issuedIn("2027-03")) + (await issuedIn("2027-04")),
		(await owner.get(`/payslips/${id}`)).ownerCost,
	);
	const report = await owner.get("/me/cost-report", APRIL);
	assert.equal(report.unsettled, 2);
	assert.ok(report.durunuri > 0);
	assert.equal(
		report.plannedCost,
		(await owner.get(`/shops/${shop.id}/hiring-report`, APRIL)).plannedCost,
	);

	const csv = async (name) =>
		String((await owner.send("GET", `/me/${name}.csv?month=2027-04`)).body);
	assert.match(await csv("wage-ledger"), /,'=1\+1,.*,5,1800,0,0,0,450000,54000,/);
	const hours = await csv("work-hours");
	assert.match(hours, /'=1\+1,.*2027-04-05,10:00,16:30,30,360/);
	assert.match(hours, /준호.*2027-04-05.*출퇴근 기록 없음/);

	await owner.delete(`/shops/${shop.id}`);
	const [gone] = (await owner.get("/me/cost-report", APRIL)).shops;
	assert.deepEqual(
		[gone.name, gone.deleted, gone.actualCost],
		[shop.name, true, report.actualCost],
	);
});

test("the report of a job's last month follows a correction to its first week", async () => {
	const { owner, hire, shifts } = await sceneOn("2027-02-10");
	await owner.put(`/hires/${hire.id}`, { lastDay: april("06") });
	const [first, ...rest] = await shifts({ from: "2027-02-10", to: april("06") });
	setDay(april("08"));
	for (const { id } of rest.slice(-2)) await owner.post(`/shifts/${id}/as-planned`);
	const actual = async () => (await owner.get("/me/cost-report", APRIL)).actualCost;
	const before = await actual();
	await owner.post(`/shifts/${first.id}/as-planned`);
	assert.ok((await actual()) - before >= 54_000, "the two part weeks earn a weekly holiday");
});

test("a payslip's shares of its months add up to the whole", () => {
	const dates = datesFrom("2027-01-31", "2027-03-01");
	const pays = fc.array(fc.nat(300_000), { minLength: dates.length, maxLength: dates.length });
	const holds = fc.property(pays, fc.nat(10_000_000), (pay, amount) => {
		const days = dates.map((date, index) => ({ date, pay: pay[index] }));
		const slip = { to: dates.at(-1), figures: { days } };
		const shares = ["01", "02", "03"].map((month) => ({
			share: shareInMonth(slip, `2027-${month}`, amount),
		}));
		return sumOf(shares, "share") === amount && shares.every(({ share }) => share >= 0);
	});
	fc.assert(holds, { seed: 17 });
});
