import { sql } from "kysely";
import { transact } from "./context.js";

/** The server's periodic work. Every task also runs at start, which catches up after downtime. */
export function createTimers(ctx) {
	const tasks = [];
	const running = new Map();
	let intervals = [];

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
		transact(ctx, async (ctx) => {
			const { rows } =
				await sql`select pg_try_advisory_xact_lock(hashtext(${name})) as won`.execute(ctx.db);
			if (rows[0].won) await work(ctx);
		});

	return {
		/** `work(ctx)` runs in a transaction, on one node at a time. It must be safe to repeat. */
		every: (name, periodMs, work) => tasks.push({ name, periodMs, work: onOneNode(name, work) }),

		/** For upkeep that cannot run in a transaction. */
		everyOutsideTransaction: (name, periodMs, work) => tasks.push({ name, periodMs, work }),

		/** Runs every task now, and fails if one does. */
		async runAll() {
			for (const task of tasks) await run(task);
		},

		start() {
			tasks.forEach(runLogged);
			intervals = tasks.map((task) => setInterval(runLogged, task.periodMs, task));
		},

		async stop() {
			intervals.forEach(clearInterval);
			await Promise.allSettled(running.values());
		},
	};
}
