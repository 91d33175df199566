// The `traits` column of posts and profiles, whose bits migration 006 sets.
import { CATEGORIES, DAY_PARTS, PERIODS, WEEKDAYS } from "@local-part-time-job/domain";

const CHOICES = {
	category: CATEGORIES,
	period: PERIODS,
	weekdays: WEEKDAYS,
	timeOfDay: Object.keys(DAY_PARTS),
};
const TRAITS = Object.values(CHOICES).flat();
const SHUNS_BEGINNERS = 1 << TRAITS.length;

/** The bits of some categories, periods, weekdays or parts of the day. */
export const bitsOf = (traits) =>
	traits.reduce((bits, trait) => bits | (1 << TRAITS.indexOf(trait)), 0);

/** A post passes these filters when it has none of the bits that they rule out. */
export function bitsRuledOut(filters) {
	let bits = filters.beginnersWelcome ? SHUNS_BEGINNERS : 0;
	for (const [name, choices] of Object.entries(CHOICES))
		if (filters[name]?.length > 0) bits |= bitsOf(choices) & ~bitsOf(filters[name]);
	return bits;
}
