import { levy, mapValues } from "./arithmetic.js";
import { pensionBase } from "./insurance.js";
import { rateOn } from "./rates.js";

const BILLED_MONTHLY = ["pension", "health", "longTermCare"];

export const INSURANCE_ITEMS = [...BILLED_MONTHLY, "employment", "accident"];

/** The name, in the rate table, of one side's percentage for an insurance. */
export function percentNameOf(item, side, job) {
	if (item !== "employment") return `${item}Percent`;
	return `${job.isRider ? "rider" : side}EmploymentPercent`;
}

/**
 * Gives what one `side`, "owner" or "worker", pays into the insurances that apply to a job.
 * Pension, health and long-term care are billed on the monthly pay, for `monthsBilled` months. The
 * others are a percentage of `pay` itself.
 */
export function premiumsOf(side, job, standing, { pay, monthsBilled }, rates) {
	const { date, monthlyPremiums, exempt } = standing;
	return mapValues(monthlyPremiums[side], (monthly, item) => {
		if (exempt[item]) return 0;
		if (BILLED_MONTHLY.includes(item)) return Math.round(monthly * monthsBilled);
		return levy(pay, rateOn(percentNameOf(item, side, job), date, rates).value);
	});
}

/**
 * Shows how `premiumsOf` reached each premium, as `{ base, percent, months, isLeast }`. `isLeast`
 * says that the legal minimum premium applied.
 */
export function premiumWorking(side, job, standing, { pay, monthsBilled }, rates) {
	const { date, monthlyPay, monthlyPremiums } = standing;
	const rate = (name) => rateOn(name, date, rates).value;
	const monthlyBases = {
		pension: pensionBase(monthlyPay, rate),
		health: monthlyPay,
		longTermCare: monthlyPremiums[side].health,
	};
	return mapValues(monthlyPremiums[side], (monthly, item) => {
		const [base, percent] = [monthlyBases[item], rate(percentNameOf(item, side, job))];
		if (!BILLED_MONTHLY.includes(item)) return { base: pay, percent, months: 1, isLeast: false };
		return { base, percent, months: monthsBilled, isLeast: monthly > levy(base, percent) };
	});
}

/** The insurances whose figure rests on a rate that is not confirmed. */
export function unconfirmedPremiums(side, job, standing, premiums, rates) {
	const rate = (name) => rateOn(name, standing.date, rates);
	const limits = {
		pension: [
			standing.monthlyPay < rate("pensionFloor").value && "pensionFloor",
			standing.monthlyPay > rate("pensionCeiling").value && "pensionCeiling",
		],
		longTermCare: ["healthPercent"],
	};
	return Object.keys(premiums).filter((item) => {
		if (standing.exempt[item] === "underPay") return !rate("employmentPayThreshold").confirmed;
		const names = [percentNameOf(item, side, job), ...(limits[item] ?? [])];
		return premiums[item] > 0 && names.some((name) => name && !rate(name).confirmed);
	});
}
