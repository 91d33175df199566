import { idParams, pageQuery, savedCandidateSchema } from "@local-part-time-job/domain";
import {
	forgetCandidate,
	listPastHires,
	listSavedCandidates,
	listSavedMarks,
	saveCandidate,
} from "./candidates.js";

export default async function candidateRoutes(app, { ctx }) {
	const config = { role: "owner" };

	app.get(
		"/past-hires",
		{
			cost: "read",
			config,
			schema: {
				summary: "Everyone the owner has hired, by latest hire",
				description:
					"Items are `{ seekerId, displayName, hiredAt, timesHired, postTitle, postId, startTime, endTime, note, canBeOffered, canBeAskedBack }`. `postId` is null once that post is deleted.",
				querystring: pageQuery,
			},
		},
		(request) => listPastHires(ctx, request.user.id, request.query),
	);

	app.get(
		"/saved-candidates",
		{
			cost: "read",
			config,
			schema: {
				summary: "Saved candidates whose profiles are still visible, with the owner's notes",
				querystring: pageQuery,
			},
		},
		(request) => listSavedCandidates(ctx, request.user.id, request.query),
	);

	app.get(
		"/saved-candidates/marks",
		{
			cost: "read",
			config,
			schema: {
				summary:
					"The saved candidates' ids, for marking them in other lists: `{ marks: [{ seekerId, hasNote }] }`",
			},
		},
		(request) => listSavedMarks(ctx, request.user.id),
	);

	app.put(
		"/saved-candidates/:id",
		{
			cost: "write",
			config,
			schema: {
				summary: "Saves a visible profile or a past hire, by seeker id, with a private note",
				params: idParams,
				body: savedCandidateSchema,
			},
		},
		(request) => saveCandidate(ctx, request.user.id, request.params.id, request.body),
	);

	app.delete(
		"/saved-candidates/:id",
		{
			cost: "write",
			config,
			schema: { summary: "Forgets a saved candidate and the note", params: idParams },
		},
		async (request, reply) => {
			await forgetCandidate(ctx, request.user.id, request.params.id);
			return reply.code(204).send();
		},
	);
}
