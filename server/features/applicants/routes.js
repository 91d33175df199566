import {
	applicantCardsQuery,
	applicantParams,
	applicantScope,
	decisionSchema,
	idParams,
	standingsQuery,
	withdrawalSchema,
} from "@local-part-time-job/domain";
import { countApplicantCards, decideOnApplicant, listApplicantCards } from "./ownerSide.js";
import { leavePost, listAppliedMarks, listStandings } from "./seekerSide.js";

export default async function applicantRoutes(app, { ctx }) {
	app.get(
		"/applicants",
		{
			cost: "read",
			schema: {
				summary:
					"An owner's applicants, with one card for each seeker and post, at every shop or at one",
				description:
					"A card has one `standing`, and the `application`, `offer` and `hire` behind it, each of which may be null. Without `standing`, offers that were not accepted are left out. Deleted posts keep their applicants.",
				querystring: applicantCardsQuery,
			},
		},
		(request) => listApplicantCards(ctx, request.user.id, request.query),
	);

	app.get(
		"/applicants/counts",
		{
			cost: "read",
			schema: {
				summary: "How many of those cards have each standing",
				description:
					"`{ byStanding, hired, headcount, post }`. The last three need `postId`; `post` holds the terms that a hire made now would have.",
				querystring: applicantScope,
			},
		},
		(request) => countApplicantCards(ctx, request.user.id, request.query),
	);

	app.put(
		"/posts/:id/applicants/:seekerId",
		{
			cost: "write",
			schema: {
				summary: "The owner decides on one seeker, who either applied or accepted an offer",
				description:
					"Answers with the card and `fillsHeadcount`. Sending `hired` for a worker whose hire has ended hires that worker again. Moving a hired worker to another status cancels the hire or, once work has begun, ends it.",
				params: applicantParams,
				body: decisionSchema,
			},
		},
		(request) => decideOnApplicant(ctx, request.user.id, request.params, request.body),
	);

	app.get(
		"/me/standings",
		{
			cost: "read",
			schema: {
				summary: "Where a seeker stands on each post, newest first",
				description: "The cards of `/applicants`, without score or fit.",
				querystring: standingsQuery,
			},
		},
		(request) => listStandings(ctx, request.user.id, request.query),
	);

	app.put(
		"/me/standings/:id",
		{
			cost: "write",
			schema: {
				summary:
					"Backs out of a post: an application, an accepted offer, or a hire before any work",
				description: "`id` is the post's id.",
				params: idParams,
				body: withdrawalSchema,
			},
		},
		(request) => leavePost(ctx, request.user.id, request.params.id),
	);

	app.get(
		"/me/applications/marks",
		{
			cost: "read",
			schema: {
				summary: "The open posts that one has applied to or accepted, for marking lists of posts",
				description:
					"`{ marks: [{ postId, status }] }`, where `status` takes the same values as an application's.",
			},
		},
		(request) => listAppliedMarks(ctx, request.user.id),
	);
}
