import { create } from "zustand";

/** The signed-in user's chat client, and whether its socket is connected. */
export const useLiveStore = create(() => ({ chat: null, isConnected: false }));
