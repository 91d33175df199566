export const MAN = 10_000;
const EOK = 100_000_000;
const NUMERALS = "일이삼사오육칠팔구";
const DIGITS = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;
const GROUP = new RegExp(`^((?:${DIGITS})?천)?((?:${DIGITS})?백)?((?:${DIGITS})?십)?(${DIGITS})?$`);
/** The ₩ key of a Korean keyboard types a backslash on Windows. */
const AMOUNT = /^([₩\\])?([^억만원]*억)?([^억만원]*만)?([^억만원]+)?(원)?$/;

const digitsValue = (digits) => Number(digits.replaceAll(",", ""));

/**
 * Adds up `[text, scale]` terms, which come largest first, and skips the absent ones. It gives NaN
 * if a term is as large as the unit before it ("1억 20000만") or follows a fraction ("1.5억 2천").
 */
function sumOfTerms(terms, valueOf) {
	let [sum, room] = [0, Infinity];
	for (const [text, scale] of terms) {
		if (text === undefined) continue;
		// A unit with no figure before it, such as the 천 of "천만원", means one of that unit.
		const count = text === "" ? 1 : valueOf(text);
		if (count * scale >= room) return NaN;
		sum += count * scale;
		room = Number.isInteger(count) ? scale : 0;
	}
	return sum;
}

const withoutUnit = (term) => term?.slice(0, -1);

/**
 * Reads a figure written with 천, 백 and 십, so that "2천5백" gives 2500. Anything else gives NaN.
 */
function groupValue(group) {
	const match = GROUP.exec(group);
	if (!match) return NaN;
	const [, thousands, hundreds, tens, ones] = match;
	return sumOfTerms(
		[
			[withoutUnit(thousands), 1000],
			[withoutUnit(hundreds), 100],
			[withoutUnit(tens), 10],
			[ones, 1],
		],
		digitsValue,
	);
}

/**
 * Reads an amount as people write it ("10,700원", "1억 2천", "삼천만원") as whole won, or null.
 * A bare number counts in `unit`s.
 */
export function parseWon(typed, unit = 1) {
	const spaced = String(typed)
		.normalize("NFKC")
		.replace(new RegExp(`[${NUMERALS}]`, "g"), (numeral) => ` ${NUMERALS.indexOf(numeral) + 1} `);
	// Digits with a space between them, as in "10 700", could be one number or two, so they are
	// refused.
	if (spaced.length > 80 || /\d\s+\d/.test(spaced)) return null;
	const [, sign, eok, man, last, won] = AMOUNT.exec(spaced.replace(/\s/g, "")) ?? [];
	// "1억만" is refused, since it is most likely "1억 2천만" with a figure left out.
	if (!(eok || man || last) || (eok && man === "만")) return null;

	// Whatever follows 만 counts in won, so "12만 5천" is 125,000 whatever `unit` is.
	const lastScale = sign || won || man ? 1 : eok ? MAN : unit;
	const amount = sumOfTerms(
		[
			[withoutUnit(eok), EOK],
			[withoutUnit(man), MAN],
			[last, lastScale],
		],
		groupValue,
	);
	const whole = Math.round(amount);
	return Number.isSafeInteger(whole) && Math.abs(whole - amount) < 1e-3 ? whole : null;
}

/** Adds thousands separators, so that 10700 becomes "10,700". */
export const groupDigits = (number) =>
	String(number).replace(/\B(?<!\.\d*)(?=(\d{3})+(?!\d))/g, ",");

/** Writes an amount in Korean units, so that 120,000,000 becomes "1억 2,000만원". */
export function spellWon(amount) {
	const groups = [
		[Math.floor(amount / EOK), "억"],
		[Math.floor((amount % EOK) / MAN), "만"],
		[amount % MAN, ""],
	];
	const parts = groups.flatMap(([count, unit]) => (count > 0 ? groupDigits(count) + unit : []));
	return `${parts.join(" ") || "0"}원`;
}
