// This file turns real pay into what the worker receives and what it costs the owner.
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
 * Works out both sides' premiums. Pension and health are billed once for each 1st of a month on
 * which the worker is employed. They are levied on the pay that was reported to the insurers. If
 * none was, they are levied on the real pay when the period is a whole month, and otherwise on the
 * usual monthly pay.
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
 * Works out every figure of a payslip, for the same work that `payForWork` takes. To what
 * `workingOfPay` gives, it adds `allowances`, `deductions`, `deducted`, `net`, `taxKind`,
 * `ownerPremiums`, `ownerCost`, why each insurance is `exempt`, the `durunuri` saving, and which
 * premiums are `estimated`. `premiumWorking` and `taxMonths` show how the deductions were reached,
 * and `taxMonths` is passed to a later payslip as `taxedBefore`. These are the options:
 * - `allowances`, as `[{ name, amount, taxFree? }]`, are added to `gross`.
 * - `family`, `children` and `percent` are passed to `monthlyIncomeTax`.
 * - `reportedPay` is the monthly pay on which the insurers bill.
 * - `billed`, as `{ worker?, owner? }`, holds real premiums that replace those worked out.
 * - `hasDurunuri` takes the subsidy off the premiums that were worked out.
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
