import assert from "node:assert/strict";
import { test } from "node:test";
import { durunuriSaving, monthlyIncomeTax, payslipFigures, thresholdsNear } from "../../index.js";
import { levy } from "../arithmetic.js";
import { asAgreed, except } from "../../../tests/support/workFixtures.js";

/** 22 shifts and 4 weekly holidays of 8 hours make 2,496,000 won. */
const APRIL = asAgreed({ hours: 8, from: "2027-04-01", to: "2027-04-30" });

test("a month takes the four insurances and the table's tax", () => {
	const slip = payslipFigures(APRIL);
	assert.deepEqual(slip.deductions, {
		pension: 124_800,
		health: 89_730,
		longTermCare: 12_470,
		employment: 24_960,
		incomeTax: 35_270,
		localTax: 3520,
	});
	assert.deepEqual([slip.gross, slip.net, slip.taxKind], [2_496_000, 2_205_250, "table"]);
	assert.deepEqual(slip.estimated, { worker: [], owner: ["accident"] });
});

test("one night takes only employment insurance and the day labourer's tax", () => {
	const day = "2027-01-05";
	const night = {
		from: day,
		to: day,
		hours: 8,
		hourlyWage: 25_000,
		contract: { firstDay: day, lastDay: day },
	};
	const { gross, net, exempt, taxKind } = payslipFigures(asAgreed(night));
	assert.deepEqual([gross, net], [200_000, 200_000 - 2000 - 1350 - 130]);
	assert.deepEqual([taxKind, exempt.pension], ["dayLabour", "underAMonth"]);
	const rider = payslipFigures(asAgreed({ ...night, isRider: true })).deductions;
	assert.deepEqual([rider.incomeTax, rider.localTax], [4000, 400]);
});

test("a month paid in two halves is billed for pension and health once", () => {
	const pensions = [{ to: "2027-04-15" }, { from: "2027-04-16" }].map(
		(half) => payslipFigures({ ...APRIL, ...half }).deductions.pension,
	);
	// The usual month is 209 hours.
	assert.deepEqual(pensions, [125_400, 0]);
});

test("two months on one payslip are taxed as two, and a pay month across two as one", () => {
	const taxOf = (from, to) => payslipFigures(asAgreed({ hours: 8, from, to })).deductions.incomeTax;
	const both = asAgreed({ hours: 8, from: "2027-03-01", to: "2027-04-30" });
	const [whole, march, april] = [{}, { to: "2027-03-31" }, { from: "2027-04-01" }].map(
		(part) => payslipFigures({ ...both, ...part }).deductions.incomeTax,
	);
	assert.equal(whole, march + april);
	const { gross } = payslipFigures(asAgreed({ hours: 8, from: "2027-03-25", to: "2027-04-24" }));
	assert.equal(taxOf("2027-03-25", "2027-04-24"), monthlyIncomeTax({ pay: gross }).incomeTax);
});

test("each premium comes with the base and the rate that give it", () => {
	const { premiumWorking, deductions } = payslipFigures(APRIL, { hasDurunuri: true });
	for (const item of ["pension", "health", "longTermCare", "employment"]) {
		const { base, percent, subsidy } = premiumWorking[item];
		assert.equal(levy(base, percent) - subsidy, deductions[item], item);
	}
	const billed = payslipFigures(APRIL, { billed: { worker: { health: 70_000 } } });
	assert.deepEqual(billed.premiumWorking.health, { isBilled: true });
});

test("allowances add to the pay, and billed or reported figures replace those worked out", () => {
	const allowances = [
		{ name: "식대", amount: 100_000, taxFree: true },
		{ name: "상여", amount: 4000 },
	];
	const slip = payslipFigures(APRIL, {
		allowances,
		reportedPay: 2_000_000,
		billed: { worker: { health: 70_000 } },
	});
	const { pension, health, employment, incomeTax } = slip.deductions;
	assert.deepEqual(
		[slip.gross, pension, health, employment, incomeTax],
		[2_600_000, 100_000, 70_000, 25_000, 35_600],
	);
});

test("Durunuri pays its share up to its caps, and nothing from 2,700,000 won", () => {
	const saving = (monthlyPay) => durunuriSaving({ monthlyPay, date: "2027-04-30" });
	assert.deepEqual(saving(1_000_000), {
		worker: { pension: 40_000, employment: 6000 },
		owner: { pension: 40_000, employment: 7500 },
		total: 93_500,
	});
	assert.deepEqual(
		[saving(2_699_999).total, saving(2_700_000).total],
		[2 * 87_400 + 13_800 + 17_250, 0],
	);
	const [plain, helped] = [payslipFigures(APRIL), payslipFigures(APRIL, { hasDurunuri: true })];
	assert.deepEqual(
		[helped.net - plain.net, plain.ownerCost - helped.ownerCost],
		[87_400 + 13_800, 87_400 + 17_250],
	);
});

test("extra hours and the end of the first year bring their thresholds into view", () => {
	const kindsOf = (work) => thresholdsNear(work).map(({ kind }) => kind);
	const twelveHours = asAgreed({ weekdays: [1, 2, 3], from: "2027-02-01", to: "2027-02-28" });
	assert.deepEqual(kindsOf(twelveHours), []);
	assert.deepEqual(thresholdsNear(except(twelveHours, { "2027-02-20": [8] })), [
		{ kind: "weeklyHours", value: 14 * 60, limit: 15 * 60 },
		{ kind: "monthlyHours", value: 56 * 60, limit: 60 * 60 },
	]);
	const since = (firstDay) => kindsOf({ ...APRIL, contract: { ...APRIL.contract, firstDay } });
	assert.deepEqual(["2026-07-01", "2026-05-20", "2026-04-01"].map(since), [[], ["firstYear"], []]);
});
