// From real pay to what the worker receives, and what it costs the owner.
import { daysBetween } from "../../time.js";
import { mapValues, sum } from "../arithmetic.js";
import { durunuriSaving } from "../durunuri.js";
import { standingOn, totalOf } from "../job.js";
import { premiumsOf, premiumWorking, unconfirmedPremiums } from "../jobInsurance.js";
import { datesFrom, earliest, latest } from "../months.js";
import { readWork } from "./input.js";
import { workingOf } from "./pay.js";
import { withholdingOf } from "./withholding.js";

/**
 * Pension and health are billed for each 1st of a month on which the worker is employed. Their base
 * is the pay reported to the insurers, or else a whole month's real pay, or else the usual month's.
 */
function insuranceOf(work, { job, pay, date, reportedPay }, rates) {
	const [from, to] = [latest(work.from, job.startDate), earliest(work.to, job.lastDay)];
	const monthsBilled = datesFrom(from, to).filter((day) => day.endsWith("-01")).length;
	const isAMonth = monthsBilled === 1 && daysBetween(from, to) >= 27 && daysBetween(from, to) <= 30;
	const standing = standingOn(job, date, rates, reportedPay ?? (isAMonth ? pay : undefined));
	const of = (side) => premiumsOf(side, job, standing, { pay, monthsBilled }, rates);
	const working = premiumWorking("worker", job, standing, { pay, monthsBilled }, rates);
	return { standing, working, premiums: { worker: of("worker"), owner: of("owner") } };
}

/**
 * Every figure of a payslip for the work that `payForWork` takes: `workingOfPay`'s, and then
 * `allowances`, `deductions`, `deducted`, `net`, `taxKind`, `ownerPremiums`, `ownerCost`, why each
 * insurance is `exempt`, the `durunuri` saving, and which premiums are `estimated`. `premiumWorking`
 * and `taxMonths` show how the deductions came about, and a later payslip's `taxedBefore` takes the latter.
 *
 * - `allowances`: `[{ name, amount, taxFree? }]`, added to `gross`
 * - `family`, `children`, `percent`: as for `monthlyIncomeTax`
 * - `reportedPay`: the monthly pay that the insurers bill on
 * - `billed`: `{ worker?, owner? }` premiums as really billed, which replace those worked out
 * - `hasDurunuri`: takes the subsidy off the premiums that were worked out
 */
export function payslipFigures(input, options, rates) {
	const { allowances = [], reportedPay, billed, hasDurunuri, ...household } = options ?? {};
	const work = readWork(input);
	const working = workingOf(work, rates);
	const amountOf = (chosen) => sum(chosen.map((allowance) => allowance.amount));
	const gross = working.gross + amountOf(allowances);
	const pay = gross - amountOf(allowances.filter((allowance) => allowance.taxFree));
	const date = earliest(work.to, work.contract.lastDay);
	const { job } = work.termsOn(date);

	const insurance = insuranceOf(work, { job, pay, date, reportedPay }, rates);
	const { standing, premiums } = insurance;
	const durunuri = durunuriSaving({ monthlyPay: standing.monthlyPay, date, premiums }, rates);
	const due = mapValues(premiums, (own, side) =>
		mapValues(own, (premium, item) => {
			const subsidy = hasDurunuri ? (durunuri[side][item] ?? 0) : 0;
			return billed?.[side]?.[item] ?? premium - subsidy;
		}),
	);
	const taxable = { job, pay, days: working.days, date };
	const { kind, months, ...tax } = withholdingOf(work, taxable, household, rates);
	const deductions = { ...due.worker, ...tax };
	const estimated = mapValues(premiums, (own, side) =>
		unconfirmedPremiums(side, job, standing, own, rates).filter(
			(item) => billed?.[side]?.[item] === undefined,
		),
	);
	return {
		...working,
		allowances,
		gross,
		deductions,
		deducted: totalOf(deductions),
		net: gross - totalOf(deductions),
		taxKind: kind,
		taxMonths: months,
		premiumWorking: mapValues(insurance.working, (own, item) =>
			billed?.worker?.[item] === undefined
				? { ...own, subsidy: premiums.worker[item] - due.worker[item] }
				: { isBilled: true },
		),
		ownerPremiums: due.owner,
		ownerCost: gross + totalOf(due.owner),
		exempt: mapValues(premiums.owner, (_, item) => standing.exempt[item]),
		durunuri,
		estimated,
	};
}
