import {
	idParams,
	rosterQuery,
	shiftChange,
	shiftSchema,
	shiftsQuery,
} from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { updateShift } from "./attendance.js";
import { calendarOf } from "./calendar.js";
import { readRoster, readToday } from "./overview.js";
import { listShifts, readShift } from "./reading.js";
import { addShift } from "./scheduling.js";

export default async function shiftRoutes(app, { ctx }) {
	app.get(
		"/me/shifts",
		{
			cost: "read",
			schema: {
				summary: "One's own shifts, as owner or as worker, by start",
				description:
					"`from` and `to` are inclusive, and may be a year ahead at most. `view` narrows the list: `standing` leaves out shifts that a change to the hire cancelled, `upcoming` keeps those still to be worked, `unsettled` those whose hours someone must still enter or agree, and `gaps` those that still need cover.",
				querystring: shiftsQuery,
			},
		},
		(request) => listShifts(ctx, request.user.id, request.query),
	);

	app.get(
		"/me/shifts/calendar",
		{
			cost: "heavy",
			schema: { summary: "The shifts that one is still to work, as an iCalendar file" },
		},
		async (request, reply) =>
			reply
				.type("text/calendar; charset=utf-8")
				.header("content-disposition", 'attachment; filename="shifts.ics"')
				.send(await calendarOf(ctx, request.user.id)),
	);

	app.get(
		"/me/today",
		{
			cost: "read",
			schema: {
				summary: "Today's shifts at all of one's shops",
				description:
					"`counts` has the number of shifts at each stage, including last night's that are still running, and `items` has the few most pressing. `unsettled` counts the shifts whose hours someone must still enter or agree, and `laterGaps` those in the next week that need cover.",
			},
		},
		(request) => readToday(ctx, request.user.id),
	);

	app.get(
		"/me/roster",
		{
			cost: "read",
			schema: {
				summary:
					"Counts of the shifts at one's shops for seven days: `{ days: [{ date, planned, unconfirmed, gaps }] }`",
				querystring: rosterQuery,
			},
		},
		(request) => readRoster(ctx, request.user.id, request.query),
	);

	app.get(
		"/shifts/:id",
		{
			cost: "read",
			schema: {
				summary: "A shift, for its owner or its worker",
				description:
					"`terms` are the hire's on that date. `worked` is what counts for pay once it is `done`, and `history` lists every change.",
				params: idParams,
			},
		},
		(request) => readShift(ctx, request.user.id, request.params.id),
	);

	app.put(
		"/shifts/:id",
		{
			cost: "write",
			schema: {
				summary: "Confirms, cancels, moves or marks a shift",
				description:
					"The worker sets `confirmed` or `cancelled`, `lateMinutes` and `reply`. The owner sets `cancelled`, `no_show` once it has begun, `scheduled` to take either back, the date and hours, `excused` and `earlyCounts`. A move that is not allowed is a 409.",
				params: idParams,
				body: shiftChange,
			},
		},
		(request) => updateShift(ctx, request.user.id, request.params.id, request.body),
	);

	app.post(
		"/hires/:id/shifts",
		{
			cost: "write",
			schema: {
				summary: "The owner adds a shift on a day within the hire",
				params: idParams,
				body: shiftSchema,
			},
		},
		creating(ctx, (ctx, { user, params, body }) => addShift(ctx, user.id, params.id, body)),
	);
}
