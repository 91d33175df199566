/** Each rate is a list of values in date order; one holds from its date until the next. */
export const RATES = {
	minimumHourlyWage: [
		{
			from: "2025-01-01",
			value: 10_030,
			confirmed: true,
			source: "고용노동부 2025년 최저임금 고시",
		},
		{
			from: "2026-01-01",
			value: 10_320,
			confirmed: true,
			source: "고용노동부 2026년 최저임금 고시",
		},
		{ from: "2027-01-01", value: 10_700, confirmed: true, source: "고용노동부고시 제2026-60호" },
	],
};

/** The entry of a rate that holds on a date. Dates before the table take its first entry. */
export const rateOn = (name, date, rates = RATES) =>
	rates[name].findLast((entry) => entry.from <= date) ?? rates[name][0];

/** The least that a post may pay: the minimum wage at the later of today and its start. */
export const wageFloor = ({ startDate }, today, rates = RATES) =>
	rateOn("minimumHourlyWage", startDate > today ? startDate : today, rates).value;
