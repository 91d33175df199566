import { setTimeout as pause } from "node:timers/promises";
import { sql } from "kysely";
import { transact } from "./context.js";

const LONGEST_REST_MS = 500;

/**
 * Runs the server's periodic tasks. Every task also runs at start-up, to catch up after downtime.
 */
export function createTimers(ctx, database) {
	const tasks = [];
	const running = new Map();
	const queues = [];
	let intervals = [];
	let isStopping = false;

	let lastStep = Promise.resolve();

	/**
	 * Steps run one at a time. While the server is serving from the embedded database, each is
	 * followed by a rest as long as the step itself, up to half a second. Without the rest, each of a
	 * request's several queries would wait behind another step on the single connection.
	 */
	function paced(step) {
		let restMs;
		const done = lastStep.then(() => {
			const start = performance.now();
			return step().finally(() => (restMs = performance.now() - start));
		});
		const rest = () =>
			!database.shared &&
			intervals.length > 0 &&
			!isStopping &&
			pause(Math.min(restMs, LONGEST_REST_MS));
		lastStep = done.then(rest, rest);
		return done;
	}
	const inTransaction = (work) => paced(() => transact(ctx, work));

	function run(task) {
		if (!running.has(task))
			running.set(
				task,
				task.work().finally(() => running.delete(task)),
			);
		return running.get(task);
	}
	const runLogged = (task) =>
		run(task).catch((err) => ctx.log.error({ err }, `timer failed: ${task.name}`));

	const onOneNode = (name, work) => () =>
		inTransaction(async (ctx) => {
			const { rows } =
				await sql`select pg_try_advisory_xact_lock(hashtext(${name})) as won`.execute(ctx.db);
			if (rows[0].won) await work(ctx);
		});

	const drain = (step) => async () => {
		while (!isStopping && (await inTransaction(step)));
	};

	// Queues come last, so that one round also works off what the other tasks have queued.
	const everyTask = () => [...tasks, ...queues];

	return {
		/** `work(ctx)` runs in a transaction, on one node at a time. It must be safe to repeat. */
		every: (name, periodMs, work) => tasks.push({ name, periodMs, work: onOneNode(name, work) }),

		/**
		 * Adds a task that works through a queue. `step(ctx)` takes one batch in a transaction of its
		 * own, and runs again for as long as it returns true. Every node runs it, so it must lock the
		 * rows that it takes.
		 */
		inBatches: (name, periodMs, step) => queues.push({ name, periodMs, work: drain(step) }),

		/**
		 * Adds a task that cannot run in a transaction. `work(paced)` must pass each of its steps to
		 * `paced`.
		 */
		everyOutsideTransaction: (name, periodMs, work) =>
			tasks.push({ name, periodMs, work: () => work(paced) }),

		/** Runs every task now, and fails if one does. */
		async runAll() {
			for (const task of everyTask()) await run(task);
		},

		start() {
			everyTask().forEach(runLogged);
			intervals = everyTask().map((task) => setInterval(runLogged, task.periodMs, task));
		},

		async stop() {
			isStopping = true;
			intervals.forEach(clearInterval);
			await Promise.allSettled(running.values());
		},
	};
}
