import { useCodeReminderStore } from "../src/stores/useCodeReminderStore";
import { withDeviceKey } from "../src/stores/useDeviceKeyStore";
import { onUserLeft, useSessionStore } from "../src/stores/useSessionStore";
import { api } from "./httpClient";
import { beginSession, forgetSession } from "./sessionService";

/**
 * The server sends a recovery code only once, so it is shown until the user confirms having kept
 * it.
 */
function offerRecoveryCode({ recoveryCode = null }) {
	useSessionStore.setState({ recoveryCode });
	if (recoveryCode) useCodeReminderStore.setState({ isDue: true });
}

export const dropRecoveryCode = () => offerRecoveryCode({});

export function markCodeKept() {
	dropRecoveryCode();
	useCodeReminderStore.setState({ isDue: false });
}

async function enter(session) {
	await beginSession(session);
	offerRecoveryCode(session);
}

export async function signIn({ loginId, password, create }) {
	const session = await api.post("/sign-in", withDeviceKey({ loginId, password, create }));
	await enter(session);
	// If an account exists but was never set up, the answer to its sign-up may have been lost, and its
	// first recovery code with it. The user is then given a new code, or reminded to get one.
	if (session.recoveryCode || session.user.roles.length > 0) return;
	useCodeReminderStore.setState({ isDue: true });
	// If this fails too, the reminder still leads to a new code.
	if (create) await renewRecoveryCode({ password }).catch(() => {});
}

let isNewPasswordInDoubt = false;
onUserLeft(() => (isNewPasswordInDoubt = false));

/**
 * If the answer to `replace()` is lost, the password may have changed anyway, and the new recovery
 * code is lost too. `tryNew()` finds out, by using the new password to get another code.
 */
async function replacePassword(replace, tryNew) {
	try {
		await replace();
	} catch (error) {
		isNewPasswordInDoubt ||= error.mayHaveWorked;
		if (!isNewPasswordInDoubt) throw error;
		await tryNew().catch(() => Promise.reject(error));
	}
	isNewPasswordInDoubt = false;
}

export const recoverAccount = ({ loginId, recoveryCode, newPassword }) =>
	replacePassword(
		async () =>
			enter(await api.post("/recover", withDeviceKey({ loginId, recoveryCode, newPassword }))),
		async () => {
			await signIn({ loginId, password: newPassword });
			await renewRecoveryCode({ password: newPassword });
		},
	);

function keepAccount(user) {
	if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

export const changeAccount = async (changes) => keepAccount(await api.put("/me", changes));

/** Sends only the one switch, so that it cannot undo another device's changes to the others. */
export async function setTopicMuted({ topic, isMuted }) {
	const path = `/me/muted-topics/${topic}`;
	await (isMuted ? api.put(path) : api.delete(path));
	keepAccount(await api.get("/me"));
}

/**
 * Fetches the account, to take in changes from other devices. If the server does not answer, the
 * stored user is kept.
 */
export async function refreshAccount() {
	const { token, user: stored } = useSessionStore.getState();
	const user = token && (await api.get("/me").catch(() => null));
	// If the user changed the account or signed out in the meantime, this answer is out of date.
	if (user && useSessionStore.getState().user === stored) useSessionStore.setState({ user });
}

export const changePassword = ({ password, newPassword }) =>
	replacePassword(
		async () => offerRecoveryCode(await api.put("/me/password", { password, newPassword })),
		() => renewRecoveryCode({ password: newPassword }),
	);

export const renewRecoveryCode = async (proof) =>
	offerRecoveryCode(await api.put("/me/recovery-code", proof));

/** Checks the password first, so that someone who borrows the phone cannot delete the account. */
export async function deleteAccount({ password }) {
	await api.put("/me/password-check", { password });
	await api.delete("/me");
	await forgetSession();
}
