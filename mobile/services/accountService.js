import { useSessionStore } from "../src/stores/useSessionStore";
import { api } from "./httpClient";
import { beginSession, forgetSession } from "./sessionService";

/** The server gives a code only once, so it is held until the user says that she has kept it. */
const offerRecoveryCode = ({ recoveryCode = null }) => useSessionStore.setState({ recoveryCode });

export const dropRecoveryCode = () => offerRecoveryCode({});

async function enter(session) {
	await beginSession(session);
	offerRecoveryCode(session);
}

export const signIn = async ({ loginId, password, create }) =>
	enter(await api.post("/sign-in", { loginId, password, create }));

export const recoverAccount = async ({ loginId, recoveryCode, newPassword }) =>
	enter(await api.post("/recover", { loginId, recoveryCode, newPassword }));

/** Signing out must work with no signal, so the server is told but not waited for. */
export async function signOut() {
	api.post("/sign-out").catch(() => {});
	await forgetSession();
}

export async function changeAccount(changes) {
	const user = await api.put("/me", changes);
	if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

/** Takes in what was changed on other devices. With no answer, the stored user serves. */
export async function refreshAccount() {
	const { token, user: stored } = useSessionStore.getState();
	const user = token && (await api.get("/me").catch(() => null));
	// A change or sign-out made meanwhile is newer than this answer.
	if (user && useSessionStore.getState().user === stored) useSessionStore.setState({ user });
}

export const changePassword = async ({ password, newPassword }) =>
	offerRecoveryCode(await api.put("/me/password", { password, newPassword }));

export const renewRecoveryCode = async (proof) =>
	offerRecoveryCode(await api.put("/me/recovery-code", proof));

export async function deleteAccount() {
	await api.delete("/me");
	await forgetSession();
}
