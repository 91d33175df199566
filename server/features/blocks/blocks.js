// A block works both ways, whoever made it. A suspended account counts as blocked by everyone,
// which hides its content without changing it, so that restoring the account brings it all back.
import { sql } from "kysely";
import { defineRefusals } from "../../platform/refusals.js";

const refusals = defineRefusals({
	blocked: {
		status: 403,
		ko: "차단 관계이거나 이용이 정지된 상대예요.",
		en: "One of you has blocked the other, or that account is suspended.",
	},
});

/**
 * An SQL array of everyone whom a user has blocked or is blocked by, and of all suspended accounts.
 */
const blockedWith = (userId) => sql`array(
	select blocked_id from blocks where blocker_id = ${userId}
	union all select blocker_id from blocks where blocked_id = ${userId}
	union all select id from users where suspended_at is not null)`;

/**
 * An SQL condition that is true if there is no block between the viewer and the user in `column`.
 */
export const notBlocked = (viewerId, column) =>
	sql`${sql.ref(column)} <> all(${blockedWith(viewerId)})`;

export async function isBlocked(ctx, userId, otherId) {
	const { rows } =
		await sql`select ${otherId}::uuid = any(${blockedWith(userId)}) as blocked`.execute(ctx.db);
	return rows[0].blocked;
}

export async function assertNotBlocked(ctx, userId, otherId) {
	if (await isBlocked(ctx, userId, otherId)) throw refusals.blocked();
}
