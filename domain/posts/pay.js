// A post quotes its pay by the hour, the day or the month, but every calculation uses `hourlyWage`.
import { groupDigits } from "../input/money.js";
import { hourlyWageWithin, lawfulPayAt } from "../pay/quotedPay.js";

export const PAY_TYPES = ["hourly", "daily", "monthly"];

export const MAX_HOURLY_WAGE = 1_000_000;

export const MAX_PAY_AMOUNT = 100_000_000;

export const isPaidHourly = ({ payType = "hourly" }) => payType === "hourly";

/** The field that holds the amount which the owner named. */
export const payFieldOf = (terms) => (isPaidHourly(terms) ? "hourlyWage" : "payAmount");

/** Gives the hourly, daily or monthly amount that some terms would quote at an hourly `wage`. */
export const quoteAt = (terms, { fiveOrMoreStaff }, wage) =>
	isPaidHourly(terms) ? wage : lawfulPayAt({ ...terms, fiveOrMoreStaff }, wage);

/** What one ordinary shift pays, before tax. */
export const dayPayOf = (terms, shop) =>
	terms.payType === "daily"
		? terms.payAmount
		: quoteAt({ ...terms, payType: "daily" }, shop, terms.hourlyWage);

/** Owners quote round amounts, so a suggested amount is a multiple of the step for its pay type. */
const ROUND_AMOUNT = { hourly: 100, daily: 1000, monthly: 10_000 };

/**
 * Gives the pay field of some terms, set to the lowest round amount that pays at least an hourly
 * `wage`.
 */
export function roundPayAt(terms, shop, wage) {
	const step = ROUND_AMOUNT[terms.payType ?? "hourly"];
	return { [payFieldOf(terms)]: Math.ceil(quoteAt(terms, shop, wage) / step) * step };
}

/** The `hourlyWage` and `payAmount` to store for some terms at a shop of `{ fiveOrMoreStaff }`. */
export function settledPay(terms, { fiveOrMoreStaff }) {
	if (isPaidHourly(terms)) return { hourlyWage: terms.hourlyWage, payAmount: null };
	const wage = hourlyWageWithin({ ...terms, fiveOrMoreStaff });
	// A draft may name any amount, so the wage is clamped to the range that a post's schema accepts.
	return { hourlyWage: Math.min(Math.max(wage, 1), MAX_HOURLY_WAGE), payAmount: terms.payAmount };
}

const PAY_NAMES = { daily: { ko: "일급", en: "a day" }, monthly: { ko: "월급", en: "a month" } };

/**
 * Gives the message for pay that is under the hourly `floor`, and the `field` to show it beside.
 */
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
 * Completes a change of pay. A new hourly wage on its own switches the pay type to hourly, since it
 * would otherwise be ignored. A new pay type clears the old amount, since a monthly amount would
 * otherwise be read as a daily one.
 */
export function withPayType(changes, before) {
	if (changes.payType && changes.payType !== before.payType) return { payAmount: null, ...changes };
	const namesWageAlone = changes.hourlyWage && !changes.payType && !changes.payAmount;
	return namesWageAlone && changes.hourlyWage !== before.hourlyWage
		? { ...changes, payType: "hourly" }
		: changes;
}
