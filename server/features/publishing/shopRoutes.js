import { idParams, shopRecord } from "@local-part-time-job/domain";
import { ownShop } from "../shops/shop.js";
import { changeShop, removeShop } from "./shopChanges.js";

export default async function shopChangeRoutes(app, { ctx }) {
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
		(request) => changeShop(ctx, request.user.id, request.params.id, request.body),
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
