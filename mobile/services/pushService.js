// There is no push vendor, so the running app raises its own alerts from the socket's events.
// pollingService.js does the same while the app is closed.
import { focusManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useDeviceTokenStore } from "../src/stores/useDeviceTokenStore";
import { markHeard } from "../src/stores/useHeardStore";
import { useLiveStore } from "../src/stores/useLiveStore";
import { onUserLeft, useSessionStore } from "../src/stores/useSessionStore";
import { messageAlert, noticeAlert } from "../utils/notices/alerts";
import { dismissAlerts } from "../utils/device/systemAlerts";
import { onServerEvent } from "./liveService";
import { saveDeviceToken } from "./noticeService";
import { queryClient } from "./queryCache";
import { threadQuery } from "./threadService";

async function alertForMessage(message) {
	const { threadId, senderId } = message;
	const { user } = useSessionStore.getState();
	const isInSight = focusManager.isFocused() && useLiveStore.getState().chat.isOpen(threadId);
	if (senderId === user.id || isInSight || user.mutedTopics.includes("chat")) return null;
	const thread = await queryClient.ensureQueryData(threadQuery(threadId)).catch(() => null);
	return thread && messageAlert(thread, message);
}

export const PushService = {
	/** Stores this device's token on the server. */
	async register() {
		const token = useDeviceTokenStore.getState().token ?? randomUUID();
		useDeviceTokenStore.setState({ token });
		// If this fails, it is tried again at the next launch. Alerts work without it.
		await saveDeviceToken(token).catch(() => {});
	},

	/**
	 * Calls `handler({ id, title, body, target })` for each alert. It returns a function that
	 * unsubscribes.
	 */
	onMessage: (handler) =>
		onServerEvent(async (event, payload) => {
			markHeard(event, payload.createdAt);
			const alert = event === "notice:new" ? noticeAlert(payload) : await alertForMessage(payload);
			if (alert) handler(alert);
		}),
};

onUserLeft(() => dismissAlerts());
