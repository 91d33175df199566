import assert from "node:assert/strict";
import { test } from "node:test";
import { koreanInstant } from "../time.js";
import { firstShiftDay } from "./firstShift.js";

test("the first shift skips days off and a shift that is over, but stays within the hire", () => {
	const monday = "2027-01-11";
	const dayOf = (weekdays, hour, lastDay = null) =>
		firstShiftDay(
			{ weekdays, startTime: "09:00", endTime: "13:00" },
			{ firstDay: monday, lastDay },
			koreanInstant(monday, hour),
		);
	assert.equal(dayOf([1, 3], "10:00"), monday);
	assert.equal(dayOf([0, 6], "10:00"), "2027-01-16");
	assert.equal(dayOf([1], "14:00"), "2027-01-18");
	assert.equal(dayOf([1], "14:00", monday), monday);
});
