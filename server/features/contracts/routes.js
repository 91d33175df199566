import { contractOffer, idParams, papersQuery, signatureSchema } from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { offerContract, readDraft, signContract } from "./offering.js";
import { listContracts, openContract } from "./reading.js";

export default async function contractRoutes(app, { ctx }) {
	app.get(
		"/hires/:id/contract-draft",
		{
			cost: "read",
			schema: {
				summary: "For the owner: the `facts` that a contract would state, and the `answers` so far",
				params: idParams,
			},
		},
		({ user, params }) => readDraft(ctx, user.id, params.id),
	);

	app.post(
		"/hires/:id/contracts",
		{
			cost: "write",
			schema: {
				summary: "The owner signs a contract and sends it to the worker",
				description:
					"Answers that are left out come from the draft. Those about the shop are remembered for its next contract. The new contract replaces any that is still waiting for a signature.",
				params: idParams,
				body: contractOffer,
			},
		},
		creating(ctx, (ctx, { user, params, body }) => offerContract(ctx, user.id, params.id, body)),
	);

	app.get(
		"/me/contracts",
		{
			cost: "read",
			schema: {
				summary: "One's offered and signed contracts, newest first",
				querystring: papersQuery,
			},
		},
		({ user, query }) => listContracts(ctx, user.id, query),
	);

	app.get(
		"/contracts/:id",
		{
			cost: "read",
			schema: {
				summary: "A contract, for its owner or its worker",
				description:
					"`status` is `offered`, `signed` or `withdrawn`, and `isOutdated` says that the hire has changed since. `clauses` are the frozen text in `ko` and `en`. The worker's first reading sets `openedAt`.",
				params: idParams,
			},
		},
		({ user, params }) => openContract(ctx, user.id, params.id),
	);

	app.put(
		"/contracts/:id/signature",
		{
			cost: "write",
			schema: {
				summary: "The worker signs by typing a name, which also sets the contract's `hash`",
				params: idParams,
				body: signatureSchema,
			},
		},
		({ user, params, body }) => signContract(ctx, user.id, params.id, body),
	);
}
