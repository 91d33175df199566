import { FEWEST_MINUTES_WORKED } from "@local-part-time-job/domain";
import { sql } from "kysely";

/** These follow the domain's `workedOf`: agreed hours outrank the clock, and early minutes need the owner's word. */
const workedFrom = sql`coalesce((agreed ->> 'from')::timestamptz,
	case when early_counts then clock_in else greatest(clock_in, starts_at) end)`;
const workedUntil = sql`coalesce((agreed ->> 'until')::timestamptz, clock_out)`;

/** A condition on `shifts`: it is done, and lasted long enough to count toward a reputation. */
export const isFinished = sql`(shifts.status = 'done'
	and ${workedUntil} - ${workedFrom} >= make_interval(mins => ${sql.lit(FEWEST_MINUTES_WORKED)}))`;

/** A condition on a row of `table`: its worker has finished a shift with the same `column`. */
export const restsOnWork = (table, column) => sql`exists (select from shifts
	where shifts.seeker_id = ${sql.ref(`${table}.seekerId`)}
		and ${sql.ref(`shifts.${column}`)} = ${sql.ref(`${table}.${column}`)} and ${isFinished})`;
