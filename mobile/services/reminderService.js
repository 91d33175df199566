// Reminders are scheduled on the phone itself, so that they appear when the app is closed or
// offline.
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

// Changes run one at a time, because an older list could otherwise restore what a newer one
// dropped.
const scheduleInTurn = inTurn(scheduleAlerts);

/** Replaces the phone's reminders with the soonest ones in this schedule. */
export function setReminders({ shifts, appointments }) {
	const reminders = [...shifts.map(shiftReminder), ...appointments.map(appointmentReminder)]
		.sort((a, b) => a.at - b.at)
		.slice(0, MOST_REMINDERS);
	return scheduleInTurn(reminders);
}

export const clearReminders = () => setReminders({ shifts: [], appointments: [] });

export const wantsReminders = (user) => !user.mutedTopics.includes("reminders");

onUserLeft(clearReminders);
