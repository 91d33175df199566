import assert from "node:assert/strict";
import { after, test } from "node:test";
import { apiClient } from "../../../tests/support/apiClient.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { addSampleData } from "./index.js";

const server = await startTestServer();
after(server.close);

test("both sample logins have a shift today, even late on the first of a month", async () => {
	const today = "2027-05-01";
	server.clock.set(`${today}T23:10+09:00`);
	await addSampleData(server.ctx);
	for (const loginId of ["sample-owner", "sample-seeker"]) {
		const { token } = await server.nobody.post("/sign-in", {
			loginId,
			password: "sample-password",
		});
		const shifts = await apiClient(server.url, token).getAll("/me/shifts", { to: today });
		const isAhead = ({ startsAt }) => new Date(startsAt) - server.clock.now() >= 30 * 60_000;
		assert.ok(
			shifts.some(
				(shift) => shift.date === today && shift.status === "scheduled" && isAhead(shift),
			),
			loginId,
		);
		assert.ok(
			shifts.some(({ status }) => status === "done"),
			loginId,
		);
	}
});
