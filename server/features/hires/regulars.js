import { sql } from "kysely";

/**
 * An SQL condition that is true if the user in `column` is one of this owner's regulars. A regular
 * has had a hire with the owner that was not cancelled, and has neither turned off being asked back
 * nor deleted the account.
 */
export const isRegularOf = (ownerId, column) => sql`(
	exists (select from hires past
		where past.owner_id = ${ownerId} and past.seeker_id = ${sql.ref(column)} and past.first_day is not null)
	and not exists (select from ask_back_refusals refusal
		where refusal.owner_id = ${ownerId} and refusal.seeker_id = ${sql.ref(column)})
	and not exists (select from users gone where gone.id = ${sql.ref(column)} and gone.deleted_at is not null))`;
