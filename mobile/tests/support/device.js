// The phone that the screen tests run on. The native modules' stand-ins read and write this.
const listeners = new Set();

const freshDevice = () => ({
	keychain: new Map(),
	online: true,
	/** The GPS fix; null for one that never arrives. */
	position: null,
	locationAllowed: true,
	/** The deep link that the app is launched with. */
	launchUrl: null,
});

export const device = freshDevice();

export function watchNetwork(listener) {
	listeners.add(listener);
	listener({ isConnected: device.online });
	return () => listeners.delete(listener);
}

export function setOnline(online) {
	device.online = online;
	listeners.forEach((listener) => listener({ isConnected: online }));
}

export function resetDevice() {
	Object.assign(device, freshDevice());
	setOnline(true);
}
