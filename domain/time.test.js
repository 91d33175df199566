import assert from "node:assert/strict";
import { test } from "node:test";
import dayjs from "dayjs";
import fc from "fast-check";
import {
	addDays,
	formatKorean,
	isRealDate,
	koreanDate,
	koreanInstant,
	koreanTime,
	weekdayOf,
} from "./index.js";

for (const zone of ["UTC", "Asia/Seoul", "America/Los_Angeles"]) {
	test(`dates and hours are Korean on a machine set to ${zone}`, () => {
		process.env.TZ = zone;
		assert.equal(koreanDate("2027-01-05T14:59:59Z"), "2027-01-05");
		assert.equal(koreanDate("2027-01-05T22:30Z"), "2027-01-06");
		assert.equal(koreanInstant("2027-01-06", "18:00").toISOString(), "2027-01-06T09:00:00.000Z");
		assert.equal(weekdayOf("2027-01-03"), 0);
		assert.equal(addDays("2027-03-13", 2), "2027-03-15");
	});
}

test("only a date that the calendar has is real", () => {
	const dates = ["2028-02-29", "2027-02-29", "2027-04-31", "2027-13-01", "0001-01-01", ""];
	assert.deepEqual(dates.filter(isRealDate), ["2028-02-29"]);
});

test("dates and times are written as dayjs writes them", () => {
	const range = { min: new Date("1900-01-01"), max: new Date("2999-12-31"), noInvalidDate: true };
	const property = fc.property(
		fc.date(range),
		fc.integer({ min: -4000, max: 4000 }),
		(at, days) => {
			const date = formatKorean(at, "YYYY-MM-DD");
			assert.equal(koreanDate(at), date);
			assert.equal(koreanTime(at), formatKorean(at, "HH:mm"));
			assert.equal(addDays(date, days), dayjs.utc(date).add(days, "day").format("YYYY-MM-DD"));
		},
	);
	fc.assert(property, { seed: 1, numRuns: 1000 });
});
