import { sql } from "kysely";
import { postIsGone } from "../posts/notices.js";

// A notice from release 0.1 does not name its applicant, so it stays unread while any applicant to
// the post awaits review.
const needsNoReview = () => sql`${postIsGone()} or not exists (
	select from applications
	where job_post_id = notices.subject_id and status = 'submitted'
		and seeker_id = coalesce(notices.actor_id, seeker_id))`;

export default { settled: { application_received: needsNoReview } };
