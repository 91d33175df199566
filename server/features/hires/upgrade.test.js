// The first release wrote this backup on 10 May 2027, and reported the costs below for it.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { apiClient, PASSWORD } from "../../../tests/support/apiClient.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { restoreBackup } from "../../platform/database/restore.js";

const BACKUP = new URL("../../commands/fixtures/release-0.1-hires.backup.gz", import.meta.url);
const OWNER = "test-0cfdab13-b6c7-4177-9d54-e792c8da2e69";
const COSTS = {
	"2027-03": 3_700_553,
	"2027-04": 4_351_163,
	"2027-05": 2_130_133,
	"2027-06": 2_305_073,
};

const server = await startTestServer();
after(server.close);
server.clock.set("2027-05-10T12:00+09:00");
await restoreBackup(server.ctx.db, fileURLToPath(BACKUP), { overwrite: true });
const { token } = await server.nobody.post("/sign-in", { loginId: OWNER, password: PASSWORD });
const owner = apiClient(server.url, token);

test("hires by application and by offer become records, with one result each", async () => {
	const cards = (await owner.getAll("/applicants")).map(({ displayName, post, standing, hire }) =>
		[displayName, post.title, standing, hire?.firstDay, hire?.lastDay].join("|"),
	);
	assert.deepEqual(cards.sort(), [
		"대기|장기|submitted||",
		"둘 다|장기|hired|2027-03-17|",
		"제안|끝 없는 단기|hired|2027-03-10|",
		"제안|단기|ended|2027-03-29|2027-04-04",
		"지원|닫은 가게|hired|2027-03-10|",
		"지원|당일|ended|2027-03-10|2027-03-10",
		"지원|장기|ended|2027-03-10|2027-04-20",
	]);
});

test("their terms are hourly, so no post seems to have changed its pay", async () => {
	for (const { post, postChanges, hire } of await owner.getAll("/applicants")) {
		for (const terms of [post, ...(hire ? [hire.terms] : [])])
			assert.deepEqual(
				[terms.payType, terms.payAmount, terms.paidSameDay],
				["hourly", null, false],
			);
		assert.equal(postChanges.payType, undefined);
	}
});

test("they cost what they did before", async () => {
	const [shop] = await owner.getAll("/shops");
	for (const [month, cost] of Object.entries(COSTS)) {
		const { plannedCost } = await owner.get(`/shops/${shop.id}/hiring-report`, { month });
		assert.equal(plannedCost, cost, month);
	}
});

test("each can be changed, even one whose shop had been deleted", async () => {
	for (const { id } of await owner.getAll("/me/hires", { status: "active" })) {
		await owner.post(`/hires/${id}/terms`, { from: "2027-07-01", hourlyWage: 20_000 });
		assert.equal(
			(await owner.put(`/hires/${id}`, { lastDay: "2027-07-31" })).lastDay,
			"2027-07-31",
		);
	}
});

test("those still running get shifts from the day of the upgrade, and no attendance", async () => {
	await server.runTimers();
	const shifts = await owner.getAll("/me/shifts", { limit: 100 });
	const running = await owner.getAll("/me/hires", { status: "active" });
	assert.deepEqual(
		new Set(shifts.map(({ hireId }) => hireId)),
		new Set(running.map(({ id }) => id)),
	);
	assert.equal(shifts[0].date, "2027-05-10");
	assert.ok(shifts.every(({ status, clockIn }) => status === "scheduled" && clockIn === null));
});
