// This file shows users the holds on their own records and account, and takes their appeals.
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { newestFirst } from "../../platform/paging.js";
import { spendQuota } from "../../platform/quotas.js";
import { defineRefusals, notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";
import { checkPassword, findLogin } from "../accounts/credentials.js";
import { openReview, reviewsOf } from "../screening/reviews.js";
import { accountOf } from "./actions.js";
import { findTarget, TARGET_STANDS } from "./targets.js";

const refusals = defineRefusals({
	not_suspended: {
		status: 409,
		ko: "정지된 계정이 아니에요. 다시 로그인해 보세요.",
		en: "This account is not suspended. Please sign in again.",
	},
	already_reviewed: {
		status: 409,
		ko: "이미 검토를 마친 내용이에요. 고친 뒤에 다시 요청하거나 운영자에게 문의해 주세요.",
		en: "This has been reviewed already. Change it first, or contact the operator.",
	},
});

/**
 * Selects the author's latest request for a review since the hold began, as `{ status, answer }`.
 */
const appealOf = (type, id, since) => sql`(
	select json_build_object('status', coalesce(outcome, 'pending'), 'answer', answer) from reviews
	where reviews.target_type = ${type} and reviews.target_id = ${id} and details <> ''
		and (closed_at is null or outcome = 'upheld' and closed_at >= ${since})
	order by closed_at desc nulls first limit 1)`;

const LABEL = sql`coalesce(
	(select title from posts where id = target_id),
	(select name from shops where id = target_id),
	(select title from listings where id = target_id),
	original ->> 'body', '')`;

export const ownHolds = (ctx, userId) =>
	ctx.db
		.selectFrom("holds")
		.where("authorId", "=", userId)
		.where("targetType", "<>", "account")
		.where(TARGET_STANDS);

export function listOwnHolds(ctx, userId, { about, ...page }) {
	const appeal = appealOf(sql`holds.target_type`, sql`holds.target_id`, sql`holds.created_at`);
	const select = ownHolds(ctx, userId)
		.select(["targetType", "targetId", "reason", "note", "findings", "createdAt"])
		.select([LABEL.as("label"), appeal.as("appeal")])
		.$if(about !== undefined, (holds) => holds.where(sql`target_id = any(${about})`));
	return newestFirst(select, page, { time: "createdAt", key: "targetId" });
}

/** An appeal that was turned down can be made again only after the content has changed. */
async function appeal(ctx, kind, { type, id }, since, details) {
	const target = await findTarget(ctx, type, id);
	const upheld = await reviewsOf(ctx, target)
		.where("outcome", "=", "upheld")
		.where("closedAt", ">=", since)
		.where("excerpt", "=", target.excerpt)
		.executeTakeFirst();
	if (upheld) throw refusals.already_reviewed();
	await spendQuota(ctx, "reviews", target.authorId);
	await openReview(ctx, kind, target, { excerpt: target.excerpt, details });
}

/**
 * A record that only the scam rules hold is already in the operator's queue, so the author's words
 * are added to that case.
 */
export const askForReview = (ctx, userId, id, note) =>
	transact(ctx, async (ctx) => {
		const hold = await ownHolds(ctx, userId)
			.selectAll()
			.where("targetId", "=", id)
			.forShare()
			.executeTakeFirstOrThrow(notFound);
		const kind = hold.reason ? "appeal" : "hold";
		await appeal(ctx, kind, { type: hold.targetType, id }, hold.createdAt, note);
		tellChanged(ctx, [userId], ["moderation"]);
		return {};
	});

async function suspensionOf(ctx, userId) {
	const suspension = await ctx.db
		.selectFrom("users")
		.leftJoin("holds", (join) =>
			join.onRef("holds.targetId", "=", "users.id").on("holds.targetType", "=", "account"),
		)
		.select(["suspendedAt", "reason", "note"])
		.select(appealOf("account", userId, sql`suspended_at`).as("appeal"))
		.where("users.id", "=", userId)
		.executeTakeFirst();
	if (!suspension.suspendedAt) throw refusals.not_suspended();
	return suspension;
}

async function provenAccount(ctx, { loginId, password, address, deviceKey }) {
	await spendQuota(ctx, "signInsByAddress", address);
	const login = await findLogin(ctx, "authSubject", loginId);
	await checkPassword(ctx, login, password, { address, deviceKey });
	return login.id;
}

export const readSuspension = async (ctx, proof) =>
	suspensionOf(ctx, await provenAccount(ctx, proof));

export async function appealSuspension(ctx, { note, ...proof }) {
	const userId = await provenAccount(ctx, proof);
	return transact(ctx, async (ctx) => {
		const { suspendedAt } = await suspensionOf(ctx, userId);
		await appeal(ctx, "appeal", accountOf(userId), suspendedAt, note);
		return suspensionOf(ctx, userId);
	});
}
