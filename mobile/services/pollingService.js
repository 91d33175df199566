// With no push vendor, a closed app learns of news only when the system lets it run for a moment.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
import { restoreStores } from "../src/stores";
import { isNews, markHeard } from "../src/stores/useHeardStore";
import { onUserLeft, useSessionStore } from "../src/stores/useSessionStore";
import { showAlert } from "../utils/device/systemAlerts";
import { saveToken } from "../utils/device/tokenStorage";
import { messageAlert, noticeAlert } from "../utils/notices/alerts";
import { lastMessageOf } from "../utils/text/chatText";
import { api, ApiError } from "./httpClient";
import { fetchNotices } from "./noticeService";
import { clearReminders, fetchSchedule, setReminders, wantsReminders } from "./reminderService";
import { restoreSession } from "./sessionService";
import { fetchThreads } from "./threadService";

const TASK = "poll";
/** This is the shortest interval that Android allows. iOS treats it only as a hint. */
const INTERVAL_MINUTES = 15;
/**
 * One poll raises at most this many alerts for messages, and as many for notices. The rest show
 * only in the app's badges.
 */
const MOST_ALERTS = 5;

/**
 * Raises an alert for each record that this device has not heard of. `records` come newest first.
 */
async function raise(event, records, timeOf, alertOf) {
	const news = records.filter((record) => isNews(event, timeOf(record)));
	for (const record of news.slice(0, MOST_ALERTS).reverse()) {
		await showAlert(alertOf(record));
		markHeard(event, timeOf(record));
	}
}

async function poll() {
	// The system may have started the process for this task alone.
	if (!useSessionStore.getState().token) await restoreStores().then(restoreSession);
	const { token } = useSessionStore.getState();
	if (!token) return;
	const [user, threads, notices, schedule] = await Promise.all([
		api.get("/me"),
		fetchThreads(),
		fetchNotices(),
		fetchSchedule(),
	]);
	if (useSessionStore.getState().token !== token) return;

	await (wantsReminders(user) ? setReminders(schedule) : clearReminders());
	const unreadThreads = user.mutedTopics.includes("chat")
		? []
		: threads.items.filter(({ unreadCount }) => unreadCount > 0);
	await raise(
		"message:new",
		unreadThreads,
		(thread) => thread.lastMessageAt,
		(thread) => messageAlert(thread, lastMessageOf(thread)),
	);
	// The phone has already given its own reminder of an appointment.
	const unreadNotices = notices.items.filter(
		({ readAt, kind }) => !readAt && kind !== "appointment_soon",
	);
	await raise("notice:new", unreadNotices, (notice) => notice.createdAt, noticeAlert);
}

defineTask(TASK, async () => {
	try {
		await poll();
		return BackgroundTaskResult.Success;
	} catch (error) {
		if (!(error instanceof ApiError)) throw error;
		return BackgroundTaskResult.Failed;
	}
});

/**
 * Registers the background task. The system keeps it through restarts, until the user signs out.
 */
export async function startPolling() {
	if (await isTaskRegisteredAsync(TASK)) return;
	// A token stored by the first release cannot be read while an iPhone is locked. Overwriting it
	// would keep that restriction, so it is deleted and saved again.
	await saveToken(null);
	await saveToken(useSessionStore.getState().token);
	await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}

onUserLeft(() => unregisterTaskAsync(TASK));
