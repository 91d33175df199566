import { sql } from "kysely";
import { basisOf } from "./basis.js";

/**
 * When a hire gets new terms or a later last day, a signed contract becomes outdated and an
 * unsigned one is withdrawn.
 */
export default async function followHire(ctx, hire) {
	const isOutdated = sql`(basis <> ${basisOf(hire)}
		or coalesce(${hire.lastDay}::date, 'infinity') > coalesce(last_day, 'infinity'))`;
	await sql`
		update contracts set is_outdated = ${isOutdated},
			status = case when status = 'offered' then 'withdrawn' else status end
		where hire_id = ${hire.id} and is_outdated <> ${isOutdated}`.execute(ctx.db);
}
