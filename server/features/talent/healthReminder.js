import { addDays, HEALTH_REMINDER_DAYS, koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { notify } from "../notices/notify.js";

const DECLARED_DATES = sql`(
	select user_id, health_certificate_expires_on as expires_on from talent_profiles
	union all select user_id, health_certificate_expires_on from resumes)`;

/**
 * Tells each seeker once that her health certificate is about to run out. A later date anywhere
 * on her profile or resumes means that she has renewed it.
 */
export async function remindOfHealthCertificates(ctx) {
	const today = koreanDate(ctx.clock.now());
	const { rows } = await sql`
		with reminded as (
			insert into health_reminders (user_id, expires_on)
			select user_id, expires_on from ${DECLARED_DATES} due
			where expires_on between ${today} and ${addDays(today, HEALTH_REMINDER_DAYS)}
				and not exists (
					select from ${DECLARED_DATES} other
					where other.user_id = due.user_id and other.expires_on > due.expires_on)
			on conflict do nothing returning user_id, expires_on)
		select expires_on, array_agg(user_id) as user_ids from reminded group by expires_on`.execute(
		ctx.db,
	);

	for (const { userIds, expiresOn } of rows)
		await notify(ctx, userIds, "health_certificate_expiring", { expiresOn });
}
