import {
	appointmentAnswer,
	appointmentSchema,
	idParams,
	pageQuery,
} from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { answerAppointment, proposeAppointment } from "./appointments.js";
import { listUpcoming } from "./upcoming.js";

const APPOINTMENT =
	"An appointment has `threadId`, `kind`, `startsAt`, `place`, `byHost` (who proposed it), `seq` " +
	"(the last message about it) and `status`: `proposed`, `accepted`, `declined`, `cancelled` or `replaced`.";

export default async function appointmentRoutes(app, { ctx }) {
	app.post(
		"/threads/:id/appointments",
		{
			cost: "write",
			schema: {
				summary:
					"Proposes an appointment. To replace one that is proposed or agreed, send its `replacesId`",
				description: APPOINTMENT,
				params: idParams,
				body: appointmentSchema,
			},
		},
		creating(ctx, (ctx, { user, params, body }) =>
			proposeAppointment(ctx, user.id, params.id, body),
		),
	);

	app.put(
		"/appointments/:id",
		{
			cost: "write",
			schema: {
				summary:
					"Accepts or declines the other side's proposal, or cancels a proposed or agreed appointment",
				description: APPOINTMENT,
				params: idParams,
				body: appointmentAnswer,
			},
		},
		({ user, params, body }) => answerAppointment(ctx, user.id, params.id, body),
	);

	app.get(
		"/me/appointments",
		{
			cost: "read",
			schema: {
				summary:
					"One's agreed appointments that are still ahead, by start, each with its thread's `title`",
				description: APPOINTMENT,
				querystring: pageQuery,
			},
		},
		({ user, query }) => listUpcoming(ctx, user.id, query),
	);
}
