// This module shows and schedules the phone's own notifications, through Notifee.
import { Platform } from "react-native";
import { t } from "../../src/locales/i18n";
import { askPermission } from "./prompts";

/**
 * Runs `work` with Notifee, and resolves to false if its native module is missing or throws, so
 * that the app keeps working without alerts.
 */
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

async function notificationOf({ id, title, body, target }, notifee, { AndroidImportance }) {
	const channelId = await notifee.createChannel({
		id: "alerts",
		name: t("notices.channel"),
		importance: AndroidImportance.HIGH,
	});
	return {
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
	};
}

async function isAllowed(notifee, { AuthorizationStatus }) {
	const { authorizationStatus } = await notifee.getNotificationSettings();
	return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Resolves to whether the alert was shown. It replaces any earlier one with the same `id`. */
export const showAlert = (alert) =>
	withNotifee(async (notifee, constants) => {
		if (!(await isAllowed(notifee, constants))) return false;
		await notifee.displayNotification(await notificationOf(alert, notifee, constants));
		return true;
	});

/**
 * Schedules each alert for the time in its `at`, and cancels all other scheduled alerts. They
 * appear even when the app is closed. An alert whose time has passed is left alone, because Android
 * may still deliver it late.
 */
export const scheduleAlerts = (alerts) =>
	withNotifee(async (notifee, constants) => {
		const scheduled = await notifee.getTriggerNotificationIds();
		const unwanted = scheduled.filter((id) => !alerts.some((alert) => alert.id === id));
		if (unwanted.length > 0) await notifee.cancelTriggerNotifications(unwanted);
		// Every alert is scheduled again, because a forced stop clears Android's alarms but not Notifee's
		// list of them.
		for (const alert of alerts) {
			const notification = await notificationOf(alert, notifee, constants);
			if (alert.at <= Date.now()) continue;
			await notifee.createTriggerNotification(notification, {
				type: constants.TriggerType.TIMESTAMP,
				timestamp: alert.at,
				// This type of alarm wakes a dozing phone. An exact one needs a permission that is off by
				// default.
				alarmManager: { type: constants.AlarmType.SET_AND_ALLOW_WHILE_IDLE },
			});
		}
	});

/** Escapes a title or body on Android, where Notifee would read it as HTML. */
const asPlainText = (text) =>
	Platform.OS === "android" ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;") : text;

/** Removes the alerts with these ids, or all of them. */
export const dismissAlerts = (ids) =>
	withNotifee((notifee) => notifee.cancelDisplayedNotifications(ids));

/** Calls `open(target)` when an alert is tapped. It returns a function that unsubscribes. */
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
	// Only Android has to be asked for the tap that launched the app. iOS sends it as an event.
	if (Platform.OS === "android")
		withNotifee((notifee) => notifee.getInitialNotification()).then((tap) => tap && openFrom(tap));

	return () => {
		isListening = false;
		subscribed.then((unsubscribe) => unsubscribe && unsubscribe());
	};
}
