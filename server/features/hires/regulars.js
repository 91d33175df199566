import { sql } from "kysely";

/**
 * A condition: the user in `column` was hired by this owner, that hire was not cancelled, and the
 * user has neither turned off being asked back nor left.
 */
export const isRegularOf = (ownerId, column) => sql`(
	exists (select from hires past
		where past.owner_id = ${ownerId} and past.seeker_id = ${sql.ref(column)} and past.first_day is not null)
	and not exists (select from ask_back_refusals refusal
		where refusal.owner_id = ${ownerId} and refusal.seeker_id = ${sql.ref(column)})
	and not exists (select from users gone where gone.id = ${sql.ref(column)} and gone.deleted_at is not null))`;
