// This file chooses the index that serves a search for posts. The choice affects the speed and
// never the answer.
import { CATEGORIES, PERIODS, SPECIALTIES, WEEKDAYS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { inLanes } from "../../platform/nearby.js";
import { bitsOf, KIND_BITS, WEEK_BITS } from "./searchTraits.js";

/** Each lane costs a descent of the index, so past this many it is quicker to read every post. */
const MOST_LANES = 32;
const WAGE_LANE = { width: 1000, lowest: 10, highest: 30 };

const withEachPeriod = (lanes) =>
	lanes.flatMap((lane) => PERIODS.map((period) => lane | bitsOf([period])));

/** Describes an index whose lanes are the values that the trait bits in `mask` can take. */
function byTraits(mask, everyLane) {
	return {
		key: sql`(traits & ${sql.lit(mask)})`,
		type: "int[]",
		narrow({ ruledOut }) {
			const lanes = everyLane.filter((lane) => (lane & ruledOut) === 0);
			return { lanes, share: lanes.length / everyLane.length };
		},
	};
}

const everyWeek = WEEKDAYS.reduce(
	(weeks, day) => weeks.flatMap((week) => [week, week | bitsOf([day])]),
	[0],
);

/**
 * Each index's `narrow(search)` gives the `lanes` that hold every match, and a guess at the `share`
 * of all posts that are in them. It gives null if the index is of no use to the search.
 */
const LANE_INDEXES = [
	byTraits(KIND_BITS, withEachPeriod(CATEGORIES.map((category) => bitsOf([category])))),
	byTraits(WEEK_BITS, withEachPeriod(everyWeek)),
	{
		key: sql`specialty`,
		type: "text[]",
		narrow: ({ specialties }) =>
			specialties && { lanes: specialties, share: specialties.length / SPECIALTIES.length },
	},
	{
		key: sql`least(hourly_wage / ${sql.lit(WAGE_LANE.width)}, ${sql.lit(WAGE_LANE.highest)})`,
		type: "int[]",
		narrow({ minWage }) {
			const { width, lowest, highest } = WAGE_LANE;
			const first = Math.min(Math.floor(minWage / width), highest);
			// Most wages are near the legal minimum, so each lane above it is assumed to hold half as
			// many posts as the one below.
			const share = 2 ** (lowest + 1 - first);
			if (share >= 1) return null;
			return {
				lanes: Array.from({ length: highest - first + 1 }, (_, step) => first + step),
				share,
			};
		},
	},
].map(({ key, ...index }) => ({ ...index, box: (lanes) => inLanes(key, lanes) }));

/** The index by position alone, which takes no lanes. */
const PLAIN_INDEX = { type: "int[]", box: () => undefined };

export const INDEXES = [PLAIN_INDEX, ...LANE_INDEXES];

/** Gives the `index` that is likely to read the fewest posts, and the `lanes` to read in it. */
export function chooseIndex(search) {
	let best = { index: PLAIN_INDEX, lanes: null, share: 1 };
	for (const index of LANE_INDEXES) {
		const narrowed = index.narrow(search);
		if (narrowed?.share < best.share && narrowed.lanes.length <= MOST_LANES)
			best = { index, ...narrowed };
	}
	return best;
}
