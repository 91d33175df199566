// Push with no vendor: the running app raises its own alerts, so a closed app gets none.
import { focusManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useDeviceTokenStore } from "../src/stores/useDeviceTokenStore";
import { useLiveStore } from "../src/stores/useLiveStore";
import { onUserLeft, useSessionStore } from "../src/stores/useSessionStore";
import { peerName } from "../utils/text/chatText";
import { describeNotice } from "../utils/notices/looks";
import { dismissAlerts } from "../utils/device/systemAlerts";
import { onServerEvent } from "./liveService";
import { saveDeviceToken } from "./noticeService";
import { queryClient } from "./queryCache";
import { threadQuery } from "./threadService";

async function alertForMessage({ threadId, senderId, body }) {
	const { user } = useSessionStore.getState();
	const isInSight = focusManager.isFocused() && useLiveStore.getState().chat.isOpen(threadId);
	if (senderId === user.id || isInSight || user.mutedTopics.includes("chat")) return null;
	const thread = await queryClient.ensureQueryData(threadQuery(threadId)).catch(() => null);
	const target = { screen: "ChatRoom", params: { id: threadId } };
	return thread && { id: threadId, title: peerName(thread.peer), body, target };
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
			const alert =
				event === "notice:new" ? describeNotice(payload) : await alertForMessage(payload);
			if (alert) handler(alert);
		}),
};

onUserLeft(() => dismissAlerts());
