import { sql } from "kysely";
import { postIsGone } from "../posts/notices.js";
import { offerStatus } from "./expiry.js";

const needsNoAnswer = (ctx) => sql`not exists (
	select from offers
	where job_post_id = notices.subject_id and seeker_id = notices.user_id and ${offerStatus(ctx)} = 'sent')`;

export default { settled: { offer_received: needsNoAnswer, offer_answered: postIsGone } };
