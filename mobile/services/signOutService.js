// Signing out must work offline. The old token is kept in the keychain only so that its session can
// be ended once the server can be reached.
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSessionStore } from "../src/stores/useSessionStore";
import { loadToken, saveToken } from "../utils/device/tokenStorage";
import { inTurn } from "../utils/timing/inTurn";
import { endSessionOf } from "./httpClient";
import { forgetSession } from "./sessionService";

const KEY = "tokensToEnd";

const loadWaiting = async () => (await loadToken(KEY))?.split(" ") ?? [];

const changeWaiting = inTurn(async (change) =>
	saveToken(change(await loadWaiting()).join(" "), KEY),
);

async function endWaitingSessions() {
	if (!onlineManager.isOnline()) return;
	for (const token of await loadWaiting()) {
		if (await endSessionOf(token))
			await changeWaiting((tokens) => tokens.filter((other) => other !== token));
	}
}

export async function signOut() {
	const { token } = useSessionStore.getState();
	if (token) await changeWaiting((tokens) => [...tokens, token]);
	await forgetSession();
	endWaitingSessions();
}

/** Reports earlier sign-outs to the server now, and whenever the network or the user comes back. */
export function finishSignOuts() {
	endWaitingSessions();
	const stops = [onlineManager, focusManager].map((source) => source.subscribe(endWaitingSessions));
	return () => stops.forEach((stop) => stop());
}
