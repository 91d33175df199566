import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";
import { askForAlerts } from "../../services/alertPermission";
import { startPolling } from "../../services/pollingService";
import {
	clearReminders,
	fetchSchedule,
	setReminders,
	wantsReminders,
} from "../../services/reminderService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useSessionStore } from "../../src/stores/useSessionStore";

/**
 * Keeps the phone ready for when the app is closed, by setting its reminders and registering its
 * background poll.
 */
export function useClosedAppAlerts() {
	const { language } = useTranslation().i18n;
	const isWanted = useSessionStore(({ user }) => Boolean(user) && wantsReminders(user));
	// The schedule is not stored on the device, because an old copy would undo the reminders that a
	// background poll has set since.
	const { data: schedule } = useQuery({
		queryKey: ["reminders"],
		queryFn: fetchSchedule,
		enabled: isWanted && Platform.OS !== "web",
		meta: { stored: false },
	});

	useEffect(() => void startPolling(), []);

	useEffect(() => {
		if (!isWanted) return void clearReminders();
		if (!schedule) return;
		const hasAny = schedule.shifts.length + schedule.appointments.length > 0;
		setReminders(schedule).then(() => hasAny && askForAlerts());
	}, [schedule, isWanted, language]);
}
