// This file describes the `traits` column of posts and profiles. The SQL functions `trait_bits` and
// `write_traits` set the same bits. The bits are stored, so their numbers must never change, and a
// new trait takes a spare one.

/** For each filter, this gives the number of the bit of each of its choices. */
const CHOICES = {
	category: { restaurant: 0, kitchen_chef: 1, cook: 2, hall: 3, cafe: 4, delivery: 5, other: 6 },
	period: { long: 7, short: 8, same_day: 9 },
	weekdays: { 0: 10, 1: 11, 2: 12, 3: 13, 4: 14, 5: 15, 6: 16 },
	timeOfDay: { morning: 17, midday: 18, evening: 19, night: 20 },
};

/**
 * Each of these bits is set on a post that lacks what a yes-or-no filter asks for. Bits 24 to 26
 * are spare for more such filters.
 */
const LACKS = { beginnersWelcome: 21, paidSameDay: 22, shopChecked: 23 };

const SPARE_CATEGORY_BITS = [27, 28, 29, 30];

const maskOf = (numbers) => numbers.reduce((bits, number) => bits | (1 << number), 0);

const BIT_NUMBERS = Object.assign({}, ...Object.values(CHOICES));

/** The bits of some categories, periods, weekdays or parts of the day. */
export const bitsOf = (traits) => maskOf(traits.map((trait) => BIT_NUMBERS[trait]));

const EVERY = Object.fromEntries(
	Object.entries(CHOICES).map(([name, numbers]) => [name, maskOf(Object.values(numbers))]),
);

/** The bits that make the lanes of `posts_near_by_kind` and of `posts_near_by_week`. */
export const KIND_BITS = EVERY.category | maskOf(SPARE_CATEGORY_BITS) | EVERY.period;
export const WEEK_BITS = EVERY.period | EVERY.weekdays;

/** A post passes these filters when it has none of the bits that they rule out. */
export function bitsRuledOut(filters) {
	let bits = 0;
	for (const name in LACKS) if (filters[name]) bits |= 1 << LACKS[name];
	for (const name in EVERY)
		if (filters[name]?.length > 0) bits |= EVERY[name] & ~bitsOf(filters[name]);
	return bits;
}
