import { create } from "zustand";

/** Holds the current toast and the ids of the mounted toast hosts. The last host is in front. */
export const useToastStore = create(() => ({ toast: null, hosts: [] }));

/** `tone` is "success", "error" or "info". `options` may give a `title` and an `onPress`. */
export const showToast = (tone, message, options) =>
	useToastStore.setState({ toast: { tone, message, ...options } });

/** Does nothing if another toast has already taken its place. */
export const hideToast = (toast) =>
	useToastStore.setState((state) => (state.toast === toast ? { toast: null } : state));
