// Quotas are the limits that must hold across nodes and restarts. They are counted in the database,
// in fixed windows of time.
import { createHash } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { prepared } from "./database/prepared.js";
import { commonRefusals } from "./refusals.js";

/** Korean carriers put many people behind one address, so the quotas by address are wide. */
export const QUOTAS = {
	passwordTries: { most: 10, windowMs: 15 * MINUTE_MS },
	passwordTriesFromNewPlaces: { most: 100, windowMs: HOUR_MS },
	signInsByAddress: { most: 300, windowMs: 15 * MINUTE_MS },
	signUpsByAddress: { most: 60, windowMs: HOUR_MS },
	messages: { most: 300, windowMs: MINUTE_MS },
	offers: { most: 200, windowMs: DAY_MS },
	clockCodeTries: { most: 10, windowMs: 15 * MINUTE_MS },
	uploads: { most: 120, windowMs: HOUR_MS },
	reports: { most: 30, windowMs: DAY_MS },
	reviews: { most: 30, windowMs: DAY_MS },
	profilesRead: { most: 500, windowMs: DAY_MS },
	announcedPosts: { most: 10, windowMs: DAY_MS },
	listingChanges: { most: 120, windowMs: HOUR_MS },
};

// The key is hashed, so that the table holds no login ID or address.
const keyOf = (quota, subject) => createHash("sha256").update(`${quota} ${subject}`).digest("hex");

/**
 * Says whether a stored window still applies. One that ends later than a new window would must have
 * begun before the clock was set back, and no longer counts. Five seconds are allowed for the
 * difference between nodes' clocks.
 */
const isCurrent = (now) =>
	sql`old.resets_at > ${now} and old.resets_at <= excluded.resets_at + interval '5 seconds'`;

const later = (now, ms) => new Date(now.getTime() + ms);

/** Counts `uses` of a quota by `subject` (an account id, login or address), or refuses with 429. */
export async function spendQuota(ctx, quota, subject, uses = 1) {
	if (!ctx.settings.rateLimits) return;
	const { most, windowMs } = QUOTAS[quota];
	const now = ctx.clock.now();
	const { rows } = await prepared(sql`
		insert into quota_uses as old (key, uses, resets_at)
		values (${keyOf(quota, subject)}, ${uses}, ${later(now, windowMs)})
		on conflict (key) do update set
			uses = excluded.uses + case when ${isCurrent(now)} then old.uses else 0 end,
			resets_at = case when ${isCurrent(now)} then old.resets_at else excluded.resets_at end
		returning uses`).execute(ctx.db);
	if (rows[0].uses > most) throw commonRefusals.rate_limited();
}

/**
 * Spends a quota on distinct things, so an id that was already counted costs nothing. It counts all
 * of `ids` and gives true or, if they would exceed the quota, counts none and gives false.
 */
export async function allowsEach(ctx, quota, subject, ids) {
	if (!ctx.settings.rateLimits) return true;
	const { most, windowMs } = QUOTAS[quota];
	const now = ctx.clock.now();
	const seen = sql`array(
		select unnest(excluded.seen) union select unnest(old.seen) where ${isCurrent(now)})`;
	const { rows } = await prepared(sql`
		insert into quota_uses as old (key, uses, seen, resets_at)
		values (${keyOf(quota, subject)}, 0, array(select hashtext(unnest(${ids}::text[]))), ${later(now, windowMs)})
		on conflict (key) do update set seen = ${seen},
			resets_at = case when ${isCurrent(now)} then old.resets_at else excluded.resets_at end
		where cardinality(${seen}) <= ${most}
		returning key`).execute(ctx.db);
	return rows.length > 0;
}

/**
 * Stores a `fact` about `subject` for `ms`, such as that an account has signed in from an address.
 */
export async function remember(ctx, fact, subject, ms) {
	if (!ctx.settings.rateLimits) return;
	const resetsAt = later(ctx.clock.now(), ms);
	await ctx.db
		.insertInto("quotaUses")
		.values({ key: keyOf(fact, subject), uses: 0, resetsAt })
		.onConflict((conflict) => conflict.column("key").doUpdateSet({ resetsAt }))
		.execute();
}

export const remembers = (ctx, fact, subject) =>
	ctx.db
		.selectFrom("quotaUses")
		.select("key")
		.where("key", "=", keyOf(fact, subject))
		.executeTakeFirst();

export const resetQuota = (ctx, quota, subject) =>
	ctx.db.deleteFrom("quotaUses").where("key", "=", keyOf(quota, subject)).execute();

export const sweepQuotas = (ctx) =>
	ctx.db.deleteFrom("quotaUses").where("resetsAt", "<=", ctx.clock.now()).execute();
