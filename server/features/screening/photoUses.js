import { sql } from "kysely";
import { isOperator } from "../holds/holds.js";

export default [
	{
		purpose: "proof",
		from: sql`reviews`,
		holds: ({ url }) => sql`reviews.photo_url = ${url}`,
		shownTo: isOperator,
	},
];
