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

/** False, behind the splash screen, until what the device stored has been read. */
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

	// Screens draw a frame first and their rows later, to answer a tap. Inside a deferred render they
	// skip that first step, so the first screen is drawn once, whole.
	const isReady = useDeferredValue(isRead);
	useEffect(() => {
		if (!isReady) return;
		SplashScreen.hide();
		prefetchScreens();
		refreshAccount();
	}, [isReady]);
	return isReady;
}
