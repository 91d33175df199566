import { z } from "zod";
import { flag, freeText, id, setOf, weekdaySet, won } from "../input/fields.js";
import { areaQuery } from "../input/paging.js";
import { CATALOGUE, CATEGORIES, SPECIALTIES, tradeItems } from "../trade/catalogue.js";
import { hasKeywords, KEYWORDS_MAX } from "./keywords.js";
import { PERIODS } from "./schedule.js";

/**
 * A shift belongs to the part of the day in which it starts. Each part runs from its time here
 * until the next part's.
 */
export const DAY_PARTS = { morning: "05:00", midday: "11:00", evening: "17:00", night: "22:00" };

/** The filters of the Home screen. An empty list filters nothing out. */
export const postFilters = z.object({
	q: freeText(KEYWORDS_MAX)
		.optional()
		.describe("Words that must all occur in the title, shop name, description or trade label"),
	category: setOf(z.enum(CATEGORIES)).optional(),
	period: setOf(z.enum(PERIODS)).optional(),
	specialty: setOf(z.enum(SPECIALTIES))
		.optional()
		.describe("Narrows only its own category, which it implies if no category is given"),
	weekdays: weekdaySet().optional().describe("Only posts that need no day outside these"),
	timeOfDay: setOf(z.enum(Object.keys(DAY_PARTS))).optional(),
	minWage: won(0, 1_000_000).optional(),
	beginnersWelcome: flag.optional(),
	paidSameDay: flag.optional(),
	shopChecked: flag.optional().describe("Only shops whose business an operator has checked"),
});

/**
 * Gives the trades that some filters ask for: the `categories`, those among them that are
 * `narrowed` to certain specialties, and those `specialties`. If `categories` is empty, any trade
 * passes.
 */
export function tradesWanted({ category = [], specialty = [] }) {
	const narrowed = (category.length > 0 ? category : CATEGORIES).filter((candidate) =>
		CATALOGUE[candidate].specialties.some((own) => specialty.includes(own)),
	);
	return {
		categories: category.length > 0 ? category : narrowed,
		narrowed,
		specialties: tradeItems("specialties", narrowed).filter((own) => specialty.includes(own)),
	};
}

const among = (chosen, value) => !chosen?.length || chosen.includes(value);

const dayPartOf = (startTime) =>
	Object.keys(DAY_PARTS).findLast((part) => DAY_PARTS[part] <= startTime) ?? "night";

function isWantedTrade(post, filters) {
	const { categories, narrowed, specialties } = tradesWanted(filters);
	if (narrowed.includes(post.category)) return specialties.includes(post.specialty);
	return among(categories, post.category);
}

/**
 * Says whether a post passes Home's filters. Saved searches use this, and tests check that the SQL
 * of the nearby list agrees with it.
 */
export const passesFilters = (post, filters) =>
	among(filters.period, post.period) &&
	post.hourlyWage >= (filters.minWage ?? 0) &&
	(!filters.beginnersWelcome || Boolean(post.beginnersWelcome)) &&
	(!filters.paidSameDay || Boolean(post.paidSameDay)) &&
	(!filters.shopChecked || Boolean(post.shopChecked)) &&
	post.weekdays.every((day) => among(filters.weekdays, day)) &&
	among(filters.timeOfDay, dayPartOf(post.startTime)) &&
	isWantedTrade(post, filters) &&
	hasKeywords(post, filters.q);

/**
 * Keeps only the filters that narrow a search, in a fixed order, so that equal searches compare
 * equal.
 */
export const filtersInUse = (filters) =>
	Object.fromEntries(
		Object.keys(postFilters.shape)
			.filter((name) => filters[name] && filters[name].length !== 0)
			.map((name) => [
				name,
				Array.isArray(filters[name]) ? [...filters[name]].sort() : filters[name],
			]),
	);

/**
 * An area together with Home's filters. Counts and pins take this as their query, and a saved
 * search stores it.
 */
export const areaSearch = areaQuery.extend(postFilters.shape);

export const MAX_SAVED_SEARCHES = 10;

/** A device's random id, by which a view through a shared link is counted only once. */
export const linkViewSchema = z.object({ visitorId: id });

/** Counting posts stops here, so a count this high means "this many or more". */
export const POST_COUNT_CAP = 1000;
