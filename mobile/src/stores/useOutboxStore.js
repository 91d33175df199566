import { createPersonalStore } from "./personalStore";

/**
 * What the server has yet to acknowledge. `unsent` holds messages, oldest first, as `{ threadId,
 * clientId, failures }` with a `body`, or with a `photo` and later its `photoUrl`. `reads` holds
 * the last `seq` read in each thread.
 */
export const useOutboxStore = createPersonalStore("outbox", () => ({ unsent: [], reads: {} }));
