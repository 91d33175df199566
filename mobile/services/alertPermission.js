// The system's permission prompt for notifications is put off until a moment when the user can see
// why it is needed.
import { focusManager } from "@tanstack/react-query";
import { useDeviceTokenStore } from "../src/stores/useDeviceTokenStore";
import { allowAlerts } from "../utils/device/systemAlerts";

/**
 * After writing a record of one of these topics, the user is waiting for someone else to answer.
 */
const AWAITED_TOPICS = ["applications", "offers", "posts", "listings"];

/** Shows the prompt once on this device, and only while the app is in front. */
export function askForAlerts() {
	if (useDeviceTokenStore.getState().hasAskedForAlerts || !focusManager.isFocused()) return;
	useDeviceTokenStore.setState({ hasAskedForAlerts: true });
	allowAlerts();
}

export function askForAlertsAfterWriting(topics) {
	if (topics.some((topic) => AWAITED_TOPICS.includes(topic))) askForAlerts();
}
