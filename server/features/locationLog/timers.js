import { DAY_MS, HOUR_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";

/** The law requires six months, and no run of six months is longer than this. */
const KEPT_MS = 184 * DAY_MS;
const BATCH = 2000;

async function sweep(ctx) {
	const { numAffectedRows } = await sql`
		delete from location_uses where id = any(array(
			select id from location_uses where used_at < ${new Date(ctx.clock.now() - KEPT_MS)}
			limit ${BATCH} for update skip locked))`.execute(ctx.db);
	return Number(numAffectedRows) === BATCH;
}

export default function locationLogTimers(timers) {
	timers.inBatches("sweep the location log", HOUR_MS, sweep);
}
