// A request only adds to a tally in memory, so the nearby list makes no write of its own.
import { sql } from "kysely";
import { PURPOSE_BY_ROUTE } from "./purposes.js";

export const BATCH_PERIOD_MS = 30_000;
const ROWS_A_WRITE = 500;

const insertUses = (ctx, rows) =>
	sql`insert into location_uses (user_id, purpose, shift_id, used_at, uses)
		select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
			as batch("userId" uuid, purpose text, "shiftId" uuid, "usedAt" timestamptz, uses int)`.execute(
		ctx.db,
	);

export function createLocationLog(ctx) {
	const waiting = new Map();

	function add(row) {
		const key = row.userId + row.purpose + row.shiftId;
		const tally = waiting.get(key);
		if (tally) tally.uses += row.uses;
		else waiting.set(key, row);
	}

	/** Rows that could not be written wait for the next batch. */
	async function write(keys) {
		const rows = keys.flatMap((key) => waiting.get(key) ?? []);
		for (const key of keys) waiting.delete(key);
		try {
			if (rows.length > 0) await insertUses(ctx, rows);
		} catch (error) {
			rows.forEach(add);
			throw error;
		}
	}

	return {
		note: (userId, purpose, shiftId = null) =>
			add({ userId, purpose, shiftId, usedAt: ctx.clock.now(), uses: 1 }),

		/** Writes the uses that this node has in memory. Each statement is run through `paced`. */
		async flush(paced = (step) => step()) {
			const keys = [...waiting.keys()];
			while (keys.length > 0) await paced(() => write(keys.splice(0, ROWS_A_WRITE)));
		},

		flushFor: (userId) => write([...waiting.keys()].filter((key) => key.startsWith(userId))),
	};
}

/** Logs each position that a signed-in user sends to one of `api`'s routes. Guests have no log. */
export function logLocationUses(api, ctx, timers) {
	ctx.locationLog = createLocationLog(ctx);
	timers.everyOutsideTransaction("write the location log", BATCH_PERIOD_MS, ctx.locationLog.flush);
	api.addHook("onClose", () =>
		ctx.locationLog.flush().catch((err) => ctx.log.error({ err }, "the location log lost a batch")),
	);

	api.addHook("onRoute", (route) => {
		const purpose = PURPOSE_BY_ROUTE[`${route.method} ${route.url}`];
		if (!purpose) return;
		const part = route.method === "GET" ? "query" : "body";
		function note(request, reply, done) {
			if (request.user && request[part].lat !== undefined)
				ctx.locationLog.note(request.user.id, purpose, request.params.id);
			done();
		}
		const noteIfAnswered = (request, reply, payload, done) =>
			reply.statusCode === 200 ? note(request, reply, done) : done();
		// Until a route that confirms its own session has answered, its caller may be signed out.
		if (route.config?.confirmsSession) route.onSend = [route.onSend ?? [], noteIfAnswered].flat();
		else route.preHandler = [route.preHandler ?? [], note].flat();
	});
}
