import { randomUUID } from "expo-crypto";
import { createPersistedStore } from "./persisted";

/** It outlives a sign-out, so that the server can tell this device from a stranger on its address. */
const useDeviceKeyStore = createPersistedStore("deviceKey", () => ({ deviceKey: null }));

export function withDeviceKey(login) {
	const deviceKey = useDeviceKeyStore.getState().deviceKey ?? randomUUID();
	useDeviceKeyStore.setState({ deviceKey });
	return { ...login, deviceKey };
}
