import { isStanding } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { appointmentWords } from "../../utils/text/chatText";
import { Dialog, SharedWindow } from "../ui";
import AppointmentCard from "./AppointmentCard";
import AppointmentDialog from "./AppointmentDialog";
import PinnedRow from "./PinnedRow";

function Opened({ thread, onClose }) {
	const { t } = useTranslation();
	const [isChanging, setChanging] = useState(false);
	if (isChanging) return <AppointmentDialog thread={thread} onClose={onClose} />;
	return (
		<Dialog sheet title={t("chat.appointment.title")} onClose={onClose}>
			<AppointmentCard thread={thread} onChange={() => setChanging(true)} />
		</Dialog>
	);
}

/**
 * Keeps the present appointment in sight after later messages have pushed its card up. `isHidden`
 * hides only the row and not its sheet, since the sheet has a field that brings up the keyboard.
 */
export default function PinnedAppointment({ thread, isHidden }) {
	const { t } = useTranslation();
	const { appointment, lastSeq, readOnlyReason } = thread;
	const [now] = useState(Date.now);
	const [isOpen, setOpen] = useState(false);
	const isPinned = isStanding(appointment, now) && appointment.seq < lastSeq && !readOnlyReason;
	return (
		<>
			{isPinned && !isHidden && (
				<PinnedRow
					icon="calendar"
					title={appointmentWords(appointment).when}
					titleLines={2}
					label={t("chat.appointment.open", appointmentWords(appointment))}
					detail={appointment.status === "proposed" && t("chat.appointment.status.proposed")}
					onPress={() => setOpen(true)}
				/>
			)}
			{isOpen && (
				<SharedWindow>
					<Opened thread={thread} onClose={() => setOpen(false)} />
				</SharedWindow>
			)}
		</>
	);
}
