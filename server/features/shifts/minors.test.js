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
