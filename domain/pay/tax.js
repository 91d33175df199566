import { z } from "zod";
import { check } from "../input/check.js";
import { wholeNumber, won } from "../input/fields.js";
import { levy, sum } from "./arithmetic.js";
import { rateOn } from "./rates.js";
import { childCredit, tableTax } from "./withholdingTable.js";

/** Income tax under this is not collected (소액부징수). */
const LEAST_COLLECTED = 1000;
const LOCAL_TAX_PERCENT = 10;
const LATEST = "9999-12-31";

const withLocalTax = (incomeTax) => ({ incomeTax, localTax: levy(incomeTax, LOCAL_TAX_PERCENT) });

const collected = (due) => withLocalTax(due < LEAST_COLLECTED ? 0 : due);

/**
 * Gives the tax withheld from a day labourer for days that are paid together, which are given as
 * `[{ dailyPay, days }]`.
 */
export function taxOnDays(groups, date, rates) {
	const rate = (name) => rateOn(name, date, rates).value;
	const taxable = sum(
		groups.map(({ dailyPay, days }) => Math.max(0, dailyPay - rate("dayLabourDeduction")) * days),
	);
	return collected(levy(taxable, rate("dayLabourTaxPercent")));
}

/**
 * Gives a day labourer's tax for some `days` at one `dailyPay`. With no `date`, it uses the latest
 * rates.
 */
export const dayLabourTax = ({ date = LATEST, ...group }, rates) => taxOnDays([group], date, rates);

/** What is withheld from an agency rider. The table's percentage includes the local tax. */
export function riderTax(pay, date, rates) {
	const percent = rateOn("riderTaxPercent", date, rates).value / (1 + LOCAL_TAX_PERCENT / 100);
	return withLocalTax(levy(pay, percent));
}

const monthlyTaxSchema = z.object({
	pay: won(0, 10_000_000_000),
	family: wholeNumber(1, 50).default(1),
	children: wholeNumber(0, 49).default(0),
	percent: z.literal([80, 100, 120]).default(100),
});

/**
 * Gives the tax still to withhold when part of the month's pay has already been taxed. `before` is
 * that part, as `{ pay, incomeTax }`.
 */
export function restOfMonthlyTax({ pay, ...household }, before) {
	const { incomeTax } = monthlyIncomeTax({ ...household, pay: pay + before.pay });
	return collected(incomeTax - before.incomeTax);
}

/**
 * Gives the tax withheld from a month's taxable `pay`, by the statutory table. `family` includes
 * the worker, and `children` are those aged 8 to 20. A worker may ask for a `percent` of 80 or 120.
 */
export function monthlyIncomeTax(input) {
	const { pay, family, children, percent } = check(monthlyTaxSchema, input);
	return collected(levy(Math.max(0, tableTax(pay, family) - childCredit(children)), percent));
}
