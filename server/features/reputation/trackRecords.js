// Nothing here reads a shift that was not finished, so a no-show or cancellation cannot show.
import { countTags, PRAISE } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";
import { hasConsented } from "../consents/consents.js";
import { isFinished, restsOnWork } from "./finished.js";

const selectRecords = (ctx) =>
	ctx.db.selectFrom("users").select([
		"id as seekerId",
		sql`(select count(*)::int from shifts where seeker_id = users.id and ${isFinished})`.as(
			"finishedShifts",
		),
		sql`(select coalesce(json_agg(tags), '[]') from praise
				where seeker_id = users.id and ${notBlocked(null, "praise.ownerId")}
					and ${restsOnWork("praise", "ownerId")})`.as("praise"),
	]);

const present = (row) => ({ ...row, praise: countTags(row.praise, PRAISE) });

export const readOwnTrackRecord = async (ctx, userId) =>
	present(
		await selectRecords(ctx)
			.select(hasConsented("users.id", "trackRecord").as("isShared"))
			.where("id", "=", userId)
			.executeTakeFirstOrThrow(),
	);

const isKnownTo = (ownerId) => sql`(
	exists (select from talent_profiles where user_id = users.id and visible)
	or exists (select from applications where seeker_id = users.id and owner_id = ${ownerId})
	or exists (select from offers where seeker_id = users.id and owner_id = ${ownerId} and status = 'accepted'))`;

/**
 * A worker who has chosen not to share a track record is left out, exactly like one who has yet to
 * work.
 */
export async function listTrackRecords(ctx, ownerId, seekerIds) {
	const rows = await selectRecords(ctx)
		.where(sql`id = any(${seekerIds})`)
		.where(hasConsented("users.id", "trackRecord"))
		.where(isKnownTo(ownerId))
		.where(notBlocked(ownerId, "users.id"))
		.execute();
	return { records: rows.filter((row) => row.finishedShifts > 0).map(present) };
}
