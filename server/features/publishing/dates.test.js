import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@local-part-time-job/domain";
import {
	refusal,
	scene,
	server,
	setKoreanTime,
	WEDNESDAY,
} from "../../../tests/support/publishingScene.js";

test("the wage is judged at the later of today and the start, and a new rate closes a post once", async () => {
	const { owner, publish, statusOf } = await scene("2026-12-31T12:00");
	await assert.rejects(publish({ hourlyWage: 10_320, startDate: "2027-01-01" }), /10,700/);
	const [old, fair] = [
		await publish({ hourlyWage: 10_320 }),
		await publish({ hourlyWage: 10_700 }),
	];
	await server.runTimers();
	assert.equal(await statusOf(old), "open");

	setKoreanTime("2027-01-01T00:00");
	await server.runTimers();
	await server.runTimers();
	assert.deepEqual([await statusOf(old), await statusOf(fair)], ["closed", "open"]);
	assert.deepEqual(
		(await owner.getAll("/notices")).map(({ kind, data }) => [
			kind,
			data.postId,
			data.minimumHourlyWage,
		]),
		[["post_closed_by_wage", old.id, 10_700]],
	);
});

test("today is the Korean day, also before 09:00", async () => {
	const { publish } = await scene(`${WEDNESDAY}T07:30`);
	assert.equal((await publish({ period: "same_day" })).status, "open");
	for (const startDate of ["2027-01-05", "2027-01-07"])
		await assert.rejects(
			publish({ period: "same_day", startDate }),
			refusal(422, "same_day_not_today", "startDate"),
		);
});

test("an overnight shift is open, and can be edited, until it ends the next day", async () => {
	const { publish, change, statusOf } = await scene();
	const post = await publish({ period: "same_day", startTime: "18:00", endTime: "02:00" });
	setKoreanTime("2027-01-07T01:59");
	assert.equal((await change(post, { headcount: 2 })).status, "open");
	setKoreanTime("2027-01-07T02:00");
	assert.equal(await statusOf(post), "closed");
	await assert.rejects(change(post, { status: "open" }), refusal(409, "invalid_transition"));

	await server.runTimers();
	const stored = await server.ctx.db
		.selectFrom("posts")
		.select("status")
		.where("id", "=", post.id)
		.executeTakeFirst();
	assert.equal(stored.status, "closed");
});

test("work that has ended, takes no time or cannot be done is refused beside its field", async () => {
	const { publish } = await scene();
	const cases = [
		[{ period: "same_day", startTime: "09:00", endTime: "16:00" }, "already_ended", "endTime"],
		[{ startDate: "2027-01-01", endDate: "2027-01-04" }, "already_ended", "endDate"],
		[{ startTime: "09:00", endTime: "09:00" }, "invalid", "endTime"],
		[{ endDate: "2027-01-05" }, "invalid", "endDate"],
		[{ breakMinutes: 480 }, "invalid", "breakMinutes"],
		[{ startDate: "2026-01-06" }, "started_long_ago", "startDate"],
		[{ endDate: "2027-01-08", weekdays: [0, 6] }, "no_working_day", "weekdays"],
		[{ category: "delivery", vehicle: "motorcycle", licence: "moped" }, "invalid", "licence"],
	];
	for (const [fields, code, field] of cases)
		await assert.rejects(publish(fields), refusal(422, code, field));
});

test("the 30 days run from publishing, and neither an edit nor reopening extends them", async () => {
	const { publish, change, statusOf } = await scene();
	const post = await publish({ status: "draft" });
	server.clock.advance(5 * DAY_MS);
	await change(post, { status: "open" });
	server.clock.advance(30 * DAY_MS - 1);
	await change(post, { status: "closed" });
	assert.equal((await change(post, { status: "open", title: "다시 구해요" })).status, "open");
	await assert.rejects(change(post, { status: "draft" }), refusal(409, "invalid_transition"));
	server.clock.advance(1);
	assert.equal(await statusOf(post), "closed");
	await assert.rejects(
		change(post, { status: "open" }),
		refusal(409, "invalid_transition", "endDate"),
	);
	assert.equal((await change(post, { status: "open", endDate: "2027-03-31" })).status, "open");
});

test("weekdays follow the dates until they are chosen", async () => {
	const { publish, change } = await scene();
	const post = await publish({ period: "short", endDate: "2027-01-07" });
	const weekdaysAfter = async (changes) => (await change(post, changes)).weekdays;
	assert.deepEqual(post.weekdays, [3, 4]);
	assert.deepEqual(await weekdaysAfter({ endDate: "2027-01-10" }), [0, 3, 4, 5, 6]);
	await change(post, { weekdays: [6, 0] });
	assert.deepEqual(await weekdaysAfter({ endDate: "2027-01-20" }), [0, 6]);
	assert.deepEqual(await weekdaysAfter({ period: "same_day" }), [3]);
});
