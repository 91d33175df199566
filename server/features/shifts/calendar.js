import ical from "ical-generator";
import { listShifts } from "./reading.js";

const MOST_EVENTS = 500;

/**
 * Writes a worker's coming shifts as iCalendar text. Each event has its shift's id, so importing
 * the file again updates the event and does not duplicate it.
 */
export async function calendarOf(ctx, userId) {
	const query = { as: "worker", view: "upcoming", limit: MOST_EVENTS };
	const { items } = await listShifts(ctx, userId, query);
	const events = items.map(({ id, startsAt, endsAt, history, terms, reportNote }) => ({
		id,
		sequence: history.length,
		stamp: ctx.clock.now(),
		start: startsAt,
		end: endsAt,
		summary: `${terms.shopName} · ${terms.title}`,
		location: terms.addressText,
		description: reportNote,
	}));
	return ical({ prodId: "//Local Part Time Job//Shifts//KO", events }).toString();
}
