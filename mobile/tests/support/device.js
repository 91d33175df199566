// This is the state of the pretend phone in screen tests. The native modules' stand-ins use it.
const listeners = new Set();

const freshDevice = () => ({
	keychain: new Map(),
	clipboard: "",
	online: true,
	/** The GPS position, or null if the phone cannot get one. */
	position: null,
	/** What the system remembers from an earlier fix. */
	lastKnownPosition: null,
	locationAllowed: true,
	photosAllowed: true,
	/** What the user picks next in the photo library or takes with the camera: `{ width, height }`. */
	photos: [],
	/** The images that were sent to the server, after resizing. */
	uploaded: [],
	/** What the image manipulator still holds in native memory. */
	bitmaps: new Set(),
	/** The background tasks that the system keeps, with their options. */
	tasks: new Map(),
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
