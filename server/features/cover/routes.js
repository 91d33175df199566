import { askBackChoice, askBackSchema, coverSchema, idParams } from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { askBack, askBackChoiceOf } from "./askBack.js";
import { openCover, previewCover } from "./cover.js";

export default async function coverRoutes(app, { ctx }) {
	const params = idParams;

	app.get(
		"/shifts/:id/cover",
		{
			cost: "search",
			schema: {
				summary:
					"What cover for a missed shift would post, and how many people it would be offered to",
				params,
			},
		},
		({ user, params }) => previewCover(ctx, user.id, params.id),
	);

	app.post(
		"/shifts/:id/cover",
		{
			cost: "heavy",
			schema: {
				summary: "Opens a missed shift as a post, and offers it to the chosen groups",
				description:
					"`groups` are `regulars`, the post's earlier `applicants` and the best `matches`, 15 of each at most. Answers with the shift, whose `cover.postId` is the new post.",
				params,
				body: coverSchema,
			},
		},
		creating(ctx, (ctx, { user, params, body }) => openCover(ctx, user.id, params.id, body)),
	);

	app.post(
		"/past-hires/:id/offers",
		{
			cost: "write",
			config: { role: "owner" },
			schema: {
				summary: "Asks a past hire back, by seeker id, for a date and hours",
				description:
					"The other terms are the latest hire's. Nobody else sees the offer's post, and accepting it hires.",
				params,
				body: askBackSchema,
			},
		},
		creating(ctx, (ctx, { user, params, body }) => askBack(ctx, user.id, params.id, body)),
	);

	app.get(
		"/hires/:id/ask-back",
		{
			cost: "read",
			schema: { summary: "Whether the worker lets this hire's owner ask again", params },
		},
		({ user, params }) => askBackChoiceOf(ctx, user.id, params.id),
	);

	app.put(
		"/hires/:id/ask-back",
		{
			cost: "write",
			schema: {
				summary: "The worker lets this hire's owner ask again, or stops that",
				params,
				body: askBackChoice,
			},
		},
		({ user, params, body }) => askBackChoiceOf(ctx, user.id, params.id, body.allowed),
	);
}
