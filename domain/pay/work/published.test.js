// Worked examples from the published tests of other calculators. The figures are theirs.
import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { describe, test } from "node:test";
import { changeRates, monthlyIncomeTax, payForWork, payslipFigures } from "../../index.js";
import { asAgreed, except } from "../../../tests/support/workFixtures.js";

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
const [FRIDAY, SUNDAY] = ["2027-01-08", "2027-01-10"];

/** Those sources leave accident insurance out of the owner's cost. */
const costWithoutAccident = (slip) => slip.ownerCost - slip.ownerPremiums.accident;

describe("github.com/revenue/nalsem, test/alba-pay.test.mjs at eaa9fce5", () => {
	const evenings = { hourlyWage: 10_700, hours: 6, startTime: "18:00" };

	test("payslip-1: 126 hours, 42 of them at night, and 30 of weekly holiday", () => {
		// The source treats 1 January as an ordinary day, which a shop of five may not. So it is worked out
		// under a calendar with no holidays.
		const year = { from: "2027-01-01", value: [], confirmed: true, source: "test" };
		const slip = payslipFigures(
			asAgreed({ ...evenings, ...JANUARY }),
			{},
			changeRates({ publicHolidays: [year] }),
		);
		const { pension, health, longTermCare, employment } = slip.deductions;
		assert.deepEqual(
			slip.lines.map(({ item, amount }) => [item, amount]),
			[
				["base", 1_348_200],
				["weeklyHoliday", 321_000],
				["night", 224_700],
			],
		);
		assert.deepEqual([pension, health, longTermCare, employment], [94_650, 68_080, 9460, 18_930]);
		const insurance = pension + health + longTermCare + employment;
		assert.deepEqual(
			[slip.gross, insurance, slip.gross - insurance],
			[1_893_900, 191_120, 1_702_780],
		);
		assert.deepEqual(
			[slip.ownerPremiums.employment, costWithoutAccident(slip)],
			[23_670, 2_089_760],
		);
	});

	test("month-1: the week from 28 December is paid in January", () => {
		const slip = payslipFigures(asAgreed({ ...evenings, ...JANUARY, fiveOrMoreStaff: false }));
		assert.deepEqual([slip.gross, costWithoutAccident(slip)], [1_669_200, 1_841_850]);
	});

	test("month-3: 13.5 hours a week earn no holiday, but 800,000 won brings employment insurance", () => {
		const contract = { firstDay: "2027-01-01", lastDay: "2027-02-28" };
		const work = { hourlyWage: 15_000, hours: 4.5, weekdays: [1, 2, 3], contract, ...JANUARY };
		const { gross, deductions, ownerPremiums } = payslipFigures(asAgreed(work));
		assert.deepEqual(
			[gross, deductions.employment, ownerPremiums.employment],
			[810_000, 8100, 10_120],
		);
	});
});

describe("github.com/revenue/nalsem, test/alba-pay-engine.test.mjs at eaa9fce5", () => {
	const week = (fields) => asAgreed({ hourlyWage: 10_700, ...fields });

	test("leaving-2 and leaving-3 (T20): the job must last through the holiday", () => {
		const until = (lastDay) => payForWork(week({ contract: { lastDay } })).weeklyHoliday;
		assert.deepEqual([until(FRIDAY), until(SUNDAY)], [0, 42_800]);
	});

	test("attendance-2 (T7): an absence loses the weekly holiday", () => {
		const absent = except(week({ fiveOrMoreStaff: false }), { [FRIDAY]: null });
		assert.equal(payForWork(absent).weeklyHoliday, 0);
	});

	test("holiday_work-1 (T10): Sunday's hours are not also past the contract", () => {
		const { base, holiday, overtime } = payForWork(except(week(), { [SUNDAY]: [2, "10:00"] }));
		assert.deepEqual([base, holiday, overtime], [235_400, 10_700, 0]);
	});
});

describe("github.com/JinHo-von-Choi/SooTool, tests/modules/payroll at 79a4593", () => {
	function payForHolidays(from, to, shifts) {
		const work = except(asAgreed({ hourlyWage: 10_000, hours: 8, from, to }), shifts);
		const { base, holiday, night, overtime } = payForWork(work);
		return base + holiday + night + overtime;
	}

	test("holiday_work-2: the last two of ten hours, at night, earn 250%", () =>
		assert.equal(payForHolidays(SUNDAY, SUNDAY, { [SUNDAY]: [10, "14:00"] }), 170_000));

	test("holiday_work-3: the 8-hour step applies to each day", () =>
		assert.equal(payForHolidays("2027-02-08", "2027-02-09", {}), 240_000));

	test("rounding-1: 35,091.4 is rounded up", () =>
		assert.equal(payForWork(asAgreed({ hourlyWage: 10_321, hours: 3.4 })).weeklyHoliday, 35_092));
});

describe("github.com/riemann-stack/toolify, tests/golden/hourlyPay.test.mts at 388b0867", () => {
	// This source's figures for overtime and holiday pay include the base pay for those hours.
	const WAGE = 10_320;
	const week = (fields, changes = {}) =>
		payForWork(except(asAgreed({ hourlyWage: WAGE, ...fields }), changes));

	test("past_contract-2: two hours past a part-timer's contract", () => {
		const extra = (fiveOrMoreStaff) =>
			2 * WAGE + week({ fiveOrMoreStaff }, { [FRIDAY]: [6] }).overtime;
		assert.deepEqual([extra(true), extra(false)], [30_960, 20_640]);
	});

	test("week-1: only 8 hours of a 10-hour day are contracted", () => {
		const { weeklyHoliday, overtime, gross } = week({ hours: 10, weekdays: [1, 2, 3, 4] });
		assert.deepEqual([weeklyHoliday, 8 * WAGE + overtime, gross], [66_048, 123_840, 520_128]);
	});

	test("week-2: 48 hours in a small shop", () => {
		const sixDays = { hours: 8, weekdays: [1, 2, 3, 4, 5, 6], fiveOrMoreStaff: false };
		assert.equal(week(sixDays).gross, 577_920);
	});

	test("week-3 and week-4: all three premiums, and none in a small shop", () => {
		function figures(fiveOrMoreStaff) {
			const pay = week({ hours: 8, fiveOrMoreStaff }, { [FRIDAY]: [10, "15:00"], [SUNDAY]: [10] });
			return [2 * WAGE + pay.overtime, pay.night, 10 * WAGE + pay.holiday, pay.gross];
		}
		assert.deepEqual(figures(true), [30_960, 15_480, 165_120, 706_920]);
		assert.deepEqual(figures(false), [20_640, 0, 103_200, 619_200]);
	});
});

describe("github.com/DrunkenZealnut/laborconsult, test_monthly_base_unification.py at 1150ed0", () => {
	test("shutdown-1: ten cancelled days earn 70%", () => {
		const work = asAgreed({ hours: 8, to: "2027-01-17" });
		const until = (to) =>
			payForWork({ ...work, to, shifts: [], cancelledShifts: work.shifts }).shutdown;
		assert.deepEqual([until("2027-01-04"), until("2027-01-17")], [67_200, 672_000]);
	});
});

describe("github.com/seungmincho/calculator, scripts/check-pay-slip.ts at ace2989a", () => {
	test("month-4: 130 hours and 26 of weekly holiday", () => {
		const fourWeeks = { hourlyWage: 10_320, hours: 6.5, from: "2026-04-06", to: "2026-05-03" };
		const work = asAgreed({ ...fourWeeks, fiveOrMoreStaff: false, weekdays: [6, 1, 2, 3, 4] });
		assert.equal(payForWork(work).gross, 1_609_920);
	});

	test("income_tax-1: a family of four with two children, also at 120%", () => {
		const household = { pay: 3_500_000, family: 4, children: 2 };
		assert.deepEqual(monthlyIncomeTax(household), { incomeTax: 3510, localTax: 350 });
		assert.equal(monthlyIncomeTax({ ...household, percent: 120 }).incomeTax, 4210);
	});
});

describe("소득세법 시행령 별표 2, edition of 2026-03-01", () => {
	const taxOn = (pay, family) => monthlyIncomeTax({ pay, family }).incomeTax;

	test("all 646 bands, for families of 1 to 11, have the decree's figures", () => {
		const rows = [];
		for (let from = 770_000, below; from < 10_000_000; from = below) {
			below = from + (from < 1_500_000 ? 5000 : from < 3_000_000 ? 10_000 : 20_000);
			const taxes = Array.from({ length: 11 }, (_, index) => taxOn(from, index + 1));
			assert.equal(taxOn(below - 1, 1), taxes[0]);
			rows.push([from, below, ...taxes].join());
		}
		// The hash is that of the decree's own table, written out as the same lines.
		assert.equal(
			createHash("sha256").update(rows.join("\n")).digest("hex"),
			"d9dcdbd45f567b4eea232cc46e14fdcf0ff886b601b04b24637a00bc81b5e251",
		);
	});

	test("the first taxed band, the top, and what lies beyond the table", () => {
		const pays = [0, 1_059_999, 1_060_000, 2_236_300, 10_000_000, 12_000_000, 100_000_000];
		assert.deepEqual(
			pays.map((pay) => taxOn(pay)),
			[0, 0, 1040, 26_910, 1_507_400, 2_218_400, 38_392_000],
		);
		assert.equal(taxOn(9_980_000, 13), 958_650 - 2 * 30_000);
		assert.equal(monthlyIncomeTax({ pay: 2_000_000, family: 4, children: 3 }).incomeTax, 0);
	});
});
