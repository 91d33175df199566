import { BUYER_CHECKS, id, idParams, pageQuery } from "@local-part-time-job/domain";
import { z } from "zod";
import { listEnquirers, revealListing } from "./enquirers.js";
import { listSavedListings, saveListing, tickCheck, unsaveListing, untickCheck } from "./marks.js";

const checkParams = idParams.extend({ check: z.enum(BUYER_CHECKS) });

export default async function dealRoutes(app, { ctx }) {
	app.get(
		"/me/saved-premises",
		{
			cost: "read",
			schema: { summary: "Saved listings, the last saved first", querystring: pageQuery },
		},
		({ user, query }) => listSavedListings(ctx, user.id, query),
	);

	app.put(
		"/premises/:id/saved",
		{
			cost: "write",
			schema: {
				summary: "Saves a listing, for notices of its price cuts and status",
				params: idParams,
			},
		},
		async ({ user, params }) => {
			await saveListing(ctx, user.id, params.id);
			return {};
		},
	);

	app.delete(
		"/premises/:id/saved",
		{
			cost: "write",
			schema: { summary: "Takes a listing out of the saved ones", params: idParams },
		},
		async ({ user, params }, reply) => {
			await unsaveListing(ctx, user.id, params.id);
			return reply.code(204).send();
		},
	);

	app.put(
		"/premises/:id/checks/:check",
		{
			cost: "write",
			schema: { summary: "Ticks an item of one's private checklist", params: checkParams },
		},
		async ({ user, params }) => {
			await tickCheck(ctx, user.id, params.id, params.check);
			return {};
		},
	);

	app.delete(
		"/premises/:id/checks/:check",
		{
			cost: "write",
			schema: { summary: "Unticks an item of one's private checklist", params: checkParams },
		},
		async ({ user, params }, reply) => {
			await untickCheck(ctx, user.id, params.id, params.check);
			return reply.code(204).send();
		},
	);

	app.get(
		"/premises/:id/enquirers",
		{
			cost: "read",
			schema: {
				summary: "Who is chatting about one's own listing",
				description: "Items are `{ id, displayName, revealed }`, where `id` is the thread's.",
				params: idParams,
				querystring: pageQuery,
			},
		},
		({ user, params, query }) => listEnquirers(ctx, user.id, params.id, query),
	);

	app.put(
		"/premises/:id/reveals/:threadId",
		{
			cost: "write",
			schema: {
				summary: "Reveals a confidential listing's details to the enquirer in one chat",
				params: idParams.extend({ threadId: id }),
			},
		},
		async ({ user, params }) => {
			await revealListing(ctx, user.id, params.id, params.threadId);
			return {};
		},
	);
}
