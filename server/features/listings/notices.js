import { sql } from "kysely";
import { isVisibleTo } from "./visibility.js";

// A notice about a listing names no place, since a confidential listing hides its address from most
// readers.
const listing = sql`
	select title from listings
	where listings.id = notices.subject_id and ${isVisibleTo(sql.ref("notices.userId"))}`;

export default { subjects: { listing } };
