import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useDeferredValue, useEffect, useState } from "react";
import { config as configureZod } from "zod";
import { refreshAccount } from "../services/accountService";
import { keepCache, restoreCache } from "../services/queryCache";
import { restoreSession } from "../services/sessionService";
import { finishSignOuts } from "../services/signOutService";
import "../src/locales/i18n";
import { restoreStores } from "../src/stores";
import { prefetchScreens } from "./prefetchScreens";

// zod would otherwise try to compile code, which the browser's content security policy forbids.
configureZod({ jitless: true });
SplashScreen.preventAutoHideAsync();

/**
 * Starts the app and returns whether it is ready to be drawn. The splash screen stays up until the
 * icon font, the cached data and the stored session have been read.
 */
export function useLaunch() {
	const [isRead, setRead] = useState(false);
	useEffect(() => {
		const font = loadAsync(Ionicons.font);
		Promise.allSettled([font, restoreCache(), restoreStores().then(restoreSession)]).then(() =>
			setRead(true),
		);
		return keepCache();
	}, []);
	useEffect(finishSignOuts, []);

	// A screen normally draws its frame first and its rows later, to respond quickly to a tap. It
	// skips that first step inside a deferred render, so the app's first screen is drawn only once.
	const isReady = useDeferredValue(isRead);
	useEffect(() => {
		if (!isReady) return;
		SplashScreen.hide();
		prefetchScreens();
		refreshAccount();
	}, [isReady]);
	return isReady;
}
