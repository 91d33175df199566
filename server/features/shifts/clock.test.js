import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE_MS, pointFrom, workRecord } from "@local-part-time-job/domain";
import { outcome } from "../../../tests/support/hireScene.js";
import { hiredScene } from "../../../tests/support/shiftScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer({ env: { RATE_LIMITS: "on" } });
after(server.close);

const at = (day, time) => `2027-04-${day}T${time}+09:00`;
const hoursOf = ({ worked }) => `${worked.startTime}-${worked.endTime} ${worked.minutes}`;

async function tonight() {
	server.clock.set(at("05", "12:00"));
	const scene = await hiredScene(server);
	const shift = await scene.shiftOn();
	return { ...scene, shift, path: `/shifts/${shift.id}` };
}

test("a worker clocks in nearby and out after midnight, by the server's minute", async () => {
	const { owner, worker, place, path } = await tonight();
	const clockIn = (user, metres) =>
		outcome(user, "POST", `${path}/clock-in`, pointFrom(place, metres));
	server.clock.set(at("05", "16:59:59"));
	assert.equal(await clockIn(worker, 0), "409 too_early_to_clock");
	server.clock.set(at("05", "17:45:50"));
	assert.equal(await outcome(worker, "POST", `${path}/clock-out`), "409 not_clocked_in");
	assert.equal(await clockIn(owner, 0), "404 not_found");
	assert.equal(await clockIn(worker, 201), "422 too_far_to_clock");
	assert.deepEqual(await Promise.all([clockIn(worker, 199), clockIn(worker, 199)]), ["200", "200"]);

	server.clock.set(at("06", "02:10:59"));
	await worker.post(`${path}/clock-out`);
	server.clock.advance(5 * MINUTE_MS);
	await worker.post(`${path}/clock-out`);
	const done = await worker.post(`${path}/clock-in`, place);
	assert.deepEqual(
		[done.status, done.clockIn, done.clockOut, done.history.length],
		["done", "2027-04-05T08:45:00.000Z", "2027-04-05T17:10:00.000Z", 2],
	);
	assert.equal(hoursOf(done), "18:00-02:10 460");
	assert.deepEqual(workRecord([done], server.clock.now()).earlyUndecided, [done.id]);
	assert.equal(hoursOf(await owner.put(path, { earlyCounts: true })), "17:45-02:10 475");
	assert.equal(
		await outcome(owner, "PUT", path, { earlyCounts: false }),
		"409 early_already_counted",
	);
});

test("the shop's code works for a few minutes, as typed, and cannot be guessed at length", async () => {
	const { owner, worker, shop, path, ...scene } = await tonight();
	const codeNow = async () => (await owner.get(`/shops/${shop.id}/clock-code`)).code;
	const tryCode = (user, to, code) => outcome(user, "POST", `${to}/clock-in`, { code });
	server.clock.set(at("05", "17:50"));
	const old = await codeNow();
	server.clock.set(at("05", "17:57"));
	const fresh = await codeNow();
	server.clock.set(at("05", "18:00"));
	assert.equal(await tryCode(worker, path, old), "422 wrong_code");
	assert.equal(await tryCode(worker, path, ` ${fresh.slice(0, 3)} ${fresh.slice(3)}`), "200");

	const { worker: guesser } = await scene.hireSomeone();
	const [{ id }] = await guesser.getAll("/me/shifts", { to: "2027-04-05" });
	for (let tries = 0; tries < 10; tries++) await tryCode(guesser, `/shifts/${id}`, old);
	assert.equal(await tryCode(guesser, `/shifts/${id}`, await codeNow()), "429 rate_limited");
});

test("a forgotten clock-out is settled by a proposal that the other side agrees to", async () => {
	const { owner, worker, place, path } = await tonight();
	const answer = (user, reply, { proposal }) =>
		user.send("POST", `${path}/proposal/answer`, { answer: reply, at: proposal.at });
	server.clock.set(at("05", "18:00"));
	await worker.post(`${path}/clock-in`, place);
	const hours = { startTime: "18:00", endTime: "03:00" };
	assert.equal(await outcome(worker, "PUT", `${path}/proposal`, hours), "422 hours_not_over");

	server.clock.set(at("06", "09:00"));
	assert.equal(await outcome(worker, "POST", `${path}/clock-out`), "409 too_late_to_clock");
	const first = await worker.put(`${path}/proposal`, hours);
	assert.equal((await answer(worker, "agreed", first)).body.error.code, "not_your_move");
	const { body: declined } = await answer(owner, "declined", first);
	const record = workRecord([declined], server.clock.now());
	assert.deepEqual([record.unclocked, record.disputed], [[first.id], [first.id]]);

	server.clock.advance(MINUTE_MS);
	const corrected = { ...hours, endTime: "02:30", breakMinutes: 0, deliveries: 12 };
	const second = await owner.put(`${path}/proposal`, corrected);
	assert.equal((await answer(worker, "agreed", first)).body.error.code, "proposal_changed");
	const answers = await Promise.all([1, 2].map(() => answer(worker, "agreed", second)));
	assert.deepEqual(answers[0].body, answers[1].body);
	const done = await owner.get(path);
	assert.deepEqual(
		[hoursOf(done), done.worked.deliveries, done.disputed, done.clockOut],
		["18:00-02:30 510", 12, false, null],
	);
	assert.deepEqual(
		done.history.map(({ kind, endTime }) => [kind, endTime].join(" ").trim()),
		["clocked_in", "proposed 03:00", "declined", "proposed 02:30", "agreed 02:30"],
	);
});

test("a shift that nobody clocked is put to the owner, who can say that it went as planned", async () => {
	const { owner, worker, hire, path, shift } = await tonight();
	assert.equal(await outcome(owner, "POST", `${path}/as-planned`), "422 hours_not_over");
	server.clock.set(at("06", "09:00"));
	const unsettled = () => owner.getAll("/me/shifts", { view: "unsettled" });
	assert.deepEqual(workRecord(await unsettled(), server.clock.now()).unclocked, [shift.id]);
	assert.equal(await outcome(worker, "POST", `${path}/as-planned`), "404 not_found");
	assert.equal(hoursOf(await owner.post(`${path}/as-planned`)), "18:00-02:00 450");
	assert.deepEqual(await unsettled(), []);
	assert.equal((await owner.get(`/hires/${hire.id}`)).canCancel, false);
});
