import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, isRealDate, koreanDate, koreanInstant, weekdayOf } from "./index.js";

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
	const dates = ["2028-02-29", "2027-02-29", "2027-13-01", "0001-01-01", ""];
	assert.deepEqual(dates.filter(isRealDate), ["2028-02-29"]);
});
