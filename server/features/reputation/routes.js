import {
	feedbackSchemaOf,
	FEWEST_VOICES,
	idParams,
	PRAISE,
	SHOP_TAGS,
	trackRecordsQuery,
} from "@local-part-time-job/domain";
import { OPEN_TO_GUESTS, viewerOf } from "../../platform/http/guests.js";
import { viewShop } from "../posts/readShops.js";
import { giveFeedback, readFeedback } from "./feedback.js";
import { readReputation } from "./shopReputation.js";
import { listTrackRecords, readOwnTrackRecord } from "./trackRecords.js";

export default async function reputationRoutes(app, { ctx }) {
	const params = idParams;

	app.get(
		"/hires/:id/feedback",
		{
			cost: "read",
			schema: { summary: "What one has said of the other side: `{ side, canGive, tags }`", params },
		},
		({ user, params }) => readFeedback(ctx, user.id, params.id),
	);

	app.put(
		"/hires/:id/feedback",
		{
			cost: "write",
			schema: {
				summary:
					"After a finished shift, the worker tags the shop, or the owner praises the worker",
				description:
					"It replaces one's earlier feedback on that shop or worker. An empty list of tags deletes that feedback.",
				params,
				body: feedbackSchemaOf([...SHOP_TAGS, ...PRAISE]),
			},
		},
		({ user, params, body }) => giveFeedback(ctx, user.id, params.id, body),
	);

	app.get(
		"/shops/:id/reputation",
		{
			...OPEN_TO_GUESTS,
			cost: "search",
			schema: {
				summary: "`{ workers, tags, cameBack, repliesWithinMinutes }` of a shop",
				description: `Each is null or empty until it is based on at least ${FEWEST_VOICES} different people.`,
				params,
			},
		},
		async (request) =>
			readReputation(ctx, await viewShop(ctx, viewerOf(request), request.params.id)),
	);

	app.get(
		"/me/track-record",
		{ cost: "read", schema: { summary: "One's own `{ finishedShifts, praise, isShared }`" } },
		({ user }) => readOwnTrackRecord(ctx, user.id),
	);

	app.get(
		"/track-records",
		{
			cost: "read",
			config: { role: "owner" },
			schema: {
				summary: "`{ records }` of those seekers who share their finished shifts and praise",
				querystring: trackRecordsQuery,
			},
		},
		({ user, query }) => listTrackRecords(ctx, user.id, query.seekerIds),
	);
}
