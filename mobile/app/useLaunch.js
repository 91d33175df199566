import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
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
	const [isReady, setReady] = useState(false);
	useEffect(() => {
		const font = loadAsync(Ionicons.font);
		Promise.allSettled([font, restoreCache(), restoreStores().then(restoreSession)]).then(() => {
			setReady(true);
			SplashScreen.hide();
			prefetchScreens();
			refreshAccount();
		});
		return keepCache();
	}, []);
	useEffect(finishSignOuts, []);
	return isReady;
}
