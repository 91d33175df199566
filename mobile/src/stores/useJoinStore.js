import { create } from "zustand";
import { onUserLeft } from "./useSessionStore";

/**
 * Holds what a guest set out to do, as `{ action, postId?, search? }`, from sign-up until it is
 * done.
 */
export const useJoinStore = create(() => ({ intent: null }));

export const dropIntent = () => useJoinStore.setState({ intent: null });

onUserLeft(dropIntent);
