import { clockInOpensAt, hasBegun, koreanDate, stageOf } from "@local-part-time-job/domain";
import { useState } from "react";
import { useCallingOff, useClockingIn, useConfirming } from "../../hooks/shifts/useWorkerActions";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatClock, formatShiftDay } from "../../utils/text/shiftText";
import { Button, Stack, Text } from "../ui";
import DialogButton from "./DialogButton";
import { AgreeButton, ProposeButton } from "./Proposal";
import { ClockOutDialog, CodeDialog, LateDialog, ReplyDialog } from "./WorkerDialogs";

function ConfirmButton({ shift }) {
	const { t } = useTranslation();
	const { pending, run } = useConfirming(shift);
	return (
		<Button icon="checkmark" label={t("shifts.confirm.action")} busy={pending} onPress={run} />
	);
}

function ClockInButton({ shift }) {
	const { t } = useTranslation();
	const [asking, setAsking] = useState(null);
	const { pending, run } = useClockingIn(shift, (reason) => setAsking({ reason }));
	return (
		<>
			<Button icon="log-in" label={t("shifts.clockIn.action")} busy={pending} onPress={run} />
			<Stack row wrap gap="xxs" justify="center">
				<Text variant="caption" tone="secondary" center>
					{t("shifts.clockIn.privacy")}
				</Text>
				<Button kind="link" label={t("shifts.clockIn.byCode")} onPress={() => setAsking({})} />
			</Stack>
			{asking && <CodeDialog shift={shift} {...asking} onClose={() => setAsking(null)} />}
		</>
	);
}

function MainButton({ shift, now }) {
	const { t } = useTranslation();
	const opensAt = clockInOpensAt(shift);
	if (shift.status === "scheduled" && !hasBegun(shift, now)) return <ConfirmButton shift={shift} />;
	if (now >= opensAt) return <ClockInButton shift={shift} />;
	const when = `${formatShiftDay(koreanDate(opensAt))} ${formatClock(opensAt)}`;
	return <Button disabled kind="quiet" icon="log-in" label={t("shifts.clockIn.from", { when })} />;
}

/**
 * Shows the worker's buttons for a shift that `isUpcoming`. The main one goes from confirming to
 * clocking in and then to clocking out.
 */
export default function WorkerActions({ shift, now }) {
	const { t } = useTranslation();
	const callingOff = useCallingOff(shift);
	if (shift.status === "working")
		return (
			<DialogButton
				icon="log-out"
				label={t("shifts.clockOut.action")}
				dialog={(close) => <ClockOutDialog shift={shift} onClose={close} />}
			/>
		);
	return (
		<Stack gap="sm">
			<MainButton shift={shift} now={now} />
			<Stack row wrap gap="sm">
				<DialogButton
					grow
					kind="quiet"
					label={t("shifts.late.action")}
					dialog={(close) => <LateDialog shift={shift} onClose={close} />}
				/>
				<Button
					grow
					kind="quiet"
					label={t("shifts.callOff.action")}
					busy={callingOff.pending}
					onPress={callingOff.run}
				/>
			</Stack>
		</Stack>
	);
}

function ReplyButton({ shift }) {
	const { t } = useTranslation();
	return (
		<DialogButton
			grow
			label={t("shifts.reply.action")}
			dialog={(close) => <ReplyDialog shift={shift} onClose={close} />}
		/>
	);
}

/** The button for what a shift still needs from the worker afterwards, or null. */
export function workerFollowUpFor(shift, now) {
	if (shift.proposal) return shift.proposal.by === "owner" ? <AgreeButton shift={shift} /> : null;
	const stage = stageOf(shift, now);
	if (stage === "unclocked" || stage === "unfinished") return <ProposeButton shift={shift} />;
	return stage === "no_show" && !shift.reply && !shift.excused ? (
		<ReplyButton shift={shift} />
	) : null;
}
