/** The one source of the time. SQL never calls now(), so a test's clock governs everything. */
export const systemClock = { now: () => new Date() };
