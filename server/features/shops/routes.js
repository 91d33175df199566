import { pageQuery } from "@local-part-time-job/domain";
import { listOwnShops } from "./shop.js";

export default async function shopRoutes(app, { ctx }) {
	app.get(
		"/shops",
		{ cost: "read", schema: { summary: "One's own shops, newest first", querystring: pageQuery } },
		(request) => listOwnShops(ctx, request.user.id, request.query),
	);
}
