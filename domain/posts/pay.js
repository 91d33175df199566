// A post quotes its pay by the hour, the day or the month. Every sum works from `hourlyWage`.
import { groupDigits } from "../input/money.js";
import { hourlyWageWithin, lawfulPayAt } from "../pay/quotedPay.js";

export const PAY_TYPES = ["hourly", "daily", "monthly"];

export const MAX_HOURLY_WAGE = 1_000_000;

export const MAX_PAY_AMOUNT = 100_000_000;

export const isPaidHourly = ({ payType = "hourly" }) => payType === "hourly";

/** The field that holds the amount which the owner named. */
export const payFieldOf = (terms) => (isPaidHourly(terms) ? "hourlyWage" : "payAmount");

/** The amount that some terms would quote at an hourly `wage`, at a shop of `{ fiveOrMoreStaff }`. */
export const quoteAt = (terms, { fiveOrMoreStaff }, wage) =>
	isPaidHourly(terms) ? wage : lawfulPayAt({ ...terms, fiveOrMoreStaff }, wage);

/** What one ordinary shift pays, before tax. */
export const dayPayOf = (terms, shop) =>
	terms.payType === "daily"
		? terms.payAmount
		: quoteAt({ ...terms, payType: "daily" }, shop, terms.hourlyWage);

/** Owners quote round amounts, so a suggested amount is a multiple of this. */
const ROUND_AMOUNT = { hourly: 100, daily: 1000, monthly: 10_000 };

/** The pay field of some terms, at the first round amount that is worth an hourly `wage`. */
export function roundPayAt(terms, shop, wage) {
	const step = ROUND_AMOUNT[terms.payType ?? "hourly"];
	return { [payFieldOf(terms)]: Math.ceil(quoteAt(terms, shop, wage) / step) * step };
}

/** The `hourlyWage` and `payAmount` to store for some terms at a shop of `{ fiveOrMoreStaff }`. */
export function settledPay(terms, { fiveOrMoreStaff }) {
	if (isPaidHourly(terms)) return { hourlyWage: terms.hourlyWage, payAmount: null };
	const wage = hourlyWageWithin({ ...terms, fiveOrMoreStaff });
	// A draft may name any amount, and must still be readable as a post.
	return { hourlyWage: Math.min(Math.max(wage, 1), MAX_HOURLY_WAGE), payAmount: terms.payAmount };
}

const PAY_NAMES = { daily: { ko: "일급", en: "a day" }, monthly: { ko: "월급", en: "a month" } };

/** What to say of pay that is under the hourly `floor`, and beside which `field`. */
export function underpayment(terms, shop, floor) {
	const [wage, least] = [floor, quoteAt(terms, shop, floor)].map(groupDigits);
	const name = PAY_NAMES[terms.payType];
	return {
		field: payFieldOf(terms),
		ko: name
			? `이 근무 시간이면 ${name.ko} ${least}원 이상이어야 해요(최저시급 ${wage}원).`
			: `최저시급 ${wage}원 이상이어야 해요.`,
		en: name
			? `These hours need at least ₩${least} ${name.en}, at the minimum of ₩${wage} an hour.`
			: `The wage must be at least the minimum of ₩${wage} an hour.`,
	};
}

/**
 * A change that names a new hourly wage and no other pay makes the pay hourly, or it would be lost.
 * One that names another pay type needs an amount too, or a month's would be taken for a day's.
 */
export function withPayType(changes, before) {
	if (changes.payType && changes.payType !== before.payType) return { payAmount: null, ...changes };
	const namesWageAlone = changes.hourlyWage && !changes.payType && !changes.payAmount;
	return namesWageAlone && changes.hourlyWage !== before.hourlyWage
		? { ...changes, payType: "hourly" }
		: changes;
}
