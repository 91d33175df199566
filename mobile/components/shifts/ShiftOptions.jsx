import {
	hasBegun,
	hasEarlyQuestion,
	isExpected,
	isMissed,
	isOver,
} from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useSide } from "../../hooks/hires/useHires";
import { useShiftCancelling, useShiftChange } from "../../hooks/shifts/useOwnerActions";
import { useTranslation } from "../../src/locales/useTranslation";
import { Panel, Row, SwitchRow } from "../ui";
import DialogButton from "./DialogButton";
import { AskBackDialog, MoveDialog } from "./OwnerDialogs";
import { ProposalDialog } from "./Proposal";
import { ShiftHistory } from "./ShiftRecord";

const NO_SHOW = { status: "no_show" };
const RESTORED = { status: "scheduled" };

function OwnerRows({ shift, now }) {
	const { t } = useTranslation();
	const change = useShiftChange(shift);
	const cancelling = useShiftCancelling(shift);
	const isOpen = isExpected(shift) && !shift.proposal;
	const over = isOver(shift, now);
	const canRestore = shift.cancelledBy === "owner" || (shift.cancelledBy === "worker" && !over);
	const changeRow = (icon, label, values) => (
		<Row icon={icon} label={label} disabled={change.pending} onPress={() => change.run(values)} />
	);
	return (
		<>
			{isOpen && !over && (
				<DialogButton
					as={Row}
					icon="swap-horizontal"
					label={t("shifts.move.action")}
					dialog={(close) => <MoveDialog shift={shift} onClose={close} />}
				/>
			)}
			{isOpen && over && changeRow("alert-circle-outline", t("shifts.noShow.action"), NO_SHOW)}
			{shift.status === "no_show" && changeRow("refresh", t("shifts.noShow.takeBack"), RESTORED)}
			{canRestore && changeRow("refresh", t("shifts.restore"), RESTORED)}
			{shift.status === "done" &&
				hasEarlyQuestion(shift) &&
				changeRow("remove-circle-outline", t("shifts.early.leave"), { earlyCounts: false })}
			{isMissed(shift) && (
				<SwitchRow
					icon="cafe-outline"
					label={t("shifts.excuse.label")}
					hint={t("shifts.excuse.hint")}
					value={shift.excused}
					onChange={(excused) => change.run({ excused })}
				/>
			)}
			{shift.status === "done" && !shift.worker.deleted && (
				<DialogButton
					as={Row}
					icon="repeat"
					label={t("shifts.askBack.action")}
					dialog={(close) => <AskBackDialog person={shift.worker} hours={shift} onClose={close} />}
				/>
			)}
			{isOpen && (
				<Row
					icon="close-circle-outline"
					tone="error"
					label={t("shifts.cancel.action")}
					disabled={cancelling.pending}
					onPress={cancelling.run}
				/>
			)}
		</>
	);
}

/** Lists the less common actions on a shift, apart from its main one. */
export default function ShiftOptions({ shift, now }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isOwner = useSide(shift) === "owner";
	const mayPropose = shift.status !== "cancelled" && hasBegun(shift, now);
	return (
		<Panel>
			<Row
				icon="document-text-outline"
				label={t("shifts.terms")}
				onPress={() => navigation.navigate("Hire", { id: shift.hireId }, { pop: true })}
			/>
			{mayPropose && (
				<DialogButton
					as={Row}
					icon="create-outline"
					label={t("shifts.propose.correct")}
					dialog={(close) => <ProposalDialog shift={shift} onClose={close} />}
				/>
			)}
			{shift.history.length > 0 && <ShiftHistory history={shift.history} />}
			{isOwner && <OwnerRows shift={shift} now={now} />}
		</Panel>
	);
}
