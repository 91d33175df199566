import { pointFrom } from "@local-part-time-job/domain";

export const GANGNAM_STATION = { lat: 37.497175, lng: 127.027926 };

/** Turning by this many degrees spreads any number of points evenly. */
const GOLDEN_ANGLE = 137.5;

/**
 * Gives a made-up address, and the point at step `index` of a spiral that widens by `stepM` metres
 * at each step.
 */
export const placeOnSpiral = (centre, index, stepM) => ({
	...pointFrom(centre, stepM * (index + 1), (GOLDEN_ANGLE * index + stepM) % 360),
	addressText: `샘플로 ${stepM + index}`,
});
