import { sql } from "kysely";
import { basisOf } from "./basis.js";

/** New terms or a longer term outdate a signed contract, and withdraw one that was only offered. */
export default async function followHire(ctx, hire) {
	const isOutdated = sql`(basis <> ${basisOf(hire)}
		or coalesce(${hire.lastDay}::date, 'infinity') > coalesce(last_day, 'infinity'))`;
	await sql`
		update contracts set is_outdated = ${isOutdated},
			status = case when status = 'offered' then 'withdrawn' else status end
		where hire_id = ${hire.id} and is_outdated <> ${isOutdated}`.execute(ctx.db);
}
