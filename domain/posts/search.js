import { z } from "zod";
import { flag, setOf, weekdaySet, won } from "../input/fields.js";
import { CATEGORIES, SPECIALTIES } from "../trade/catalogue.js";
import { PERIODS } from "./schedule.js";

/** A shift belongs to the part of the day in which it starts: from each time up to the next. */
export const DAY_PARTS = { morning: "05:00", midday: "11:00", evening: "17:00", night: "22:00" };

/** Home's filters. An empty list filters nothing. */
export const jobFilters = z.object({
	category: setOf(z.enum(CATEGORIES)).optional(),
	period: setOf(z.enum(PERIODS)).optional(),
	specialty: setOf(z.enum(SPECIALTIES)).optional(),
	weekdays: weekdaySet().optional().describe("Only posts that need no day outside these"),
	timeOfDay: setOf(z.enum(Object.keys(DAY_PARTS))).optional(),
	minWage: won(0, 1_000_000).optional(),
	beginnersWelcome: flag.optional(),
});

/** Counting jobs stops here, so a count this high means "this many or more". */
export const POST_COUNT_CAP = 1000;
