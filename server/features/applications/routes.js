import {
	applicantsQuery,
	applicationDecision,
	applySchema,
	id,
	idParams,
	pageQuery,
} from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { countApplicants, listApplicants } from "./applicants.js";
import {
	applyToPost,
	changeApplication,
	listOwnApplications,
	readApplication,
} from "./application.js";

export default async function applicationRoutes(app, { ctx }) {
	app.post(
		"/posts/:id/applications",
		{
			cost: "write",
			config: { role: "seeker" },
			schema: {
				summary: "Applies to an open post, once, with a copy of one's resume",
				description: "An adults-only post needs `confirmsAdult: true`.",
				params: idParams,
				body: applySchema,
			},
		},
		creating(ctx, (ctx, request) =>
			applyToPost(ctx, request.user.id, request.params.id, request.body),
		),
	);

	app.get(
		"/posts/:id/applications",
		{
			cost: "read",
			schema: {
				summary: "The applicants to one's own post",
				description:
					"Each carries `displayName`, `resume` and the `fit` checklist. `profile`, `score`, `scoreParts` and `distanceM` are null unless the seeker's profile is visible.",
				params: idParams,
				querystring: applicantsQuery,
			},
		},
		(request) => listApplicants(ctx, request.user.id, request.params.id, request.query),
	);

	app.get(
		"/posts/:id/applications/counts",
		{
			cost: "read",
			schema: {
				summary: "Counts the applications to one's own post by status, and its hires",
				description: "`{ byStatus, hired, headcount }`. `hired` counts hires by offer too.",
				params: idParams,
			},
		},
		(request) => countApplicants(ctx, request.user.id, request.params.id),
	);

	app.get(
		"/me/applications",
		{
			cost: "read",
			schema: {
				summary: "One's own applications, newest first",
				description:
					"`post` holds the terms as they were on applying, and the present `status`. `postChanges` holds the present value of each term that has changed.",
				querystring: pageQuery.extend({ postId: id.optional() }),
			},
		},
		(request) => listOwnApplications(ctx, request.user.id, request.query),
	);

	app.get(
		"/applications/:id",
		{
			cost: "read",
			schema: { summary: "An application, for its seeker or its owner", params: idParams },
		},
		(request) => readApplication(ctx, request.user.id, request.params.id),
	);

	app.put(
		"/applications/:id",
		{
			cost: "write",
			schema: {
				summary:
					"The owner decides on an application or undoes a decision, or the seeker withdraws it",
				description:
					"The result also applies to any offer of the post that the seeker accepted. After a hire the answer has `hireId`, and `fillsHeadcount` says that the post is still open but has no free places. Undoing a hire cancels it or, once work has begun, ends it.",
				params: idParams,
				body: applicationDecision,
			},
		},
		(request) => changeApplication(ctx, request.user.id, request.params.id, request.body),
	);
}
