import { sql } from "kysely";
import { postIsGone } from "../posts/notices.js";

// A notice from the first release names no applicant, so it waits for as long as any applicant does.
const needsNoReview = () => sql`${postIsGone()} or not exists (
	select from applications
	where job_post_id = notices.subject_id and status = 'submitted'
		and seeker_id = coalesce(notices.actor_id, seeker_id))`;

export default { settled: { application_received: needsNoReview } };
