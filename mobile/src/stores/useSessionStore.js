import { createPersistedStore } from "./persisted";

/**
 * Holds who is signed in. When a session expires, the `token` is cleared but the `user` stays, so
 * that unsent messages can wait for the same user to sign in again. The token is persisted in
 * secure storage and not with this store. A `recoveryCode` is held only while it is on screen.
 */
export const useSessionStore = createPersistedStore(
	"session",
	() => ({ token: null, user: null, recoveryCode: null }),
	{
		partialize: ({ user }) => ({ user }),
	},
);

export const useUser = () => useSessionStore((session) => session.user);

export const useIsGuest = () => useSessionStore((session) => !session.token);

/** Whether the signed-in user is the owner of a `record`, which may not have loaded yet. */
export const useIsMine = (record) =>
	useSessionStore(({ token, user }) => Boolean(token) && user.id === record?.ownerId);

/**
 * Calls `forget` when the user signs out or a different user signs in. Any module that keeps
 * personal data must register here.
 */
export function onUserLeft(forget) {
	useSessionStore.subscribe(({ user }, before) => {
		if (before.user && before.user.id !== user?.id) forget();
	});
}
