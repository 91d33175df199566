import { createPersonalStore } from "./personalStore";

/**
 * Remembers that the user has not yet confirmed keeping a recovery code. The code is never stored.
 */
export const useCodeReminderStore = createPersonalStore("codeReminder", () => ({ isDue: false }));
