import { levy, mapValues, sum } from "./arithmetic.js";
import { insurancePremiums } from "./insurance.js";
import { rateOn } from "./rates.js";

/**
 * What the Durunuri subsidy (두루누리) takes off a month's premiums, as `{ worker, owner, total }`,
 * each side with `{ pension, employment }`. Whether the shop and the worker qualify is for the owner
 * to say; only the limit on pay is checked here. `premiums` defaults to those of someone in both.
 */
export function durunuriSaving({ monthlyPay, date, premiums }, rates) {
	const rate = (name) => rateOn(name, date, rates).value;
	const share = (premium, percent, cap) =>
		monthlyPay < rate("durunuriPayLimit") ? Math.min(levy(premium, rate(percent)), rate(cap)) : 0;
	const sides = mapValues(
		premiums ?? insurancePremiums({ monthlyPay, date }, rates),
		(own, side) => ({
			pension: share(own.pension, "durunuriPensionPercent", "durunuriPensionCap"),
			employment: share(
				own.employment,
				"durunuriEmploymentPercent",
				`${side}DurunuriEmploymentCap`,
			),
		}),
	);
	return { ...sides, total: sum(Object.values(sides).flatMap(Object.values)) };
}
