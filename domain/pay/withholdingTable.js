// This file reproduces the withholding table (근로소득 간이세액표; 소득세법 시행령 별표 2, edition
// of 2026-03-01) by the formula behind its figures: a year's tax on the middle of each band of pay,
// divided by 12.
import { cutTo, levy } from "./arithmetic.js";

/** The table's bands of pay end at this monthly amount. */
const TOP = 10_000_000;
const LARGEST_FAMILY = 11;

/** A scale's rows are `[from, amount at that point, percent of the excess]`. */
function byScale(scale, amount) {
	const [from, fixed, percent] = scale.findLast(([start]) => amount > start) ?? scale[0];
	return fixed + ((amount - from) * percent) / 100;
}

const EARNED_INCOME_DEDUCTION = [
	[0, 0, 70],
	[5_000_000, 3_500_000, 40],
	[15_000_000, 7_500_000, 15],
	[45_000_000, 12_000_000, 5],
	[100_000_000, 14_750_000, 2],
];

const TAX = [
	[0, 0, 6],
	[14_000_000, 840_000, 15],
	[50_000_000, 6_240_000, 24],
	[88_000_000, 15_360_000, 35],
];

// The table keeps the credit and the pension ceiling of the years in which it was first drawn up.
const CREDIT = [
	[0, 0, 55],
	[500_000, 275_000, 30],
];
const CREDIT_LIMIT = [
	[0, 660_000, 0],
	[55_000_000, 660_000, -50],
	[55_060_000, 630_000, 0],
	[70_000_000, 630_000, -50],
	[70_260_000, 500_000, 0],
];
const PENSION = { percent: 4.5, ceiling: 4_490_000 };

/**
 * The rows are for families of 1, 2, and 3 or more. Each has a fixed sum, and a percentage for each
 * of four ranges of pay.
 */
const SPECIAL_DEDUCTION = [
	[3_100_000, [4, 4, 1.5, 0.5]],
	[3_600_000, [4, 4, 2, 1]],
	[5_000_000, [7, 7, 5, 3]],
];

/**
 * This scale gives the extra tax on pay above TOP. Up to 30 million won, only 98% of the excess
 * counts.
 */
const ABOVE_TOP = [
	[TOP, 25_000, 0.98 * 35],
	[14_000_000, 1_397_000, 0.98 * 38],
	[28_000_000, 6_610_600, 0.98 * 40],
	[30_000_000, 7_394_600, 40],
	[45_000_000, 13_394_600, 42],
	[87_000_000, 31_034_600, 45],
];

function specialDeduction(yearly, family) {
	const [fixed, percents] = SPECIAL_DEDUCTION[Math.min(family, 3) - 1];
	const range = [30_000_000, 45_000_000, 70_000_000].filter((top) => yearly > top).length;
	const taper = range === 1 ? (yearly - 30_000_000) * 5 : 0;
	const largeFamily = family >= 3 ? Math.max(0, yearly - 40_000_000) * 4 : 0;
	return fixed + (yearly * percents[range] - taper + largeFamily) / 100;
}

/** Floating point can leave a multiple of ten very slightly short, so a little is added first. */
const cutToTen = (amount) => cutTo(10, amount + 1e-6);

function taxAt(monthly, family) {
	const yearly = monthly * 12;
	const pension = levy(Math.min(cutTo(1000, monthly), PENSION.ceiling), PENSION.percent) * 12;
	const deductions =
		byScale(EARNED_INCOME_DEDUCTION, yearly) +
		1_500_000 * family +
		pension +
		specialDeduction(yearly, family);
	const tax = byScale(TAX, Math.max(0, yearly - deductions));
	const due = cutToTen((tax - Math.min(byScale(CREDIT, tax), byScale(CREDIT_LIMIT, yearly))) / 12);
	return due < 1000 ? 0 : due;
}

function middleOfBand(pay) {
	const width = [5000, 10_000, 20_000][[1_500_000, 3_000_000].filter((from) => pay >= from).length];
	return cutTo(width, pay) + width / 2;
}

/** Gives the table's tax for a month's taxable pay. `family` includes the worker. */
export function tableTax(pay, family) {
	if (family > LARGEST_FAMILY) {
		const [ten, eleven] = [10, 11].map((size) => tableTax(pay, size));
		return Math.max(0, eleven - (ten - eleven) * (family - LARGEST_FAMILY));
	}
	if (pay < TOP) return taxAt(middleOfBand(pay), family);
	return taxAt(TOP, family) + (pay > TOP ? cutToTen(byScale(ABOVE_TOP, pay)) : 0);
}

/** Gives the amount that children aged 8 to 20 take off the table's tax. */
export const childCredit = (children) =>
	children < 2 ? 20_830 * children : 45_830 + 33_330 * (children - 2);
