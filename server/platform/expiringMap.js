/**
 * Builds a function that gives a Map, which is replaced by an empty one every `ms` milliseconds.
 * It is also replaced when the clock is set back, which would otherwise lengthen its life.
 */
export function expiringMap(clock, ms) {
	let from = 0;
	let map = new Map();
	return () => {
		const now = clock.now().getTime();
		if (now < from || now >= from + ms) [from, map] = [now, new Map()];
		return map;
	};
}
