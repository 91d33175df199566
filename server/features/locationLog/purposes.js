/**
 * Each route that takes a point, and what the log calls that use. Null marks a route whose point is
 * the pin of a shop or listing, and so is not a person's position. A test checks that no such route
 * is missing.
 */
export const PURPOSE_BY_ROUTE = {
	"GET /api/posts": "posts",
	"GET /api/posts/counts": "posts",
	"GET /api/posts/pins": "posts",
	"GET /api/eateries": "eateries",
	"GET /api/eateries/pins": "eateries",
	"GET /api/premises": "listings",
	"GET /api/premises/pins": "listings",
	"GET /api/wage-benchmark": "going_rate",
	"POST /api/saved-searches": "alert",
	"PUT /api/me/profile": "home_area",
	"POST /api/shifts/:id/clock-in": "clock_in",
	"POST /api/shops": null,
	"PUT /api/shops/:id": null,
	"POST /api/premises": null,
	"PUT /api/premises/:id": null,
};
