// These are worked examples that others have published, and each must match to the won. A source is
// a GitHub repository, unless it is a web address or a court judgment.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
	changeRates,
	check,
	dayLabourTax,
	estimateCost,
	insurancePremiums,
	planSchema,
	shiftPay,
	weeklyHolidayPay,
} from "../index.js";
import { sum } from "./arithmetic.js";
import { weeklyHolidayMinutes } from "./weeklyHoliday.js";

const nalsem = (where) => `revenue/nalsem, test/alba-pay-engine.test.mjs @57cc09e, ${where}`;

/** A test for each `[source, input, published]`. Only the published figures are compared. */
function examples(topic, calculate, rows) {
	describe(topic, () => {
		for (const [source, input, published] of rows) {
			test(`${JSON.stringify(input)} (${source})`, () => {
				const answer = calculate(input);
				for (const [figure, value] of Object.entries(published))
					assert.equal(answer[figure], value, figure);
			});
		}
	});
}

test("23.78 hours on fewer than 5 days earn 4.75 hours, to two decimals (대법원 2022다291153)", () => {
	assert.equal(Math.floor((weeklyHolidayMinutes(23.78 * 60, 4) / 60) * 100) / 100, 4.75);
});

examples(
	"weekly holiday pay, for [hours, days, wage, full attendance]",
	([weeklyHours, daysPerWeek, hourlyWage, fullAttendance]) => ({
		pay: weeklyHolidayPay({ weeklyHours, daysPerWeek, hourlyWage, fullAttendance }),
	}),
	[
		[
			"a ministry example, via dlgodrk/dlgodrk.github.io, docs/research/labor-2026.md",
			[15, 5, 10_000],
			{ pay: 30_000 },
		],
		["https://7.199.kr/view/56191", [20, 5, 10_320], { pay: 41_280 }],
		[nalsem("T3"), [18, 3, 10_000], { pay: 36_000 }],
		[nalsem("T2"), [36, 6, 10_000], { pay: 60_000 }],
		[nalsem("T6"), [14, 5, 10_700], { pay: 0 }],
		[nalsem("T7"), [20, 5, 10_700, false], { pay: 0 }],
		[
			"seungmincho/calculator, scripts/check-work-hours.ts @96d0528",
			[40, 5, 10_000],
			{ pay: 80_000 },
		],
	],
);

test("a 40-hour week at 10,700 is 2,236,300 a month (고용노동부고시 제2026-60호, via AndrewDongminYoo/mise-en-place)", () => {
	const plan = check(planSchema, {
		period: "long",
		startDate: "2027-01-04",
		weekdays: [1, 2, 3, 4, 5],
		startTime: "09:00",
		endTime: "18:00",
		hourlyWage: 10_700,
	});
	assert.equal(estimateCost(plan).spans.month.pay, 2_236_300);
});

const LATE = {
	startTime: "18:00",
	endTime: "03:00",
	breakStart: "23:00",
	breakMinutes: 60,
	hourlyWage: 10_700,
};
const LONG = { startTime: "09:00", endTime: "20:00", breakStart: null, breakMinutes: 60 };

examples("a shift's pay", (shift) => shiftPay({ fiveOrMoreStaff: true, ...shift }), [
	[nalsem("T12"), LATE, { base: 85_600, night: 21_400, total: 107_000 }],
	[nalsem("T12"), { ...LATE, fiveOrMoreStaff: false }, { total: 85_600 }],
	[nalsem("T8"), { ...LONG, hourlyWage: 10_030 }, { total: 110_330 }],
	[nalsem("T11"), { ...LONG, hourlyWage: 10_700, holiday: true }, { total: 171_200 }],
]);

const GUIDE = "0gam24/calculatorhost, overtime-night-holiday-allowance-2026 @29470a4";

examples(
	"the two hours from 22:00 at 12,000, as what they add to a shift",
	({ startTime }) => {
		const until = (endTime) =>
			shiftPay({ startTime, endTime, breakMinutes: 0, hourlyWage: 12_000, fiveOrMoreStaff: true });
		return { total: until("00:00").total - until("22:00").total };
	},
	[
		[GUIDE, { startTime: "20:00" }, { total: 36_000 }],
		[GUIDE, { startTime: "14:00" }, { total: 48_000 }],
	],
);

const SIMULATOR =
	"4insure.or.kr's simulator, via dlgodrk/dlgodrk.github.io, docs/research/insurance-2026.md @11ac068";

const unchangedIn2027 = (value) => [{ from: "2027-01-01", value, confirmed: true, source: "test" }];
const OLD_EMPLOYMENT_RATES = changeRates({
	workerEmploymentPercent: unchangedIn2027(0.9),
	ownerEmploymentPercent: unchangedIn2027(1.15),
});

const premiumsUnder =
	(rates) =>
	([month, monthlyPay]) => {
		const { worker, owner } = insurancePremiums({ monthlyPay, date: `${month}-15` }, rates);
		return {
			...worker,
			workerTotal: sum(Object.values(worker)),
			ownerEmployment: owner.employment,
			ownerCostWithoutAccident: monthlyPay + sum(Object.values(owner)) - owner.accident,
		};
	};

examples("premiums under the built-in table, for [month, pay]", premiumsUnder(undefined), [
	[
		SIMULATOR,
		["2026-10", 3_000_000],
		{
			pension: 142_500,
			health: 107_850,
			longTermCare: 14_170,
			employment: 27_000,
			workerTotal: 291_520,
			ownerEmployment: 34_500,
		},
	],
	[
		SIMULATOR,
		["2026-10", 2_156_880],
		{
			pension: 102_410,
			health: 77_530,
			longTermCare: 10_180,
			employment: 19_410,
			workerTotal: 209_530,
		},
	],
	[
		SIMULATOR,
		["2026-10", 350_000],
		{ pension: 19_470, health: 12_580, longTermCare: 1650, employment: 3150 },
	],
	[
		SIMULATOR,
		["2026-10", 7_000_000],
		{
			pension: 313_020,
			health: 251_650,
			longTermCare: 33_060,
			employment: 63_000,
			workerTotal: 660_730,
		},
	],
	[nalsem("T14"), ["2027-01", 2_236_300], { employment: 22_360, ownerEmployment: 27_950 }],
]);

examples("premiums if employment insurance stays at 0.9%", premiumsUnder(OLD_EMPLOYMENT_RATES), [
	[
		nalsem("T14 and T15"),
		["2027-01", 2_236_300],
		{
			pension: 111_800,
			health: 80_390,
			longTermCare: 11_170,
			employment: 20_120,
			ownerEmployment: 25_710,
			ownerCostWithoutAccident: 2_465_370,
		},
	],
	[
		"revenue/nalsem, test/insurance.test.mjs @2866c76",
		["2027-01", 3_000_000],
		{
			pension: 150_000,
			health: 107_850,
			longTermCare: 14_990,
			employment: 27_000,
			workerTotal: 299_840,
			ownerEmployment: 34_500,
			ownerCostWithoutAccident: 3_307_340,
		},
	],
	[nalsem("long-term care rounding"), ["2027-01", 556_400], { health: 20_000, longTermCare: 2780 }],
]);

const BLOG = "dailyjini.tistory.com, 2023-07-06";

examples("a day labourer's tax", dayLabourTax, [
	[
		"https://a-ha.io/questions/4e6b67cb16c7cc888209355e70d81a1a, with its 135 cut to 10 won",
		{ dailyPay: 200_000, days: 1 },
		{ incomeTax: 1350, localTax: 130 },
	],
	[BLOG, { dailyPay: 200_000, days: 7 }, { incomeTax: 9450 }],
	[BLOG, { dailyPay: 187_000, days: 1 }, { incomeTax: 0 }],
	[nalsem("T17"), { dailyPay: 187_000, days: 5 }, { incomeTax: 4990 }],
]);
