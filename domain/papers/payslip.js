// One hire's real pay for a month: what its payslips say, plus what the days that have no payslip
// yet would come to.
import { InvalidInput } from "../input/check.js";
import { endOfMonth, monthOf } from "../pay/months.js";
import { payslipFigures } from "../pay/work/payslip.js";
import { shareInMonth } from "../pay/work/withholding.js";
import { STANDING_OPTIONS } from "./payslipInput.js";
import { unpaidRuns, workIn } from "./periods.js";

export const daysOfMonth = (month) => ({ from: `${month}-01`, to: endOfMonth(month) });

/** The options from the worker's latest payslip that carry over to the next. */
export const standingOptions = ({ lastOptions }) =>
	Object.fromEntries(
		Object.entries(STANDING_OPTIONS).map(([name, usual]) => [name, lastOptions?.[name] ?? usual]),
	);

/**
 * Calls `payslipFigures` with a form's options. A premium that the owner left blank is worked out,
 * just as if it had been left out.
 */
export function figuresWith(work, { billed = {}, reportedPay, ...options }, rates) {
	const given = (side) => Object.entries(billed[side] ?? {}).filter(([, sum]) => sum !== null);
	const [worker, owner] = ["worker", "owner"].map((side) => Object.fromEntries(given(side)));
	const clean = { ...options, reportedPay: reportedPay ?? undefined, billed: { worker, owner } };
	return payslipFigures(work, clean, rates);
}

export const isAboutEarlyMinutes = ({ kind }) => kind === "earlyUndecided";

/**
 * Lists the unpaid runs of days in `range` that have pay, shifts or open questions. Each has what
 * `workIn` gives, and its `figures`. The figures are null if the recorded hours are impossible, and
 * the payslip's form then explains why. Runs that are ready to issue (`isReady`) are taxed as if
 * they were issued in order.
 */
export function unpaidWork(book, range, now, rates) {
	const payslips = [...book.payslips];
	return unpaidRuns(book, range, now).flatMap((run) => {
		const found = { ...run, ...workIn({ ...book, payslips }, run, now, rates) };
		try {
			const figures = figuresWith(found.work, standingOptions(book), rates);
			const isOwed = figures.gross > 0 || found.hasShifts || found.questions.length > 0;
			const isReady = figures.net >= 0 && found.questions.every(isAboutEarlyMinutes);
			if (isReady) payslips.push({ ...run, figures });
			return isOwed ? { ...found, figures, isReady } : [];
		} catch (error) {
			if (!(error instanceof InvalidInput)) throw error;
			return { ...found, figures: null, isReady: false };
		}
	});
}

/**
 * Splits a hire's month so far into one part for each payslip and one for each unpaid run of days.
 * A part is `{ from, isIssued, gross, ownerCost, durunuri, unsettled, days }`.
 */
export function partsOfMonth(book, month, now, rates) {
	const range = daysOfMonth(month);
	function partOf(slip, hasDurunuri) {
		const share = (amount) => shareInMonth(slip, month, amount);
		const { gross, ownerCost, durunuri, days } = slip.figures;
		return {
			from: slip.from,
			gross: share(gross),
			ownerCost: share(ownerCost),
			durunuri: hasDurunuri ? share(durunuri.total) : 0,
			days: days.filter(({ date }) => monthOf(date) === month),
		};
	}
	const issued = book.payslips
		.filter(({ from, to }) => from <= range.to && to >= range.from)
		.map((slip) => ({ ...partOf(slip, slip.options.hasDurunuri), isIssued: true, unsettled: 0 }));
	const unpaid = unpaidWork(book, range, now, rates).map((run) => ({
		...(run.figures
			? partOf(run, standingOptions(book).hasDurunuri)
			: { from: run.from, gross: 0, ownerCost: 0, durunuri: 0, days: [] }),
		isIssued: false,
		unsettled: run.figures ? run.questions.filter(({ kind }) => kind === "unclocked").length : 1,
	}));
	return [...issued, ...unpaid];
}
