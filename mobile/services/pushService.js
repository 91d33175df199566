// Push with no vendor: the running app raises its own alerts. pollingService.js covers a closed one.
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
		// With no signal it is stored at the next launch. Alerts do not wait for it.
		await saveDeviceToken(token).catch(() => {});
	},

	/** Calls `handler({ id, title, body, target })` for each alert. Gives a function that stops. */
	onMessage: (handler) =>
		onServerEvent(async (event, payload) => {
			markHeard(event, payload.createdAt);
			const alert = event === "notice:new" ? noticeAlert(payload) : await alertForMessage(payload);
			if (alert) handler(alert);
		}),
};

onUserLeft(() => dismissAlerts());
