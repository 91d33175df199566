import { create } from "zustand";

/** The one toast on show, and the mounted hosts, of which the last is in front. */
export const useToastStore = create(() => ({ toast: null, hosts: [] }));

/** `tone` is "success", "error" or "info". `options` may give a `title` and an `onPress`. */
export const showToast = (tone, message, options) =>
	useToastStore.setState({ toast: { tone, message, ...options } });

export const hideToast = () => useToastStore.setState({ toast: null });
