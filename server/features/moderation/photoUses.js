import { sql } from "kysely";
import { isOperator } from "../holds/holds.js";

export default [
	{
		purpose: "chat",
		from: sql`messages join reports on reports.target_id = messages.id and reports.closed_at is null`,
		holds: ({ url }) => sql`messages.photo_url = ${url}`,
		shownTo: isOperator,
	},
	{
		purpose: "chat",
		from: sql`holds`,
		holds: ({ url, ownerId }) =>
			sql`holds.author_id = ${ownerId} and holds.original ->> 'photoUrl' = ${url}`,
		shownTo: isOperator,
	},
];
