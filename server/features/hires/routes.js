import { hireChange, hiresQuery, idParams, termsChange } from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { changeHire, changeTerms } from "./changes.js";
import { listHires, readHire } from "./reading.js";

export default async function hireRoutes(app, { ctx }) {
	app.get(
		"/me/hires",
		{
			cost: "read",
			schema: {
				summary: "One's own hires, as owner or as worker, newest first",
				querystring: hiresQuery,
			},
		},
		(request) => listHires(ctx, request.user.id, request.query),
	);

	app.get(
		"/hires/:id",
		{
			cost: "read",
			schema: {
				summary: "A hire, for its owner or its worker",
				description:
					"`status` is `active`, `ended` or `cancelled`. `terms` are those in force, under the post's field names, and `termsHistory` holds each set with its date. `stretches` are the runs of days employed; `firstDay` and `lastDay` are the latest one's. `worker.phone` and `owner.phone` are null unless shared and the hire is active.",
				params: idParams,
			},
		},
		(request) => readHire(ctx, request.user.id, request.params.id),
	);

	app.put(
		"/hires/:id",
		{
			cost: "write",
			schema: {
				summary: "Cancels a hire before any work, or gives it a last day",
				description:
					"Either side may do both; only the owner may extend it or correct past days. `reportNote` is the owner's to set, and `sharesPhone` the worker's.",
				params: idParams,
				body: hireChange,
			},
		},
		(request) => changeHire(ctx, request.user.id, request.params.id, request.body),
	);

	app.post(
		"/hires/:id/terms",
		{
			cost: "write",
			schema: {
				summary: "The owner changes a hire's pay or hours, from today or a later date",
				description: "Answers with the hire. The worker is told.",
				params: idParams,
				body: termsChange,
			},
		},
		creating(ctx, (ctx, request) =>
			changeTerms(ctx, request.user.id, request.params.id, request.body),
		),
	);
}
