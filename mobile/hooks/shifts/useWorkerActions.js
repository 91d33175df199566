import { clockCodeSchema, clockOutSchema, noShowReply } from "@local-part-time-job/domain";
import { findPosition } from "../../services/locationService";
import {
	changeShift,
	chooseAskBack,
	clockIn,
	clockOut,
	exportCalendar,
} from "../../services/shiftService";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { formatShiftTime } from "../../utils/text/shiftText";
import { useAction } from "../shared/useAction";
import { useSchemaForm } from "../shared/useSchemaForm";

export function useConfirming({ id }) {
	const { t } = useTranslation();
	return useAction(() => changeShift(id, { status: "confirmed" }), {
		changes: ["shifts"],
		success: t("shifts.confirm.done"),
	});
}

/** `run(minutes)` tells the owner how late the worker will be. */
export function useSayingLate({ id }, onDone) {
	const { t } = useTranslation();
	return useAction((lateMinutes) => changeShift(id, { lateMinutes }), {
		changes: ["shifts"],
		success: t("shifts.told"),
		onDone,
	});
}

export function useCallingOff(shift) {
	const { t } = useTranslation();
	return useAction(() => changeShift(shift.id, { status: "cancelled" }), {
		changes: ["shifts"],
		ask: {
			title: t("shifts.callOff.title", { when: formatShiftTime(shift) }),
			message: t("shifts.callOff.message"),
			confirmLabel: t("shifts.callOff.action"),
			cancelLabel: t("shifts.back"),
			destructive: true,
		},
		success: t("shifts.told"),
	});
}

/** Clocks in by position. Where that cannot be done, `askForCode(reason)` is called instead. */
export function useClockingIn({ id }, askForCode) {
	const { t } = useTranslation();
	async function byPosition() {
		const { status, point } = await findPosition({ ask: true });
		// A last known position is not enough, because it does not prove where the worker is now.
		if (status !== "found") return askForCode(t("shifts.clockIn.noPosition"));
		await clockIn(id, point);
		showToast("success", t("shifts.clockIn.done"));
	}
	return useAction(byPosition, {
		changes: ["shifts"],
		onRefused({ code, message }) {
			if (code !== "too_far_to_clock") return false;
			askForCode(message);
			return true;
		},
	});
}

export function useClockCodeForm({ id }, onDone, code = "") {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: clockCodeSchema,
		defaultValues: { code },
		save: (proof) => clockIn(id, proof),
		changes: ["shifts"],
		success: t("shifts.clockIn.done"),
		onDone,
	});
}

export function useClockOutForm({ id }, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: clockOutSchema,
		defaultValues: { deliveries: null },
		save: (counts) => clockOut(id, counts),
		changes: ["shifts"],
		success: t("shifts.clockOut.done"),
		onDone,
	});
}

export function useReplyForm({ id, reply }, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: noShowReply,
		defaultValues: { reply: reply ?? "" },
		save: (values) => changeShift(id, values),
		changes: ["shifts"],
		success: t("shifts.told"),
		onDone,
	});
}

export const useCalendarExport = () => useAction(exportCalendar, { changes: [] });

/** `run(allowed)` is the worker's choice of whether this hire's owner may ask again. */
export const useAskBackChoosing = (hireId) =>
	useAction((allowed) => chooseAskBack(hireId, allowed), { changes: ["hires"] });
