import {
	clockInSchema,
	clockOutSchema,
	idParams,
	proposalAnswer,
	proposalSchema,
} from "@local-part-time-job/domain";
import { clockIn, clockOut } from "./clock.js";
import { readClockCode } from "./clockCode.js";
import { answerProposal, proposeHours, settleAsPlanned } from "./corrections.js";

export default async function clockRoutes(app, { ctx }) {
	const params = idParams;

	app.post(
		"/shifts/:id/clock-in",
		{
			cost: "write",
			schema: {
				summary: "The worker clocks in, by position or by the shop's code",
				description:
					"The answer is 422 for a position over 200 m away or a wrong code, and 409 more than an hour before the start or after the end. The position is not stored. Repeating the request changes nothing.",
				params,
				body: clockInSchema,
			},
		},
		({ user, params, body }) => clockIn(ctx, user.id, params.id, body),
	);

	app.post(
		"/shifts/:id/clock-out",
		{
			cost: "write",
			schema: {
				summary: "The worker clocks out, up to six hours after the planned end",
				params,
				body: clockOutSchema.nullish(),
			},
		},
		({ user, params, body }) => clockOut(ctx, user.id, params.id, body?.deliveries),
	);

	app.get(
		"/shops/:id/clock-code",
		{
			cost: "read",
			schema: {
				summary: "The present clock-in code of one's own shop: `{ code, changesAt }`",
				params,
			},
		},
		({ user, params }) => readClockCode(ctx, user.id, params.id),
	);

	app.put(
		"/shifts/:id/proposal",
		{
			cost: "write",
			schema: {
				summary: "Either side proposes the hours that were really worked",
				description:
					"The hours count once the other side agrees. A new proposal replaces any earlier one.",
				params,
				body: proposalSchema,
			},
		},
		({ user, params, body }) => proposeHours(ctx, user.id, params.id, body),
	);

	app.post(
		"/shifts/:id/proposal/answer",
		{
			cost: "write",
			schema: {
				summary: "Agrees to or declines the other side's proposal, or withdraws one's own",
				params,
				body: proposalAnswer,
			},
		},
		({ user, params, body }) => answerProposal(ctx, user.id, params.id, body),
	);

	app.post(
		"/shifts/:id/as-planned",
		{
			cost: "write",
			schema: { summary: "The owner says that an unclocked shift was worked as planned", params },
		},
		({ user, params }) => settleAsPlanned(ctx, user.id, params.id),
	);
}
