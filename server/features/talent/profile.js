import { coarsePoint, detailsWithin, profileRecord } from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { lockAccount } from "../../platform/owned.js";
import { assertNotTakenDown } from "../holds/holds.js";

const OWN_COLUMNS = ["userId", ...Object.keys(profileRecord.fields), "updatedAt"];

/**
 * Reads a whole profile. It includes the home point, so it must be given only to its own seeker.
 */
export const findOwnProfile = (ctx, userId) =>
	ctx.db
		.selectFrom("talentProfiles")
		.select(OWN_COLUMNS)
		.where("userId", "=", userId)
		.executeTakeFirst();

/**
 * Creates or changes a profile. If the categories change, stored details that belong only to the
 * old ones are dropped.
 */
export const saveProfile = (ctx, userId, changes) =>
	transact(ctx, async (ctx) => {
		await lockAccount(ctx, userId);
		const stored = await findOwnProfile(ctx, userId);
		const kept = stored && changes.categories && detailsWithin(changes.categories, stored);
		const profile = profileRecord.merge({ ...stored, ...kept }, changes);
		if (profile.visible) await assertNotTakenDown(ctx, userId, "visible");
		const row = { ...profile, ...coarsePoint(profile), updatedAt: ctx.clock.now() };
		return ctx.db
			.insertInto("talentProfiles")
			.values({ ...row, userId, createdAt: row.updatedAt })
			.onConflict((conflict) => conflict.column("userId").doUpdateSet(row))
			.returning(OWN_COLUMNS)
			.executeTakeFirstOrThrow();
	});
