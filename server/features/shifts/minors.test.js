import assert from "node:assert/strict";
import { after, test } from "node:test";
import { outcome } from "../../../tests/support/hireScene.js";
import { paperScene } from "../../../tests/support/paperScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);

test("a minor's limits hold for added and moved shifts and for new terms, but not for work done", async () => {
	server.clock.set("2027-04-05T09:00+09:00");
	const sevenHours = { startTime: "10:00", endTime: "17:30", weekdays: [1, 2, 3, 4, 5] };
	const { owner, hire, signContract, shiftOn } = await paperScene(server, sevenHours);
	await signContract({ isUnder18: true, guardianName: "김보호", hasGuardianPapers: true });
	const add = (day, startTime, endTime) =>
		outcome(owner, "POST", `/hires/${hire.id}/shifts`, {
			date: `2027-04-${day}`,
			startTime,
			endTime,
		});
	assert.equal(await add("06", "18:00", "20:00"), "422 minor_hours");
	assert.equal(await add("10", "10:00", "16:30"), "422 minor_hours");
	assert.equal(await add("10", "20:00", "23:00"), "422 minor_at_night");
	assert.equal(await add("10", "10:00", "15:30"), "201");

	const { id } = await shiftOn("2027-04-13");
	const move = (endTime) => outcome(owner, "PUT", `/shifts/${id}`, { endTime });
	assert.deepEqual([await move("20:00"), await move("19:00")], ["422 minor_hours", "200"]);
	const terms = { from: "2027-04-19", startTime: "18:00", endTime: "23:00" };
	assert.equal(
		await outcome(owner, "POST", `/hires/${hire.id}/terms`, terms),
		"422 minor_at_night",
	);

	server.clock.set("2027-04-07T09:00+09:00");
	assert.equal(await add("06", "18:00", "23:00"), "201");
});

const UNDER_18 = { isUnder18: true, guardianName: "김보호", hasGuardianPapers: true };
const MORNINGS = { startTime: "09:00", endTime: "14:30", weekdays: [1, 2, 3, 4, 5] };

/** Someone under 18 with a contract for 25 hours a week, from Monday 5 April. */
async function minorScene() {
	server.clock.set("2027-04-05T08:00+09:00");
	const scene = await paperScene(server, MORNINGS);
	await scene.signContract(UNDER_18);
	const askBack = (date, startTime, endTime) => [
		"POST",
		`/past-hires/${scene.worker.id}/offers`,
		{ date, startTime, endTime },
	];
	return { ...scene, askBack };
}

test("a minor's limits hold for an ask-back, across all of the owner's hires of that worker", async () => {
	const { owner, worker, hire, askBack } = await minorScene();
	const ask = (...hours) => outcome(owner, ...askBack(...hours));
	assert.equal(await ask("2027-04-10", "20:00", "23:00"), "422 minor_at_night");
	assert.equal(await ask("2027-04-10", "09:00", "19:00"), "422 minor_hours");
	assert.equal(await ask("2027-04-06", "15:00", "19:30"), "422 minor_hours");

	// Each of these fits alone, but the second no longer does once the first is accepted.
	const offers = [];
	for (const [from, until] of [
		["15:00", "17:00"],
		["18:00", "20:00"],
	])
		offers.push((await owner.send(...askBack("2027-04-07", from, until))).body);
	const accept = ({ id }) => outcome(worker, "PUT", `/offers/${id}`, { status: "accepted" });
	assert.deepEqual([await accept(offers[0]), await accept(offers[1])], ["200", "422 minor_hours"]);

	const { hireId } = await owner.get(`/offers/${offers[0].id}`);
	const extra = { date: "2027-04-07", startTime: "22:00", endTime: "22:30" };
	const added = await outcome(owner, "POST", `/hires/${hireId}/shifts`, extra);
	assert.equal(added, "422 minor_at_night");
	const longer = { from: "2027-04-06", startTime: "07:00" };
	assert.equal(await outcome(owner, "POST", `/hires/${hire.id}/terms`, longer), "422 minor_hours");
	const { answers } = await owner.get(`/hires/${hireId}/contract-draft`);
	assert.deepEqual([answers.isUnder18, answers.guardianName], [true, "김보호"]);
});

test("a minor's limits hold for another post, a later last day, a restored shift and cover", async () => {
	const { owner, worker, hire, anotherPost, apply, askBack, ...scene } = await minorScene();
	const evenings = await anotherPost({ ...MORNINGS, startTime: "17:00", endTime: "21:30" });
	const { id } = await apply(worker, { to: evenings });
	const hireFrom = (firstDay) =>
		outcome(owner, "PUT", `/applications/${id}`, { status: "hired", firstDay });
	assert.equal(await hireFrom("2027-04-19"), "422 minor_hours");
	const pub = await anotherPost({ ...MORNINGS, weekdays: [0], adultsOnly: true });
	const offer = { seekerId: worker.id, message: "같이 일해요" };
	assert.equal(await outcome(owner, "POST", `/posts/${pub.id}/offers`, offer), "422 minor_barred");

	await owner.put(`/hires/${hire.id}`, { lastDay: "2027-04-16" });
	assert.equal(await hireFrom("2027-04-19"), "200");
	const extend = await outcome(owner, "PUT", `/hires/${hire.id}`, { lastDay: "2027-04-19" });
	assert.equal(extend, "422 minor_hours");

	const shift = await scene.shiftOn("2027-04-06");
	await owner.put(`/shifts/${shift.id}`, { status: "cancelled" });
	await owner.post(`/hires/${hire.id}/shifts`, { ...shift, startTime: "15:00", endTime: "21:00" });
	const restore = await outcome(owner, "PUT", `/shifts/${shift.id}`, { status: "scheduled" });
	assert.equal(restore, "422 minor_hours");

	const adult = (await scene.hireSomeone("준호", await anotherPost())).worker;
	const [night] = await adult.getAll("/me/shifts", { from: "2027-04-10", to: "2027-04-10" });
	await adult.put(`/shifts/${night.id}`, { status: "cancelled" });
	const regulars = async () => (await owner.get(`/shifts/${night.id}/cover`)).counts.regulars;
	assert.equal(await regulars(), 0);
	await scene.offerContract({ isUnder18: false });
	assert.equal(await regulars(), 1);
});

test("a contract finds a shift that a minor may not work, and an approval allows the night", async () => {
	server.clock.set("2027-04-05T08:00+09:00");
	const { owner, worker, hire, offerContract } = await paperScene(server, MORNINGS);
	const night = { date: "2027-04-10", startTime: "20:00", endTime: "23:00" };
	await owner.post(`/hires/${hire.id}/shifts`, night);
	await assert.rejects(offerContract(UNDER_18), /minor_at_night.*2027-04-10/);
	await offerContract({ ...UNDER_18, hasPermit: true });
	const offer = await owner.post(`/past-hires/${worker.id}/offers`, {
		...night,
		date: "2027-04-17",
	});
	assert.equal((await worker.put(`/offers/${offer.id}`, { status: "accepted" })).result, "hired");
});
