import { blockParams, pageQuery, reportSchema } from "@local-part-time-job/domain";
import { blockUser, listBlocks, unblockUser } from "./blockList.js";
import { fileReport } from "./reports.js";

export default async function moderationRoutes(app, { ctx }) {
	app.post(
		"/reports",
		{
			schema: {
				summary: "Reports a user, shop, post, listing or message to the operator",
				description:
					"Only a chat's two participants can report its messages. Reporting the same target again rewords the open report.",
				body: reportSchema,
			},
		},
		async (request, reply) =>
			reply.code(201).send(await fileReport(ctx, request.user.id, request.body)),
	);

	app.get(
		"/blocks",
		{
			schema: {
				summary: "The users whom I have blocked, newest first",
				description: "Items are `{ userId, displayName, createdAt }`.",
				querystring: pageQuery,
			},
		},
		(request) => listBlocks(ctx, request.user.id, request.query),
	);

	app.put(
		"/blocks/:userId",
		{ schema: { summary: "Blocks a user. A block works both ways", params: blockParams } },
		(request) => blockUser(ctx, request.user.id, request.params.userId),
	);

	app.delete(
		"/blocks/:userId",
		{ schema: { summary: "Lifts my block on a user", params: blockParams } },
		async (request, reply) => {
			await unblockUser(ctx, request.user.id, request.params.userId);
			return reply.code(204).send();
		},
	);
}
