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

/** A premium left blank is worked out, as one that was left out is. */
export function figuresWith(work, { billed = {}, reportedPay, ...options }, rates) {
	const given = (side) => Object.entries(billed[side] ?? {}).filter(([, sum]) => sum !== null);
	const [worker, owner] = ["worker", "owner"].map((side) => Object.fromEntries(given(side)));
	const clean = { ...options, reportedPay: reportedPay ?? undefined, billed: { worker, owner } };
	return payslipFigures(work, clean, rates);
}

export const isAboutEarlyMinutes = ({ kind }) => kind === "earlyUndecided";

/**
 * Each unpaid run in `range` that has pay, work or a question, as `workIn` gives it, with its `figures`.
 * Those are null where the hours on record are impossible, which the payslip's form then explains.
 * Runs that are ready (`isReady`) are taxed as if they were issued in order.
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
 * A hire's month so far, as a part for each payslip and each unpaid run:
 * `{ from, isIssued, gross, ownerCost, durunuri, unsettled, days }`.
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
