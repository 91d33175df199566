import { sql } from "kysely";

const hire = sql`
	select terms_history -> -1 #>> '{terms,title}' as title, terms_history -> -1 #>> '{terms,shopName}' as place
	from hires where hires.id = notices.subject_id`;

export default { subjects: { hire } };
