import { createPersonalStore } from "./personalStore";

/** Unacknowledged messages, oldest first, as `{ threadId, body, clientId, failures }`. */
export const useOutboxStore = createPersonalStore("outbox", () => ({ unsent: [] }));
