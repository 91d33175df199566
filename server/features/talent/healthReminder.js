import { addDays, HEALTH_REMINDER_DAYS, koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { queueNotice } from "../notices/queue.js";

const KIND = "health_certificate_expiring";

const DECLARED_DATES = sql`(
	select user_id, health_certificate_expires_on as expires_on from talent_profiles
	union all select user_id, health_certificate_expires_on from resumes)`;

/**
 * Tells each seeker once that a health certificate is about to run out. A later date anywhere on
 * the profile or resumes means that it has been renewed.
 */
export async function remindOfHealthCertificates(ctx) {
	const today = koreanDate(ctx.clock.now());
	const { rows } = await sql`
		select expires_on, array_agg(user_id) as user_ids from ${DECLARED_DATES} due
		where expires_on between ${today} and ${addDays(today, HEALTH_REMINDER_DAYS)}
			and not exists (
				select from ${DECLARED_DATES} other
				where other.user_id = due.user_id and other.expires_on > due.expires_on)
			and not exists (
				select from notices
				where notices.user_id = due.user_id and kind = ${KIND} and key = due.expires_on::text)
		group by expires_on`.execute(ctx.db);

	for (const { userIds, expiresOn } of rows)
		await queueNotice(ctx, userIds, KIND, { expiresOn }, { key: expiresOn });
}
