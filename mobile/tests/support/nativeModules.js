// Only native code has stand-ins. All of the app's JavaScript, and the server, are real.
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));
jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: "DateTimePicker",
	DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));
jest.mock("expo-constants", () => ({
	__esModule: true,
	default: { expoConfig: { extra: { apiUrl: process.env.TEST_SERVER_URL } } },
}));

jest.mock("@react-native-community/netinfo", () => ({
	configure() {},
	addEventListener: require("./device").watchNetwork,
}));

jest.mock("expo-clipboard", () => ({
	async setStringAsync(text) {
		require("./device").device.clipboard = text;
		return true;
	},
}));

jest.mock("expo-secure-store", () => {
	const { device } = require("./device");
	return {
		getItemAsync: async (key) => device.keychain.get(key) ?? null,
		setItemAsync: async (key, value) => void device.keychain.set(key, value),
		deleteItemAsync: async (key) => void device.keychain.delete(key),
	};
});

jest.mock("expo-location", () => {
	const { device } = require("./device");
	const permission = async () => ({ status: device.locationAllowed ? "granted" : "denied" });
	const positionAt = (point) => point && { coords: { latitude: point.lat, longitude: point.lng } };
	return {
		Accuracy: {},
		getForegroundPermissionsAsync: permission,
		requestForegroundPermissionsAsync: jest.fn(permission),
		getLastKnownPositionAsync: async () => positionAt(device.lastKnownPosition),
		getCurrentPositionAsync: jest.fn(async () => {
			if (!device.position) throw new Error("Current location is unavailable");
			return positionAt(device.position);
		}),
	};
});

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));
