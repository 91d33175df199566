import { addDays, HOUR_MS, koreanDate, koreanInstant, WEEKDAYS } from "@local-part-time-job/domain";
import notifee from "@notifee/react-native";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import validateTrigger from "@notifee/react-native/dist/validators/validateTrigger";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackgroundTaskResult } from "expo-background-task";
import { DeviceEventEmitter, Platform } from "react-native";
import { forgetSession } from "../services/sessionService";
import { useSessionStore } from "../src/stores/useSessionStore";
import { makeResume, openApp, screen, see, tap, waitFor } from "./support/app";
import { connected, startChat } from "./support/chat";
import { device } from "./support/device";
import { failRequests } from "./support/link";

/**
 * Holds the reminders that the system has scheduled, by id. Each has passed Notifee's own checks.
 */
const triggers = new Map();
beforeEach(() => {
	triggers.clear();
	notifee.displayNotification.mockClear();
});
notifee.getTriggerNotificationIds.mockImplementation(async () => [...triggers.keys()]);
notifee.cancelTriggerNotifications.mockImplementation(async (ids) =>
	ids.forEach((id) => triggers.delete(id)),
);
notifee.createTriggerNotification.mockImplementation(async (notification, trigger) => {
	triggers.set(notification.id, {
		...validateNotification(notification),
		...validateTrigger(trigger),
	});
});

const day = (days) => addDays(koreanDate(Date.now()), days);
const hourBefore = (date, time) => koreanInstant(date, time) - HOUR_MS;
const times = () => [...triggers.values()].map(({ timestamp }) => timestamp).sort();
const alerts = () =>
	notifee.displayNotification.mock.calls.map(([{ title, body }]) => [title, body]);

/**
 * Runs the background task as the system would, with no screen open, and resolves to its result.
 */
const runTask = () =>
	new Promise((resolve) => {
		device.onTaskFinished = resolve;
		DeviceEventEmitter.emit("TaskManager.executeTask", {
			executionInfo: { eventId: "run", taskName: "poll" },
		});
	});

async function hire({ owner, seeker, post }) {
	const { id } = await seeker.post(`/posts/${post.id}/applications`, {
		resumeId: (await makeResume(seeker)).id,
	});
	await owner.put(`/applications/${id}`, { status: "hired" });
}

test("the phone holds the nearest 50 reminders, and drops them on a cancellation, the switch or sign-out", async () => {
	const [first, second] = [day(3), day(4)];
	const chat = await startChat({
		startDate: first,
		weekdays: WEEKDAYS,
		startTime: "18:00",
		endTime: "22:00",
	});
	const { owner, seeker, room } = chat;
	await hire(chat);
	const shifts = await seeker.getAll("/me/shifts", { from: first, to: day(70) });
	await openApp({ as: seeker, path: "settings" });
	await tap("Notifications");
	await see(Platform.OS === "ios" ? /only when iOS allows/ : /every 15 minutes at best/);
	await connected();
	await waitFor(() => expect(triggers.size).toBe(50));
	expect([...triggers.values()][0]).toMatchObject({
		title: "Your 18:00 shift starts soon",
		timestamp: hourBefore(first, "18:00"),
		alarmManager: { type: 1 },
		data: { target: JSON.stringify({ screen: "Shift", params: { id: shifts[0].id } }) },
	});

	await owner.put(`/shifts/${shifts[0].id}`, { status: "cancelled" });
	const { id } = await owner.post(`${room}/appointments`, {
		kind: "trial",
		date: first,
		time: "10:00",
	});
	await seeker.put(`/appointments/${id}`, { status: "accepted" });
	await waitFor(() =>
		expect(times().slice(0, 2)).toEqual([hourBefore(first, "10:00"), hourBefore(second, "18:00")]),
	);
	expect(triggers.size).toBeLessThanOrEqual(50);

	const { user } = useSessionStore.getState();
	useSessionStore.setState({ user: { ...user, mutedTopics: ["reminders"] } });
	await waitFor(() => expect(triggers.size).toBe(0));
	useSessionStore.setState({ user });
	await waitFor(() => expect(triggers.size).toBe(50));
	await forgetSession();
	await waitFor(() => expect([triggers.size, device.tasks.size]).toEqual([0, 0]));
});

test("the background task restores the session, alerts once for what is new, and syncs reminders", async () => {
	const chat = await startChat({ startDate: day(3) });
	const { owner, seeker, room, ownerSays } = chat;
	await openApp({ as: seeker, path: "profile" });
	await connected();
	await waitFor(() => expect(device.tasks.get("poll")).toEqual({ minimumInterval: 15 }));
	await ownerSays("앱이 열려 있을 때");
	await waitFor(() => expect(alerts()).toHaveLength(1));
	screen.unmount();
	// A new process knows only what the device has stored.
	const stored = await AsyncStorage.getItem("session");
	useSessionStore.setState({ token: null });
	await AsyncStorage.setItem("session", stored);
	expect(await runTask()).toBe(BackgroundTaskResult.Success);
	expect(alerts()).toHaveLength(1);

	await hire(chat);
	await ownerSays("닫혀 있을 때");
	failRequests(/GET \/notices/, 1);
	expect(await runTask()).toBe(BackgroundTaskResult.Failed);
	await runTask();
	await runTask();
	expect(alerts().slice(1)).toEqual([
		["박사장", "닫혀 있을 때"],
		[expect.stringMatching(/hired|got the job/i), expect.any(String)],
	]);
	expect(triggers.size).toBeGreaterThan(0);

	await seeker.put("/me", { mutedTopics: ["chat", "reminders"] });
	await owner.post(`${room}/appointments`, { kind: "trial", date: day(2), time: "10:00" });
	await runTask();
	expect([alerts().length, triggers.size]).toEqual([3, 0]);
});
