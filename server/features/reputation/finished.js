import { FEWEST_MINUTES_WORKED } from "@local-part-time-job/domain";
import { sql } from "kysely";

/**
 * These must agree with the domain's `workedOf`: agreed hours replace the clocked ones, and early
 * minutes count only if the owner has allowed them.
 */
const workedFrom = sql`coalesce((agreed ->> 'from')::timestamptz,
	case when early_counts then clock_in else greatest(clock_in, starts_at) end)`;
const workedUntil = sql`coalesce((agreed ->> 'until')::timestamptz, clock_out)`;

/**
 * An SQL condition on `shifts` that is true if a shift is done, and lasted long enough to count
 * toward a reputation.
 */
export const isFinished = sql`(shifts.status = 'done'
	and ${workedUntil} - ${workedFrom} >= make_interval(mins => ${sql.lit(FEWEST_MINUTES_WORKED)}))`;

/**
 * An SQL condition on a row of `table`. It is true if the row's worker has finished a shift that
 * has the same value in `column`.
 */
export const restsOnWork = (table, column) => sql`exists (select from shifts
	where shifts.seeker_id = ${sql.ref(`${table}.seekerId`)}
		and ${sql.ref(`shifts.${column}`)} = ${sql.ref(`${table}.${column}`)} and ${isFinished})`;
