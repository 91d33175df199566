import { createPersonalStore } from "./personalStore";

/** Whether a recovery code was made that the user has not yet said they kept. The code itself is never stored. */
export const useCodeReminderStore = createPersonalStore("codeReminder", () => ({ isDue: false }));
