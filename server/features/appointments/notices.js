import { sql } from "kysely";
import { IS_AGREED } from "./upcoming.js";

const appointment = sql`
	select threads.title, appointments.place
	from appointments join threads on threads.id = appointments.thread_id
	where appointments.id = notices.subject_id and ${IS_AGREED}`;

export default { subjects: { appointment } };
