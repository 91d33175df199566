// This file reports an owner's labour cost for a month at every shop, both as planned and as really
// worked.
import {
	addDays,
	CLOCK_OUT_GRACE_MS,
	costOfHire,
	daysOfMonth,
	InvalidInput,
	koreanDate,
	koreanInstant,
	partsOfMonth,
	settledThrough,
	stretchesWithin,
	sumOf,
	termsOn,
	thresholdsNear,
	workIn,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared.js";
import { isEmployedIn, readBooks, selectHires } from "../payslips/books.js";
import { planAhead } from "../shifts/planning.js";
import { recall, remember, versionOf } from "./remembered.js";

const SUMS = ["plannedCost", "actualCost", "issuedCost", "minutes", "durunuri", "unsettled"];
const THRESHOLD_DAYS = 28;

/**
 * Lists the hires of the month, each with a `version` that changes whenever anything that its cost
 * depends on changes.
 */
async function versionsOf(ctx, ownerId, range) {
	const now = ctx.clock.now();
	const [from, until] = [addDays(range.from, -THRESHOLD_DAYS - 6), addDays(range.to, 7)];
	const written = (table) => sql`count(*) || ' ' || sum(${versionOf(table)}::bigint)`;
	// The cost of the month in which a stretch ends also depends on the stretch's first week, however
	// long ago that was.
	const openingWeeks = sql`(select ${written("shifts")} from jsonb_array_elements(hires.stretches) stretch
		join shifts on shifts.hire_id = hires.id
			and coalesce(planned_for, date) - (stretch ->> 'firstDay')::date between 0 and 6
		where stretch ->> 'lastDay' between ${range.from} and ${range.to})`;
	const { rows } = await prepared(sql`
		select hires.id, concat_ws(',', ${koreanDate(now)}::text, ${versionOf("hires")}, worked.version,
			case when hires.last_day <= ${range.to} or jsonb_array_length(hires.stretches) > 1 then ${openingWeeks} end,
			(select ${written("payslips")} from payslips where hire_id = hires.id),
			(select ${written("contracts")} from contracts where hire_id = hires.id),
			(select ${written("shopSizes")} from shop_sizes where shop_id = hires.shop_id)) as version
		from hires left join (
			select hire_id, concat_ws(' ', ${written("shifts")},
				count(*) filter (where ends_at <= ${now}),
				count(*) filter (where ends_at <= ${new Date(now - CLOCK_OUT_GRACE_MS)})) as version
			from shifts where owner_id = ${ownerId}
				and starts_at >= ${koreanInstant(from)} and starts_at < ${koreanInstant(until)}
			group by hire_id) worked on worked.hire_id = hires.id
		where hires.owner_id = ${ownerId} and ${isEmployedIn(range)}`).execute(ctx.db);
	return rows;
}

/**
 * A warning about a threshold is useful only while the owner can still act, so only the present
 * month has any.
 */
function thresholdsOf(ctx, book, range) {
	const [now, { rates }] = [ctx.clock.now(), ctx.settings];
	const [today, to] = [koreanDate(now), settledThrough(book, now)];
	const isEmployed = (date) => stretchesWithin(book.hire, { from: date, to: date }).length > 0;
	if (to < range.from || today > range.to || !isEmployed(to) || !isEmployed(today)) return [];
	try {
		return thresholdsNear(workIn(book, { from: to, to }, now, rates).work, rates);
	} catch (error) {
		// A hire with impossible hours gives no thresholds, and those hours are already counted as
		// unsettled.
		if (error instanceof InvalidInput) return [];
		throw error;
	}
}

/**
 * Gives a hire's costs for a month, with one row for each shop at which the worker was employed.
 */
function costsOf(ctx, book, month) {
	const [{ hire, sizes }, { rates }] = [book, ctx.settings];
	const parts = partsOfMonth(book, month, ctx.clock.now(), rates);
	const thresholds = thresholdsOf(ctx, book, daysOfMonth(month));
	const shops = new Map(hire.termsHistory.map(({ terms }) => [terms.shopId, terms.shopName]));
	return [...shops].flatMap(([shopId, shopName]) => {
		const planned = costOfHire(hire, { shopId, sizes: sizes[shopId] }, [month], rates);
		const own = parts.filter(({ from }) => termsOn(hire, from).shopId === shopId);
		if (planned.length + own.length === 0) return [];
		return {
			...{ hireId: hire.id, shopId, shopName },
			plannedCost: sumOf(planned, "total"),
			isEstimate: planned.some(({ isEstimate }) => isEstimate),
			actualCost: sumOf(own, "ownerCost"),
			issuedCost: sumOf(
				own.filter(({ isIssued }) => isIssued),
				"ownerCost",
			),
			minutes: sumOf(
				own.flatMap(({ days }) => days),
				"minutes",
			),
			durunuri: sumOf(own, "durunuri"),
			unsettled: sumOf(own, "unsettled"),
			thresholds: shopId === hire.shopId ? thresholds : [],
		};
	});
}

async function costsByHire(ctx, ownerId, month) {
	const range = daysOfMonth(month);
	const keyOf = (id) => `actual ${id} ${month}`;
	const hires = await versionsOf(ctx, ownerId, range);
	const known = hires.map(({ id, version }) => recall(ctx, keyOf(id), version));
	const stale = new Map(
		hires.filter((_, index) => !known[index]).map((row) => [row.id, row.version]),
	);
	if (stale.size === 0) return known.flat();

	await planAhead(ctx, ownerId, koreanDate(ctx.clock.now()));
	const rows = await selectHires(ctx)
		.where(sql`id = any(${[...stale.keys()]})`)
		.execute();
	const withWeeksBefore = { ...range, from: addDays(range.from, -THRESHOLD_DAYS) };
	const fresh = await readBooks(ctx, rows, withWeeksBefore, (book) =>
		remember(ctx, keyOf(book.hire.id), stale.get(book.hire.id), costsOf(ctx, book, month)),
	);
	return [...known.filter(Boolean), ...fresh].flat();
}

async function shopsWithBudgets(ctx, ownerId, month) {
	const { rows } = await prepared(sql`
		select id, name, budget.monthly_budget from (select id, name from shops where owner_id = ${ownerId}) own
		full join (
			select distinct on (shop_id) shop_id as id, monthly_budget from hiring_budgets
			where owner_id = ${ownerId} and since <= ${`${month}-01`} order by shop_id, since desc) budget using (id)`).execute(
		ctx.db,
	);
	return rows;
}

async function thresholdsAmong(ctx, costs) {
	const near = costs.filter(({ thresholds }) => thresholds.length > 0);
	if (near.length === 0) return [];
	const { rows } = await prepared(sql`
		select hires.id, display_name from hires join users on users.id = seeker_id
		where hires.id = any(${near.map(({ hireId }) => hireId)})`).execute(ctx.db);
	return near.map(({ hireId, shopId, thresholds }) => ({
		...{ hireId, shopId, thresholds },
		workerName: rows.find(({ id }) => id === hireId)?.displayName ?? "",
	}));
}

const totalsOf = (costs) => ({
	...Object.fromEntries(SUMS.map((field) => [field, sumOf(costs, field)])),
	isEstimate: costs.some(({ isEstimate }) => isEstimate),
});

/**
 * Gives the month's totals and a row for each shop, costliest first. A deleted shop has a row only
 * if it had staff in that month.
 */
export async function costReport(ctx, ownerId, month) {
	const costs = await costsByHire(ctx, ownerId, month);
	const known = await shopsWithBudgets(ctx, ownerId, month);
	const standing = known.filter(({ name }) => name !== null).map(({ id }) => id);
	const shops = [...new Set([...standing, ...costs.map(({ shopId }) => shopId)])].map((id) => {
		const own = costs.filter(({ shopId }) => shopId === id);
		const { name, monthlyBudget = null } = known.find((shop) => shop.id === id) ?? {};
		return { id, name: name ?? own[0].shopName, deleted: !name, monthlyBudget, ...totalsOf(own) };
	});
	return {
		month,
		...totalsOf(costs),
		monthlyBudget: sumOf(shops, "monthlyBudget") || null,
		shops: shops.sort((a, b) => b.plannedCost - a.plannedCost || a.name.localeCompare(b.name)),
		nearThresholds: await thresholdsAmong(ctx, costs),
	};
}
