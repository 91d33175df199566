import { areaQuery, POST_COUNT_CAP, jobFilters, nearbyQuery } from "@local-part-time-job/domain";
import { countPosts, pinPosts, searchPosts } from "./search.js";

const filteredArea = areaQuery.extend(jobFilters.shape);

export default async function searchRoutes(app, { ctx }) {
	app.get(
		"/posts",
		{
			cost: "read",
			schema: {
				summary: "Open posts by distance",
				querystring: nearbyQuery.extend(jobFilters.shape),
			},
		},
		async (request, reply) => {
			const page = await searchPosts(ctx, request.user.id, request.query);
			reply.type("application/json; charset=utf-8");
			return page;
		},
	);

	app.get(
		"/posts/counts",
		{
			cost: "search",
			schema: {
				summary: "How many open posts an area holds",
				description: `\`{ total, byCategory }\`. \`byCategory\` ignores the category and specialty filters. A count of ${POST_COUNT_CAP} means that many or more.`,
				querystring: filteredArea,
			},
		},
		(request) => countPosts(ctx, request.user.id, request.query),
	);

	app.get(
		"/posts/pins",
		{
			cost: "search",
			schema: {
				summary: "Open posts as map pins",
				description:
					"`{ pins: [[lat, lng, count], …], truncated }`, nearest first. `truncated` says that more posts lie beyond the last pin.",
				querystring: filteredArea,
			},
		},
		(request) => pinPosts(ctx, request.user.id, request.query),
	);
}
