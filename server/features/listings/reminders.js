import { CONFIRM_LISTING_AFTER_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { deliver, draftOf } from "../notices/notify.js";

/** The embedded database has one connection, so a backlog is worked off over several runs. */
const BATCH = 200;

/**
 * Asks the seller whether a listing is still available, once, when it was last confirmed 30 days
 * ago.
 */
export async function askForConfirmations(ctx) {
	const due = new Date(ctx.clock.now() - CONFIRM_LISTING_AFTER_MS);
	const { rows } = await sql`
		update listings set reminded = true where id = any(array(
			select id from listings where status <> 'done' and not reminded and confirmed_at <= ${due}
			order by confirmed_at limit ${BATCH} for no key update skip locked))
		returning id as listing_id, title as listing_title, owner_id`.execute(ctx.db);
	await deliver(
		ctx,
		rows.map((row) => ({ ...draftOf("listing_confirm_due", row, {}), userId: row.ownerId })),
	);
}
