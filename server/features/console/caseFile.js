// This file gathers what an operator needs to decide one case. It never reads a hire, contract or
// payslip.
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { lockNamed } from "../../platform/locks.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { findHold } from "../holds/holds.js";
import { accountOf, act } from "../moderation/actions.js";
import { findClaim } from "../moderation/checks.js";
import { logLook } from "../moderation/log.js";
import { findTarget } from "../moderation/targets.js";
import { cases } from "./queue.js";

const EARLIER_MESSAGES = 4;
const HISTORY_SHOWN = 10;

const authorOf = (ctx, id) =>
	ctx.db
		.selectFrom("users")
		.select(["id", "displayName", "createdAt", "suspendedAt", "deletedAt"])
		.select(sql`(select count(*) from reports where author_id = users.id)`.as("reportCount"))
		.where("id", "=", id)
		.executeTakeFirst();

const historyOf = (ctx, authorId) =>
	ctx.db
		.selectFrom("operatorLog")
		.select(["id", "action", "targetType", "reason", "note", "createdAt"])
		.where("authorId", "=", authorId)
		.where("action", "<>", "view")
		.orderBy("createdAt", "desc")
		.limit(HISTORY_SHOWN)
		.execute();

/** The messages that came just before a reported one. */
async function messagesBefore(ctx, id) {
	const { rows } = await sql`
		select earlier.id, earlier.body, earlier.sender_id = reported.sender_id as by_author
		from messages reported join messages earlier using (thread_id)
		where reported.id = ${id} and earlier.seq between reported.seq - ${EARLIER_MESSAGES} and reported.seq - 1
		order by earlier.seq`.execute(ctx.db);
	return rows;
}

/** A deleted account cannot have a hold, so its messages can be removed but not hidden. */
function actionsOnMessage({ target, hold, author }) {
	if (hold) return ["restore", "remove"];
	if (target.isRemoved) return [];
	return author.deletedAt ? ["remove"] : ["hide", "remove"];
}

function actionsOnContent({ kind, targetType, closedAt }, { target, hold, author }) {
	if (!target || kind === "check" || targetType === "account") return [];
	if (targetType === "message") return actionsOnMessage({ target, hold, author });
	if (!hold) return ["hide"];
	if (!hold.reason) return closedAt ? [] : ["hide", "release"];
	return targetType === "user" ? ["release", "restore"] : ["restore"];
}

/**
 * The actions that the operator can take now, the likeliest first. A proof cannot be approved if
 * the details that it was sent to prove have since changed.
 */
function actionsFor(record, { author, operatorId, isClaimChanged, ...state }) {
	const isOpen = !record.closedAt;
	const onAccount = author.suspendedAt ? "reinstate" : "suspend";
	return [
		...actionsOnContent(record, { ...state, author }),
		isOpen && record.kind === "check" && !isClaimChanged && "approve",
		isOpen && record.kind === "check" && "reject",
		!author.deletedAt && author.id !== operatorId && onAccount,
		isOpen && ["report", "appeal"].includes(record.kind) && "dismiss",
	].filter(Boolean);
}

async function openCase(ctx, operatorId, id) {
	const record = await cases(ctx)
		.selectAll()
		.where("id", "=", id)
		.executeTakeFirstOrThrow(notFound);
	const { kind, targetType: type, targetId, authorId } = record;
	const author = await authorOf(ctx, authorId);
	const found = await findTarget(ctx, type, targetId);
	const isGone = !found || found.deletedAt || (author.deletedAt && type !== "message");
	const target = isGone ? null : found;
	const isClaimChanged =
		kind === "check" && !isGone && (await findClaim(ctx, target)).claim !== record.excerpt;
	const state = { author, target, hold: await findHold(ctx, type, targetId), isClaimChanged };
	const subject = { type, id: targetId, authorId, label: found?.label ?? "" };
	return { record, subject, ...state, actions: actionsFor(record, { ...state, operatorId }) };
}

export async function readCase(ctx, operatorId, id) {
	const { record, subject, target, hold, ...file } = await openCase(ctx, operatorId, id);
	const { reporterId, ...shown } = record;
	const isOpenChatReport = record.targetType === "message" && !record.closedAt;
	await logLook(ctx, operatorId, subject);
	return {
		...shown,
		...file,
		reporterName: reporterId && (await authorOf(ctx, reporterId)).displayName,
		// This is the document to be checked, or the photo of a message that was reported or hidden.
		photoUrl:
			record.photoUrl ?? hold?.original?.photoUrl ?? (isOpenChatReport ? target?.photoUrl : null),
		now: target && {
			excerpt: target.excerpt,
			hourlyWage: target.hourlyWage,
			photoUrls: target.photoUrls ?? [],
		},
		hold: hold ? { reason: hold.reason, note: hold.note, original: hold.original } : null,
		earlierMessages: isOpenChatReport ? await messagesBefore(ctx, record.targetId) : [],
		history: await historyOf(ctx, record.authorId),
	};
}

/**
 * The case is locked, so if two operators (or two taps) decide at once, the second is told that the
 * action is no longer possible.
 */
export const decideCase = (ctx, operatorId, id, decision) =>
	transact(ctx, async (ctx) => {
		await lockNamed(ctx, "operator decisions");
		const { record, subject, actions, author } = await openCase(ctx, operatorId, id);
		if (!actions.includes(decision.action)) throw commonRefusals.invalid_transition();
		const target = ["suspend", "reinstate"].includes(decision.action)
			? accountOf(record.authorId)
			: { ...subject, reportId: record.kind === "report" && id };
		await act(ctx, operatorId, target, decision);
		// Closing a report against a deleted account erases it.
		return author.deletedAt ? { id, erased: true } : readCase(ctx, operatorId, id);
	});
