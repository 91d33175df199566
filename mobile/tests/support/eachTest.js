import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";
import { Linking } from "react-native";
import { queryClient } from "../../services/queryCache";
import { topicsShownBy } from "../../services/queryTopics";
import { forgetSession } from "../../services/sessionService";
import { useConfirmStore } from "../../src/stores/useConfirmStore";
import { usePreferencesStore } from "../../src/stores/usePreferencesStore";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { useToastStore } from "../../src/stores/useToastStore";
import { device, resetDevice } from "./device";
import { resetLink } from "./link";

configure({ asyncUtilTimeout: 20_000 });
Linking.getInitialURL = async () => device.launchUrl;

// The cache's timers run for days, and must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
	setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
	setInterval: (callback, ms) => setInterval(callback, ms).unref(),
	clearTimeout,
	clearInterval,
});

// The real server's answers arrive at unknown times, so the updates cannot be wrapped in act().
const { error, warn } = console;
console.error = (...message) =>
	/not wrapped in act|inside an `act` scope/.test(message[0]) || error(...message);
// @gluestack-ui/toast still uses React Native's own SafeAreaView.
console.warn = (...message) =>
	/SafeAreaView has been deprecated/.test(message[0]) || warn(...message);

afterEach(async () => {
	cleanup();
	resetLink();
	const queryKeys = queryClient
		.getQueryCache()
		.getAll()
		.map(({ queryKey }) => queryKey);
	// A guest's choices are kept for the account that they go on to create. Pretending that a user is
	// leaving clears those too.
	useSessionStore.setState({ user: { id: "leaving" } });
	await forgetSession();
	useToastStore.setState({ toast: null });
	useConfirmStore.setState({ question: null });
	usePreferencesStore.setState(usePreferencesStore.getInitialState());
	await AsyncStorage.clear();
	resetDevice();
	const unlisted = queryKeys.find((key) => !topicsShownBy(key));
	if (unlisted) throw new Error(`Give "${unlisted[0]}" its row in services/queryTopics.js.`);
});
