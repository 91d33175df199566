import { goingRateQuery, reachQuery } from "@local-part-time-job/domain";
import { wageBenchmark } from "./goingRate.js";
import { reachOf } from "./reach.js";

export default async function hiringRoutes(app, { ctx }) {
	app.get(
		"/wage-benchmark",
		{
			cost: "search",
			schema: {
				summary: "The going hourly wage among open posts nearby",
				description:
					"`{ count, p25, median, p75 }`, by nearest rank. All but `count` are null unless there are at least 5 posts from at least 3 shops.",
				querystring: goingRateQuery,
			},
		},
		(request) => wageBenchmark(ctx, request.query),
	);

	app.get(
		"/reach",
		{
			cost: "search",
			config: { role: "owner" },
			schema: {
				summary: "How many visible profiles would score 40 or more for a post at one's own shop",
				description:
					"`{ count, wider: { radiusKm, count }, withDay: [{ day, count }] }`: the count as asked, the count at the next radius (`wider` is null at the widest), and the count with each other weekday added. A count under 5 is null.",
				querystring: reachQuery,
			},
		},
		(request) => reachOf(ctx, request.user.id, request.query),
	);
}
