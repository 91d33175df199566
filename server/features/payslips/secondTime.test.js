// These tests cover pay after something changes: the year, the terms, a shift or its hours.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { paperScene } from "../../../tests/support/paperScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);

const FIVE_HOURS = { startTime: "10:00", endTime: "15:30", weekdays: [1, 2, 3, 4, 5] };

function sceneOn(date, fields) {
	server.clock.set(`${date}T08:00+09:00`);
	return paperScene(server, { ...FIVE_HOURS, ...fields });
}

test("January's payslip states the new minimum wage that it pays, and December's the old one", async () => {
	const { workAll, issue } = await sceneOn("2026-12-31", { hourlyWage: 10_320 });
	await workAll("2026-12-31", "2027-01-04");
	const payslips = [
		await issue("2026-12-31", "2026-12-31"),
		await issue("2027-01-04", "2027-01-04"),
	];
	assert.deepEqual(
		payslips.map(({ hourlyWage, gross }) => [hourlyWage, gross]),
		[
			[10_320, 5 * 10_320],
			[10_700, 5 * 10_700],
		],
	);
});

test("new terms from today can raise the pay for today's work, but otherwise begin tomorrow", async () => {
	const { owner, hire, workAll, issue } = await sceneOn("2027-04-05");
	await workAll("2027-04-05", "2027-04-05");
	const change = (terms, { id } = hire, by = owner) =>
		by.post(`/hires/${id}/terms`, { from: "2027-04-05", ...terms });
	await change({ hourlyWage: 16_000 });
	const { termsHistory } = await change({ hourlyWage: 11_000 });
	assert.deepEqual(
		termsHistory.map(({ from, terms }) => [from, terms.hourlyWage]),
		[
			["2027-04-05", 16_000],
			["2027-04-06", 11_000],
		],
	);
	assert.deepEqual((await change({ weekdays: [2, 3] })).terms.weekdays, FIVE_HOURS.weekdays);
	assert.equal((await issue("2027-04-05", "2027-04-05")).gross, 5 * 16_000);

	const oneDay = await sceneOn("2027-04-05", { endDate: "2027-04-05" });
	await oneDay.workAll("2027-04-05", "2027-04-05");
	await assert.rejects(change({ hourlyWage: 11_000 }, oneDay.hire, oneDay.owner), /already_worked/);
});

test("hours that the shop cancelled earn shutdown pay once, and none if they were worked after all", async () => {
	const { owner, shop, hire, shifts, work, issue } = await sceneOn("2027-04-05");
	await owner.put(`/shops/${shop.id}`, { fiveOrMoreStaff: true });
	const cancel = ({ id }) => owner.put(`/shifts/${id}`, { status: "cancelled" });
	async function replace(shift, startTime) {
		await cancel(shift);
		return owner.post(`/hires/${hire.id}/shifts`, { ...shift, startTime });
	}
	const [monday, tuesday, wednesday] = await shifts();
	await work(await replace(monday, "10:00"));
	await work(await replace(tuesday, "12:00"));
	await cancel(await replace(wednesday, "10:00"));
	const shutdownOn = async ({ date }) =>
		(await issue(date, date)).lines.find(({ item }) => item === "shutdown")?.parts[0].minutes;
	assert.deepEqual(
		[await shutdownOn(monday), await shutdownOn(tuesday), await shutdownOn(wednesday)],
		[undefined, 120, 300],
	);
});

test("the owner is asked to correct a payslip whose hours have changed since it was issued", async () => {
	const { owner, worker, workAll, issue } = await sceneOn("2027-04-05");
	const [{ id, date }] = await workAll("2027-04-05", "2027-04-05");
	const payslip = await issue(date, date);
	const toCorrect = async () => (await owner.get("/me/papers-due")).toCorrect.map(({ id }) => id);
	server.clock.set("2027-05-03T12:00+09:00");
	const longer = { startTime: "10:00", endTime: "17:00" };
	await worker.put(`/shifts/${id}/proposal`, longer);
	assert.deepEqual(await toCorrect(), []);
	await owner.put(`/shifts/${id}/proposal`, longer);
	assert.deepEqual(await toCorrect(), [payslip.id]);
	await issue(date, date, { replaces: payslip.id });
	assert.deepEqual(await toCorrect(), []);
});
