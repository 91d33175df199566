// This file chooses the index that serves a search for posts. The choice affects the speed and
// never the answer.
import { CATEGORIES, MINUTE_MS, PERIODS, WEEKDAYS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { inLanes } from "../../platform/nearby.js";
import { bitsOf, KIND_BITS, WEEK_BITS } from "./searchTraits.js";

const WAGE_LANE = { width: 1000, lowest: 10, highest: 30 };
const SAMPLE = { posts: 2000, keptMs: 10 * MINUTE_MS };

/** Each lane costs a descent of the index. This many cost about as much as reading their posts. */
const LANES_THAT_DOUBLE_COST = 16;

const withEachPeriod = (lanes) =>
	lanes.flatMap((lane) => PERIODS.map((period) => lane | bitsOf([period])));

/**
 * Describes an index whose lanes are the values that the trait bits in `mask` can take. It is of use
 * to a search that rules out any of the bits in `usefulBits`.
 */
const byTraits = (mask, everyLane, usefulBits = mask) => ({
	key: sql`(traits & ${sql.lit(mask)})`,
	type: "int[]",
	lanesFor: ({ ruledOut }) =>
		ruledOut & usefulBits ? everyLane.filter((lane) => (lane & ruledOut) === 0) : null,
});

const everyWeek = WEEKDAYS.reduce(
	(weeks, day) => weeks.flatMap((week) => [week, week | bitsOf([day])]),
	[0],
);

/**
 * Each index's `lanesFor(search)` gives the lanes that hold every match, or null if the index is of
 * no use to the search.
 */
const LANE_INDEXES = Object.entries({
	kind: byTraits(KIND_BITS, withEachPeriod(CATEGORIES.map((category) => bitsOf([category])))),
	week: byTraits(WEEK_BITS, withEachPeriod(everyWeek), bitsOf(WEEKDAYS)),
	specialty: { key: sql`specialty`, type: "text[]", lanesFor: ({ specialties }) => specialties },
	wage: {
		key: sql`least(hourly_wage / ${sql.lit(WAGE_LANE.width)}, ${sql.lit(WAGE_LANE.highest)})`,
		type: "int[]",
		lanesFor({ minWage }) {
			const { width, lowest, highest } = WAGE_LANE;
			const first = Math.min(Math.floor(minWage / width), highest);
			if (first <= lowest) return null;
			return Array.from({ length: highest - first + 1 }, (_, step) => first + step);
		},
	},
}).map(([name, index]) => ({ ...index, name, box: (lanes) => inLanes(index.key, lanes) }));

/** The index by position alone, which takes no lanes. */
const PLAIN_INDEX = { type: "int[]", box: () => undefined };

export const INDEXES = [PLAIN_INDEX, ...LANE_INDEXES];

/** Gives `(index, lanes) => share`, which estimates the share of all posts that is in those lanes. */
async function sampleLanes(db) {
	const rows = await db
		.selectFrom("posts")
		.select(LANE_INDEXES.map(({ name, key }) => key.as(name)))
		// Ids are random, so the lowest ones are a fair sample.
		.orderBy("id")
		.limit(SAMPLE.posts)
		.execute();
	const counts = new Map(LANE_INDEXES.map((index) => [index, new Map()]));
	for (const [{ name }, byLane] of counts)
		for (const row of rows) byLane.set(row[name], (byLane.get(row[name]) ?? 0) + 1);

	// Counting from one allows for the posts of a lane that is too rare to be in the sample.
	return (index, lanes) =>
		lanes.reduce((sum, lane) => sum + (counts.get(index).get(lane) ?? 0), 1) / (rows.length + 1);
}

const samples = new WeakMap();

/** Searches share one sample until it grows old. One that could not be taken is tried again. */
function recentSample({ db, clock }) {
	const now = clock.now().getTime();
	if (!samples.has(db) || Math.abs(now - samples.get(db).takenAt) >= SAMPLE.keptMs) {
		const sample = sampleLanes(db);
		sample.catch(() => samples.delete(db));
		samples.set(db, { takenAt: now, sample });
	}
	return samples.get(db).sample;
}

/**
 * Gives the `index` that is likely to be quickest, the `lanes` to read in it, and an estimate of the
 * `share` of all posts that match the search.
 */
export async function chooseIndex(ctx, search) {
	const shareIn = await recentSample(ctx);
	const shares = { kind: 1, week: 1, specialty: 1, wage: 1 };
	let best = { index: PLAIN_INDEX, lanes: null, cost: 1 };
	for (const index of LANE_INDEXES) {
		const lanes = index.lanesFor(search);
		if (!lanes) continue;
		shares[index.name] = shareIn(index, lanes);
		const cost = shares[index.name] * (1 + lanes.length / LANES_THAT_DOUBLE_COST);
		if (cost < best.cost) best = { index, lanes, cost };
	}
	// A specialty lies within a category, so only the narrower of those two counts.
	const share = Math.min(shares.kind, shares.specialty) * shares.week * shares.wage;
	return { index: best.index, lanes: best.lanes, share };
}
