import {
	flag,
	id,
	idParams,
	pageQuery,
	POST_STATUSES,
	postRecord,
	setOf,
} from "@local-part-time-job/domain";
import { z } from "zod";
import { ifUnchanged } from "../../platform/conditional.js";
import { creating } from "../../platform/idempotency.js";
import { transact } from "../../platform/context.js";
import { ownPost, removePost } from "../posts/post.js";
import { listOwnPosts, summariseOwnPosts } from "./ownPosts.js";
import { changePost, createPost } from "./savePost.js";

const ownPostsQuery = pageQuery.extend({
	status: setOf(z.enum(POST_STATUSES)).optional(),
	shopId: id.optional(),
	toReview: flag.optional(),
});

export default async function publishingRoutes(app, { ctx }) {
	app.post(
		"/posts",
		{
			cost: "write",
			config: { role: "owner" },
			schema: {
				summary: 'Saves a draft, or with `status: "open"` publishes a post',
				description:
					"Publishing checks the minimum wage, that a same-day post starts today, and that the work has not ended or begun over 30 days ago. With a `payType` of `daily` or `monthly`, `hourlyWage` is the highest whole wage whose lawful pay is within `payAmount`. Without `weekdays`, they follow the dates. A drink-led shop's post is always `adultsOnly`.",
				body: postRecord.create,
			},
		},
		creating(ctx, (ctx, request) => createPost(ctx, request.user.id, request.body)),
	);

	app.put(
		"/posts/:id",
		{
			cost: "write",
			schema: {
				summary: "Changes one's own post; `status` publishes, closes or reopens it",
				description:
					"An open post must still pass the checks of publishing. A published post cannot return to draft. `weekdays: null` makes them follow the dates again. A new `hourlyWage` with no other pay field makes the pay hourly.",
				params: idParams,
				body: postRecord.change,
			},
		},
		ifUnchanged(
			ctx,
			postRecord,
			(ctx, { user, params }) => ownPost(ctx, user.id, params.id),
			(ctx, { user, params, body }) => changePost(ctx, user.id, params.id, body),
		),
	);

	app.delete(
		"/posts/:id",
		{
			cost: "write",
			schema: {
				summary: "Deletes one's own post. Its applications are kept, and show it as closed",
				params: idParams,
			},
		},
		async (request, reply) => {
			await transact(ctx, async (ctx) => {
				const post = await ownPost(ctx, request.user.id, request.params.id, { lock: true });
				await removePost(ctx, post.id);
			});
			return reply.code(204).send();
		},
	);

	app.get(
		"/me/posts",
		{
			cost: "read",
			schema: {
				summary: "One's own posts, newest first",
				description:
					"Each has `applicantCount` (applications not withdrawn, and accepted offers), `newApplicantCount` (people who wait for the owner: applications and accepted offers that are still `submitted`) and `hireCount`. `toReview` keeps only open posts where someone waits.",
				querystring: ownPostsQuery,
			},
		},
		(request) => listOwnPosts(ctx, request.user.id, request.query),
	);

	app.get(
		"/me/posts/summary",
		{
			cost: "read",
			schema: {
				summary: "How many posts one has, at every shop or at one",
				description:
					"`{ openCount, draftCount, closedCount, newApplicantCount }`. The last is the sum of `newApplicantCount` in `/me/posts`, over the open posts.",
				querystring: ownPostsQuery.pick({ shopId: true }),
			},
		},
		(request) => summariseOwnPosts(ctx, request.user.id, request.query),
	);
}
