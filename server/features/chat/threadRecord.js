import { sql } from "kysely";

/**
 * Finds or makes the one thread between the owner of a post or listing (the host) and a seeker or
 * enquirer (the guest). It gives `{ id, created }`.
 */
export async function ensureThread(
	ctx,
	{ subjectId, title, hostId, guestId, contextType, contextId, hostConcealed = false },
) {
	const now = ctx.clock.now();
	const made = await ctx.db
		.insertInto("threads")
		.values({
			subjectId,
			title,
			hostId,
			guestId,
			contextType,
			contextId,
			hostConcealed,
			createdAt: now,
			lastMessageAt: now,
		})
		.onConflict((conflict) => conflict.columns(["subjectId", "guestId"]).doNothing())
		.returning("id")
		.executeTakeFirst();
	if (made) return { id: made.id, created: true };

	await moveThreadContext(ctx, { subjectId, guestId, contextType, contextId });
	const { id } = await ctx.db
		.selectFrom("threads")
		.select("id")
		.where("subjectId", "=", subjectId)
		.where("guestId", "=", guestId)
		.executeTakeFirstOrThrow();
	return { id, created: false };
}

/**
 * The card at the top of a thread moves from the post to its application or offer, and never moves
 * back. Each context is `{ subjectId, guestId, contextType, contextId }`.
 */
export async function moveThreadContext(ctx, ...contexts) {
	const moves = contexts.filter(({ contextType }) =>
		["application", "offer"].includes(contextType),
	);
	if (moves.length === 0) return;
	await sql`
		update threads set context_type = "contextType", context_id = "contextId"
		from json_to_recordset(${JSON.stringify(moves)})
			moved ("subjectId" uuid, "guestId" uuid, "contextType" text, "contextId" uuid)
		where guest_id = "guestId" and subject_id = "subjectId"`.execute(ctx.db);
}
