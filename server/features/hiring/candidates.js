import { MAX_SAVED_CANDIDATES } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { newestFirst } from "../../platform/paging.js";
import { commonRefusals, defineRefusals, notFound } from "../../platform/refusals.js";
import { assertNotBlocked, notBlocked } from "../blocks/blocks.js";
import { isRegularOf } from "../hires/regulars.js";

const refusals = defineRefusals({
	too_many_saved: {
		status: 409,
		ko: `인재는 ${MAX_SAVED_CANDIDATES}명까지 저장할 수 있어요.`,
		en: `At most ${MAX_SAVED_CANDIDATES} candidates can be saved.`,
	},
});

/**
 * A saved seeker who hides the profile or blocks the owner leaves the list. If that is undone, the
 * seeker comes back with the owner's note.
 */
const shownSaved = (ctx, ownerId) =>
	ctx.db
		.selectFrom("savedCandidates as saved")
		.innerJoin("talentProfiles as profile", "profile.userId", "saved.seekerId")
		.where("saved.ownerId", "=", ownerId)
		.where("profile.visible", "=", true)
		.where(notBlocked(ownerId, "saved.seekerId"));

export const listSavedCandidates = (ctx, ownerId, page) =>
	newestFirst(
		shownSaved(ctx, ownerId)
			.innerJoin("users", "users.id", "saved.seekerId")
			.select(["saved.seekerId", "saved.note", "saved.createdAt", "users.displayName"])
			.select(["profile.categories", "profile.periods", "profile.availableDays"]),
		page,
		{ time: "saved.createdAt", key: "saved.seekerId" },
	);

export const listSavedMarks = async (ctx, ownerId) => ({
	marks: await shownSaved(ctx, ownerId)
		.select(["saved.seekerId", sql`saved.note <> ''`.as("hasNote")])
		.execute(),
});

/** A subquery of an owner's hires, apart from those that were cancelled before any work. */
const hiresOf = (ownerId) =>
	sql`(select * from hires where owner_id = ${ownerId} and first_day is not null)`;

/**
 * Lists each worker whom the owner has hired, once, with the latest hire. `canBeAskedBack` is false
 * if the worker has turned that off.
 */
export function listPastHires(ctx, ownerId, page) {
	const latest = sql`(
		select distinct on (seeker_id) seeker_id, post_id,
			(stretches -> -1 ->> 'hiredAt')::timestamptz as hired_at,
			terms_history -> -1 -> 'terms' ->> 'title' as title,
			terms_history -> -1 -> 'terms' ->> 'startTime' as start_time,
			terms_history -> -1 -> 'terms' ->> 'endTime' as end_time,
			sum(jsonb_array_length(stretches)) over (partition by seeker_id) as times_hired
		from ${hiresOf(ownerId)} hires order by seeker_id, hired_at desc)`;
	const isRegular = isRegularOf(ownerId, "hire.seekerId");
	const people = ctx.db
		.selectFrom(latest.as("hire"))
		.innerJoin("users", "users.id", "hire.seekerId")
		.leftJoin("talentProfiles as profile", "profile.userId", "hire.seekerId")
		.leftJoin("posts", (join) =>
			join.onRef("posts.id", "=", "hire.postId").on("posts.deletedAt", "is", null),
		)
		.leftJoin("savedCandidates as saved", (join) =>
			join.onRef("saved.seekerId", "=", "hire.seekerId").on("saved.ownerId", "=", ownerId),
		)
		.select(["hire.seekerId", "users.displayName", "hire.hiredAt", "hire.timesHired"])
		.select(["hire.title as postTitle", "posts.id as postId", "hire.startTime", "hire.endTime"])
		.select([
			sql`coalesce(saved.note, '')`.as("note"),
			sql`profile.visible is true or ${isRegular}`.as("canBeOffered"),
			isRegular.as("canBeAskedBack"),
		])
		.where("users.deletedAt", "is", null)
		.where(notBlocked(ownerId, "hire.seekerId"));
	return newestFirst(people, page, { time: "hire.hiredAt", key: "hire.seekerId" });
}

/** An owner may keep a note only on a visible profile, or on someone whom that owner has hired. */
async function assertKnownTo(ctx, ownerId, seekerId) {
	const { rows } = await sql`
		select from users where id = ${seekerId} and deleted_at is null and (
			exists (select from talent_profiles where user_id = ${seekerId} and visible)
			or exists (select from ${hiresOf(ownerId)} hires where seeker_id = ${seekerId}))
		for key share`.execute(ctx.db);
	if (rows.length === 0) throw notFound();
	await assertNotBlocked(ctx, ownerId, seekerId);
}

export const saveCandidate = (ctx, ownerId, seekerId, { note }) =>
	transact(ctx, async (ctx) => {
		if (seekerId === ownerId) throw commonRefusals.self_dealing();
		await assertKnownTo(ctx, ownerId, seekerId);
		const { others } = await shownSaved(ctx, ownerId)
			.select(sql`count(*)`.as("others"))
			.where("saved.seekerId", "<>", seekerId)
			.executeTakeFirst();
		if (others >= MAX_SAVED_CANDIDATES) throw refusals.too_many_saved();
		return ctx.db
			.insertInto("savedCandidates")
			.values({ ownerId, seekerId, note, createdAt: ctx.clock.now() })
			.onConflict((conflict) =>
				conflict
					.columns(["ownerId", "seekerId"])
					.doUpdateSet({ note: note ?? sql`saved_candidates.note` }),
			)
			.returning(["seekerId", "note", "createdAt"])
			.executeTakeFirst();
	});

export const forgetCandidate = (ctx, ownerId, seekerId) =>
	ctx.db
		.deleteFrom("savedCandidates")
		.where("ownerId", "=", ownerId)
		.where("seekerId", "=", seekerId)
		.execute();
