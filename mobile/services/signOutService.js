// Signing out must work with no signal. The token then waits in the keychain, where it is used for
// nothing else, until the server has heard that its session is over.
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

/** Tells the server of earlier sign-outs: now, and on each return of the network or the user. */
export function finishSignOuts() {
	endWaitingSessions();
	const stops = [onlineManager, focusManager].map((source) => source.subscribe(endWaitingSessions));
	return () => stops.forEach((stop) => stop());
}
