// The phone's own notifications, through Notifee.
import { Platform } from "react-native";
import i18n from "../../src/locales/i18n";
import { askPermission } from "./prompts";

/** Notifee throws when its native half is missing or refuses. The app must work regardless. */
async function withNotifee(work) {
	try {
		const { default: notifee, ...constants } = await import("@notifee/react-native");
		return await work(notifee, constants);
	} catch {
		return false;
	}
}

export const allowAlerts = () =>
	askPermission("alerts", () => withNotifee((notifee) => notifee.requestPermission()));

/** Resolves to whether the alert was shown. It replaces any earlier one with the same `id`. */
export const showAlert = ({ id, title, body, target }) =>
	withNotifee(async (notifee, { AndroidImportance, AuthorizationStatus }) => {
		const { authorizationStatus } = await notifee.getNotificationSettings();
		if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
		const channelId = await notifee.createChannel({
			id: "alerts",
			name: i18n.t("notices.channel"),
			importance: AndroidImportance.HIGH,
		});
		await notifee.displayNotification({
			id,
			title: asPlainText(title),
			body: asPlainText(body),
			data: { target: JSON.stringify(target) },
			android: {
				channelId,
				// withNotificationIcon.js adds it to the build.
				smallIcon: "notification_icon",
				// With no press action, a tap would not open the app.
				pressAction: { id: "default" },
			},
			ios: { sound: "default" },
		});
		return true;
	});

/** On Android, Notifee reads a title and a body as HTML. */
const asPlainText = (text) =>
	Platform.OS === "android" ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;") : text;

/** Removes the alerts with these ids, or all of them. */
export const dismissAlerts = (ids) =>
	withNotifee((notifee) => notifee.cancelDisplayedNotifications(ids));

/** Calls `open(target)` when an alert is tapped. Gives a function that stops. */
export function onAlertTapped(open) {
	let isListening = true;
	function openFrom({ notification }) {
		const target = notification?.data?.target;
		if (isListening && target) open(JSON.parse(target));
	}

	const subscribed = withNotifee((notifee, { EventType }) => {
		const hear = async ({ type, detail }) => void (type === EventType.PRESS && openFrom(detail));
		notifee.onBackgroundEvent(hear);
		return notifee.onForegroundEvent(hear);
	});
	// iOS reports the tap that launched the app as a foreground event.
	if (Platform.OS === "android")
		withNotifee((notifee) => notifee.getInitialNotification()).then((tap) => tap && openFrom(tap));

	return () => {
		isListening = false;
		subscribed.then((unsubscribe) => unsubscribe && unsubscribe());
	};
}
