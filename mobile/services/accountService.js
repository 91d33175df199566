import { useCodeReminderStore } from "../src/stores/useCodeReminderStore";
import { withDeviceKey } from "../src/stores/useDeviceKeyStore";
import { useSessionStore } from "../src/stores/useSessionStore";
import { api } from "./httpClient";
import { beginSession, forgetSession } from "./sessionService";

/** The server gives a code only once, so it is held until the user says that it is kept. */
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
	// An account that exists but was never set up may have lost its first code with a lost answer.
	if (session.recoveryCode || session.user.roles.length > 0) return;
	useCodeReminderStore.setState({ isDue: true });
	// If this fails too, the reminder still leads to a new code.
	if (create) await renewRecoveryCode({ password }).catch(() => {});
}

let isNewPasswordInDoubt = false;

/**
 * If the answer to `replace()` is lost, the password may have changed all the same, and the new
 * recovery code is lost with it. `tryNew()` finds out, by getting a code with the new password.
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

/** It sends only the one switch, so it does not undo what another device has done to the others. */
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
	// A change or sign-out made meanwhile is newer than this answer.
	if (user && useSessionStore.getState().user === stored) useSessionStore.setState({ user });
}

export const changePassword = ({ password, newPassword }) =>
	replacePassword(
		async () => offerRecoveryCode(await api.put("/me/password", { password, newPassword })),
		() => renewRecoveryCode({ password: newPassword }),
	);

export const renewRecoveryCode = async (proof) =>
	offerRecoveryCode(await api.put("/me/recovery-code", proof));

/** It takes the password, so that someone who borrows the phone cannot do it. */
export async function deleteAccount({ password }) {
	await api.put("/me/password-check", { password });
	await api.delete("/me");
	await forgetSession();
}
