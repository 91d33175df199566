import { consentSchema } from "@local-part-time-job/domain";
import { z } from "zod";
import { giveConsents, readConsents, withdrawConsent } from "./consents.js";

export default async function consentRoutes(app, { ctx }) {
	app.get(
		"/me/consents",
		{
			cost: "read",
			schema: {
				summary: "One's `standing` consents, today's `versions`, and the required ones still `due`",
				description: "Every route works even while a consent is due.",
			},
		},
		({ user }) => readConsents(ctx, user.id),
	);

	app.put(
		"/me/consents",
		{
			cost: "write",
			schema: {
				summary: "Records consent to the version of each text that was shown",
				body: consentSchema,
			},
		},
		({ user, body }) => giveConsents(ctx, user.id, body),
	);

	app.delete(
		"/me/consents/:purpose",
		{
			cost: "write",
			schema: {
				summary:
					"Withdraws an optional consent. The required ones end only when the account is deleted",
				params: z.object({ purpose: z.enum(["trackRecord"]) }),
			},
		},
		async ({ user, params }, reply) => {
			await withdrawConsent(ctx, user.id, params.purpose);
			return reply.code(204).send();
		},
	);
}
