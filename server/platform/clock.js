/**
 * This is the server's only source of the time. SQL never calls now(), so a test can control
 * everything by replacing this clock.
 */
export const systemClock = { now: () => new Date() };
