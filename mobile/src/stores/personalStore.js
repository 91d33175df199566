import { createPersistedStore } from "./persisted";
import { onUserLeft } from "./useSessionStore";

/** A persisted store that belongs to the signed-in user, and is emptied on sign-out. */
export function createPersonalStore(name, initializer, options) {
	const store = createPersistedStore(name, initializer, options);
	onUserLeft(() => store.setState(store.getInitialState(), true));
	return store;
}
