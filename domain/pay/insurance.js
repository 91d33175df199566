import { cutTo, levy } from "./arithmetic.js";
import { rateOn } from "./rates.js";

/** The pay on which the pension is levied. `rate(name)` gives a rate's value. */
export const pensionBase = (monthlyPay, rate) =>
	Math.min(Math.max(cutTo(1000, monthlyPay), rate("pensionFloor")), rate("pensionCeiling"));

/** Each side's monthly premiums (4대보험) for someone enrolled in all of them. */
export function insurancePremiums({ monthlyPay, date }, rates) {
	const rate = (name) => rateOn(name, date, rates).value;
	const health = Math.max(levy(monthlyPay, rate("healthPercent")), rate("healthLeastPremium"));
	const equalShares = {
		pension: levy(pensionBase(monthlyPay, rate), rate("pensionPercent")),
		health,
		longTermCare: levy(health, rate("longTermCarePercent")),
	};
	return {
		worker: { ...equalShares, employment: levy(monthlyPay, rate("workerEmploymentPercent")) },
		owner: {
			...equalShares,
			employment: levy(monthlyPay, rate("ownerEmploymentPercent")),
			accident: levy(monthlyPay, rate("accidentPercent")),
		},
	};
}
