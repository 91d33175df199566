// These tests check that the app avoids known faults in native code, using the libraries' real
// JavaScript.
import notifee from "@notifee/react-native";
import { act } from "@testing-library/react-native";
import { fetch as expoFetch } from "expo/fetch";
import { requestForegroundPermissionsAsync } from "expo-location";
import { api } from "../services/httpClient";
import { requestLocationPermission } from "../services/locationService";
import { useDeviceTokenStore } from "../src/stores/useDeviceTokenStore";
import {
	freshPlace,
	makeListing,
	makePost,
	makeShop,
	openApp,
	screen,
	see,
	signUp,
	tap,
	waitFor,
} from "./support/app";
import { device, setOnline } from "./support/device";
import { failRequests, requestsLike } from "./support/link";

// As in ExpoFetchModule.kt: the headers arrive, and text() settles only if the whole body does.
jest.mock("expo/src/winter/fetch/ExpoFetchModule", () => ({
	ExpoFetchModule: {
		NativeRequest: class {
			async start() {}
			cancel() {}
		},
		NativeResponse: class {
			_rawHeaders = [];
			addListener() {}
			text() {
				return new Promise(() => {});
			}
		},
	},
}));

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

test("an answer that is cut off after its headers fails in 15 seconds", async () => {
	jest.spyOn(globalThis, "fetch").mockImplementation(expoFetch);
	jest.useFakeTimers();
	const failed = jest.fn();
	api.put("/me", { displayName: "In a tunnel" }).catch(failed);
	await jest.advanceTimersByTimeAsync(14_999);
	expect(failed).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);
	expect(failed.mock.lastCall[0].code).toBe("unreachable");
});

test("a post, its shop and the same post again are three screens, and Back retraces them", async () => {
	const owner = await signUp("owner");
	const shop = await makeShop(owner, { ...freshPlace(), name: "Moon Café" });
	const { id } = await makePost(owner, shop, { title: "Barista" });
	await openApp({ as: await signUp("seeker"), path: `jobs/${id}` });
	const stack = () =>
		screen.UNSAFE_root.findAll(
			({ props }) => props.state?.type === "stack" && props.descriptors,
		)[0].props.state.routes.map(({ name }) => name);
	await tap(/Moon Café/);
	await waitFor(() => expect(stack()).toEqual(["Tabs", "PostDetail", "ShopPage"]));
	await tap(/Barista/);
	await waitFor(() => expect(stack()).toEqual(["Tabs", "PostDetail", "ShopPage", "PostDetail"]));
	await tap("Back");
	await waitFor(() => expect(stack()).toEqual(["Tabs", "PostDetail", "ShopPage"]));
});

test("the notification permission is asked for once there is news to wait for, never over another prompt", async () => {
	const { id } = await makeListing(await signUp("owner"), freshPlace());
	useDeviceTokenStore.setState({ hasAskedForAlerts: false });
	notifee.requestPermission.mockClear();
	await openApp({ as: await signUp("seeker"), path: `premises/${id}` });

	device.locationAllowed = false;
	let answer;
	requestForegroundPermissionsAsync
		.mockClear()
		.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
	const asked = Promise.all([requestLocationPermission(), requestLocationPermission()]);
	await tap("Save listing");
	await screen.findByRole("button", { name: "Remove from saved" });
	expect(notifee.requestPermission).not.toHaveBeenCalled();

	answer({ status: "granted" });
	expect(await asked).toEqual([true, true]);
	await waitFor(() => expect(notifee.requestPermission).toHaveBeenCalledTimes(1));
	expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("a sign-out with no signal ends the session later, even once someone else has signed in", async () => {
	const [first, second] = [await signUp("seeker"), await signUp("seeker")];
	const statusOf = async (account) => (await account.send("GET", "/me")).status;
	await openApp({ as: first, path: "settings" });
	act(() => setOnline(false));
	await tap("Sign out");
	await see("nearest first");
	expect(await statusOf(first)).toBe(200);

	failRequests(/POST \/sign-out/, 1);
	act(() => setOnline(true));
	await waitFor(() => expect(requestsLike(/POST \/sign-out/)).toHaveLength(1));
	await openApp({ as: second });
	await waitFor(() => expect([...device.keychain.values()]).toEqual([second.token]));
	expect([await statusOf(first), await statusOf(second)]).toEqual([401, 200]);
});
