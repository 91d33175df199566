import { createPersonalStore } from "./personalStore";

export const useDeviceTokenStore = createPersonalStore("deviceToken", () => ({
	token: null,
	hasAskedForAlerts: false,
}));
