import { idParams, shopRecord } from "@local-part-time-job/domain";
import { ifUnchanged } from "../../platform/conditional.js";
import { creating } from "../../platform/idempotency.js";
import { ownShop } from "../shops/shop.js";
import { addShop, changeShop, removeShop } from "./shopChanges.js";

export default async function shopChangeRoutes(app, { ctx }) {
	const config = { role: "owner" };

	app.post(
		"/shops",
		{ cost: "write", config, schema: { summary: "Registers a shop", body: shopRecord.create } },
		creating(ctx, (ctx, request) => addShop(ctx, request.user.id, request.body)),
	);

	app.put(
		"/shops/:id",
		{
			cost: "heavy",
			schema: {
				summary: "Changes one's own shop; moving it moves its posts",
				params: idParams,
				body: shopRecord.change,
			},
		},
		ifUnchanged(
			ctx,
			shopRecord,
			(ctx, { user, params }) => ownShop(ctx, user.id, params.id),
			(ctx, { user, params, body }) => changeShop(ctx, user.id, params.id, body),
		),
	);

	app.delete(
		"/shops/:id",
		{
			cost: "heavy",
			schema: { summary: "Deletes one's own shop and its posts", params: idParams },
		},
		async (request, reply) => {
			const shop = await ownShop(ctx, request.user.id, request.params.id);
			await removeShop(ctx, shop.id);
			return reply.code(204).send();
		},
	);
}
