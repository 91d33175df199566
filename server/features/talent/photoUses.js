import { sql } from "kysely";

export default [
	{
		purpose: "resume",
		from: sql`resumes`,
		holds: ({ url, ownerId }) => sql`resumes.user_id = ${ownerId} and resumes.photo_url = ${url}`,
	},
];
