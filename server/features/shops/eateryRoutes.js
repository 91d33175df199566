import { areaQuery, nearbyQuery } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { OPEN_TO_GUESTS, viewerOf } from "../../platform/http/guests.js";
import { writtenJson } from "../../platform/http/writtenJson.js";
import { findNearby } from "../../platform/nearby.js";
import { findPins } from "../../platform/pins.js";
import { notBlocked } from "../blocks/blocks.js";
import { notHeld } from "../holds/holds.js";
import { ROW_COLUMNS } from "./shop.js";

const eateriesFor = (viewerId) => ({
	table: "shops",
	where: sql`shops.promoted and ${notHeld("shop", "shops.id")} and ${notBlocked(viewerId, "shops.ownerId")}`,
});

export default async function eateryRoutes(app, { ctx }) {
	app.get(
		"/eateries",
		{
			...OPEN_TO_GUESTS,
			cost: "read",
			schema: { summary: "Promoted shops by distance", querystring: nearbyQuery },
		},
		(request) =>
			findNearby(ctx, request.query, {
				...eateriesFor(viewerOf(request)),
				rows: ctx.db.selectFrom("shops").select(ROW_COLUMNS),
			}),
	);

	app.get(
		"/eateries/pins",
		{
			...OPEN_TO_GUESTS,
			cost: "search",
			schema: { summary: "Promoted shops as map pins", querystring: areaQuery },
		},
		writtenJson((request) => findPins(ctx, request.query, eateriesFor(viewerOf(request)))),
	);
}
