// These functions find the days of a hire that are still to be paid. A `book` is everything on
// record about one hire: `{ hire, shifts, sizes, since, payslips, answers }`. `sizes` are keyed by
// shop, `since` is the first day for which shifts were kept, `payslips` leaves out those that were
// replaced, and `answers` are the contract's.
import { termsOn } from "../hires/hire.js";
import { addMonths, datesFrom, earliest, endOfMonth, latest, monthOf } from "../pay/months.js";
import { FIFTEEN_HOURS } from "../pay/weeklyHoliday.js";
import { workOfHire } from "../pay/work/ofHire.js";
import { isUpcoming, workRecord } from "../shifts/worked.js";
import { addDays, koreanDate, weekdayOf } from "../time.js";
import { MONTH_END } from "./contract.js";

/** Whatever is owed to someone who has left is due within this many days (LSA 36). */
export const DAYS_TO_SETTLE = 14;

export const stretchesWithin = ({ stretches }, { from, to }) =>
	stretches.filter(({ firstDay, lastDay }) => firstDay <= to && (lastDay ?? from) >= from);

/**
 * The last day whose hours can be known. That is today, or the day before a shift that is not over
 * yet.
 */
export function settledThrough({ shifts }, now) {
	const next = earliest(
		...shifts.filter((shift) => isUpcoming(shift, now)).map(({ date }) => date),
	);
	return earliest(koreanDate(now), next && addDays(next, -1));
}

/**
 * Gives the runs `{ from, to }` of employed days in `range` that no payslip covers. A run never
 * crosses into another month.
 */
export function unpaidRuns(book, range, now) {
	const [first, last] = [
		latest(range.from, book.since),
		earliest(range.to, settledThrough(book, now)),
	];
	const isPaid = (date) => book.payslips.some(({ from, to }) => from <= date && date <= to);
	return stretchesWithin(book.hire, { from: first, to: last }).flatMap(({ firstDay, lastDay }) => {
		const runs = [];
		let run;
		for (const date of datesFrom(latest(first, firstDay), earliest(last, lastDay))) {
			if (isPaid(date)) run = undefined;
			else if (run && monthOf(run.to) === monthOf(date)) run.to = date;
			else runs.push((run = { from: date, to: date }));
		}
		return runs;
	});
}

/**
 * Gives the first day whose attendance affects the pay for a period. That is the start of the
 * period's first week if that week's holiday pay falls within the period, and otherwise `from`.
 */
function weekPaidFrom({ from, to, changes, ...first }) {
	const { contract } = changes.findLast((change) => change.from <= from) ?? first;
	const restDay = addDays(from, (contract.weeklyHoliday - weekdayOf(from) + 7) % 7);
	const isEarned = contract.minutesPerDay * contract.weekdays.length >= FIFTEEN_HOURS;
	return isEarned && restDay <= to ? addDays(restDay, -6) : from;
}

/**
 * Gathers the `work` that `payslipFigures` takes, for some days within one stretch. `questions`
 * lists the shifts whose hours are not certain, and `hasShifts` says whether any shift was worked.
 * A payslip that this one `replaces` no longer counts toward the month's tax.
 */
export function workIn(book, { from, to, replaces }, now, rates) {
	const { hire, shifts, sizes, since, answers } = book;
	const others = book.payslips.filter(({ id }) => !replaces || id !== replaces);
	const [stretch] = stretchesWithin(hire, { from, to });
	const { shopId } = termsOn(hire, stretch.firstDay);
	const record = workRecord(shifts, now);
	const own = shifts.filter(({ date }) => date >= from && date <= to);
	const ask = (kind) =>
		own.filter(({ id }) => record[kind].includes(id)).map(({ id, date }) => ({ kind, id, date }));
	// Days from before shifts were kept are unknown, so they must not read as absences.
	const unknown = from < addDays(since, 7) ? datesFrom(addDays(since, -6), addDays(since, -1)) : [];
	const place = { stretch, sizes: sizes[shopId], weeklyHoliday: answers?.weeklyHoliday };
	const agreed = { ...workOfHire(hire, place, rates), from, to };
	// An unclocked day just before the period would count as an absence, and would cost the worker
	// the period's first weekly holiday pay. So the owner is asked about those days too.
	const weekStart = weekPaidFrom(agreed);
	const earlier = shifts
		.filter(({ id, date }) => date >= weekStart && date < from && record.unclocked.includes(id))
		.map(({ id, date }) => ({ kind: "unclockedBefore", id, date }));
	return {
		work: {
			...agreed,
			shifts: record.shifts.filter(({ minutes }) => minutes > 0),
			excusedDays: [...record.excusedDays, ...unknown],
			cancelledShifts: record.cancelledShifts,
			taxedBefore: others.flatMap(({ figures }) => figures.taxMonths),
		},
		questions: [
			...["unclocked", "upcoming", "disputed", "earlyUndecided"].flatMap(ask),
			...earlier,
		],
		hasShifts: own.some(({ status }) => status === "done"),
	};
}

/**
 * Suggests the date on which to pay for work up to `to`. It is the contract's payday, but no later
 * than 14 days after the worker leaves, and never in the past.
 */
export function usualPayDate({ hire, answers }, to, today) {
	if (!answers?.payday || termsOn(hire, to).paidSameDay) return today;
	const month = answers.payday === MONTH_END ? monthOf(to) : addMonths(monthOf(to), 1);
	const payday = earliest(`${month}-${String(answers.payday).padStart(2, "0")}`, endOfMonth(month));
	const [{ firstDay, lastDay }] = stretchesWithin(hire, { from: to, to });
	if (firstDay === lastDay) return today;
	return latest(today, earliest(payday, lastDay && addDays(lastDay, DAYS_TO_SETTLE)));
}
