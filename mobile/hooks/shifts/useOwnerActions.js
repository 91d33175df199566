import {
	askBackSchema,
	COVER_GROUPS,
	coverSchema,
	id as idField,
	shiftSchema,
	shutdownPayOf,
} from "@local-part-time-job/domain";
import {
	addShift,
	askBack,
	changeShift,
	openCover,
	settleAsPlanned,
} from "../../services/shiftService";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { formatShiftTime, workerNameOf } from "../../utils/text/shiftText";
import { useAction } from "../shared/useAction";
import { useConfig } from "../shared/useConfig";
import { useSchemaForm } from "../shared/useSchemaForm";

/**
 * `run(change)` makes one of the owner's changes to a shift. These ask no question first, since
 * each is visible and can be undone.
 */
export const useShiftChange = ({ id }) =>
	useAction((change) => changeShift(id, change), { changes: ["shifts"] });

/**
 * Cancels a shift. The owner of a shop with five or more staff is first told what shutdown pay may
 * be owed.
 */
export function useShiftCancelling(shift) {
	const { t } = useTranslation();
	const owed = shutdownPayOf(shift, useConfig().rates);
	return useAction(() => changeShift(shift.id, { status: "cancelled" }), {
		changes: ["shifts"],
		ask: {
			title: t("shifts.cancel.title", { when: formatShiftTime(shift) }),
			message: owed
				? t("shifts.cancel.owed", { pay: formatWon(owed) })
				: t("shifts.cancel.message"),
			confirmLabel: t("shifts.cancel.action"),
			cancelLabel: t("shifts.back"),
			destructive: true,
		},
		success: t("shifts.cancel.done"),
	});
}

export function useSettling(shift) {
	const { t } = useTranslation();
	return useAction(() => settleAsPlanned(shift.id), {
		changes: ["shifts"],
		ask: {
			title: t("shifts.asPlanned.title", {
				name: workerNameOf(shift),
				when: formatShiftTime(shift),
			}),
			message: t("shifts.asPlanned.message"),
			confirmLabel: t("shifts.asPlanned.action"),
		},
		success: t("shifts.asPlanned.done"),
	});
}

export function useMoveForm({ id, date, startTime, endTime, breakMinutes }, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: shiftSchema,
		defaultValues: { date, startTime, endTime, breakMinutes },
		save: (hours) => changeShift(id, hours),
		changes: ["shifts"],
		success: t("shifts.move.done"),
		onDone,
	});
}

const addedShift = shiftSchema.safeExtend({ hireId: idField });

export function useAddForm(defaultValues, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: addedShift,
		defaultValues,
		save: ({ hireId, ...hours }) => addShift(hireId, hours),
		changes: ["shifts"],
		success: t("shifts.add.done"),
		onDone,
	});
}

export function useCoverForm({ id }, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: coverSchema,
		defaultValues: { groups: COVER_GROUPS, message: t("shifts.cover.defaultMessage") },
		save: (choices) => openCover(id, choices),
		changes: ["shifts", "posts", "offers"],
		success: t("shifts.cover.done"),
		onDone,
	});
}

export function useAskBackForm(seekerId, defaultValues, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: askBackSchema,
		defaultValues,
		save: (hours) => askBack(seekerId, hours),
		changes: ["offers", "posts"],
		success: t("shifts.askBack.done"),
		onDone,
	});
}
