import { areaSearch, POST_COUNT_CAP, postFilters, nearbyQuery } from "@local-part-time-job/domain";
import { OPEN_TO_GUESTS } from "../../platform/http/guests.js";
import { writtenJson } from "../../platform/http/writtenJson.js";
import { countPosts, pinPosts, searchPosts } from "./search.js";

export default async function searchRoutes(app, { ctx }) {
	app.get(
		"/posts",
		{
			...OPEN_TO_GUESTS,
			config: { ...OPEN_TO_GUESTS.config, confirmsSession: true },
			cost: "read",
			schema: {
				summary: "Open posts by distance",
				querystring: nearbyQuery.extend(postFilters.shape),
			},
		},
		writtenJson((request) => searchPosts(ctx, request.user, request.query)),
	);

	app.get(
		"/posts/counts",
		{
			...OPEN_TO_GUESTS,
			cost: "search",
			schema: {
				summary: "How many open posts an area holds",
				description: `\`{ total, byCategory }\`. \`byCategory\` ignores the category and specialty filters. A count of ${POST_COUNT_CAP} means that many or more.`,
				querystring: areaSearch,
			},
		},
		(request) => countPosts(ctx, request.user, request.query),
	);

	app.get(
		"/posts/pins",
		{
			...OPEN_TO_GUESTS,
			cost: "search",
			schema: {
				summary: "Open posts as map pins",
				description:
					"`{ pins: [[lat, lng, count], …], truncated }`, nearest first. `truncated` says that more posts lie beyond the last pin.",
				querystring: areaSearch,
			},
		},
		writtenJson((request) => pinPosts(ctx, request.user, request.query)),
	);
}
