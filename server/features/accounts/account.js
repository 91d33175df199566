import { sql } from "kysely";
import { commonRefusals } from "../../platform/refusals.js";
import { assertNotTakenDown } from "../holds/holds.js";

/** The columns of an account that its own holder may see. */
const ACCOUNT_COLUMNS = [
	"id",
	"authSubject",
	"displayName",
	"phone",
	"roles",
	"activeRole",
	"mutedTopics",
	"createdAt",
];

export const readAccount = (ctx, userId) =>
	ctx.db
		.selectFrom("users")
		.select(ACCOUNT_COLUMNS)
		.where("id", "=", userId)
		.executeTakeFirstOrThrow();

/** Topics are muted one at a time, so that two devices do not undo each other's choices. */
export function setTopicMuted(ctx, userId, topic, isMuted) {
	const others = sql`array_remove(muted_topics, ${topic})`;
	const mutedTopics = isMuted ? sql`array_append(${others}, ${topic})` : others;
	return changeAccount(ctx, userId, { mutedTopics });
}

/** Choosing a role also adds it to `roles`, the list by which access is decided. */
export async function changeAccount(ctx, userId, changes) {
	if (Object.keys(changes).length === 0) return readAccount(ctx, userId);
	const { activeRole, displayName } = changes;
	if (displayName !== undefined && displayName !== (await readAccount(ctx, userId)).displayName)
		await assertNotTakenDown(ctx, userId, "displayName");
	const roles =
		activeRole &&
		sql`case when ${activeRole} = any(roles) then roles else array_append(roles, ${activeRole}) end`;
	return ctx.db
		.updateTable("users")
		.set({ ...changes, roles })
		.where("id", "=", userId)
		.where("deletedAt", "is", null)
		.returning(ACCOUNT_COLUMNS)
		.executeTakeFirstOrThrow(() => commonRefusals.unauthorized());
}
