import { APPOINTMENT_PLACE_MAX, appointmentKindsIn, isStanding } from "@local-part-time-job/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useAppointmentForm } from "../../hooks/chat/useAppointments";
import { useTranslation } from "../../src/locales/useTranslation";
import { appointmentWords } from "../../utils/text/chatText";
import { optionsOf } from "../../utils/text/options";
import { DateTimeField, FormDialog, PillsField, TextField } from "../form";
import { Banner } from "../ui";

/** Proposes a new appointment, or a change to one that is still proposed or accepted. */
export default function AppointmentDialog({ thread, onClose }) {
	const { t } = useTranslation();
	const [openedAt] = useState(Date.now);
	const replaced = isStanding(thread.appointment, openedAt) ? thread.appointment : undefined;
	const form = useAppointmentForm(thread, replaced, onClose);
	const kind = useWatch({ control: form.control, name: "kind" });
	const kinds = appointmentKindsIn(thread);

	return (
		<FormDialog
			form={form}
			precious="place"
			title={t(replaced ? "chat.appointment.changeTitle" : "chat.appointment.propose")}
			submitLabel={t("chat.appointment.send")}
			onClose={onClose}
		>
			{replaced && <Banner message={t("chat.appointment.replaces", appointmentWords(replaced))} />}
			{kinds.length > 1 && (
				<PillsField
					form={form}
					name="kind"
					label={t("chat.appointment.kind")}
					hint={kind === "trial" ? t("chat.appointment.trialPay") : undefined}
					options={optionsOf("chat.appointment.kinds", kinds)}
				/>
			)}
			<DateTimeField form={form} name="date" mode="date" label={t("chat.appointment.date")} />
			<DateTimeField form={form} name="time" mode="time" label={t("chat.appointment.time")} />
			<TextField
				form={form}
				name="place"
				label={t("chat.appointment.place")}
				hint={thread.hostConcealed && thread.isHost ? t("chat.appointment.concealed") : undefined}
				max={APPOINTMENT_PLACE_MAX}
				optional
			/>
		</FormDialog>
	);
}
