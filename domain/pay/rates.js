import { z } from "zod";
import { problem } from "../input/check.js";
import { calendarDate, requiredText } from "../input/fields.js";
import { isRealDate } from "../time.js";
import { RATES } from "./rateTable.js";

/**
 * Gives the entry of a rate that applies on a date. A date before the first entry gets that entry.
 */
export function rateOn(name, date, rates = RATES) {
	const entries = rates[name];
	let index = entries.length - 1;
	while (index > 0 && entries[index].from > date) index--;
	return entries[index];
}

/** The dates on which any rate changes. */
export const changeDatesOf = (rates = RATES) => {
	const dates = new Set();
	for (const name in rates) for (const { from } of rates[name]) dates.add(from);
	return dates;
};

/** The least that a post may pay: the minimum wage at the later of today and its start. */
export const wageFloor = ({ startDate }, today, rates = RATES) =>
	rateOn("minimumHourlyWage", startDate > today ? startDate : today, rates).value;

// Costs are worked out by calendar month, which is also how the law changes its rates.
const firstOfMonth = calendarDate.refine(
	(date) => date.endsWith("-01"),
	problem("그 달의 1일이어야 해요.", "Must be the first day of a month."),
);

const firstOfYear = calendarDate.refine(
	(date) => date.endsWith("-01-01"),
	problem("그 해의 1월 1일이어야 해요.", "Must be the first day of a year."),
);

const dayOfYear = z
	.string()
	.refine(
		(day) => isRealDate(`2000-${day}`),
		problem("날짜를 05-05처럼 적어 주세요.", "Write a day such as 05-05."),
	);

function valueOf(name) {
	if (name === "publicHolidays") return z.array(dayOfYear);
	if (name.endsWith("Percent")) return z.number().min(0).max(100).multipleOf(0.0001);
	return name === "minimumHourlyWage" ? z.int().min(1).max(1e6) : z.int().min(0).max(1e9);
}

const entriesOf = (name) =>
	z
		.array(
			z.object({
				from: name === "publicHolidays" ? firstOfYear : firstOfMonth,
				value: valueOf(name),
				confirmed: z.boolean(),
				source: requiredText(200),
			}),
		)
		.refine(
			(entries) => new Set(entries.map((entry) => entry.from)).size === entries.length,
			problem("같은 날짜가 두 번 있어요.", "Two entries have the same date."),
		);

/**
 * The schema of an operator's changes to the table, which may hold entries for any of its rates.
 */
export const rateChanges = z
	.looseObject(
		Object.fromEntries(Object.keys(RATES).map((name) => [name, entriesOf(name).optional()])),
	)
	.superRefine((changes, context) => {
		for (const name of Object.keys(changes).filter((key) => !Object.hasOwn(RATES, key)))
			context.addIssue(problem("없는 요율이에요.", "There is no such rate.", name));
	});

/**
 * Gives the built-in table with `changes` applied. A new entry replaces the one with the same date.
 * It also replaces any later unconfirmed entry, which was only a guess from the old figure.
 */
export function changeRates(changes) {
	const changed = Object.entries(changes).map(([name, entries]) => {
		const isReplaced = (old) =>
			entries.some(({ from }) => from === old.from || (from < old.from && !old.confirmed));
		const kept = RATES[name].filter((old) => !isReplaced(old));
		return [name, [...kept, ...entries].sort((a, b) => (a.from < b.from ? -1 : 1))];
	});
	return { ...RATES, ...Object.fromEntries(changed) };
}
