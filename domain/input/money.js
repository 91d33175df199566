const MAN = 10_000;
const EOK = 100_000_000;
const DIGITS = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;
const GROUP = new RegExp(
	`^(?:(${DIGITS})?(천))?(?:(${DIGITS})?(백))?(?:(${DIGITS})?(십))?(${DIGITS})?$`,
);
const AMOUNT = /^₩?(?:([^억만원]*)억)?(?:([^억만원]*)만)?([^억만원]*)(원)?$/;

const digitsValue = (digits) => Number(digits.replaceAll(",", ""));

/** "2천5백" is 2500. NaN if it is not such a group. */
function groupValue(group) {
	const match = GROUP.exec(group);
	if (!match) return NaN;
	const [, thousands = "1", cheon, hundreds = "1", baek, tens = "1", sip, ones = "0"] = match;
	return (
		(cheon ? digitsValue(thousands) * 1000 : 0) +
		(baek ? digitsValue(hundreds) * 100 : 0) +
		(sip ? digitsValue(tens) * 10 : 0) +
		digitsValue(ones)
	);
}

/**
 * Reads an amount as people write it ("10,700원", "1억 2천") as whole won, or null.
 * A bare number counts in `unit`s.
 */
export function parseWon(typed, unit = 1) {
	const spaced = String(typed).normalize("NFKC");
	// "10 700" could be one number or two.
	if (spaced.length > 40 || /\d\s+\d/.test(spaced)) return null;
	const match = AMOUNT.exec(spaced.replace(/\s/g, ""));
	if (!match) return null;
	const [, eok, man, last, won] = match;
	if (eok === undefined && man === undefined && last === "") return null;

	const scaled = (group, scale) => (group === undefined ? 0 : groupValue(group || "1") * scale);
	const bareScale = eok === undefined ? unit : MAN;
	const lastScale = won || man !== undefined ? 1 : bareScale;
	const amount = scaled(eok, EOK) + scaled(man, MAN) + groupValue(last) * lastScale;
	const whole = Math.round(amount);
	return Number.isSafeInteger(whole) && Math.abs(whole - amount) < 1e-3 ? whole : null;
}

/** 10700 is "10,700". */
export const groupDigits = (number) =>
	String(number).replace(/\B(?<!\.\d*)(?=(\d{3})+(?!\d))/g, ",");
