import {
	id,
	idParams,
	offerChange,
	offeredMarksQuery,
	offerSchema,
	offersQuery,
} from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { changeOffer, sendOffer } from "./offer.js";
import { listOfferedMarks, listReceivedOffers, listSentOffers, readOffer } from "./reading.js";

export default async function offerRoutes(app, { ctx }) {
	app.post(
		"/posts/:id/offers",
		{
			cost: "write",
			config: { role: "owner" },
			schema: {
				summary: "Offers one's own open post to a visible profile or a past hire, once",
				description: "It expires after 7 days, or when the post closes.",
				params: idParams,
				body: offerSchema,
			},
		},
		creating(ctx, (ctx, request) =>
			sendOffer(ctx, request.user.id, request.params.id, request.body),
		),
	);

	app.get(
		"/posts/:id/offers",
		{
			cost: "read",
			schema: {
				summary: "The offers sent for one's own post, newest first",
				description: "Each carries the seeker's score and fit, as an applicant does.",
				params: idParams,
				querystring: offersQuery,
			},
		},
		(request) => listSentOffers(ctx, request.user.id, request.params.id, request.query),
	);

	app.get(
		"/me/offers",
		{
			cost: "read",
			schema: {
				summary: "The offers that one has received, newest first",
				description: "`post` and `postChanges` are as in `/me/applications`.",
				querystring: offersQuery.extend({ postId: id.optional() }),
			},
		},
		(request) => listReceivedOffers(ctx, request.user.id, request.query),
	);

	app.get(
		"/offers/marks",
		{
			cost: "read",
			config: { role: "owner" },
			schema: {
				summary: "Which of one's open posts these seekers have already been offered",
				description: "`{ marks: [{ postId, seekerId }] }`, whatever became of each offer.",
				querystring: offeredMarksQuery,
			},
		},
		(request) => listOfferedMarks(ctx, request.user.id, request.query.seekerId),
	);

	app.get(
		"/offers/:id",
		{
			cost: "read",
			schema: { summary: "An offer, for its seeker or its owner", params: idParams },
		},
		(request) => readOffer(ctx, request.user.id, request.params.id),
	);

	app.put(
		"/offers/:id",
		{
			cost: "write",
			schema: {
				summary: "The seeker accepts or declines; the owner takes it back, hires or turns down",
				description:
					'Accepting an adults-only post needs `confirmsAdult: true`. An accepted offer carries `threadId`, and a `result`, which takes the same values as an application\'s status. The owner takes a sent offer back with `status: "expired"`. `hired: false` undoes a hire, or turns down someone who was never hired. After a hire, `fillsHeadcount` says that an open post has no places left.',
				params: idParams,
				body: offerChange,
			},
		},
		(request) => changeOffer(ctx, request.user.id, request.params.id, request.body),
	);
}
