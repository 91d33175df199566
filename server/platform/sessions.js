import { hash, randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { defineStatement } from "./database/statement.js";
import { expiringMap } from "./expiringMap.js";
import { commonRefusals } from "./refusals.js";

const LIFETIME_MS = 90 * DAY_MS;
/** A session's last use is recorded only this precisely, so that most reads cause no write. */
const USE_PRECISION_MS = HOUR_MS;
const REMEMBERED_MS = 5 * MINUTE_MS;

const hashOf = (token) => hash("sha256", token);
const oldestLiveUse = (ctx) => new Date(ctx.clock.now() - LIFETIME_MS);

export const bearerToken = (header) => /^Bearer +(\S+)$/i.exec(header)?.[1];

export async function startSession(ctx, userId) {
	const token = randomBytes(32).toString("base64url");
	await ctx.db
		.insertInto("sessions")
		.values({ tokenHash: hashOf(token), userId, usedAt: ctx.clock.now() })
		.execute();
	return token;
}

const findSession = defineStatement(
	{ session: "text" },
	({ session }) => sql`
		select users.id, users.roles, sessions.used_at from sessions join users on users.id = sessions.user_id
		where sessions.token_hash = ${session}`,
);

/** Gives the `{ id, roles, session }` of a token's user, or throws a 401. */
async function authenticate(ctx, token) {
	if (typeof token !== "string") throw commonRefusals.unauthorized();
	const session = hashOf(token);
	const [user] = await findSession(ctx, { session });
	if (!user || user.usedAt <= oldestLiveUse(ctx)) throw commonRefusals.unauthorized();

	const now = ctx.clock.now();
	if (now - user.usedAt > USE_PRECISION_MS) {
		await ctx.db
			.updateTable("sessions")
			.set({ usedAt: now })
			.where("tokenHash", "=", session)
			.execute();
	}
	return { id: user.id, roles: user.roles, session };
}

/**
 * Authenticates a caller at `address`. Each bad token counts as one of that address's reads. Past
 * the limit, its tokens are queued and looked up a few at a time. They are not refused outright,
 * because other people behind the same address must still get in.
 */
export async function identify(ctx, token, address) {
	const lookUp = () => authenticate(ctx, token);
	const caller = { address };
	try {
		return await (ctx.limits.isSpent("read", caller)
			? ctx.limits.inTurn("read", caller, lookUp)
			: lookUp());
	} catch (error) {
		ctx.limits.spend("read", caller);
		throw error;
	}
}

/**
 * Remembers for a few minutes whose each session is, which never changes. It does not know whether
 * a session has ended since, so whatever is read for a recalled user must go through `ifSignedIn`.
 */
export function createRecentUsers(clock) {
	const users = expiringMap(clock, REMEMBERED_MS);
	return {
		remember: ({ id, session }) => users().set(session, { id, session }),
		recall: (token) => token && users().get(hashOf(token)),
		forget: ({ session }) => users().delete(session),
	};
}

/** Makes a select give no rows once `session` has ended. A guest, whose session is null, passes. */
export const ifSignedIn = (session, select) => sql`
	select * from (${select}) guarded
	where ${session} is null or exists (select from sessions where token_hash = ${session})`;

/** Gives those of some sessions that no longer exist. */
export async function endedAmong(ctx, sessions) {
	const { rows } = await sql`
		select unnest(${sessions}::text[]) as session except select token_hash from sessions
		where token_hash = any(${sessions})`.execute(ctx.db);
	return rows.map(({ session }) => session);
}

/** Ends the sessions that a Kysely condition picks, with their sockets on every node. */
export async function endSessions(ctx, condition) {
	const ended = await ctx.db
		.deleteFrom("sessions")
		.where(condition)
		.returning("tokenHash")
		.execute();
	ctx.afterCommit(() => ctx.realtime?.disconnectSessions(ended.map((row) => row.tokenHash)));
}

export const endIdleSessions = (ctx) =>
	endSessions(ctx, (eb) => eb("usedAt", "<=", oldestLiveUse(ctx)));
