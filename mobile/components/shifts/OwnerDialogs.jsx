import { addDays, hasBegun, hoursOn } from "@local-part-time-job/domain";
import { useAddForm, useAskBackForm, useMoveForm } from "../../hooks/shifts/useOwnerActions";
import { useNow } from "../../hooks/shifts/useShifts";
import { useTranslation } from "../../src/locales/useTranslation";
import { today } from "../../utils/text/format";
import { FormDialog, PickerField, ShiftFields } from "../form";
import { Text } from "../ui";
import { BreakField, DateField } from "./HourFields";

/** Returns these hours with today's date, or with tomorrow's if they have already begun today. */
function nextTime({ startTime, endTime }, now) {
	const isPast = hasBegun(hoursOn(today(), { startTime, endTime }), now);
	return { date: addDays(today(), isPast ? 1 : 0), startTime, endTime };
}

function HoursFields({ form }) {
	const { t } = useTranslation();
	// A break that was right for the old hours may be unlawful for the new.
	const clearBreak = () => form.setValue("breakMinutes", null);
	return (
		<>
			<DateField form={form} />
			<ShiftFields form={form} onPick={clearBreak} />
			<BreakField form={form} hint={t("shifts.field.breakHint")} />
		</>
	);
}

export function MoveDialog({ shift, onClose }) {
	const { t } = useTranslation();
	const form = useMoveForm(shift, onClose);
	return (
		<FormDialog form={form} title={t("shifts.move.action")} onClose={onClose}>
			<HoursFields form={form} />
		</FormDialog>
	);
}

/** Adds a shift to one of `hires`. `date` sets the day if the owner has already chosen one. */
export function AddDialog({ hires, date, onClose }) {
	const { t } = useTranslation();
	const hours = nextTime(hires[0].terms, useNow());
	const form = useAddForm({ hireId: hires[0].id, ...hours, ...(date && { date }) }, onClose);
	const options = hires.map(({ id, worker, terms }) => ({
		value: id,
		label: `${worker.displayName} · ${terms.shopName}`,
	}));
	return (
		<FormDialog form={form} title={t("shifts.add.action")} onClose={onClose}>
			{hires.length > 1 && (
				<PickerField form={form} name="hireId" label={t("shifts.field.worker")} options={options} />
			)}
			<HoursFields form={form} />
		</FormDialog>
	);
}

/**
 * Asks a regular back for a day. `person` is `{ id, displayName }`, and the form starts with
 * `hours`, which are those that the person last worked.
 */
export function AskBackDialog({ person, hours, onClose }) {
	const { t } = useTranslation();
	const form = useAskBackForm(person.id, nextTime(hours, useNow()), onClose);
	return (
		<FormDialog
			form={form}
			title={t("shifts.askBack.title", { name: person.displayName })}
			submitLabel={t("shifts.askBack.submit")}
			onClose={onClose}
		>
			<DateField form={form} />
			<ShiftFields form={form} />
			<Text variant="caption" tone="secondary">
				{t("shifts.askBack.hint")}
			</Text>
		</FormDialog>
	);
}
