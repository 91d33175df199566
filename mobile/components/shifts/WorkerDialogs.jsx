import {
	useClockCodeForm,
	useClockOutForm,
	useReplyForm,
	useSayingLate,
} from "../../hooks/shifts/useWorkerActions";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMinutes } from "../../utils/text/format";
import { formatClock } from "../../utils/text/shiftText";
import { FormDialog, TextField } from "../form";
import { Banner, Button, Dialog, Stack, Text } from "../ui";
import { DeliveriesField } from "./HourFields";

const LATE_MINUTES = [10, 20, 30, 60];

export function LateDialog({ shift, onClose }) {
	const { t } = useTranslation();
	const { pending, run } = useSayingLate(shift, onClose);
	const choices = LATE_MINUTES.map((minutes) => (
		<Button
			key={minutes}
			grow
			kind="quiet"
			label={formatMinutes(minutes)}
			disabled={pending}
			onPress={() => run(minutes)}
		/>
	));
	return (
		<Dialog sheet title={t("shifts.late.title")} footer={choices} onClose={onClose}>
			<Text tone="secondary">{t("shifts.late.hint")}</Text>
		</Dialog>
	);
}

export function CodeField({ form }) {
	const { t } = useTranslation();
	return (
		<TextField
			form={form}
			name="code"
			label={t("shifts.clockIn.code")}
			hint={t("shifts.clockIn.codeHint")}
			inputMode="numeric"
			onSubmitEditing={() => form.submit()}
		/>
	);
}

/**
 * Asks for the shop's clock-in code. If clocking in by location was tried first, `reason` says why
 * it failed.
 */
export function CodeDialog({ shift, reason, onClose }) {
	const { t } = useTranslation();
	const form = useClockCodeForm(shift, onClose);
	return (
		<FormDialog
			form={form}
			title={t("shifts.clockIn.byCode")}
			submitLabel={t("shifts.clockIn.action")}
			onClose={onClose}
		>
			{reason ? <Banner message={reason} /> : null}
			<CodeField form={form} />
		</FormDialog>
	);
}

export function ClockOutDialog({ shift, onClose }) {
	const { t } = useTranslation();
	const form = useClockOutForm(shift, onClose);
	return (
		<FormDialog
			form={form}
			title={t("shifts.clockOut.title")}
			submitLabel={t("shifts.clockOut.action")}
			onClose={onClose}
		>
			<Stack>
				<Text tone="secondary">{t("shifts.since", { time: formatClock(shift.clockIn) })}</Text>
				<DeliveriesField form={form} shift={shift} />
			</Stack>
		</FormDialog>
	);
}

export function ReplyDialog({ shift, onClose }) {
	const { t } = useTranslation();
	const form = useReplyForm(shift, onClose);
	return (
		<FormDialog
			form={form}
			title={t("shifts.reply.action")}
			submitLabel={t("shifts.send")}
			onClose={onClose}
		>
			<TextField
				form={form}
				name="reply"
				label={t("shifts.reply.label")}
				hint={t("shifts.noShow.private")}
				multiline
				max={300}
			/>
		</FormDialog>
	);
}
