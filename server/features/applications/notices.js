import { sql } from "kysely";
import { postIsGone } from "../posts/notices.js";

// `offset 0` keeps the planner from reading every application to answer for a few notices.
const awaitsReview = (who) => sql`exists (
	select from applications
	where job_post_id = notices.subject_id and status = 'submitted' and ${who} offset 0)`;

// A notice from release 0.1 does not name its applicant, so it stays unread while any applicant to
// the post awaits review. The two cases are kept apart so that a named one is found by the index.
const needsNoReview = () => sql`${postIsGone()} or not case
	when notices.actor_id is null then ${awaitsReview(sql`true`)}
	else ${awaitsReview(sql`seeker_id = notices.actor_id`)} end`;

export default { settled: { application_received: needsNoReview } };
