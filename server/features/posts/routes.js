import { idParams, pageQuery } from "@local-part-time-job/domain";
import { listShopPosts, viewPost } from "./readPosts.js";

export default async function postRoutes(app, { ctx }) {
	app.get(
		"/posts/:id",
		{
			cost: "read",
			schema: {
				summary: "A post; a draft only for its owner",
				description:
					"Also carries its `shop`, the caller's `application` (`{id, status}` or null) and, while it is open and if shared, `phone`.",
				params: idParams,
			},
		},
		(request) => viewPost(ctx, request.user.id, request.params.id),
	);

	app.get(
		"/shops/:id/posts",
		{
			cost: "read",
			schema: {
				summary: "A shop's open posts, newest first",
				params: idParams,
				querystring: pageQuery,
			},
		},
		(request) => listShopPosts(ctx, request.user.id, request.params.id, request.query),
	);
}
