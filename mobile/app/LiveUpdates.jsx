import { useEffect } from "react";
import { useClosedAppAlerts } from "../hooks/notices/useClosedAppAlerts";
import { useOpenTarget } from "../hooks/notices/useNotices";
import { askForAlerts } from "../services/alertPermission";
import { goLive } from "../services/liveService";
import { PushService } from "../services/pushService";
import { useSessionStore } from "../src/stores/useSessionStore";
import { showToast } from "../src/stores/useToastStore";
import { onAlertTapped, showAlert } from "../utils/device/systemAlerts";

/** Keeps the socket open and raises alerts for as long as someone is signed in. */
export default function LiveUpdates() {
	const token = useSessionStore((session) => session.token);
	const open = useOpenTarget();
	useClosedAppAlerts();

	useEffect(() => {
		PushService.register();
		return goLive(token);
	}, [token]);

	useEffect(
		() =>
			PushService.onMessage(async (alert) => {
				if (await showAlert(alert)) return;
				showToast("info", alert.body, { title: alert.title, onPress: () => open(alert.target) });
				askForAlerts();
			}),
		[open],
	);

	useEffect(() => onAlertTapped(open), [open]);

	return null;
}
