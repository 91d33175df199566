import { sql } from "kysely";
import { takesPart } from "./access.js";

export default [
	{
		purpose: "chat",
		from: sql`messages join threads on threads.id = messages.thread_id`,
		holds: ({ url }) => sql`messages.photo_url = ${url}`,
		shownTo: takesPart,
	},
];
