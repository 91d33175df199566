import { levy, mapValues, sum } from "./arithmetic.js";
import { insurancePremiums } from "./insurance.js";
import { rateOn } from "./rates.js";

/**
 * Gives what the Durunuri subsidy (두루누리) takes off a month's premiums, as
 * `{ worker, owner, total }`, where each side is `{ pension, employment }`. Only the limit on pay
 * is checked here; the owner says whether the shop and the worker qualify. `premiums` defaults to
 * those of a worker who is in both insurances.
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
