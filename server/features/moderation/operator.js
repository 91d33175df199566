// What the operator can do about a report. Only the command line reaches these, never a route.
import { id as idField, loginId, tryCheck } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { OperatorError } from "../../platform/operatorError.js";
import { endSessions } from "../../platform/sessions.js";
import { refreshThreadsOf, removeMessage } from "../chat/oversight.js";
import { removePost } from "../posts/post.js";
import { removeListing } from "../listings/listing.js";
import { removeShop } from "../publishing/shopChanges.js";
import { findTarget } from "./targets.js";

const missing = (what) => () => new OperatorError(`There is no ${what}.`);

/** The oldest open reports, with the number of open reports against each one's author. */
export const listOpenReports = (ctx, { limit }) =>
	ctx.db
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

/** Closes the open reports that have all the values in `match`, and gives their number. */
async function closeReports(ctx, match, outcome) {
	const { numUpdatedRows } = await ctx.db
		.updateTable("reports")
		.set({ closedAt: ctx.clock.now(), outcome })
		.where((eb) => eb.and(match))
		.where("closedAt", "is", null)
		.executeTakeFirst();
	return Number(numUpdatedRows);
}

export async function dismissReport(ctx, { id }) {
	if ((await closeReports(ctx, { id }, "dismissed")) === 0) throw missing(`open report ${id}`)();
}

const REMOVALS = {
	post: removePost,
	shop: removeShop,
	premises: removeListing,
	message: removeMessage,
	user: (ctx, id) =>
		ctx.db
			.updateTable("talentProfiles")
			.set({ intro: "", visible: false })
			.where("userId", "=", id)
			.execute(),
};

/** Gives the number of reports that this closes. */
export const takeDown = (ctx, { type, id }) =>
	transact(ctx, async (ctx) => {
		if (!(await findTarget(ctx, type, id))) throw missing(`${type} ${id}`)();
		await REMOVALS[type](ctx, id);
		return closeReports(ctx, { targetType: type, targetId: id }, "taken_down");
	});

/** A login ID can be shaped like an account's id, so the id is tried first. */
async function setSuspension(ctx, account, suspendedAt) {
	for (const [column, schema] of [
		["id", idField],
		["authSubject", loginId],
	]) {
		const { value } = tryCheck(schema, account);
		const user =
			value &&
			(await ctx.db
				.updateTable("users")
				.set({ suspendedAt })
				.where(column, "=", value)
				.where("deletedAt", "is", null)
				.returning("id")
				.executeTakeFirst());
		if (!user) continue;
		await refreshThreadsOf(ctx, user.id);
		return user.id;
	}
	throw missing(`account ${account}`)();
}

/** Gives the number of reports that this closes. blocks.js hides the account's content. */
export const suspendAccount = (ctx, { account }) =>
	transact(ctx, async (ctx) => {
		const userId = await setSuspension(ctx, account, ctx.clock.now());
		await endSessions(ctx, (eb) => eb("userId", "=", userId));
		return closeReports(ctx, { authorId: userId }, "suspended");
	});

export const reinstateAccount = (ctx, { account }) => setSuspension(ctx, account, null);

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

/** It names the number that was looked up, so one that the owner has since changed gets no badge. */
export const markBusinessChecked = (ctx, { id, businessNumber, undo }) =>
	ctx.db
		.updateTable("shops")
		.set({ businessCheckedAt: undo ? null : ctx.clock.now() })
		.where("id", "=", id)
		.where("businessNumber", "=", businessNumber)
		.returning("name")
		.executeTakeFirstOrThrow(missing(`shop ${id} with the number ${businessNumber}`));
