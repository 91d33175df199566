import { sql } from "kysely";

export default [
	{
		purpose: "shop",
		from: sql`shops`,
		holds: ({ url, ownerId }) =>
			sql`shops.owner_id = ${ownerId} and ${url} = any(shops.photo_urls)`,
		isPublic: true,
	},
];
