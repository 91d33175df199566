import { isUpcoming } from "@local-part-time-job/domain";
import { useSide } from "../../hooks/hires/useHires";
import { useNow, useShift } from "../../hooks/shifts/useShifts";
import { useTranslation } from "../../src/locales/useTranslation";
import { describeStage, workerNameOf } from "../../utils/text/shiftText";
import FeedbackPanel from "../reputation/FeedbackPanel";
import { LastUpdated, QueryScreen } from "../shared";
import { ownerActionFor } from "../shifts/OwnerActions";
import { DeclineButton, ProposalPanel } from "../shifts/Proposal";
import ShiftFacts from "../shifts/ShiftFacts";
import ShiftOptions from "../shifts/ShiftOptions";
import { NoShowNote, WorkedPanel } from "../shifts/ShiftRecord";
import WorkerActions, { workerFollowUpFor } from "../shifts/WorkerActions";
import { Card, Screen, Stack } from "../ui";

function ShiftScreen({ shift, query }) {
	const { t } = useTranslation();
	const now = useNow();
	const isOwner = useSide(shift) === "owner";
	const action = (isOwner ? ownerActionFor : workerFollowUpFor)(shift, now);
	return (
		<Screen
			scroll
			title={isOwner ? workerNameOf(shift) : t("shifts.title")}
			footer={
				action && (
					<>
						{shift.proposal && <DeclineButton shift={shift} />}
						{action}
					</>
				)
			}
		>
			<LastUpdated query={query} />
			<Card hue={describeStage(shift, now).hue}>
				<Stack>
					<ShiftFacts shift={shift} now={now} />
					{!isOwner && isUpcoming(shift, now) && <WorkerActions shift={shift} now={now} />}
				</Stack>
			</Card>
			{shift.status === "no_show" && <NoShowNote shift={shift} />}
			{shift.proposal && <ProposalPanel shift={shift} />}
			{shift.worked && <WorkedPanel shift={shift} />}
			{shift.worked && !shift.proposal && <FeedbackPanel hireId={shift.hireId} />}
			<ShiftOptions shift={shift} now={now} />
		</Screen>
	);
}

/** One shift, as its owner or its worker sees it. */
export default function Shift({ route }) {
	const { t } = useTranslation();
	const query = useShift(route.params.id);
	return (
		<QueryScreen query={query} title={t("shifts.title")}>
			{(shift) => <ShiftScreen shift={shift} query={query} />}
		</QueryScreen>
	);
}
