import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { countTags, repliesWithin, SHOP_TAGS } from "./reputation.js";
import { DAY_MS, MINUTE_MS } from "./time.js";

const waited = (minutes) => ({
	askedAt: new Date(0),
	answeredAt: minutes === null ? null : new Date(minutes * MINUTE_MS),
});
const bandOf = (waits, now = 2 * DAY_MS) => repliesWithin(waits.map(waited), new Date(now));

test("a reply time needs three enquiries, and more than half within it", () => {
	assert.equal(bandOf([1, 1]), null);
	assert.equal(bandOf([1, 10, 900]), 10);
	assert.equal(bandOf([1, 1, 61, 61]), 180);
	assert.equal(bandOf([1, 1, 1, null, null, null]), null);
	assert.equal(bandOf([1, 1, 1, null, null, null], DAY_MS / 2), 10);
});

test("an ignored enquiry never makes a shop look faster", () => {
	const waits = fc.array(fc.option(fc.nat(2000)), { minLength: 3 });
	const holds = (list) => (bandOf([...list, null]) ?? Infinity) >= (bandOf(list) ?? Infinity);
	fc.assert(fc.property(waits, holds), { seed: 18 });
});

test("tags are counted commonest first, without those that nobody chose", () => {
	assert.deepEqual(countTags([["kind"], ["kind", "as_posted"]], SHOP_TAGS), [
		{ tag: "kind", count: 2 },
		{ tag: "as_posted", count: 1 },
	]);
});
