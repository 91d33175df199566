import { idParams, pageQuery, postRecord, shopRecord } from "@local-part-time-job/domain";
import { tagged } from "../../platform/conditional.js";
import { OPEN_TO_GUESTS, viewerOf } from "../../platform/http/guests.js";
import { listShopPosts, viewPost } from "./readPosts.js";
import { viewShop } from "./readShops.js";

export default async function postRoutes(app, { ctx }) {
	app.get(
		"/posts/:id",
		{
			...OPEN_TO_GUESTS,
			cost: "read",
			schema: {
				summary: "A post; a draft only for its owner",
				description:
					"Also carries its `shop`, the caller's `application` (`{id, status}` or null) and, while it is open and if shared, `phone`. A guest sees only an open post, and gets `takesCalls` in place of the number.",
				params: idParams,
			},
		},
		tagged(postRecord, (request) => viewPost(ctx, viewerOf(request), request.params.id)),
	);

	app.get(
		"/shops/:id",
		{
			...OPEN_TO_GUESTS,
			cost: "read",
			schema: {
				summary: "Any shop; `businessChecked` says that an operator checked its business number",
				description: "A guest sees only a shop that is promoted or has an open post.",
				params: idParams,
			},
		},
		tagged(shopRecord, (request) => viewShop(ctx, viewerOf(request), request.params.id)),
	);

	app.get(
		"/shops/:id/posts",
		{
			...OPEN_TO_GUESTS,
			cost: "read",
			schema: {
				summary: "A shop's open posts, newest first",
				params: idParams,
				querystring: pageQuery,
			},
		},
		async (request) => {
			const [viewerId, { id }] = [viewerOf(request), request.params];
			if (!viewerId) await viewShop(ctx, viewerId, id);
			return listShopPosts(ctx, viewerId, id, request.query);
		},
	);
}
