import assert from "node:assert/strict";
import { test } from "node:test";
import { passesFilters, withoutPhoneNumbers } from "../index.js";

const post = (fields) => ({
	title: "주말 홀 서빙 100%",
	shopName: "Café ＭＯＯＮ",
	description: "라떼를\n배워요",
	category: "cafe",
	specialty: "barista",
	weekdays: [6],
	startTime: "10:00",
	hourlyWage: 12_000,
	...fields,
});

test("every word must occur, whatever its case, form, width or spacing", () => {
	const finds = (q) => passesFilters(post(), { q });
	const found = [
		"홀서빙",
		"서빙 주말",
		"CAFÉ moon",
		"라떼를배워",
		"주말".normalize("NFD"),
		"0%",
		"바리스타",
		"카페",
	];
	assert.deepEqual(found.filter(finds), found);
	assert.deepEqual(["주말 평일", "주%빙", "홀_빙", "100%café", "설거지"].filter(finds), []);
});

test("a specialty narrows only its own category, and implies it when none is chosen", () => {
	const trades = [
		["cafe", "barista"],
		["cafe", "baking"],
		["cafe", null],
		["hall", "serving"],
		["cook", "grill"],
	];
	const passing = (filters) =>
		trades
			.filter(([category, specialty]) => passesFilters(post({ category, specialty }), filters))
			.map(([, specialty]) => specialty);
	assert.deepEqual(passing({ category: ["cafe", "hall"], specialty: ["barista"] }), [
		"barista",
		"serving",
	]);
	assert.deepEqual(passing({ specialty: ["barista"] }), ["barista"]);
	assert.deepEqual(passing({ category: ["hall"], specialty: ["barista"] }), ["serving"]);
});

test("phone numbers are starred out however they are typed, and other figures are not", () => {
	const numbers = [
		"010-1234-5678",
		"01012345678",
		"010 1234 5678",
		"+82 10-1234-5678",
		"02)555-1234",
		"０１０－１２３４－５６７８",
		"031.123.4567",
		"1588-1234",
	];
	for (const number of numbers)
		assert.doesNotMatch(withoutPhoneNumbers(`문의 ${number}로`), /\p{Nd}/u);
	const plain = "2027-01-10T02:10:36.000Z 09:00-18:00 월 3,800,000원 15000000 테헤란로 123-45";
	assert.equal(withoutPhoneNumbers(plain), plain);
});
