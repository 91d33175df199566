// These functions say how a listing's terms have changed, and which figures look like typing
// mistakes.
import { premisesFigures } from "./figures.js";

/** The amounts that a buyer would pay, by name. */
function amountsOf(listing) {
	const { dealType, price, deposit, monthlyRent, maintenanceFee } = listing;
	return dealType === "sale"
		? { price, maintenanceFee }
		: { deposit, keyMoney: premisesFigures(listing).keyMoney, monthlyRent, maintenanceFee };
}

const MONTHLY = ["monthlyRent", "maintenanceFee"];

/**
 * A zero too many or too few, or 만원 mistaken for won, is treated as a typing mistake and not as a
 * new price.
 */
const isSlip = (from, to) => from > 0 && to > 0 && Math.max(from / to, to / from) >= 10;

/**
 * Compares a listing's terms before and after an edit. Each of the `changes` is
 * `{ field, from, to }`, where `from` is null if the old amount was missing or a typing mistake.
 * `correctsPrice` says that the old price was such a mistake, and `costsRose` that some amount went
 * up.
 */
export function compareTerms(before, after) {
	const was = before.dealType === after.dealType ? amountsOf(before) : {};
	const amounts = Object.entries(amountsOf(after));
	const changes = amounts
		.filter(([field, to]) => to !== null && to !== was[field])
		.map(([field, to]) => ({
			field,
			from: isSlip(was[field], to) ? null : (was[field] ?? null),
			to,
		}));
	const correctsPrice = amounts.some(
		([field, to]) => !MONTHLY.includes(field) && isSlip(was[field], to),
	);
	const costsRose = changes.some(({ from, to }) => from !== null && to > from);
	const isOnlyPriceCut =
		after.price < before.price &&
		changes.every(({ field, from, to }) => !MONTHLY.includes(field) && to < from);
	return { changes, correctsPrice, costsRose, isOnlyPriceCut };
}

/**
 * Nearly every real shop falls within these ranges of won and ㎡. They are a judgement, and do not
 * come from statistics.
 */
const USUAL_RANGES = {
	price: [10e6, 30e9],
	deposit: [500_000, 1e9],
	keyMoney: [500_000, 1e9],
	monthlyRent: [100_000, 50e6],
	maintenanceFee: [5000, 10e6],
	// The lower end also catches an area of up to 22 pyeong that was typed as ㎡.
	areaM2: [23, 1500],
};

/**
 * Names the figures of a listing that are outside the usual ranges, unless it had them `before`.
 */
export function unusualFigures(listing, before) {
	const figuresOf = (terms) => ({ ...amountsOf(terms), areaM2: terms.areaM2 });
	const known = before ? figuresOf(before) : {};
	return Object.entries(figuresOf(listing))
		.filter(([name, value]) => value > 0 && value !== known[name])
		.filter(([name, value]) => value < USUAL_RANGES[name][0] || value > USUAL_RANGES[name][1])
		.map(([name]) => name);
}
