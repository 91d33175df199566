import { sql } from "kysely";

async function forgetPerson(ctx, userId) {
	for (const table of ["notices", "queuedNotices"])
		await ctx.db.updateTable(table).set({ actorId: null }).where("actorId", "=", userId).execute();
	// The user's entry is blanked and not removed, since the queue counts how far along the list it
	// has got.
	await sql`
		update queued_notices set waiting = array_replace(waiting, ${userId}::uuid, null)
		where user_id is null and ${userId} = any(waiting)`.execute(ctx.db);
}

export default {
	prepare: forgetPerson,
	rows: { notices: ["userId"], queuedNotices: ["userId"] },
	skipsDeleted: true,
	// Device tokens are not listed, because they are deleted with the account's sessions.
	spared: { notices: ["actorId"], queuedNotices: ["actorId"], deviceTokens: ["userId"] },
};
