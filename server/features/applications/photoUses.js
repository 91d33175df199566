import { sql } from "kysely";

export default [
	{
		purpose: "resume",
		from: sql`applications`,
		holds: ({ url, ownerId }) =>
			sql`applications.seeker_id = ${ownerId} and applications.resume->>'photoUrl' = ${url}`,
		shownTo: (viewerId) => sql`applications.owner_id = ${viewerId}`,
	},
];
