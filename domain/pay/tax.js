import { levy, sum } from "./arithmetic.js";
import { rateOn } from "./rates.js";

/** Income tax under this is not collected (소액부징수). */
const LEAST_COLLECTED = 1000;
const LOCAL_TAX_PERCENT = 10;
const LATEST = "9999-12-31";

/** What is withheld from a day labourer for some `[{ dailyPay, days }]` paid together. */
export function taxOnDays(stretches, date, rates) {
	const rate = (name) => rateOn(name, date, rates).value;
	const taxable = sum(
		stretches.map(
			({ dailyPay, days }) => Math.max(0, dailyPay - rate("dayLabourDeduction")) * days,
		),
	);
	const due = levy(taxable, rate("dayLabourTaxPercent"));
	const incomeTax = due < LEAST_COLLECTED ? 0 : due;
	return { incomeTax, localTax: levy(incomeTax, LOCAL_TAX_PERCENT) };
}

/** The same for `days` at one `dailyPay`. With no `date`, at the latest rates. */
export const dayLabourTax = ({ date = LATEST, ...stretch }, rates) =>
	taxOnDays([stretch], date, rates);
