// Reminders that the phone itself holds, so that they come with the app closed and with no signal.
import { onUserLeft } from "../src/stores/useSessionStore";
import { scheduleAlerts } from "../utils/device/systemAlerts";
import { appointmentReminder, shiftReminder } from "../utils/notices/alerts";
import { inTurn } from "../utils/timing/inTurn";
import { api } from "./httpClient";

/** Notifee allows 50 triggers on Android, and iOS keeps 64. */
const MOST_REMINDERS = 50;

export async function fetchSchedule() {
	const page = { limit: MOST_REMINDERS };
	const [shifts, appointments] = await Promise.all([
		api.get("/me/shifts", {
			...page,
			as: "worker",
			view: "upcoming",
			status: ["scheduled", "confirmed"],
		}),
		api.get("/me/appointments", page),
	]);
	return {
		shifts: shifts.items.map(({ id, startsAt, startTime, terms: { shopName, addressText } }) => ({
			id,
			startsAt,
			startTime,
			terms: { shopName, addressText },
		})),
		appointments: appointments.items,
	};
}

// One change runs at a time, or an older list could put back what a newer one has dropped.
const scheduleInTurn = inTurn(scheduleAlerts);

/** Leaves the phone holding the nearest reminders of this schedule, and no others. */
export function setReminders({ shifts, appointments }) {
	const reminders = [...shifts.map(shiftReminder), ...appointments.map(appointmentReminder)]
		.sort((a, b) => a.at - b.at)
		.slice(0, MOST_REMINDERS);
	return scheduleInTurn(reminders);
}

export const clearReminders = () => setReminders({ shifts: [], appointments: [] });

export const wantsReminders = (user) => !user.mutedTopics.includes("reminders");

onUserLeft(clearReminders);
