import { sql } from "kysely";
import { transact } from "./context.js";

/** The server's periodic work. Every job also runs at start, which catches up after downtime. */
export function createTimers(ctx) {
	const jobs = [];
	const running = new Map();
	let intervals = [];

	function run(job) {
		if (!running.has(job))
			running.set(
				job,
				job.work().finally(() => running.delete(job)),
			);
		return running.get(job);
	}
	const runLogged = (job) =>
		run(job).catch((err) => ctx.log.error({ err }, `timer failed: ${job.name}`));

	const onOneNode = (name, work) => () =>
		transact(ctx, async (ctx) => {
			const { rows } =
				await sql`select pg_try_advisory_xact_lock(hashtext(${name})) as won`.execute(ctx.db);
			if (rows[0].won) await work(ctx);
		});

	return {
		/** `work(ctx)` runs in a transaction, on one node at a time. It must be safe to repeat. */
		every: (name, periodMs, work) => jobs.push({ name, periodMs, work: onOneNode(name, work) }),

		/** For upkeep that cannot run in a transaction. */
		everyOutsideTransaction: (name, periodMs, work) => jobs.push({ name, periodMs, work }),

		/** Runs every job now, and fails if one does. */
		async runAll() {
			for (const job of jobs) await run(job);
		},

		start() {
			jobs.forEach(runLogged);
			intervals = jobs.map((job) => setInterval(runLogged, job.periodMs, job));
		},

		async stop() {
			intervals.forEach(clearInterval);
			await Promise.allSettled(running.values());
		},
	};
}
