import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { shopRecord, tryCheck } from "./index.js";

const read = (typed) => tryCheck(shopRecord.fields.businessNumber, typed).value;

test("a business number is read however it is typed", () => {
	for (const typed of [
		"123-45-67891",
		"1234567891",
		" 123 45 67891",
		"１２３－４５－６７８９１",
		"123–45–67891",
	]) {
		assert.equal(read(typed), "123-45-67891");
	}
	assert.equal(read(""), null);
	assert.equal(read("123-45-6789"), undefined);
});

test("any nine digits have exactly one right check digit", () =>
	fc.assert(
		fc.property(
			fc.stringMatching(/^\d{9}$/),
			(stem) => [..."0123456789"].filter((digit) => read(stem + digit)).length === 1,
		),
		{ seed: 7 },
	));
