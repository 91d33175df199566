import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";

/**
 * Selects a user's contracts or payslips. `as` narrows them to one side, and `hireId` to one hire.
 */
export const papersOf = (ctx, table, userId, { as, hireId } = {}) =>
	ctx.db
		.selectFrom(table)
		.selectAll()
		.where(sql`(owner_id = ${userId} or seeker_id = ${userId})`)
		.$if(Boolean(as), (papers) =>
			papers.where(as === "owner" ? "ownerId" : "seekerId", "=", userId),
		)
		.$if(Boolean(hireId), (papers) => papers.where("hireId", "=", hireId));

/**
 * The owner's answers are not sent, since they may name a guardian who was then left out of the
 * text.
 */
export const presentContract = ({ answers, basis, ...contract }) => contract;

export const ownContract = (ctx, userId, id) =>
	papersOf(ctx, "contracts", userId).where("id", "=", id).executeTakeFirstOrThrow(notFound);

/**
 * Opens a contract. The time at which the worker first opens it is stored, as the record of its
 * delivery.
 */
export async function openContract(ctx, userId, id) {
	await ctx.db
		.updateTable("contracts")
		.set({ openedAt: ctx.clock.now() })
		.where((eb) => eb.and({ id, seekerId: userId }))
		.where("openedAt", "is", null)
		.execute();
	return presentContract(await ownContract(ctx, userId, id));
}

export const listContracts = (ctx, userId, { as, hireId, ...page }) =>
	newestFirst(
		papersOf(ctx, "contracts", userId, { as, hireId }).where("status", "<>", "withdrawn"),
		page,
		{ time: "createdAt", key: "id", present: presentContract },
	);

/** Gives each hire's latest signed contract, as `{ hireId, answers, signature }`. */
export const signedContracts = (ctx, hireIds) =>
	ctx.db
		.selectFrom("contracts")
		.distinctOn("hireId")
		.select(["hireId", "answers", "signature"])
		.where(sql`hire_id = any(${hireIds}) and status = 'signed'`)
		.orderBy("hireId")
		.orderBy("version", "desc")
		.execute();
