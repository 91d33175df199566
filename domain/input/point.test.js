import assert from "node:assert/strict";
import { test } from "node:test";
import { parsePoint } from "./point.js";

test("coordinates are read as map apps copy them", () => {
	for (const text of [
		"37.5125, 127.025",
		" (37.5125 127.0250) ",
		"127.025,37.5125",
		"３７．５１２５，１２７．０２５",
		"위도 37.5125 경도 127.025",
		"37.5125° N, 127.025° E",
		`37°30'45.0"N 127°01'30.0"E`,
		"37°30′45″N 127°01′30″E",
		"https://maps.example/@37.5125,127.025,17.5z",
		"https://maps.example/place/x/@37.4001,127.1001,17z/data=!3d37.5125!4d127.025",
	]) {
		const { lat, lng } = parsePoint(text);
		assert.deepEqual([lat.toFixed(6), lng.toFixed(6)], ["37.512500", "127.025000"], text);
	}
	assert.deepEqual(parsePoint("33.868° S, 70.648° W"), { lat: -33.868, lng: -70.648 });
});

test("anything but one point gives none", () => {
	for (const text of [
		"",
		"37.5125",
		"37.5125, 127.0",
		"테헤란로 12, 3층",
		"137.512, 127.025",
		"37.512, 127.025, 35.179, 129.075",
	])
		assert.equal(parsePoint(text), null, text);
});
