import { create } from "zustand";
import { onUserLeft } from "./useSessionStore";

/** What a guest set out to do, as `{ action, postId?, search? }`, from sign-up until it has been done. */
export const useJoinStore = create(() => ({ intent: null }));

export const dropIntent = () => useJoinStore.setState({ intent: null });

onUserLeft(dropIntent);
