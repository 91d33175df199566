import assert from "node:assert/strict";
import { test } from "node:test";
import {
	calendarDate,
	check,
	clockTime,
	loginId,
	optional,
	phoneNumber,
	requiredText,
	tryCheck,
	weekdaySet,
	wholeNumber,
	won,
} from "../index.js";

const title = requiredText(50);

test("a value as people type it gives the clean value", () => {
	const cases = [
		[won(1, 1e6), "１０,７００원", 10_700],
		[won(1, 1e6), "\\10,700", 10_700],
		[won(1, 1e6), "1만 2천", 12_000],
		[won(1, 1e6), "1.07E+04", 10_700],
		[loginId, " Ｍinsu01\u00a0", "minsu01"],
		[phoneNumber, "82 (0)10-1234-5678", "010-1234-5678"],
		[phoneNumber, "0507 1234 5678", "0507-1234-5678"],
		[phoneNumber, "1588.1234", "1588-1234"],
		[wholeNumber(1, 5000), " 1,200 ", 1200],
		[calendarDate, "2027. 1. 6.", "2027-01-06"],
		[calendarDate, "2027년 1월 6일", "2027-01-06"],
		[clockTime, "9:30", "09:30"],
		[clockTime, "24:00", "00:00"],
		[phoneNumber, "+82 10 1234 5678", "010-1234-5678"],
		[phoneNumber, "021234567", "02-123-4567"],
		[weekdaySet(), "6, 0,6", [0, 6]],
		[optional(calendarDate), "  ", null],
		[title, " ㅋ\r\nㅋ ", "ㅋ\nㅋ"],
	];
	for (const [field, typed, clean] of cases) assert.deepEqual(check(field, typed), clean);
});

test("a value that is wrong, ambiguous or invisible is refused", () => {
	const cases = [
		[won(1, 1e6), "10 700"],
		[wholeNumber(1, 100), "1.5"],
		[calendarDate, "2027-02-30"],
		[clockTime, "25:00"],
		[calendarDate, "01/02/2027"],
		[phoneNumber, "1234"],
		[phoneNumber, "010-123-4567"],
		[phoneNumber, "02-12345-6789"],
		[loginId, "min\u200bsu"],
		[weekdaySet(), "7"],
		[title, "\u3164"],
		[title, "a\0b"],
	];
	for (const [field, typed] of cases) assert.ok(tryCheck(field, typed).error, typed);
});

test("text is counted in composed code points", () => {
	const decomposed = (count) => "닭".repeat(count).normalize("NFD");
	assert.equal(check(title, decomposed(50)), "닭".repeat(50));
	assert.equal(check(title, "🍗".repeat(50)), "🍗".repeat(50));
	assert.ok(tryCheck(title, decomposed(51)).error);
});
