// These helpers drive the whole app in English, finding things by what the screen says.
import { koreanInstant } from "@local-part-time-job/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { FlatList, Modal, Platform } from "react-native";
import { signUp as signUpAt } from "../../../tests/support/apiClient";
import App from "../../app/App";
import { queryClient } from "../../services/queryCache";
import { beginSession } from "../../services/sessionService";
import { device } from "./device";

export * from "../../../tests/support/fixtures";
export { screen, waitFor, within } from "@testing-library/react-native";

/** A new account on the run's server, as an API client. */
export const signUp = (role, account) => signUpAt(process.env.TEST_SERVER_URL, role, account);

/**
 * Launches the app, closing any that is open. It is signed in `as` an account, is `at` a GPS
 * position, and opens on a deep link's `path`.
 */
export async function openApp({ as, at = null, path } = {}) {
	if (!screen.isDetached) screen.unmount();
	Object.assign(device, { position: at, launchUrl: path ? `localparttimejob://${path}` : null });
	if (as) await beginSession(as);
	render(<App />);
	await screen.findAllByRole("heading");
}

/** Closes the app once its cache holds `text`, so that the next `openApp` is a second launch. */
export async function quitAfterStoring(text) {
	await waitFor(async () => expect(await AsyncStorage.getItem("cache")).toContain(text));
	screen.unmount();
	queryClient.clear();
}

const frontList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);

/** Returns all the rows of the front list. Jest has no layout, so only the first few are drawn. */
export const listRows = () => frontList().props.data;

export const scrollToEnd = () => act(() => frontList().props.onEndReached());

/** Waits for text to show, and gives its first element. */
export const see = async (text) => (await screen.findAllByText(text))[0];

/**
 * Waits for text to go. It compares a count, because describing an element on every failed try
 * would block the app for seconds.
 */
export const seeGone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Waits for the card that shows `text`, and gives queries that look only inside it. */
export const cardOf = (testID, text) =>
	waitFor(() => {
		const card = screen.getAllByTestId(testID).find((one) => within(one).queryByText(text));
		expect(card).toBeDefined();
		return within(card);
	});

/**
 * Taps the control of that name once it is enabled. If there are several it taps the last, which is
 * the dialog's when one is open.
 */
export async function tap(name, scope = screen) {
	const controls = await scope.findAllByRole(/^(button|radio|checkbox|switch|tab|link)$/, {
		name,
		disabled: false,
	});
	fireEvent.press(controls.at(-1));
}

export const tapTab = async (routeName) =>
	fireEvent.press(await screen.findByTestId(`${routeName} tab`));

/** Says yes to the question that `confirm` is asking. */
export const agree = async () => fireEvent.press(await screen.findByTestId("confirm"));

export const type = async (label, text) =>
	fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);

/** Chooses `value` in a PickerField. */
export async function pick(label, value) {
	if (Platform.OS === "ios") await tap(label);
	fireEvent(await screen.findByTestId(`${label} picker`), "valueChange", String(value));
	if (Platform.OS === "ios") await tap("Done");
}

/** Chooses a date (YYYY-MM-DD) or a time (HH:MM) in a DateTimeField. */
export async function pickDateTime(label, value) {
	const moment = value.includes(":") ? koreanInstant("2027-01-06", value) : koreanInstant(value);
	await tap(label);
	if (Platform.OS === "android")
		return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, moment));
	fireEvent(await screen.findByTestId(`${label} picker`), "valueChange", {}, moment);
	await tap("Done");
}

/** On iOS, checks that the dialogs which `steps` lead to stay in the one modal that is open now. */
export async function inOneModal(steps) {
	const modals = () => screen.UNSAFE_queryAllByType(Modal).map(({ instance }) => instance);
	const [first] = modals();
	await steps();
	if (Platform.OS === "ios") expect(modals().map((modal) => modal === first)).toEqual([true]);
}
