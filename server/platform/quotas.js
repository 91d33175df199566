// Rates that must hold across nodes and restarts, counted in the database in fixed windows.
import { createHash } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { prepared } from "./database/prepared.js";
import { commonRefusals } from "./refusals.js";

/** Korean carriers put many people behind one address, so the quotas by address are wide. */
export const QUOTAS = {
	passwordTries: { most: 10, windowMs: 15 * MINUTE_MS },
	signInsByAddress: { most: 300, windowMs: 15 * MINUTE_MS },
	signUpsByAddress: { most: 60, windowMs: HOUR_MS },
	messages: { most: 300, windowMs: MINUTE_MS },
	offers: { most: 200, windowMs: DAY_MS },
	uploads: { most: 120, windowMs: HOUR_MS },
	reports: { most: 30, windowMs: DAY_MS },
	listingChanges: { most: 120, windowMs: HOUR_MS },
};

// Hashed, so the table holds no login or address.
const keyOf = (quota, subject) => createHash("sha256").update(`${quota} ${subject}`).digest("hex");

/** Counts `uses` of a quota by `subject` (an account id, login or address), or refuses with 429. */
export async function spendQuota(ctx, quota, subject, uses = 1) {
	if (!ctx.settings.rateLimits) return;
	const { most, windowMs } = QUOTAS[quota];
	const now = ctx.clock.now();
	const { rows } = await prepared(sql`
		insert into quota_uses as old (key, uses, resets_at)
		values (${keyOf(quota, subject)}, ${uses}, ${new Date(now.getTime() + windowMs)})
		on conflict (key) do update set
			uses = excluded.uses + case when old.resets_at > ${now} then old.uses else 0 end,
			resets_at = case when old.resets_at > ${now} then old.resets_at else excluded.resets_at end
		returning uses`).execute(ctx.db);
	if (rows[0].uses > most) throw commonRefusals.rate_limited();
}

export const resetQuota = (ctx, quota, subject) =>
	ctx.db.deleteFrom("quotaUses").where("key", "=", keyOf(quota, subject)).execute();

export const sweepQuotas = (ctx) =>
	ctx.db.deleteFrom("quotaUses").where("resetsAt", "<=", ctx.clock.now()).execute();
