import { randomUUID } from "expo-crypto";
import { createPersistedStore } from "./persisted";

/**
 * The device key survives a sign-out, so that the server's sign-in limits can tell this device from
 * a stranger at the same network address.
 */
const useDeviceKeyStore = createPersistedStore("deviceKey", () => ({ deviceKey: null }));

export function withDeviceKey(login) {
	const deviceKey = useDeviceKeyStore.getState().deviceKey ?? randomUUID();
	useDeviceKeyStore.setState({ deviceKey });
	return { ...login, deviceKey };
}
