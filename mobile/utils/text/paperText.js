// Contracts and payslips in words, the same on the screen and on paper. A row is `{ label, value, hint? }`.
import { formatKorean, sumOf, WORKER_PREMIUMS } from "@local-part-time-job/domain";
import i18n from "../../src/locales/i18n";
import { formatDate, formatWon } from "./format";

/** The database keeps an object's fields in an order of its own. */
const DEDUCTIONS = [...WORKER_PREMIUMS, "incomeTax", "localTax"];

const t = (key, words) => i18n.t(`papers.${key}`, words);

const stamp = (instant) => formatKorean(instant, "YYYY-MM-DD HH:mm");

const filled = (rows) => rows.filter((row) => row && row.value);

export const nameOf = (workerName) => workerName || i18n.t("hires.deletedUser");

/** Pay is by the minute, so the minutes are never rounded into hours. */
export function formatMinutes(total) {
	const [hours, minutes] = [Math.floor(total / 60), Math.round((total % 60) * 100) / 100];
	const parts = [
		hours > 0 && t("hours", { hours }),
		(minutes > 0 || hours === 0) && t("minutes", { minutes }),
	];
	return parts.filter(Boolean).join(" ");
}

export const formatPeriod = ({ from, to }, format = formatDate) =>
	from === to ? format(from) : i18n.t("common.range", { start: format(from), end: format(to) });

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
			label: t("contract.employer"),
			value: ownerName,
			hint: t("contract.signedAt", { when: stamp(createdAt) }),
		},
		{
			label: t("contract.worker"),
			value: signature?.name ?? t("stage.offered"),
			hint: signedAt && t("contract.signedAt", { when: stamp(signedAt) }),
		},
		{ label: t("contract.address"), value: signature?.address },
		{ label: t("contract.phone"), value: signature?.phone },
		{ label: t("contract.openedAt"), value: openedAt && stamp(openedAt) },
	]);

export const headingRows = (payslip) =>
	filled([
		{ label: t("payslip.name"), value: nameOf(payslip.workerName) },
		{ label: t("payslip.staffNumber"), value: payslip.staffNumber },
		{ label: t("payslip.period"), value: formatPeriod(payslip, String) },
		{ label: t("payslip.payDate"), value: payslip.payDate },
		{ label: t("payslip.issuedAt"), value: stamp(payslip.createdAt) },
		{
			label: t("payslip.replacedNet"),
			value: payslip.replacedNet && formatWon(payslip.replacedNet),
		},
		{ label: t("payslip.disputedDays"), value: payslip.disputedDays.join(", ") },
	]);

function workingOf({ minutes, hourlyWage, percent, count, fee }) {
	if (count) return t("payslip.deliveries", { total: count, fee: formatWon(fee) });
	return [formatMinutes(minutes), formatWon(hourlyWage), percent !== 100 && `${percent}%`]
		.filter(Boolean)
		.join(" × ");
}

export const payRows = ({ lines, allowances }) => [
	...lines.map(({ item, amount, parts }) => ({
		label: t(`item.${item}`),
		value: formatSigned(amount),
		hint: item === "agreedPay" ? t("payslip.agreedPay") : parts.map(workingOf).join(" + "),
	})),
	...allowances.map(({ name, amount, taxFree }) => ({
		label: name,
		value: formatWon(amount),
		hint: taxFree ? t("payslip.taxFree") : undefined,
	})),
];

export function deductionRows({ deductions, taxKind, estimated }, household) {
	const hints = {
		incomeTax: t(`payslip.tax.${taxKind}`, household),
		localTax: t("payslip.tax.local"),
	};
	return Object.entries(deductions)
		.filter(([, amount]) => amount > 0)
		.sort(([a], [b]) => DEDUCTIONS.indexOf(a) - DEDUCTIONS.indexOf(b))
		.map(([item, amount]) => ({
			label: t(`item.${item}`),
			value: formatWon(amount),
			hint: estimated.worker.includes(item) ? t("payslip.estimated") : hints[item],
		}));
}

export function hourRows({ days }) {
	const worked = days.filter(({ minutes }) => minutes > 0).length;
	const absent = days.filter(({ isAbsent }) => isAbsent).map(({ date }) => formatDate(date));
	return filled([
		{ label: t("payslip.daysWorked"), value: t("payslip.days", { total: worked }) },
		...["minutes", "overtimeMinutes", "nightMinutes", "holidayMinutes"].map((field) => ({
			label: t(`payslip.${field}`),
			value: sumOf(days, field) > 0 && formatMinutes(sumOf(days, field)),
		})),
		{ label: t("payslip.absent"), value: absent.join(", ") },
	]);
}
