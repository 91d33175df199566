import { pageQuery } from "@local-part-time-job/domain";
import { listLocationUses } from "./reading.js";

export default async function locationLogRoutes(app, { ctx }) {
	app.get(
		"/me/location-uses",
		{
			cost: "search",
			schema: {
				summary: "When one's position was used, and what for, newest first",
				description:
					"`{ purpose, usedAt, uses, shopName }`, where `uses` counts the uses that were logged together, over at most half a minute.",
				querystring: pageQuery,
			},
		},
		({ user, query }) => listLocationUses(ctx, user.id, query),
	);
}
