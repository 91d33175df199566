import { goingRateQuery } from "@local-part-time-job/domain";
import { wageBenchmark } from "./goingRate.js";

export default async function hiringRoutes(app, { ctx }) {
	app.get(
		"/wage-benchmark",
		{
			schema: {
				summary: "The going hourly wage among open posts nearby",
				description:
					"`{ count, p25, median, p75 }`, by nearest rank. All but `count` are null below 5 posts from 3 shops.",
				querystring: goingRateQuery,
			},
		},
		(request) => wageBenchmark(ctx, request.query),
	);
}
