// These tests cover the nearby list with no signal, no GPS fix or no map tiles.
import "@rnmapbox/maps/setup-jest";
import { LANDMARKS, pointFrom } from "@local-part-time-job/domain";
import { Camera, MapView, ShapeSource } from "@rnmapbox/maps";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent } from "@testing-library/react-native";
import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { NativeModules } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { locate } from "../services/locationService";
import { useOriginStore } from "../src/stores/useOriginStore";
import {
	freshPlace,
	inOneModal,
	makePost,
	makeProfile,
	makeShop,
	openApp,
	quitAfterStoring,
	pick,
	screen,
	see,
	seeGone,
	signUp,
	tap,
	waitFor,
} from "./support/app";
import { device, setOnline } from "./support/device";
import { holdAnswers } from "./support/link";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

// Both native modules have this event, which the library's own stand-in leaves out.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
	CameraChanged: "CameraChanged",
});

/** This point is far from any landmark, so the app names it by its coordinates. */
const PARIS = { lat: 48.855, lng: 2.35 };

const { extra } = Constants.expoConfig;
const { setTimeout: realTimeout } = globalThis;
afterEach(() => {
	globalThis.setTimeout = realTimeout;
	extra.mapboxToken = "";
	jest.restoreAllMocks();
});

/** A new seeker, and a post for each title at one shop 500 m north of `here`. */
async function neighbourhood(titles, here = freshPlace()) {
	const [seeker, owner] = await Promise.all([signUp("seeker"), signUp("owner")]);
	const shop = await makeShop(owner, pointFrom(here, 500));
	for (const title of titles) await makePost(owner, shop, { title });
	return { seeker, owner, shop, here };
}

const returnToApp = () => act(() => [false, true].forEach((on) => focusManager.setFocused(on)));

const changeOrigin = async (choice) => {
	await tap(/^Change where to search from/);
	await tap(choice);
};

describe("the origin", () => {
	test("with location refused, the seeker is led to settings or picks a point", async () => {
		const sokcho = LANDMARKS.findIndex(({ name }) => name.en === "Sokcho");
		const { seeker } = await neighbourhood(["Seaside cook"], LANDMARKS[sokcho]);
		device.locationAllowed = false;
		await openApp({ as: seeker });
		await tap(/Tap to open settings/);
		expect(openSettings).toHaveBeenCalled();

		await tap("Pick on the map");
		expect(await screen.findByRole("button", { name: "Use this point" })).toBeDisabled();
		await pick("Jump to a landmark", sokcho);
		await tap("Use this point");
		await see("Seaside cook");
		await see("500 m");
		await see("Near Sokcho");
	});

	test("the origin ignores GPS drift, follows a real move on return to the app, and can be the home area", async () => {
		const { seeker, here } = await neighbourhood(["Barista"], PARIS);
		await makeProfile(seeker, here);
		await openApp({ as: seeker, at: here });
		await see("500 m");
		await see(`Lat ${here.lat.toFixed(3)}, long ${here.lng.toFixed(3)}`);

		device.position = pointFrom(here, 20);
		await act(locate);
		expect(useOriginStore.getState().fix).toEqual(here);

		device.position = pointFrom(here, 300);
		await returnToApp();
		await see("200 m");
		await changeOrigin("My home area");
		await see("500 m");
		await changeOrigin("My location");
		await see("200 m");

		await tap(/^Change where to search from/);
		await inOneModal(() => tap("Pick on the map"));
		await see("Use this point");
	});

	test("a one-time permission is asked for again once, and only a tap may ask to turn GPS on", async () => {
		const { seeker, here } = await neighbourhood(["Barista"]);
		await openApp({ as: seeker, at: here });
		await see("500 m");
		const mayAskForGps = () => getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog;
		expect(mayAskForGps()).toBe(false);
		await changeOrigin("My location");
		await waitFor(() => expect(mayAskForGps()).toBe(true));

		device.locationAllowed = false;
		requestForegroundPermissionsAsync.mockClear();
		for (const launch of [locate, locate]) await act(launch);
		expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
	});

	test("a position that never arrives is asked for once, and after 8 s the last known one is used", async () => {
		device.lastKnownPosition = freshPlace();
		getCurrentPositionAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
		jest.useFakeTimers();
		try {
			locate();
			locate();
			await jest.advanceTimersByTimeAsync(7999);
			expect(useOriginStore.getState()).toMatchObject({ status: "locating", fix: null });
			await jest.advanceTimersByTimeAsync(1);
		} finally {
			jest.useRealTimers();
		}
		expect(getCurrentPositionAsync).toHaveBeenCalledTimes(1);
		expect(useOriginStore.getState().fix).toEqual(device.lastKnownPosition);

		await openApp({ as: await signUp("seeker") });
		await see("Last known location");
	});
});

describe("the cache", () => {
	test("after a restart somewhere else the list opens from it, offline or with a slow server", async () => {
		const { seeker, owner, shop, here } = await neighbourhood(["Cached job"]);
		await openApp({ as: seeker, at: here });
		await see("Cached job");
		await quitAfterStoring("Cached job");

		setOnline(false);
		await openApp({ at: pointFrom(here, 100) });
		await see("Cached job");
		await see(/^Last updated/);
		await tap("Show map");
		await tap("1 here, 400 m away");
		await see("Cached job");
		await quitAfterStoring("Cached job");

		await makePost(owner, shop, { title: "Newer job" });
		const answer = holdAnswers();
		setOnline(true);
		await openApp({ at: pointFrom(here, 300) });
		await see("Cached job");
		await see(/^Last updated/);
		answer();
		await see("Newer job");
		await see("200 m");
		await seeGone(/^Last updated/);
	});
});

describe("the map", () => {
	test("without a token the plain map is drawn: pinching and clusters zoom, and a pin opens as a list", async () => {
		const { seeker, owner, here } = await neighbourhood(["Morning", "Evening"]);
		await makePost(owner, await makeShop(owner, pointFrom(here, 530)), { title: "Next door" });
		await openApp({ as: seeker, at: here });
		await tap("Show map");
		await see("3 in range");
		const cluster = await screen.findByLabelText("3 around here, zoom in");
		expect(screen.queryByTestId("mapbox")).toBeNull();

		expect(screen.getByTestId("map scale", { includeHiddenElements: true })).toHaveTextContent(
			"1 km",
		);
		const pinch = [1, 1, 2].map((scale) => ({ scale, focalX: 170, focalY: 170 }));
		act(() => fireGestureHandler(getByGestureTestId("map pinch"), pinch));
		expect(screen.getByTestId("map scale", { includeHiddenElements: true })).toHaveTextContent(
			"500 m",
		);

		fireEvent.press(cluster);
		await tap("2 here, 500 m away");
		await see("2 at this point");
		await Promise.all(["Morning", "Evening"].map(see));
		expect(screen.queryByText("Next door")).toBeNull();
	});

	test("with a token Mapbox is drawn, and the plain map takes over if Mapbox's style is late", async () => {
		extra.mapboxToken = "pk.test";
		const { RNMBXModule } = NativeModules;
		RNMBXModule.setAccessToken.mockResolvedValue(extra.mapboxToken);
		const { seeker, shop, here } = await neighbourhood(["Morning", "Evening"]);
		async function mapbox() {
			const layout = { width: 300, height: 300 };
			fireEvent((await screen.findAllByTestId("mapbox")).at(-1), "layout", {
				nativeEvent: { layout },
			});
			return screen.UNSAFE_getAllByType(MapView).at(-1).props;
		}

		await openApp({ as: seeker, at: here });
		await see("Morning");
		// The test decides when the map's 12 seconds are up.
		const styleDeadlines = [];
		globalThis.setTimeout = (work, ms, ...input) =>
			ms === 12_000 ? -styleDeadlines.push(work) : realTimeout(work, ms, ...input);
		await tap("Show map");
		await see("2 in range");
		await mapbox();
		expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith("pk.test");
		expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
		expect(screen.UNSAFE_getByType(Camera.type).props.defaultSettings.centerCoordinate).toEqual([
			here.lng,
			here.lat,
		]);
		const pins = screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.cluster).props;
		expect(pins.shape.features).toMatchObject([
			{ geometry: { coordinates: [shop.lng, shop.lat] }, properties: { count: 2 } },
		]);
		await act(() => pins.onPress({ features: pins.shape.features }));
		await see("Evening");

		act(styleDeadlines.pop());
		await screen.findByLabelText("2 here, 500 m away");
		expect(screen.queryByTestId("mapbox")).toBeNull();

		await tap("Show list");
		await changeOrigin("Pick on the map");
		const { onCameraChanged, onDidFinishLoadingStyle } = await mapbox();
		const cleared = jest.spyOn(globalThis, "clearTimeout");
		act(onDidFinishLoadingStyle);
		expect(cleared).toHaveBeenCalledWith(-styleDeadlines.length);
		const moveTo = ({ lat, lng }, isGestureActive) =>
			act(() =>
				onCameraChanged({
					properties: { center: [lng, lat], zoom: 15 },
					gestures: { isGestureActive },
				}),
			);
		moveTo(pointFrom(here, 100), true);
		moveTo(pointFrom(here, 150), false);
		await tap("Use this point");
		await see("350 m");
	});
});
