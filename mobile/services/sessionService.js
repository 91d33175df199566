// This module keeps the session on the device. The calls to the server that start and end one are
// in accountService.js and signOutService.js.
import { t } from "../src/locales/i18n";
import { useSessionStore } from "../src/stores/useSessionStore";
import { showToast } from "../src/stores/useToastStore";
import { loadToken, saveToken } from "../utils/device/tokenStorage";

export async function restoreSession() {
	const token = await loadToken();
	// The iOS keychain survives an uninstall, so a token without a stored user is ignored.
	if (useSessionStore.getState().user) useSessionStore.setState({ token });
}

export async function beginSession({ token, user }) {
	await saveToken(token);
	useSessionStore.setState({ token, user });
}

/**
 * Call this when the server no longer knows `token`. The user is kept, so that unsent messages can
 * wait for the next sign-in.
 */
export async function expireSession(token) {
	if (!token || token !== useSessionStore.getState().token) return;
	useSessionStore.setState({ token: null });
	showToast("info", t("chat.sessionEnded"));
	await saveToken(null);
}

/** Forgets the user, which also runs every clean-up that was registered with `onUserLeft`. */
export async function forgetSession() {
	useSessionStore.setState({ token: null, user: null, recoveryCode: null });
	await saveToken(null);
}
