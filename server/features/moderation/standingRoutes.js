import {
	appealSchema,
	holdQuery,
	idParams,
	proofSchema,
	suspensionAppealSchema,
	suspensionProof,
} from "@local-part-time-job/domain";
import { readCheck, sendProof } from "./checks.js";
import { appealSuspension, askForReview, listOwnHolds, readSuspension } from "./standing.js";

const CHECK_PATHS = { shop: "/shops/:id/check", premises: "/premises/:id/check" };

export default async function standingRoutes(app, { ctx }) {
	app.get(
		"/me/holds",
		{
			cost: "read",
			schema: {
				summary: "One's own records that are held out of others' sight, and why",
				description:
					"A hold has the scam rules' `findings` (`{rule, phrase}`), or an operator's `reason` and `note`.",
				querystring: holdQuery,
			},
		},
		({ user, query }) => listOwnHolds(ctx, user.id, query),
	);

	app.put(
		"/me/holds/:id/appeal",
		{
			cost: "write",
			schema: {
				summary: "Asks an operator to review the hold on the record with this id",
				params: idParams,
				body: appealSchema,
			},
		},
		({ user, params, body }) => askForReview(ctx, user.id, params.id, body.note),
	);

	app.post(
		"/suspension",
		{
			cost: "heavy",
			config: { public: true },
			schema: {
				summary: "Why an account is suspended: `{ suspendedAt, reason, note, appeal }`",
				body: suspensionProof,
			},
		},
		({ body, ip }) => readSuspension(ctx, { ...body, address: ip }),
	);

	app.put(
		"/suspension/appeal",
		{
			cost: "heavy",
			config: { public: true },
			schema: { summary: "Appeals against a suspension", body: suspensionAppealSchema },
		},
		({ body, ip }) => appealSuspension(ctx, { ...body, address: ip }),
	);

	for (const [type, path] of Object.entries(CHECK_PATHS)) {
		app.get(
			path,
			{
				cost: "read",
				schema: {
					summary: "The `status` of the operator's check: none, pending, approved or rejected",
					params: idParams,
				},
			},
			({ user, params }) => readCheck(ctx, user.id, { type, id: params.id }),
		);

		app.put(
			path,
			{
				cost: "write",
				schema: {
					summary:
						"Sends the operator a photo with the purpose `proof`, which is erased after the decision",
					params: idParams,
					body: proofSchema,
				},
			},
			({ user, params, body }) => sendProof(ctx, user.id, { type, id: params.id }, body.photoUrl),
		);
	}
}
