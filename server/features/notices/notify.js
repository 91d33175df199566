import { NOTICE_KINDS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { emitEach } from "../../platform/realtime.js";
import { tellChanged } from "../../platform/topics.js";
import { liveParts } from "./subjects.js";

/**
 * The columns of a notice that are the same for every reader, in the inbox and in the queue alike.
 */
export function draftOf(kind, details, { actorId = null, key = null }) {
	const { subject, data: fields } = NOTICE_KINDS[kind];
	const data = Object.fromEntries(fields.map((field) => [field, details[field]]));
	return { kind, subjectId: subject ? details[`${subject}Id`] : null, actorId, key, data };
}

/**
 * Stores each draft for its `userId`, and sends it as `notice:new`. A user who has muted its kind,
 * or has already had it, gets `data:changed` instead, so that open screens still refresh. With
 * `unlessGone`, a draft is dropped if its reader can no longer see its subject.
 */
export async function deliver(ctx, drafts, { unlessGone = false } = {}) {
	if (drafts.length === 0) return;
	const { subject, who } = await liveParts();
	const createdAt = ctx.clock.now();
	const records = drafts.map(({ userId, kind, subjectId, actorId, key, data }) => ({
		user_id: userId,
		subject_id: subjectId,
		actor_id: actorId,
		muted_by: NOTICE_KINDS[kind].mutedBy,
		kind,
		key,
		data,
	}));
	// Each reader's subject is looked up once. An audience's notices differ only in their ids, so
	// they come back as one row. `is true` makes PostgreSQL use a hash look-up for the `in`, and not
	// a join whose plan a bad row estimate could ruin.
	const { rows } = await sql`
		with wanted as materialized (
			select gen_random_uuid() as id, notices.*, ${subject} as subject, ${who} as who
			from jsonb_to_recordset(${JSON.stringify(records)}) notices (
				user_id uuid, kind text, subject_id uuid, actor_id uuid, key text, data jsonb, muted_by text)
			where (select deleted_at is null and muted_by <> all(muted_topics) from users where id = user_id)
		), stored as (
			insert into notices (id, user_id, kind, subject_id, actor_id, key, data, created_at)
			select id, user_id, kind, subject_id, actor_id, key, data, ${createdAt} from wanted
			where not ${unlessGone} or subject_id is null or subject is not null
			on conflict do nothing returning id)
		select kind, data, subject, who, json_agg(array[id, user_id]) as copies
		from wanted where (id in (select id from stored)) is true
		group by kind, data, subject, who`.execute(ctx.db);

	const sent = rows.flatMap(({ copies, ...notice }) =>
		copies.map(([id, userId]) => [userId, { id, ...notice, createdAt, readAt: null }]),
	);
	emitEach(ctx, "notice:new", sent);
	const told = new Set(sent.map(([userId, { kind }]) => userId + kind));
	const untold = drafts.filter(({ userId, kind }) => !told.has(userId + kind));
	for (const kind of new Set(untold.map((draft) => draft.kind))) {
		const userIds = untold.filter((draft) => draft.kind === kind).map(({ userId }) => userId);
		tellChanged(ctx, userIds, NOTICE_KINDS[kind].changes);
	}
}

/**
 * Sends a notice to a few users at once. `options.actorId` is the user who caused it. With
 * `options.key`, nobody gets the same kind, subject and key twice. To tell many users, or to tell
 * them later, use queue.js.
 */
export function notify(ctx, userIds, kind, details, options = {}) {
	const draft = draftOf(kind, details, options);
	return deliver(
		ctx,
		userIds.map((userId) => ({ ...draft, userId })),
	);
}

/** An SQL condition on `notices` that is true if the notice is about one of these records. */
export const isAbout = (ids) => sql`subject_id = any(${ids})`;
