import { appointmentWords } from "../text/chatText";

export default {
	appointment_soon: {
		icon: "calendar",
		hue: "green",
		title: "chat.appointment.soon",
		words: appointmentWords,
		target: (data) => ({ screen: "ChatRoom", params: { id: data.threadId } }),
	},
};
