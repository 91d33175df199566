import { koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { collect, everyPageOf } from "../../platform/ownData.js";
import { listContracts } from "../contracts/reading.js";
import { listPayslips } from "./reading.js";

const BATCH = 200;

/**
 * When an account is deleted, its papers are kept for the other side until 3 years after the hire
 * ended (LSA 42). This erases one batch of papers that are past that, and says whether it found
 * any.
 */
export async function sweepPapers(ctx) {
	let erased = 0;
	for (const table of ["contracts", "payslips"].map(sql.table)) {
		const { rows } = await sql`
			delete from ${table} where id = any(array(
				select papers.id from users
				join hires on users.id in (hires.owner_id, hires.seeker_id)
				join ${table} papers on papers.hire_id = hires.id
				where users.deleted_at is not null
					and coalesce(hires.last_day, (hires.undone_at at time zone 'UTC' + interval '9 hours')::date)
						+ interval '3 years' < ${koreanDate(ctx.clock.now())}::date
				limit ${BATCH}))
			returning id`.execute(ctx.db);
		erased += rows.length;
	}
	return erased > 0;
}

/** All of a user's contracts and payslips, on either side. */
export const workRecordsOf = async (ctx, userId) => ({
	contracts: await collect(everyPageOf(listContracts)(ctx, userId)),
	payslips: await collect(everyPageOf(listPayslips)(ctx, userId)),
});
