import { sql } from "kysely";
import { isOperator, notHeld } from "../holds/holds.js";

export default [
	{
		purpose: "premises",
		from: sql`listings`,
		holds: ({ url, ownerId }) =>
			sql`listings.owner_id = ${ownerId} and ${url} = any(listings.photo_urls)`,
		// Even a confidential listing's photos count as public, because it gives their URLs only to
		// those who may see them.
		isPublic: true,
		shownTo: (viewerId) => sql`${notHeld("premises", "listings.id")} or ${isOperator(viewerId)}`,
	},
];
