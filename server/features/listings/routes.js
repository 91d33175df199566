import {
	idParams,
	listingChange,
	listingPinsQuery,
	listingRecord,
	listingSearchQuery,
	pageQuery,
} from "@local-part-time-job/domain";
import { ifUnchanged, tagged } from "../../platform/conditional.js";
import { writtenJson } from "../../platform/http/writtenJson.js";
import { creating } from "../../platform/idempotency.js";
import { listOwnListings, viewListing } from "./detail.js";
import { changeListing, createListing, ownListing, removeListing } from "./listing.js";
import { pinListings, searchListings } from "./search.js";
import { readSurroundings } from "./surroundings.js";

export default async function listingRoutes(app, { ctx }) {
	app.post(
		"/premises",
		{
			cost: "write",
			config: { role: "owner" },
			schema: {
				summary: "Lists premises for sale or lease transfer",
				description: "A transfer's `price` is its deposit plus its key money.",
				body: listingRecord.create,
			},
		},
		creating(ctx, (ctx, { user, body }) => createListing(ctx, user.id, body)),
	);

	app.get(
		"/premises",
		{
			cost: "read",
			schema: {
				summary: "Listings by distance",
				description:
					"Areas are in ㎡. `maxRent` and `noKeyMoney` match lease transfers only. A confidential listing is placed at its rounded point.",
				querystring: listingSearchQuery,
			},
		},
		({ user, query }) => searchListings(ctx, user.id, query),
	);

	app.get(
		"/premises/:id",
		{
			cost: "read",
			schema: {
				summary: "A listing, with its price history and the caller's checklist",
				description:
					"While `concealed` is true, the point is rounded, `photoUrls` is empty, and `addressText`, `ownerId` and `sellerName` are null.",
				params: idParams,
			},
		},
		tagged(listingRecord, ({ user, params }) => viewListing(ctx, user.id, params.id)),
	);

	app.get(
		"/premises/pins",
		{
			cost: "search",
			schema: {
				summary:
					"The map pins of a search for listings, as `{ pins: [[lat, lng, count]], truncated }`",
				querystring: listingPinsQuery,
			},
		},
		writtenJson(({ user, query }) => pinListings(ctx, user.id, query)),
	);

	app.get(
		"/premises/:id/surroundings",
		{
			cost: "search",
			schema: {
				summary:
					"Compares a listing with those nearby, and gives the going rate and the number of seekers there",
				description:
					"`comparison` is empty with fewer than 5 comparable listings, and `seekers.count` is null with fewer than 5 seekers.",
				params: idParams,
			},
		},
		({ user, params }) => readSurroundings(ctx, user.id, params.id),
	);

	app.put(
		"/premises/:id",
		{
			cost: "write",
			schema: {
				summary: "Changes a listing or its status, and confirms that it is still available",
				description:
					"Status moves from open to reserved, and from reserved to open or done. `reservedThreadId` reserves it for one enquirer. An empty body only confirms it.",
				params: idParams,
				body: listingChange,
			},
		},
		ifUnchanged(
			ctx,
			listingRecord,
			(ctx, { user, params }) => ownListing(ctx, user.id, params.id),
			(ctx, { user, params, body }) => changeListing(ctx, user.id, params.id, body),
		),
	);

	app.delete(
		"/premises/:id",
		{ cost: "write", schema: { summary: "Deletes a listing. Its chats stay", params: idParams } },
		async ({ user, params }, reply) => {
			await ownListing(ctx, user.id, params.id);
			await removeListing(ctx, params.id);
			return reply.code(204).send();
		},
	);

	app.get(
		"/me/premises",
		{
			cost: "read",
			schema: {
				summary: "One's own listings, newest first, each with its `interest`",
				description: "`interest` is `{ views, saves, enquirers }`, each counting people.",
				querystring: pageQuery,
			},
		},
		({ user, query }) => listOwnListings(ctx, user.id, query),
	);
}
