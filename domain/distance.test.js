import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { distanceBetween, formatDistance, pointFrom, spanInDegrees } from "./index.js";

const KNOWN_DISTANCES = [
	[
		"Rosetta Code, Nashville to Los Angeles",
		[36.12, -86.67],
		[33.94, -118.4],
		2_886_444.442838,
		0.001,
	],
	["chrisveness/geodesy, Cambridge to Paris", [52.205, 0.119], [48.857, 2.351], 404_279, 0.5],
	["one degree of the equator, R × π / 180", [0, 0], [0, 1], 111_194.926645, 0.001],
	["a point and itself", [37.484386, 127.014198], [37.484386, 127.014198], 0, 0],
];

for (const [source, from, to, metres, tolerance] of KNOWN_DISTANCES) {
	test(`haversine: ${source}`, () => {
		const [a, b] = [from, to].map(([lat, lng]) => ({ lat, lng }));
		assert.ok(Math.abs(distanceBetween(a, b) - metres) <= tolerance);
	});
}

test("a distance is rounded to whole metres before its unit is chosen", () => {
	assert.deepEqual([0, 499.999, 999.4, 999.6, 2449, 2450].map(formatDistance), [
		"0 m",
		"500 m",
		"999 m",
		"1.0 km",
		"2.4 km",
		"2.5 km",
	]);
});

test("a point at some distance measures that far, and lies within the span in degrees", () => {
	const between = (min, max) => fc.double({ min, max, noNaN: true });
	const origins = fc.record({ lat: between(-80, 80), lng: between(-170, 170) });
	fc.assert(
		fc.property(origins, between(0, 10_000), between(0, 360), (origin, metres, bearing) => {
			const point = pointFrom(origin, metres, bearing);
			const span = spanInDegrees(origin, metres);
			assert.ok(Math.abs(distanceBetween(origin, point) - metres) < 0.001);
			assert.ok(Math.abs(point.lat - origin.lat) <= span.lat);
			assert.ok(Math.abs(point.lng - origin.lng) <= span.lng);
		}),
		{ seed: 1 },
	);
});
