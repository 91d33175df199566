import {
	addDays,
	appointmentKindsIn,
	appointmentSchema,
	formatKorean,
	koreanDate,
} from "@local-part-time-job/domain";
import { useState } from "react";
import { answerAppointment, proposeAppointment } from "../../services/threadService";
import { useTranslation } from "../../src/locales/useTranslation";
import { today } from "../../utils/text/format";
import { useAction } from "../shared/useAction";
import { useSchemaForm } from "../shared/useSchemaForm";

function startingValues(thread, replaced) {
	if (!replaced)
		return {
			kind: appointmentKindsIn(thread)[0],
			date: addDays(today(), 1),
			time: "15:00",
			place: "",
		};
	const { kind, startsAt, place } = replaced;
	return { kind, date: koreanDate(startsAt), time: formatKorean(startsAt, "HH:mm"), place };
}

/** Proposes an appointment, in place of `replaced` if there is one. */
export function useAppointmentForm(thread, replaced, onDone) {
	const [defaultValues] = useState(() => startingValues(thread, replaced));
	return useSchemaForm({
		schema: appointmentSchema,
		defaultValues,
		save: (values) => proposeAppointment(thread.id, { ...values, replacesId: replaced?.id }),
		changes: ["appointments", "threads"],
		onDone,
	});
}

/** Sets an appointment's status. Declining or cancelling asks for confirmation first. */
export function useAppointmentAnswer({ id }, status) {
	const { t } = useTranslation();
	return useAction(() => answerAppointment(id, status), {
		changes: ["appointments", "threads"],
		ask: status !== "accepted" && {
			title: t(`chat.appointment.ask.${status}`),
			confirmLabel: t(
				status === "declined" ? "chat.appointment.decline" : "chat.appointment.cancel",
			),
			cancelLabel: t("chat.appointment.keep"),
			destructive: true,
		},
	});
}
