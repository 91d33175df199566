import { levy } from "./arithmetic.js";
import { rateOn } from "./rates.js";

/** Income tax under this is not collected (소액부징수). */
const LEAST_COLLECTED = 1000;
const LOCAL_TAX_PERCENT = 10;
const LATEST = "9999-12-31";

/** What is withheld from a day labourer for `days` paid together. With no `date`, the latest rates. */
export function dayLabourTax({ dailyPay, days, date = LATEST }, rates) {
	const rate = (name) => rateOn(name, date, rates).value;
	const taxable = Math.max(0, dailyPay - rate("dayLabourDeduction")) * days;
	const due = levy(taxable, rate("dayLabourTaxPercent"));
	const incomeTax = due < LEAST_COLLECTED ? 0 : due;
	return { incomeTax, localTax: levy(incomeTax, LOCAL_TAX_PERCENT) };
}
