import { areaSearch, idParams, MAX_SAVED_SEARCHES, pageQuery } from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { listSavedPosts, savedPostIds, savePost, unsavePost } from "./posts.js";
import { deleteSearch, listSearches, saveSearch } from "./searches.js";

export default async function savedRoutes(app, { ctx }) {
	app.put(
		"/posts/:id/saved",
		{ cost: "write", schema: { summary: "Saves a post for later", params: idParams } },
		(request) => savePost(ctx, request.user.id, request.params.id),
	);

	app.delete(
		"/posts/:id/saved",
		{
			cost: "write",
			schema: { summary: "Removes a post from one's saved posts", params: idParams },
		},
		async (request, reply) => {
			await unsavePost(ctx, request.user.id, request.params.id);
			return reply.code(204).send();
		},
	);

	app.get(
		"/me/saved-posts",
		{
			cost: "read",
			schema: { summary: "One's saved posts, last saved first", querystring: pageQuery },
		},
		(request) => listSavedPosts(ctx, request.user.id, request.query),
	);

	app.get(
		"/me/saved-posts/ids",
		{
			cost: "read",
			schema: { summary: "`{ ids }` of all one's saved posts, to mark a list's rows" },
		},
		(request) => savedPostIds(ctx, request.user.id),
	);

	app.post(
		"/saved-searches",
		{
			cost: "write",
			schema: {
				summary: "Asks to be told of newly published posts that pass these filters",
				description: `The origin is rounded to 0.005°. An account may keep ${MAX_SAVED_SEARCHES}, and saving the same search again gives the existing one.`,
				body: areaSearch,
			},
		},
		creating(ctx, (ctx, request) => saveSearch(ctx, request.user.id, request.body)),
	);

	app.get(
		"/saved-searches",
		{
			cost: "read",
			schema: { summary: "One's saved searches, newest first", querystring: pageQuery },
		},
		(request) => listSearches(ctx, request.user.id, request.query),
	);

	app.delete(
		"/saved-searches/:id",
		{ cost: "write", schema: { summary: "Deletes a saved search", params: idParams } },
		async (request, reply) => {
			await deleteSearch(ctx, request.user.id, request.params.id);
			return reply.code(204).send();
		},
	);
}
