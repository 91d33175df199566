import { idParams, radiusField } from "@local-part-time-job/domain";
import { z } from "zod";
import { recommendTalent } from "./recommendations.js";

export default async function matchingRoutes(app, { ctx }) {
	app.get(
		"/posts/:id/recommendations",
		{
			cost: "search",
			config: { role: "owner" },
			schema: {
				summary: "The 20 visible profiles that best match one's own post",
				description:
					"Each is as in `/talent`, with `score`, `scoreParts`, the `fit` checklist, and the seeker's `applicationStatus` and `offerStatus` for this post.",
				params: idParams,
				querystring: z.object({ radiusKm: radiusField() }),
			},
		},
		(request) => recommendTalent(ctx, request.user.id, request.params.id, request.query),
	);
}
