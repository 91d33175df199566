import { idParams, pageQuery, shopRecord } from "@local-part-time-job/domain";
import { changeShop, createShop, listOwnShops, ownShop, readShop, removeShop } from "./shop.js";

export default async function shopRoutes(app, { ctx }) {
	const config = { role: "owner" };

	app.post(
		"/shops",
		{ config, schema: { summary: "Registers a shop", body: shopRecord.create } },
		async (request, reply) =>
			reply.code(201).send(await createShop(ctx, request.user.id, request.body)),
	);

	app.get(
		"/shops",
		{ schema: { summary: "One's own shops, newest first", querystring: pageQuery } },
		(request) => listOwnShops(ctx, request.user.id, request.query),
	);

	app.get(
		"/shops/:id",
		{
			schema: {
				summary: "Any shop; `businessChecked` says that an operator checked its business number",
				params: idParams,
			},
		},
		(request) => readShop(ctx, request.user.id, request.params.id),
	);

	app.put(
		"/shops/:id",
		{
			schema: {
				summary: "Changes one's own shop; moving it moves its posts",
				params: idParams,
				body: shopRecord.change,
			},
		},
		(request) => changeShop(ctx, request.user.id, request.params.id, request.body),
	);

	app.delete(
		"/shops/:id",
		{ schema: { summary: "Deletes one's own shop and its posts", params: idParams } },
		async (request, reply) => {
			const shop = await ownShop(ctx, request.user.id, request.params.id);
			await removeShop(ctx, shop.id);
			return reply.code(204).send();
		},
	);
}
