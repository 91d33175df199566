import { HOUR_MS, TOPICS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { tellChanged } from "../../platform/topics.js";
import { endSessions } from "../../platform/sessions.js";
import { isAbout } from "../notices/notify.js";

/**
 * The rows that go with an account: those of each table that name it in one of these columns.
 * Posts, budgets, a listing's marks and device tokens follow by cascade.
 */
const PERSONAL_ROWS = {
	applications: ["seekerId"],
	offers: ["seekerId", "ownerId"],
	savedCandidates: ["seekerId", "ownerId"],
	departures: ["seekerId"],
	talentProfiles: ["userId"],
	resumes: ["userId"],
	healthReminders: ["userId"],
	postViews: ["viewerId"],
	listingMarks: ["userId"],
	shops: ["ownerId"],
	listings: ["ownerId"],
	photos: ["ownerId"],
	notices: ["userId"],
	blocks: ["blockerId", "blockedId"],
	reports: ["authorId"],
};

const EMPTIED_USER = {
	authSubject: null,
	passwordHash: null,
	recoveryCodeHash: null,
	displayName: "",
	phone: null,
	roles: [],
	activeRole: null,
	mutedTopics: [],
	suspendedAt: null,
};

/** Other people's notices quote the titles of the account's posts and listings. */
async function eraseNoticesAbout(ctx, userId) {
	const { rows } = await sql`
		select id from posts where owner_id = ${userId}
		union all select id from listings where owner_id = ${userId}`.execute(ctx.db);
	if (rows.length === 0) return;
	await ctx.db
		.deleteFrom("notices")
		.where(isAbout(rows.map((row) => row.id)))
		.execute();
}

/** Threads stay for the other side, without the account's titles or the cards that are going. */
async function stripThreads(ctx, userId) {
	const { rows } = await sql`
		update threads set
			title = case when host_id = ${userId} then '' else title end,
			context_type = case when context_type = 'premises' then context_type else 'job' end,
			context_id = subject_id
		where host_id = ${userId} or guest_id = ${userId}
		returning case when host_id = ${userId} then guest_id else host_id end as peer_id`.execute(ctx.db);
	tellChanged(
		ctx,
		rows.map((row) => row.peerId),
		TOPICS,
	);
}

async function eraseRecords(ctx, userId) {
	await eraseNoticesAbout(ctx, userId);
	await stripThreads(ctx, userId);
	for (const [table, columns] of Object.entries(PERSONAL_ROWS)) {
		await ctx.db
			.deleteFrom(table)
			.where((eb) => eb.or(columns.map((column) => eb(column, "=", userId))))
			.execute();
	}
}

export const deleteAccount = (ctx, userId) =>
	transact(ctx, async (ctx) => {
		await ctx.db
			.updateTable("users")
			.set({ ...EMPTIED_USER, deletedAt: ctx.clock.now() })
			.where("id", "=", userId)
			.execute();
		await endSessions(ctx, (eb) => eb("userId", "=", userId));
		await eraseRecords(ctx, userId);
	});

/** A request already past its session check, such as a slow upload, can write after a deletion. */
export async function finishDeletions(ctx) {
	const recent = await ctx.db
		.selectFrom("users")
		.select("id")
		.where("deletedAt", ">", new Date(ctx.clock.now() - HOUR_MS))
		.execute();
	for (const { id } of recent) await eraseRecords(ctx, id);
}
