import { createPersistedStore } from "./persisted";

/**
 * Holds a random id, made when this device first follows a shared link, so that its repeated views
 * of a post are counted only once.
 */
export const useVisitorStore = createPersistedStore("visitor", () => ({ visitorId: null }));
