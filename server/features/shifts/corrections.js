// To correct a shift's hours, either side proposes new ones and the other agrees. The clocked times
// are never overwritten.
import {
	check,
	describeSpan,
	isEmployedOn,
	proposalSchema,
	spanNear,
	stageOf,
} from "@local-part-time-job/domain";
import { changeShift } from "./changing.js";
import { assertExpected, refusals } from "./refusals.js";

const CLAIMED = ["from", "until", "breakMinutes", "deliveries"];

const hoursIn = (claim) => ({ ...describeSpan(claim), deliveries: claim.deliveries });

const settled = ({ from, until, breakMinutes, deliveries }, kind) => ({
	status: "done",
	cancelledBy: null,
	excused: false,
	agreed: { from, until, breakMinutes },
	deliveries,
	proposal: null,
	disputed: false,
	event: { kind, ...hoursIn({ from, until, breakMinutes, deliveries }) },
});

const hasLeft = (ctx, userId) =>
	ctx.db
		.selectFrom("users")
		.select("id")
		.where("id", "=", userId)
		.where("deletedAt", "is not", null)
		.executeTakeFirst();

export const proposeHours = (ctx, userId, id, input) =>
	changeShift(ctx, { userId, id }, async ({ ctx, shift, hire, side, now }) => {
		if (shift.status === "cancelled" || !isEmployedOn(hire, shift.date))
			throw refusals.shift_cancelled();
		const { note, breakMinutes, deliveries, ...times } = check(proposalSchema, {
			...input,
			breakMinutes: input.breakMinutes ?? shift.agreed?.breakMinutes ?? shift.breakMinutes,
			deliveries: input.deliveries ?? shift.deliveries,
		});
		const claim = { ...spanNear(shift, times), breakMinutes, deliveries };
		if (new Date(claim.until) > now) throw refusals.hours_not_over();

		const isSameAs = (other) => other && CLAIMED.every((field) => other[field] === claim[field]);
		if (isSameAs(shift.proposal))
			return shift.proposal.by === side ? undefined : settled(claim, "agreed");
		if (!shift.proposal && isSameAs({ ...shift.agreed, deliveries: shift.deliveries })) return;
		// A worker who has deleted the account can no longer agree but must still be paid, so the
		// owner's proposal counts at once.
		if (side === "owner" && (await hasLeft(ctx, shift.seekerId))) return settled(claim, "settled");
		return {
			proposal: { by: side, at: now.toISOString(), ...claim, note },
			event: { kind: "proposed", ...hoursIn(claim) },
		};
	});

export const answerProposal = (ctx, userId, id, { answer, at }) =>
	changeShift(ctx, { userId, id }, ({ shift, hire, side }) => {
		const { proposal } = shift;
		const last = shift.history.at(-1);
		if (!proposal && last?.kind === answer && last.by === side) return;
		if (proposal?.at !== at) throw refusals.proposal_changed();
		if ((proposal.by === side) !== (answer === "withdrawn")) throw refusals.not_your_move();
		if (answer === "agreed") {
			if (!isEmployedOn(hire, shift.date)) throw refusals.shift_cancelled();
			return settled(proposal, answer);
		}
		const disputed = answer === "declined" || shift.disputed;
		return { proposal: null, disputed, event: { kind: answer } };
	});

/**
 * The owner says that a shift which nobody clocked was worked in full. The worker can still propose
 * other hours.
 */
export const settleAsPlanned = (ctx, userId, id) =>
	changeShift(ctx, { userId, id, only: "owner" }, ({ shift, now }) => {
		if (shift.history.at(-1)?.kind === "settled") return;
		assertExpected(shift);
		if (stageOf(shift, now) !== "unclocked") throw refusals.hours_not_over();
		if (shift.proposal) throw refusals.answer_proposal_first();
		const plan = { ...spanNear(shift, shift), breakMinutes: shift.breakMinutes, deliveries: null };
		return { ...settled(plan, "settled"), disputed: shift.disputed };
	});
