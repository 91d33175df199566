import { idParams, pageQuery, resumeRecord } from "@local-part-time-job/domain";
import { ifUnchanged, tagged } from "../../platform/conditional.js";
import { creating } from "../../platform/idempotency.js";
import { changeResume, createResume, deleteResume, listResumes, ownResume } from "./resume.js";

export default async function resumeRoutes(app, { ctx }) {
	app.post(
		"/resumes",
		{
			cost: "write",
			config: { role: "seeker" },
			schema: { summary: "Creates a resume", body: resumeRecord.create },
		},
		creating(ctx, (ctx, request) => createResume(ctx, request.user.id, request.body)),
	);

	app.get(
		"/resumes",
		{
			cost: "read",
			schema: { summary: "One's own resumes, the latest edited first", querystring: pageQuery },
		},
		(request) => listResumes(ctx, request.user.id, request.query),
	);

	app.get(
		"/resumes/:id",
		{ cost: "read", schema: { summary: "One's own resume, by its id", params: idParams } },
		tagged(resumeRecord, (request) => ownResume(ctx, request.user.id, request.params.id)),
	);

	app.put(
		"/resumes/:id",
		{
			cost: "write",
			schema: {
				summary: "Changes a resume; copies already sent stay as they were",
				params: idParams,
				body: resumeRecord.change,
			},
		},
		ifUnchanged(
			ctx,
			resumeRecord,
			(ctx, { user, params }) => ownResume(ctx, user.id, params.id),
			(ctx, { user, params, body }) => changeResume(ctx, user.id, params.id, body),
		),
	);

	app.delete(
		"/resumes/:id",
		{
			cost: "write",
			schema: { summary: "Deletes a resume; copies already sent remain", params: idParams },
		},
		async (request, reply) => {
			await deleteResume(ctx, request.user.id, request.params.id);
			return reply.code(204).send();
		},
	);
}
