// This module words contracts and payslips, for both the screen and the printed page. A row is `{
// label, value, hint? }`.
import { formatKorean, sumOf, WORKER_PREMIUMS } from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import { formatDate, formatMinutes, formatWon } from "./format";

/** The order is fixed here, because the database does not keep the order of an object's fields. */
const DEDUCTIONS = [...WORKER_PREMIUMS, "incomeTax", "localTax"];

const stamp = (instant) => formatKorean(instant, "YYYY-MM-DD HH:mm");

const filled = (rows) => rows.filter((row) => row && row.value);

export const nameOf = (workerName) => workerName || t("hires.deletedUser");

export const formatPeriod = ({ from, to }, format = formatDate) =>
	from === to ? format(from) : t("common.range", { start: format(from), end: format(to) });

export const formatSigned = (amount) => (amount < 0 ? `−${formatWon(-amount)}` : formatWon(amount));

export function contractStage({ status, isOutdated }) {
	return status === "signed" && isOutdated ? "outdated" : status;
}

export function payslipStage({ replacedBy, receivedAt, paidAt }) {
	if (replacedBy) return "replaced";
	if (receivedAt) return "received";
	return paidAt ? "paid" : "issued";
}

export const signatureRows = ({ ownerName, createdAt, openedAt, signature, signedAt }) =>
	filled([
		{
			label: t("papers.contract.employer"),
			value: ownerName,
			hint: t("papers.contract.signedAt", { when: stamp(createdAt) }),
		},
		{
			label: t("papers.contract.worker"),
			value: signature?.name ?? t("papers.stage.offered"),
			hint: signedAt && t("papers.contract.signedAt", { when: stamp(signedAt) }),
		},
		{ label: t("papers.contract.address"), value: signature?.address },
		{ label: t("papers.contract.phone"), value: signature?.phone },
		{ label: t("papers.contract.openedAt"), value: openedAt && stamp(openedAt) },
	]);

export const headingRows = (payslip) =>
	filled([
		{ label: t("papers.payslip.name"), value: nameOf(payslip.workerName) },
		{ label: t("papers.payslip.staffNumber"), value: payslip.staffNumber },
		{ label: t("papers.payslip.period"), value: formatPeriod(payslip, String) },
		{ label: t("papers.payslip.payDate"), value: payslip.payDate },
		{ label: t("papers.payslip.issuedAt"), value: stamp(payslip.createdAt) },
		{
			label: t("papers.payslip.replacedNet"),
			value: payslip.replacedNet && formatWon(payslip.replacedNet),
		},
		{ label: t("papers.payslip.disputedDays"), value: payslip.disputedDays.join(", ") },
	]);

function workingOf({ minutes, hourlyWage, percent, count, fee }) {
	if (count) return t("papers.payslip.deliveries", { total: count, fee: formatWon(fee) });
	return [formatMinutes(minutes), formatWon(hourlyWage), percent !== 100 && `${percent}%`]
		.filter(Boolean)
		.join(" × ");
}

export const payRows = ({ lines, allowances }) => [
	...lines.map(({ item, amount, parts }) => ({
		label: t(`papers.item.${item}`),
		value: formatSigned(amount),
		hint: item === "agreedPay" ? t("papers.payslip.agreedPay") : parts.map(workingOf).join(" + "),
	})),
	...allowances.map(({ name, amount, taxFree }) => ({
		label: name,
		value: formatWon(amount),
		hint: taxFree ? t("papers.payslip.taxFree") : undefined,
	})),
];

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** These are charged on a whole month's pay, which can be more than the payslip's own. */
const ON_MONTHLY_PAY = ["pension", "health"];

function describePremium(item, working, isEstimate) {
	const { isBilled, isLeast, base, percent, months, subsidy } = working;
	if (isBilled) return t("papers.payslip.billed");
	const pay = formatWon(base);
	const basis = ON_MONTHLY_PAY.includes(item) ? t("papers.payslip.monthlyPay", { pay }) : pay;
	const monthly = isLeast ? t("papers.payslip.leastPremium") : `${basis} × ${percent}%`;
	const premium = joined([monthly, months > 1 && t("papers.payslip.months", { months })], " × ");
	const help = subsidy > 0 && t("papers.payslip.subsidy", { amount: formatWon(subsidy) });
	const caution = isEstimate && t("papers.payslip.estimated");
	return joined([joined([premium, help], " − "), caution], " · ");
}

const describeTaxMonth = ({ month, pay, before }) =>
	t(before.incomeTax > 0 ? "papers.payslip.tax.restOfMonth" : "papers.payslip.tax.month", {
		month,
		pay: formatWon(pay + before.pay),
		withheld: formatWon(before.incomeTax),
	});

export function deductionRows(figures, household) {
	const { deductions, taxKind, taxMonths, premiumWorking, estimated } = figures;
	const isOwnMonth = taxMonths.length === 1 && taxMonths[0].before.pay === 0;
	const months = isOwnMonth ? [] : taxMonths.map(describeTaxMonth);
	const hints = {
		incomeTax: joined([t(`papers.payslip.tax.${taxKind}`, household), ...months], " · "),
		localTax: t("papers.payslip.tax.local"),
	};
	return Object.entries(deductions)
		.filter(([, amount]) => amount > 0)
		.sort(([a], [b]) => DEDUCTIONS.indexOf(a) - DEDUCTIONS.indexOf(b))
		.map(([item, amount]) => ({
			label: t(`papers.item.${item}`),
			value: formatWon(amount),
			hint:
				hints[item] ?? describePremium(item, premiumWorking[item], estimated.worker.includes(item)),
		}));
}

export function hourRows({ days }) {
	const worked = days.filter(({ minutes }) => minutes > 0).length;
	const absent = days.filter(({ isAbsent }) => isAbsent).map(({ date }) => formatDate(date));
	return filled([
		{ label: t("papers.payslip.daysWorked"), value: t("papers.payslip.days", { total: worked }) },
		...["minutes", "overtimeMinutes", "nightMinutes", "holidayMinutes"].map((field) => ({
			label: t(`papers.payslip.${field}`),
			value: sumOf(days, field) > 0 && formatMinutes(sumOf(days, field)),
		})),
		{ label: t("papers.payslip.absent"), value: absent.join(", ") },
	]);
}
