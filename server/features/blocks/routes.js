import { blockParams, pageQuery } from "@local-part-time-job/domain";
import { blockUser, listBlocks, unblockUser } from "./blockList.js";

export default async function blockRoutes(app, { ctx }) {
	app.get(
		"/blocks",
		{
			cost: "read",
			schema: {
				summary: "The users whom one has blocked, newest first",
				description: "Items are `{ userId, displayName, createdAt }`.",
				querystring: pageQuery,
			},
		},
		(request) => listBlocks(ctx, request.user.id, request.query),
	);

	app.put(
		"/blocks/:userId",
		{
			cost: "write",
			schema: { summary: "Blocks a user. A block works both ways", params: blockParams },
		},
		(request) => blockUser(ctx, request.user.id, request.params.userId),
	);

	app.delete(
		"/blocks/:userId",
		{ cost: "write", schema: { summary: "Lifts one's block on a user", params: blockParams } },
		async (request, reply) => {
			await unblockUser(ctx, request.user.id, request.params.userId);
			return reply.code(204).send();
		},
	);
}
