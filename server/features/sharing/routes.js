import { idParams, linkViewSchema } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { OPEN_TO_GUESTS, viewerOf } from "../../platform/http/guests.js";
import { notFound } from "../../platform/refusals.js";
import { ownerLockedFirst } from "../posts/post.js";
import { visiblePosts } from "../posts/readPosts.js";

async function countLinkView(ctx, viewerId, id, visitorId) {
	const { ownerId } = await visiblePosts(ctx, viewerId)
		.select("ownerId")
		.where("id", "=", id)
		.executeTakeFirstOrThrow(notFound);
	if (ownerId === viewerId) return;
	await sql`insert into post_link_views (post_id, visitor_id, created_at)
		select id, ${visitorId}, ${ctx.clock.now()} from posts
		where id = ${id} and ${ownerLockedFirst} for key share
		on conflict do nothing`.execute(ctx.db);
}

export default async function sharingRoutes(app, { ctx }) {
	app.put(
		"/posts/:id/link-view",
		{
			...OPEN_TO_GUESTS,
			cost: "write",
			schema: {
				summary: "Counts a view that came from a shared link or poster, once for each device",
				params: idParams,
				body: linkViewSchema,
			},
		},
		async (request) => {
			await countLinkView(ctx, viewerOf(request), request.params.id, request.body.visitorId);
			return {};
		},
	);
}
