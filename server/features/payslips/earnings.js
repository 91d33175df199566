import { daysOfMonth, koreanDate, partsOfMonth, sumOf, termsOn } from "@local-part-time-job/domain";
import { planAhead } from "../shifts/planning.js";
import { isEmployedIn, readBooks, selectHires } from "./books.js";

/** A worker's month so far at every shop, before deductions, with the latest day first. */
export async function readEarnings(ctx, seekerId, month) {
	const [now, range] = [ctx.clock.now(), daysOfMonth(month)];
	await planAhead(ctx, seekerId, koreanDate(now));
	const hires = await selectHires(ctx)
		.where("seekerId", "=", seekerId)
		.where(isEmployedIn(range))
		.execute();
	const partsOf = (book) =>
		partsOfMonth(book, month, now, ctx.settings.rates).map((part) => ({
			...part,
			hire: book.hire,
		}));
	const parts = (await readBooks(ctx, hires, range, partsOf)).flat();
	const days = parts
		.flatMap(({ hire, days }) =>
			days.map(({ date, minutes, pay }) => ({
				...{ hireId: hire.id, date, minutes, pay },
				shopName: termsOn(hire, date).shopName,
			})),
		)
		.filter(({ pay }) => pay > 0)
		.sort((a, b) => b.date.localeCompare(a.date) || a.hireId.localeCompare(b.hireId));
	return {
		month,
		gross: sumOf(parts, "gross"),
		issued: sumOf(
			parts.filter(({ isIssued }) => isIssued),
			"gross",
		),
		minutes: sumOf(days, "minutes"),
		unsettled: sumOf(parts, "unsettled"),
		days,
	};
}
