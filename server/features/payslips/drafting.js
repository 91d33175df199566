import {
	addDays,
	addMonths,
	daysOfMonth,
	isAboutEarlyMinutes,
	koreanDate,
	monthOf,
	standingOptions,
	stretchesWithin,
	termsAsPaid,
	termsOn,
	TRADE_LABELS,
	unpaidWork,
	usualPayDate,
	workIn,
} from "@local-part-time-job/domain";
import { notFound } from "../../platform/refusals.js";
import { planAhead } from "../shifts/planning.js";
import { booksOf, isEmployedIn, readBooks, selectHires } from "./books.js";
import { refusals } from "./refusals.js";

const DAYS_AHEAD = 31;

const todayOf = (ctx) => koreanDate(ctx.clock.now());

/**
 * Unpaid work is looked for in this month and the last. Older days can still be asked for by date.
 */
export function recentDays(ctx) {
	const to = todayOf(ctx);
	return { from: `${addMonths(monthOf(to), -1)}-01`, to };
}

/**
 * Narrows the requested days to those on which the worker is employed, and refuses them if they
 * cannot go on a payslip.
 */
export function payablePeriod(ctx, book, { from, to, replaces }) {
	const [stretch, next] = stretchesWithin(book.hire, { from, to });
	if (!stretch) throw refusals.not_employed();
	if (next) throw refusals.two_stretches(next.firstDay);
	const period = {
		from: from < stretch.firstDay ? stretch.firstDay : from,
		to: stretch.lastDay && to > stretch.lastDay ? stretch.lastDay : to,
	};
	const paid = book.payslips.find(
		(slip) => slip.id !== replaces && slip.from <= period.to && slip.to >= period.from,
	);
	if (paid) throw refusals.already_paid(paid);
	if (period.from < book.since) throw refusals.before_records(book.since);
	if (period.to > addDays(todayOf(ctx), DAYS_AHEAD)) throw refusals.period_ahead();
	return period;
}

/**
 * The staff number tells apart workers who share a name. It takes the place of a birth date, which
 * is never stored.
 */
export const staffNumberOf = ({ seekerId }) => seekerId.slice(0, 8).toUpperCase();

/** Gives a payslip's heading, which says whom it is for and on what terms. */
export function headingOf({ hire, workerName, answers }, { to }, rates) {
	const { shopName, payType, payAmount, hourlyWage, specialty, category } = termsAsPaid(
		termsOn(hire, to),
		to,
		rates,
	);
	return {
		...{ shopName, workerName, payType, payAmount, hourlyWage },
		staffNumber: staffNumberOf(hire),
		hiredOn: stretchesWithin(hire, { from: to, to })[0].firstDay,
		duties:
			answers?.duties ?? TRADE_LABELS.ko.specialty[specialty] ?? TRADE_LABELS.ko.category[category],
	};
}

export const ownPayslipOf = (ctx, hireId, id) =>
	ctx.db
		.selectFrom("payslips")
		.selectAll()
		.where((eb) => eb.and({ id, hireId }))
		.executeTakeFirstOrThrow(notFound);

/**
 * What the payslip's form starts from. With no dates, it covers the oldest recent work that has no
 * payslip yet.
 */
export async function readDraft(ctx, ownerId, hireId, { from, to, replaces }) {
	const [now, { rates }] = [ctx.clock.now(), ctx.settings];
	const hire = await selectHires(ctx)
		.where((eb) => eb.and({ id: hireId, ownerId }))
		.executeTakeFirstOrThrow(notFound);
	await planAhead(ctx, ownerId, addDays(todayOf(ctx), DAYS_AHEAD));
	const old = replaces && (await ownPayslipOf(ctx, hireId, replaces));
	const asked = from && to ? { from, to } : old && { from: old.firstDay, to: old.lastDay };
	const [book] = await booksOf(ctx, [hire], asked || recentDays(ctx));
	const period = asked
		? payablePeriod(ctx, book, { ...asked, replaces })
		: unpaidWork(book, recentDays(ctx), now, rates)[0];
	const options = old ? old.options : { ...standingOptions(book), allowances: [] };
	if (!period) return { workerName: book.workerName, options, work: null };
	const { work, questions } = workIn(book, { ...period, replaces }, now, rates);
	const payDate = old ? old.payDate : usualPayDate(book, period.to, todayOf(ctx));
	return { workerName: book.workerName, options, work, questions, payDate };
}

/** Lists each run of days in a month for which an owner has not yet issued a payslip. */
export async function readPayroll(ctx, ownerId, { month, shopId }) {
	const [now, range] = [ctx.clock.now(), daysOfMonth(month)];
	await planAhead(ctx, ownerId, todayOf(ctx));
	const hires = await selectHires(ctx)
		.where("ownerId", "=", ownerId)
		.where(isEmployedIn(range))
		.orderBy("createdAt")
		.orderBy("id")
		.execute();
	const rowsOf = (book) =>
		unpaidWork(book, range, now, ctx.settings.rates)
			.filter(({ to }) => !shopId || termsOn(book.hire, to).shopId === shopId)
			.map(({ from, to, figures, questions, isReady }) => ({
				...{ hireId: book.hire.id, workerName: book.workerName, from, to },
				shopName: termsOn(book.hire, to).shopName,
				payDate: usualPayDate(book, to, todayOf(ctx)),
				gross: figures?.gross ?? null,
				net: figures?.net ?? null,
				isReady,
				hasEarlyMinutes: questions.some(isAboutEarlyMinutes),
			}));
	return { month, items: (await readBooks(ctx, hires, range, rowsOf)).flat() };
}
