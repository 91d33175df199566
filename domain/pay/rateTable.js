const confirmed = (from, value, source) => ({ from, value, confirmed: true, source });
const unconfirmed = (from, value, source) => ({ from, value, confirmed: false, source });

/** Repeats the last value from the date on which a new one is due but not yet known. */
const carriedFrom = (from, entries) => [
	...entries,
	unconfirmed(from, entries.at(-1).value, "직전 값 적용"),
];

const holidaysOf = (year, dates) =>
	confirmed(
		`${year}-01-01`,
		dates.split(/\s+/),
		"관보 (@hyunbinseo/holidays-kr 5.2027.1에서 확인)",
	);

/**
 * Each rate is a list of entries in date order. An entry applies from its date until the next one.
 */
export const RATES = {
	minimumHourlyWage: carriedFrom("2028-01-01", [
		confirmed("2025-01-01", 10_030, "고용노동부 2025년 최저임금 고시"),
		confirmed("2026-01-01", 10_320, "고용노동부 2026년 최저임금 고시"),
		confirmed("2027-01-01", 10_700, "고용노동부고시 제2026-60호"),
	]),

	/** Unlike those of the other rates, each of these entries applies to its own year only. */
	publicHolidays: [
		holidaysOf(
			2026,
			`01-01 02-16 02-17 02-18 03-01 03-02 05-01 05-05 05-24 05-25 06-03 06-06
			07-17 08-15 08-17 09-24 09-25 09-26 10-03 10-05 10-09 12-25`,
		),
		holidaysOf(
			2027,
			`01-01 02-06 02-07 02-08 02-09 03-01 05-01 05-03 05-05 05-13 06-06 07-17
			07-19 08-15 08-16 09-14 09-15 09-16 10-03 10-04 10-09 10-11 12-25 12-27`,
		),
	],

	pensionPercent: [4.75, 5, 5.25, 5.5, 5.75, 6, 6.25, 6.5].map((percent, years) =>
		confirmed(`${2026 + years}-01-01`, percent, "국민연금법 제88조, 부칙 제4조"),
	),
	pensionFloor: carriedFrom("2027-07-01", [
		confirmed("2025-07-01", 400_000, "국민연금 기준소득월액 고시"),
		confirmed("2026-07-01", 410_000, "국민연금 기준소득월액 고시"),
	]),
	pensionCeiling: carriedFrom("2027-07-01", [
		confirmed("2025-07-01", 6_370_000, "국민연금 기준소득월액 고시"),
		confirmed("2026-07-01", 6_590_000, "국민연금 기준소득월액 고시"),
	]),
	pensionPayThreshold: [confirmed("2026-01-01", 2_200_000, "국민연금법 시행령 제2조")],

	healthPercent: carriedFrom("2028-01-01", [
		confirmed("2026-01-01", 3.595, "국민건강보험법 시행령 제44조"),
		confirmed("2027-01-01", 3.595, "2027년 건강보험료율 동결"),
	]),
	healthLeastPremium: carriedFrom("2027-01-01", [
		confirmed("2026-01-01", 10_080, "월별 건강보험료액 하한 고시"),
	]),
	/** This is a percentage of the health premium, not of pay. */
	longTermCarePercent: carriedFrom("2028-01-01", [
		confirmed("2026-01-01", 13.1405, "노인장기요양보험법 제9조 (0.9448 ÷ 7.19)"),
		confirmed("2026-11-01", 13.14, "노인장기요양보험법 시행령 제4조"),
		confirmed("2027-01-01", 13.9, "2027년 장기요양보험료율 결정 (2026-10-30)"),
	]),

	workerEmploymentPercent: [
		confirmed("2026-01-01", 0.9, "고용산재보험료징수법 시행령 제12조"),
		confirmed("2027-01-01", 1, "고용산재보험료징수법 시행령 제12조"),
	],
	ownerEmploymentPercent: [
		confirmed("2026-01-01", 1.15, "고용산재보험료징수법 시행령 제12조"),
		confirmed("2027-01-01", 1.25, "고용산재보험료징수법 시행령 제12조"),
	],
	/** A value of 0 means that the older test applies, which goes by hours and not by pay. */
	employmentPayThreshold: [
		confirmed("2026-01-01", 0, "고용보험법 시행령 제3조"),
		confirmed("2027-01-01", 800_000, "고용보험법 시행령 제3조"),
	],
	accidentPercent: carriedFrom("2027-01-01", [
		confirmed("2026-01-01", 0.86, "고용노동부고시 제2025-91호"),
	]),

	dayLabourDeduction: [confirmed("2026-01-01", 150_000, "소득세법 제47조")],
	/** This is the 6% rate less the 55% tax credit. */
	dayLabourTaxPercent: [confirmed("2026-01-01", 2.7, "소득세법 제59조, 제129조")],

	riderEmploymentPercent: carriedFrom("2027-01-01", [
		confirmed("2026-01-01", 0.8, "고용산재보험료징수법 시행령 (노무제공자)"),
	]),
	riderPayThreshold: [confirmed("2026-01-01", 800_000, "고용보험법 시행령 제104조의11")],
	/** This includes the local tax. */
	riderTaxPercent: [
		confirmed("2026-01-01", 3.3, "소득세법 제129조"),
		confirmed("2027-01-01", 2.2, "소득세법 제129조 (법률 제22151호)"),
	],

	durunuriPayLimit: [confirmed("2026-01-01", 2_700_000, "보건복지부고시 제2026-15호")],
	durunuriPensionPercent: [confirmed("2026-01-01", 80, "보건복지부고시 제2026-15호")],
	durunuriPensionCap: [confirmed("2026-01-01", 87_400, "보건복지부고시 제2026-15호")],
	durunuriEmploymentPercent: [
		confirmed("2026-01-01", 80, "두루누리 사회보험료 지원 (2026)"),
		confirmed("2027-01-01", 60, "고용노동부고시 제2026-93호"),
	],
	workerDurunuriEmploymentCap: [
		unconfirmed("2026-01-01", 16_560, "월 보수 230만원 기준으로 계산"),
		confirmed("2027-01-01", 13_800, "고용노동부고시 제2026-93호"),
	],
	ownerDurunuriEmploymentCap: [
		unconfirmed("2026-01-01", 21_160, "월 보수 230만원 기준으로 계산"),
		confirmed("2027-01-01", 17_250, "고용노동부고시 제2026-93호"),
	],
};
