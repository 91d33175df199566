import {
	CONSENT_VERSIONS,
	CONSENTS,
	consentTo,
	currentVersion,
	lackingConsent,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { tellChanged } from "../../platform/topics.js";

/**
 * An SQL condition that is true if the user in `column` has agreed to the current text for
 * `purpose`, and has not withdrawn that consent.
 */
export const hasConsented = (column, purpose) => sql`exists (
	select from consents where consents.user_id = ${sql.ref(column)} and purpose = ${purpose}
		and version = ${currentVersion(purpose)} and withdrawn_at is null)`;

export async function readConsents(ctx, userId) {
	const standing = await ctx.db
		.selectFrom("consents")
		.select(["purpose", "version", "givenAt"])
		.where("userId", "=", userId)
		.where("withdrawnAt", "is", null)
		.orderBy("givenAt", "desc")
		.execute();
	const versions = consentTo(Object.keys(CONSENT_VERSIONS));
	return { standing, due: lackingConsent(standing, CONSENTS), versions };
}

/**
 * Records consents. `given` maps a purpose to the version that was shown. Agreeing to the same
 * version again keeps the original time.
 */
export async function giveConsents(ctx, userId, given) {
	const givenAt = ctx.clock.now();
	const rows = Object.entries(given).map(([purpose, version]) => ({
		userId,
		purpose,
		version,
		givenAt,
	}));
	if (rows.length > 0)
		await ctx.db
			.insertInto("consents")
			.values(rows)
			.onConflict((conflict) => conflict.doNothing())
			.execute();
	tellChanged(ctx, [userId], ["consents"]);
	return readConsents(ctx, userId);
}

/** Withdraws a consent. Its record is kept, with the time at which it ended. */
export async function withdrawConsent(ctx, userId, purpose) {
	await ctx.db
		.updateTable("consents")
		.set({ withdrawnAt: ctx.clock.now() })
		.where("userId", "=", userId)
		.where("purpose", "=", purpose)
		.where("withdrawnAt", "is", null)
		.execute();
	tellChanged(ctx, [userId], ["consents"]);
}
