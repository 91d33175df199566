import { createPersonalStore } from "./personalStore";

/**
 * Holds what the server has not acknowledged yet. `unsent` lists messages, oldest first. Each is `{
 * threadId, clientId, failures }` with either a `body`, or a `photo` and later its `photoUrl`.
 * `reads` holds the last `seq` that was read in each thread.
 */
export const useOutboxStore = createPersonalStore("outbox", () => ({ unsent: [], reads: {} }));
