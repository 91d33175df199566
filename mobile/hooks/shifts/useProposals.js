import { describeSpan, proposalSchema } from "@local-part-time-job/domain";
import { answerProposal, proposeHours } from "../../services/shiftService";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatClock } from "../../utils/text/shiftText";
import { useAction } from "../shared/useAction";
import { useSchemaForm } from "../shared/useSchemaForm";

/**
 * Picks the hours that the form opens with: those of the open proposal, or else those on record, or
 * else the planned hours, starting from the clock-in if there was one.
 */
function startingHours(shift) {
	if (shift.proposal) return { ...shift.proposal, ...describeSpan(shift.proposal) };
	if (shift.worked) return { ...shift.worked, deliveries: shift.deliveries };
	return { ...shift, startTime: shift.clockIn ? formatClock(shift.clockIn) : shift.startTime };
}

export function useProposalForm(shift, onDone) {
	const { t } = useTranslation();
	const { startTime, endTime, breakMinutes, deliveries } = startingHours(shift);
	return useSchemaForm({
		schema: proposalSchema,
		defaultValues: { startTime, endTime, breakMinutes, deliveries, note: "" },
		save: (hours) => proposeHours(shift.id, hours),
		changes: ["shifts"],
		success: t("shifts.propose.done"),
		onDone,
	});
}

/** `run(answer)` answers the shift's proposal with "agreed", "declined" or "withdrawn". */
export const useAnswering = ({ id, proposal }) =>
	useAction((answer) => answerProposal(id, { answer, at: proposal.at }), { changes: ["shifts"] });
