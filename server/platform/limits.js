// What keeps one caller from slowing the rest. It is counted in each node's memory, so a refusal
// costs no query. Rates that must hold across nodes are in quotas.js.
import { MINUTE_MS } from "@local-part-time-job/domain";
import { commonRefusals } from "./refusals.js";

/**
 * Every route and socket event names its `cost`. These are the calls a minute of each, for an
 * account and for an address that gives no session. Korean carriers put many people behind one
 * address, so an address is allowed more.
 */
export const COSTS = {
	/** One record, or one page of a list. */
	read: { account: 1200, address: 6000 },
	/** Counts, pins, scores or sums over many rows. */
	search: { account: 300, address: 1200 },
	write: { account: 600, address: 600 },
	/** An export, a password's hash, or a change to many rows. */
	heavy: { account: 30, address: 120 },
	/** A file, which arrives at the sender's pace. */
	upload: { account: 60, address: 60 },
};

/** What an account may hold open on one node. */
export const MOST_OPEN = { sockets: 20, uploads: 12 };

/** Each may hold 5 MB, so a node reads only so many uploads at once, whoever sends them. */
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

/** Runs work under a key, `atOnce` at a time and in order. */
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
	let minute = { from: 0, uses: new Map() };

	/**
	 * A new minute also begins when the clock is set back. Otherwise the old minute would be extended
	 * by as long as the step.
	 */
	function usesThisMinute() {
		const now = clock.now().getTime();
		if (now < minute.from || now >= minute.from + MINUTE_MS)
			minute = { from: now, uses: new Map() };
		return minute.uses;
	}
	const keyOf = (name, { userId, address }) => `${name} ${userId ?? address}`;

	const isSpent = (cost, caller) =>
		usesThisMinute().get(keyOf(cost, caller)) >= COSTS[cost][caller.userId ? "account" : "address"];

	return {
		isSpent,

		/** Counts one call, or refuses it with 429. */
		spend(cost, caller) {
			if (isSpent(cost, caller)) throw commonRefusals.rate_limited();
			const key = keyOf(cost, caller);
			minute.uses.set(key, (minute.uses.get(key) ?? 0) + 1);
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
		 * A node stores one uploaded file at a time. Otherwise each of a bystander's queries would wait
		 * for the embedded database behind every file that has arrived.
		 */
		inStoringTurn: (work) => takeStoringTurn("node", work),

		/** Takes one of an account's `MOST_OPEN` or refuses with 429, and gives what releases it. */
		hold(what, userId) {
			const key = keyOf(what, { userId });
			const count = held.get(key) ?? 0;
			if (count >= MOST_OPEN[what]) throw commonRefusals.rate_limited();
			held.set(key, count + 1);
			return () => (held.get(key) > 1 ? held.set(key, held.get(key) - 1) : held.delete(key));
		},
	};
}
