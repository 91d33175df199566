import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceBetween, LANDMARKS, nearestLandmark, pointFrom } from "./index.js";

test("every landmark is in Korea, named in both languages, and apart from the others", () => {
	for (const landmark of LANDMARKS) {
		const { name, lat, lng } = landmark;
		assert.ok(lat > 33 && lat < 38.7 && lng > 126 && lng < 129.6, name.en);
		assert.match(name.ko, /[가-힣]/);
		assert.doesNotMatch(name.en, /[가-힣]/);
		assert.equal(LANDMARKS.filter((other) => distanceBetween(other, landmark) < 500).length, 1);
	}
});

test("a point is placed by its distance from the nearest landmark", () => {
	const sejong = LANDMARKS.find(({ name }) => name.en === "Sejong");
	const { landmark, distanceM } = nearestLandmark(pointFrom(sejong, 1200, 225));
	assert.deepEqual([landmark, Math.round(distanceM)], [sejong, 1200]);
});
