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
					"Previews the cover post for a missed shift, and counts the people who would be offered it",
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
				summary: "Asks a regular back for one date and its hours. `id` is the seeker's",
				description:
					"The other terms come from the worker's latest hire. Nobody else sees the offer's post, and accepting the offer hires the worker at once.",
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
			schema: { summary: "Whether this hire's owner may ask the worker back", params },
		},
		({ user, params }) => askBackChoiceOf(ctx, user.id, params.id),
	);

	app.put(
		"/hires/:id/ask-back",
		{
			cost: "write",
			schema: {
				summary: "The worker chooses whether this hire's owner may ask them back",
				params,
				body: askBackChoice,
			},
		},
		({ user, params, body }) => askBackChoiceOf(ctx, user.id, params.id, body.allowed),
	);
}
