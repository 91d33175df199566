// These limits stop one caller from slowing everyone else. They are counted in each node's memory,
// so a refusal costs no query. Limits that must hold across nodes are in quotas.js.
import { MINUTE_MS } from "@local-part-time-job/domain";
import { expiringMap } from "./expiringMap.js";
import { commonRefusals } from "./refusals.js";

/**
 * Every route and socket event names one of these as its `cost`. The figures are the calls allowed
 * in a minute, for an account and for an address with no session. Korean carriers put many people
 * behind one address, so an address is usually allowed more.
 */
export const COSTS = {
	/** A read gives one record, or one page of a list. */
	read: { account: 1200, address: 6000 },
	/** A search works out counts, pins, scores or sums over many rows. */
	search: { account: 300, address: 1200 },
	write: { account: 600, address: 600 },
	/** A heavy call exports data, hashes a password or changes many rows. */
	heavy: { account: 30, address: 120 },
	/** An upload sends a file, which arrives at the sender's pace. */
	upload: { account: 60, address: 60 },
};

/** An account may have this many sockets and uploads open on one node. */
export const MOST_OPEN = { sockets: 20, uploads: 12 };

/** Each upload may hold 5 MB, so a node reads only this many at once, whoever sends them. */
const UPLOADS_AT_ONCE = 24;

/**
 * How many of one caller's reads run at once. The rest wait, so that one caller's burst never
 * delays other people.
 */
const AT_ONCE = 3;

/**
 * A write is a transaction of many queries, and everyone else waits for the whole of it. So a
 * caller's writes run one at a time.
 */
const WRITES = ["write", "heavy"];

/**
 * Builds a function that runs work in order of arrival, at most `atOnce` at a time for each key.
 */
function createTurns(atOnce) {
	const lines = new Map();
	return async (key, work) => {
		if (!lines.has(key)) lines.set(key, { running: 0, waiting: [] });
		const line = lines.get(key);
		if (line.running < atOnce) line.running += 1;
		else await new Promise((proceed) => line.waiting.push(proceed));
		try {
			return await work();
		} finally {
			if (line.waiting.length > 0) line.waiting.shift()();
			else if (--line.running === 0) lines.delete(key);
		}
	};
}

const NO_LIMITS = {
	spend() {},
	isSpent: () => false,
	inTurn: (cost, caller, work) => work(),
	inStoringTurn: (work) => work(),
	hold: () => () => {},
};

/** A caller is `{ userId }`, or `{ address }` when it has no session. */
export function createLimits({ clock, settings }) {
	if (!settings.rateLimits) return NO_LIMITS;
	const takeTurn = createTurns(AT_ONCE);
	const takeWriteTurn = createTurns(1);
	const takeUploadTurn = createTurns(UPLOADS_AT_ONCE);
	const takeStoringTurn = createTurns(1);
	const held = new Map();
	const usesThisMinute = expiringMap(clock, MINUTE_MS);
	const keyOf = (name, { userId, address }) => `${name} ${userId ?? address}`;

	const allowance = (cost, caller) => COSTS[cost][caller.userId ? "account" : "address"];

	return {
		isSpent: (cost, caller) => usesThisMinute().get(keyOf(cost, caller)) >= allowance(cost, caller),

		/** Counts one call, or refuses it with 429. */
		spend(cost, caller) {
			const uses = usesThisMinute();
			const key = keyOf(cost, caller);
			const count = uses.get(key) ?? 0;
			if (count >= allowance(cost, caller)) throw commonRefusals.rate_limited();
			uses.set(key, count + 1);
		},

		/**
		 * Uploads wait in a queue of their own, since one on a slow link would otherwise hold up the
		 * same person's chat.
		 */
		inTurn: (cost, caller, work) =>
			cost === "upload"
				? takeTurn(keyOf(cost, caller), () => takeUploadTurn("node", work))
				: (WRITES.includes(cost) ? takeWriteTurn : takeTurn)(keyOf("call", caller), work),

		/**
		 * A node stores one uploaded file at a time. Otherwise each query of every other user would
		 * wait for the embedded database behind all the files that have arrived.
		 */
		inStoringTurn: (work) => takeStoringTurn("node", work),

		/**
		 * Takes one of an account's `MOST_OPEN` places, or refuses with 429. It gives the function that
		 * releases the place.
		 */
		hold(what, userId) {
			const key = keyOf(what, { userId });
			const count = held.get(key) ?? 0;
			if (count >= MOST_OPEN[what]) throw commonRefusals.rate_limited();
			held.set(key, count + 1);
			return () => (held.get(key) > 1 ? held.set(key, held.get(key) - 1) : held.delete(key));
		},
	};
}
