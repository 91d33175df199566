import { useSessionStore } from "../src/stores/useSessionStore";
import { api } from "./httpClient";
import { beginSession, forgetSession } from "./sessionService";

export const signIn = async (credentials) => beginSession(await api.post("/sign-in", credentials));

/** Signing out must work with no signal, so the server is told but not waited for. */
export async function signOut() {
	api.post("/sign-out").catch(() => {});
	await forgetSession();
}

export async function changeAccount(changes) {
	useSessionStore.setState({ user: await api.put("/me", changes) });
}
