import { isStanding } from "@local-part-time-job/domain";
import { useState } from "react";
import { Platform } from "react-native";
import { usePhotoSending } from "../../hooks/chat/usePhotoSending";
import { useTranslation } from "../../src/locales/useTranslation";
import { Dialog, IconButton, Row, SharedWindow } from "../ui";
import AppointmentDialog from "./AppointmentDialog";

function Choices({ thread, onClose }) {
	const { t } = useTranslation();
	const sendPhotos = usePhotoSending(thread.id);
	const [isProposing, setProposing] = useState(false);
	const [isChange] = useState(() => isStanding(thread.appointment, Date.now()));
	// The sheet stays open until the photo picker is done, because iOS cannot present a picker from a
	// sheet that is closing.
	const pickFrom = (source) => sendPhotos(source).then(onClose);

	if (isProposing) return <AppointmentDialog thread={thread} onClose={onClose} />;
	return (
		<Dialog sheet title={t("chat.attach.title")} onClose={onClose}>
			<Row
				icon="calendar-outline"
				label={t(isChange ? "chat.appointment.changeTitle" : "chat.appointment.propose")}
				hint={t("chat.appointment.hint")}
				onPress={() => setProposing(true)}
			/>
			<Row
				icon="images-outline"
				label={t("chat.attach.library")}
				hint={t(
					thread.hostConcealed && thread.isHost ? "chat.attach.concealed" : "chat.attach.private",
				)}
				onPress={() => pickFrom("library")}
			/>
			{/* A browser's file chooser offers the camera itself. */}
			{Platform.OS !== "web" && (
				<Row icon="camera-outline" label={t("photos.take")} onPress={() => pickFrom("camera")} />
			)}
		</Dialog>
	);
}

/** The button beside the message box, for sending anything that is not text. */
export default function AttachMenu({ thread }) {
	const { t } = useTranslation();
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<IconButton
				icon="add"
				tone="secondary"
				label={t("chat.attach.title")}
				onPress={() => setOpen(true)}
			/>
			{isOpen && (
				<SharedWindow>
					<Choices thread={thread} onClose={() => setOpen(false)} />
				</SharedWindow>
			)}
		</>
	);
}
