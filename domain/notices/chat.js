export default {
	appointment_soon: {
		mutedBy: "reminders",
		changes: [],
		subject: "appointment",
		data: ["appointmentId", "threadId", "kind", "startsAt"],
	},
};
