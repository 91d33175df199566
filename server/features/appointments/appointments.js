// A thread has at most one appointment that is proposed or agreed. Each step is also stored as a
// message, so it is delivered like any other and stays in the thread's history.
import { randomUUID } from "node:crypto";
import {
	answersTo,
	appointmentKindsIn,
	formatKorean,
	isStanding,
	koreanInstant,
	REMINDER_LEAD_MS,
} from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";
import { joinedThread, refuseWriting, takesPart } from "../chat/access.js";
import { sendMessage } from "../chat/messages.js";
import { cancelNotices, queueNotice } from "../notices/queue.js";
import { assertFitting, refusals } from "./refusals.js";

const KINDS = { interview: "면접", trial: "체험 근무", viewing: "매물 방문" };
const STEPS = { proposed: "제안", accepted: "확정", declined: "거절", cancelled: "취소" };

/**
 * Writes a step as the message's `body`, which is used in reports and by clients that show no card.
 */
const inWords = ({ kind, status, startsAt, place }) =>
	[
		`${KINDS[kind]} 약속 ${STEPS[status]}`,
		formatKorean(startsAt, "M월 D일 HH:mm"),
		status === "proposed" && place,
	]
		.filter(Boolean)
		.join(" · ");

/**
 * Gives the thread and its latest appointment, locked so that requests from two devices run one
 * after the other.
 */
async function lockThread(ctx, userId, threadId) {
	await ctx.db
		.selectFrom("threads")
		.select("id")
		.where("id", "=", threadId)
		.where(takesPart(userId))
		.forNoKeyUpdate()
		.execute();
	const thread = await joinedThread(ctx, userId, threadId);
	if (thread.readOnlyReason) await refuseWriting(ctx, userId, thread);
	const latest = await ctx.db
		.selectFrom("appointments")
		.selectAll()
		.where("threadId", "=", threadId)
		.orderBy("seq", "desc")
		.limit(1)
		.executeTakeFirst();
	return { thread, latest };
}

/** Stores an appointment with its new status, and sends the message that announces it. */
async function announce(ctx, userId, thread, appointment) {
	const { id, kind, startsAt, status } = appointment;
	const { seq } = await sendMessage(ctx, userId, {
		threadId: thread.id,
		clientId: randomUUID(),
		body: inWords(appointment),
		appointment: { id, kind, startsAt, status },
	});
	tellChanged(ctx, [thread.hostId, thread.guestId], ["appointments"]);
	return ctx.db
		.insertInto("appointments")
		.values({ ...appointment, seq })
		.onConflict((conflict) => conflict.column("id").doUpdateSet({ seq, status }))
		.returningAll()
		.executeTakeFirstOrThrow();
}

async function queueReminder(ctx, { hostId, guestId }, { id, threadId, kind, startsAt }) {
	const dueAt = new Date(startsAt - REMINDER_LEAD_MS);
	if (dueAt <= ctx.clock.now()) return;
	const details = { appointmentId: id, threadId, kind, startsAt };
	const timing = { key: "soon", dueAt, expiresAt: startsAt };
	await queueNotice(ctx, [hostId, guestId], "appointment_soon", details, timing);
}

/**
 * To change an appointment, a user makes a new proposal that names the one it replaces. So nobody
 * can replace an appointment without having seen it.
 */
export const proposeAppointment = (
	ctx,
	userId,
	threadId,
	{ kind, date, time, place, replacesId },
) =>
	transact(ctx, async (ctx) => {
		const { thread, latest } = await lockThread(ctx, userId, threadId);
		const startsAt = koreanInstant(date, time);
		assertFitting({ kind, startsAt }, appointmentKindsIn(thread), ctx.clock.now());
		if (isStanding(latest, ctx.clock.now())) {
			if (latest.id !== replacesId) throw refusals.appointment_stands();
			await ctx.db
				.updateTable("appointments")
				.set({ status: "replaced" })
				.where("id", "=", latest.id)
				.execute();
			await cancelNotices(ctx, { subjectId: latest.id });
		}
		const byHost = userId === thread.hostId;
		const proposal = { id: randomUUID(), threadId, kind, startsAt, place, byHost };
		return announce(ctx, userId, thread, { ...proposal, status: "proposed" });
	});

/** Accepts, declines or cancels an appointment. Repeating an answer changes nothing. */
export const answerAppointment = (ctx, userId, id, { status }) =>
	transact(ctx, async (ctx) => {
		const { threadId } = await ctx.db
			.selectFrom("appointments")
			.select("threadId")
			.where("id", "=", id)
			.executeTakeFirstOrThrow(notFound);
		const { thread, latest } = await lockThread(ctx, userId, threadId);
		const now = ctx.clock.now();
		if (latest.id === id && latest.status === status) return latest;
		if (latest.id !== id || !isStanding(latest, now)) throw refusals.appointment_over();
		if (!answersTo(latest, userId === thread.hostId, now).includes(status))
			throw refusals.answer_not_yours();
		if (status === "accepted") await queueReminder(ctx, thread, latest);
		else await cancelNotices(ctx, { subjectId: id });
		return announce(ctx, userId, thread, { ...latest, status });
	});
