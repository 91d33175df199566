// These tests check how changing a published post affects its applicants, offers and hires.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { hiringScene } from "../../../tests/support/hiringScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);

const setDay = (date) => server.clock.set(`${date}T12:00+09:00`);

/** Waits for a change that names posts, since the offer's expiry may be announced first. */
const hearsOfPosts = (socket) =>
	new Promise((resolve) =>
		socket.on("data:changed", ({ topics }) => topics.includes("posts") && resolve(topics)),
	);

test(
	"applicants and those offered hear of an edit, the end and the shop's deletion",
	{ timeout: 20_000 },
	async (t) => {
		setDay("2027-01-06");
		const { owner, shop, post, ...scene } = await hiringScene(server, { endDate: "2027-01-08" });
		const seekers = [await scene.seeker("민아"), await scene.seeker("준호", {})];
		await scene.apply(seekers[0]);
		await scene.offer(seekers[1]);
		const sockets = await Promise.all(seekers.map((seeker) => seeker.connect()));
		t.after(() => sockets.forEach((socket) => socket.close()));

		for (const change of [
			() => owner.put(`/posts/${post.id}`, { hourlyWage: 12_000 }),
			() => (setDay("2027-01-10"), server.runTimers()),
			() => owner.delete(`/shops/${shop.id}`),
		]) {
			const heard = Promise.all(sockets.map(hearsOfPosts));
			await change();
			assert.deepEqual(await heard, [["posts"], ["posts"]]);
		}
	},
);

test("a post can reopen with new dates, and its hire keeps the days agreed", async () => {
	setDay("2027-01-06");
	const dates = { period: "short", startDate: "2027-01-11", endDate: "2027-01-15" };
	const { owner, post, ...scene } = await hiringScene(server, dates);
	const { id } = await scene.apply(await scene.seeker("민아"));
	const { hireId } = await owner.put(`/applications/${id}`, { status: "hired" });
	const change = (changes) => owner.put(`/posts/${post.id}`, changes);
	assert.equal((await change({ startDate: "2027-01-12" })).startDate, "2027-01-12");

	setDay("2027-03-02");
	const march = { status: "open", startDate: "2027-03-08", endDate: "2027-03-12" };
	assert.equal((await change(march)).status, "open");
	const { firstDay, lastDay, status } = await owner.get(`/hires/${hireId}`);
	assert.deepEqual([firstDay, lastDay, status], ["2027-01-11", "2027-01-15", "ended"]);
});

test("a same-day post moved to a new day is announced again when it reopens", async () => {
	setDay("2027-01-06");
	const { owner, post, ...scene } = await hiringScene(server, { period: "same_day" });
	const seeker = await scene.seeker("민아", { periods: ["same_day"] });
	async function noticesAfter(changes) {
		await owner.put(`/posts/${post.id}`, changes);
		await server.runTimers();
		return (await seeker.getAll("/notices")).length;
	}
	assert.equal(await noticesAfter({ headcount: 2 }), 1);
	setDay("2027-01-08");
	assert.equal(await noticesAfter({ startDate: "2027-01-08" }), 1);
	assert.equal(await noticesAfter({ status: "open" }), 2);
});
