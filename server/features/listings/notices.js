import { sql } from "kysely";
import { isVisibleTo } from "./visibility.js";

// It gives no place, since a confidential listing keeps its address from most of its readers.
const listing = sql`
	select title from listings
	where listings.id = notices.subject_id and ${isVisibleTo(sql.ref("notices.userId"))}`;

export default { subjects: { listing } };
