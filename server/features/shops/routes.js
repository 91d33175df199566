import { pageQuery, shopRecord } from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { createShop, listOwnShops } from "./shop.js";

export default async function shopRoutes(app, { ctx }) {
	const config = { role: "owner" };

	app.post(
		"/shops",
		{ cost: "write", config, schema: { summary: "Registers a shop", body: shopRecord.create } },
		creating(ctx, (ctx, request) => createShop(ctx, request.user.id, request.body)),
	);

	app.get(
		"/shops",
		{ cost: "read", schema: { summary: "One's own shops, newest first", querystring: pageQuery } },
		(request) => listOwnShops(ctx, request.user.id, request.query),
	);
}
