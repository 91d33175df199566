import { sql } from "kysely";
import { isOperator, notHeld } from "../holds/holds.js";

export default [
	{
		purpose: "shop",
		from: sql`shops`,
		holds: ({ url, ownerId }) =>
			sql`shops.owner_id = ${ownerId} and ${url} = any(shops.photo_urls)`,
		isPublic: true,
		shownTo: (viewerId) => sql`${notHeld("shop", "shops.id")} or ${isOperator(viewerId)}`,
	},
];
