// This file lets the command line take the operator's actions. Its entries in the log name no
// operator.
import { id as idField, loginId, tryCheck } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { OperatorError } from "../../platform/operatorError.js";
import { tellChanged } from "../../platform/topics.js";
import { findHold } from "../holds/holds.js";
import { accountOf, act } from "./actions.js";
import { logAction, logLook } from "./log.js";
import { findTarget } from "./targets.js";

const missing = (what) => () => new OperatorError(`There is no ${what}.`);

/** The oldest open reports, with the number of open reports against each one's author. */
export async function listOpenReports(ctx, { limit }) {
	await logLook(ctx, null);
	return ctx.db
		.selectFrom("reports")
		.selectAll()
		.select([
			sql`count(*) over ()`.as("total"),
			sql`count(*) over (partition by author_id)`.as("againstAuthor"),
		])
		.where("closedAt", "is", null)
		.orderBy("createdAt")
		.orderBy("id")
		.limit(limit)
		.execute();
}

export async function dismissReport(ctx, { id }) {
	const report = await ctx.db
		.selectFrom("reports")
		.select(["id as reportId", "targetType as type", "targetId as id", "authorId"])
		.where("id", "=", id)
		.where("closedAt", "is", null)
		.executeTakeFirstOrThrow(missing(`open report ${id}`));
	await act(ctx, null, report, { action: "dismiss" });
}

/** A login ID can be shaped like an account's id, so the id is tried first. */
async function findAccount(ctx, account) {
	for (const [column, schema] of [
		["id", idField],
		["authSubject", loginId],
	]) {
		const { value } = tryCheck(schema, account);
		const user =
			value &&
			(await ctx.db
				.selectFrom("users")
				.select("id")
				.where(column, "=", value)
				.where("deletedAt", "is", null)
				.executeTakeFirst());
		if (user) return accountOf(user.id);
	}
	throw missing(`account ${account}`)();
}

async function requireTarget(ctx, type, id) {
	if (type === "user") await findAccount(ctx, id);
	const target = await findTarget(ctx, type, id);
	if (!target) throw missing(`${type} ${id}`)();
	return target;
}

export const hideContent = async (ctx, { type, id, ...why }) =>
	act(ctx, null, await requireTarget(ctx, type, id), { action: "hide", ...why });

/** Deletes content for good. If the target is a user, the name and profile are hidden instead. */
export const takeDown = async (ctx, { type, id, ...why }) =>
	act(ctx, null, await requireTarget(ctx, type, id), {
		action: type === "user" ? "hide" : "remove",
		...why,
	});

export async function restoreContent(ctx, { type, id }) {
	const hold = await findHold(ctx, type, id);
	if (!hold) throw missing(`hold on ${type} ${id}`)();
	const action = hold.reason ? "restore" : "release";
	await act(ctx, null, await requireTarget(ctx, type, id), { action });
}

export const suspendAccount = async (ctx, { account, ...why }) =>
	act(ctx, null, await findAccount(ctx, account), { action: "suspend", ...why });

export const reinstateAccount = async (ctx, { account }) =>
	act(ctx, null, await findAccount(ctx, account), { action: "reinstate" });

export const setOperator = (ctx, { account, undo }) =>
	transact(ctx, async (ctx) => {
		const target = await findAccount(ctx, account);
		await ctx.db.deleteFrom("operators").where("userId", "=", target.id).execute();
		if (!undo) await ctx.db.insertInto("operators").values({ userId: target.id }).execute();
		await logAction(ctx, null, undo ? "revoke" : "grant", target);
		tellChanged(ctx, [target.id], ["moderation"]);
	});

export const listUncheckedShops = (ctx, { limit }) =>
	ctx.db
		.selectFrom("shops")
		.select(["id", "businessNumber", "name", "addressText"])
		.where("businessNumber", "is not", null)
		.where("businessCheckedAt", "is", null)
		.orderBy("createdAt")
		.orderBy("id")
		.limit(limit)
		.execute();

/**
 * The operator gives the number that was looked up, so a shop whose owner has changed its number
 * since gets no badge.
 */
export const markBusinessChecked = (ctx, { id, businessNumber, undo }) =>
	transact(ctx, async (ctx) => {
		const shop = await ctx.db
			.selectFrom("shops")
			.select("name")
			.where("id", "=", id)
			.where("businessNumber", "=", businessNumber)
			.forNoKeyUpdate()
			.executeTakeFirstOrThrow(missing(`shop ${id} with the number ${businessNumber}`));
		await act(ctx, null, await findTarget(ctx, "shop", id), {
			action: undo ? "reject" : "approve",
		});
		return shop;
	});
