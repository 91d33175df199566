import { createPersistedStore } from "./persisted";

/** A random id, made when this device first follows a shared link, so that it is counted once. */
export const useVisitorStore = createPersistedStore("visitor", () => ({ visitorId: null }));
