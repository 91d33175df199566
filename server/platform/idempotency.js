// When the answer to a create is lost, the client sends the request again. If it carries an
// Idempotency-Key, the repeat makes no second record.
import { check, DAY_MS, id } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { z } from "zod";
import { transact } from "./context.js";

export const idempotencyHeader = z.object({
	"idempotency-key": id
		.optional()
		.describe("A UUID. A repeat within a day gives the first record, and makes no other."),
});

const oldestKept = (ctx) => new Date(ctx.clock.now() - DAY_MS);

/**
 * Gives the record from `create(ctx)`, or the one that was already made with the request's key. The
 * key is stored in the same transaction as the record, so a refusal or a crash leaves the key
 * unused, and a simultaneous repeat waits for its row.
 */
function createOnce(ctx, request, create) {
	const key = check(idempotencyHeader, request.headers)["idempotency-key"];
	return transact(ctx, async (ctx) => {
		if (!key) return create(ctx);
		const use = { userId: request.user.id, key, path: request.url.split("?")[0] };
		const createdAt = ctx.clock.now();
		const isFirst = await ctx.db
			.insertInto("idempotencyKeys")
			.values({ ...use, createdAt })
			.onConflict((conflict) =>
				conflict
					.columns(Object.keys(use))
					.doUpdateSet({ createdAt })
					.where("idempotencyKeys.createdAt", "<=", oldestKept(ctx)),
			)
			.returning("key")
			.executeTakeFirst();
		const isThisUse = (eb) => eb.and(use);
		if (!isFirst) {
			const first = ctx.db.selectFrom("idempotencyKeys").select("answer").where(isThisUse);
			return (await first.executeTakeFirstOrThrow()).answer;
		}
		const record = await create(ctx);
		const answer = JSON.stringify(record);
		await ctx.db.updateTable("idempotencyKeys").set({ answer }).where(isThisUse).execute();
		return record;
	});
}

/** Builds the handler of a route that answers 201 with the record from `create(ctx, request)`. */
export const creating = (ctx, create) => creatingFrom(ctx, (request) => request, create);

/**
 * The same as `creating`, for a route that must first do slow work outside the transaction.
 * `create` gets the result of `prepare(request)`, and `inTurn(work)` may make its transaction wait.
 */
export function creatingFrom(ctx, prepare, create, inTurn = (work) => work()) {
	async function handler(request, reply) {
		const input = await prepare(request);
		const record = await inTurn(() => createOnce(ctx, request, (ctx) => create(ctx, input)));
		return reply.code(201).send(record);
	}
	return Object.assign(handler, { takesIdempotencyKey: true });
}

/**
 * Deletes the stored answers that carry a user's id, as an offer does, since they may hold that
 * person's details too.
 */
export const forgetAnswersNaming = (ctx, userId) =>
	ctx.db
		.deleteFrom("idempotencyKeys")
		.where(sql`strpos(answer::text, ${userId}) > 0`)
		.execute();

export const sweepIdempotencyKeys = (ctx) =>
	ctx.db.deleteFrom("idempotencyKeys").where("createdAt", "<=", oldestKept(ctx)).execute();
