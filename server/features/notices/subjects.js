// A feature's `notices.js` gives `subjects`. For each type of record that a notice can be about,
// that is a select of the record's `title`, its `place` and anything else that the app shows. The
// select may refer to `notices.subject_id` and to the reader, `notices.user_id`, and must find no
// row once the record is gone.
import { NOTICE_KINDS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { loadFromFeatures } from "../../platform/featureFiles.js";

/** Merges one part, such as `subjects`, of every feature's `notices.js` into one object. */
export const declared = async (part) =>
	Object.assign({}, ...(await loadFromFeatures("notices.js")).map((file) => file[part]));

const kindsAbout = (type) =>
	Object.keys(NOTICE_KINDS).filter((kind) => NOTICE_KINDS[kind].subject === type);

/**
 * Gives the SQL condition that a row of `notices` is unread. A notice also counts as read once its
 * feature's `settled[kind](ctx)` is true, which means that it asks nothing more of its reader, as
 * when its offer has been answered.
 */
export async function isUnread(ctx) {
	const cases = Object.entries(await declared("settled")).map(
		([kind, isSettled]) => sql` when ${kind} then not (${isSettled(ctx)})`,
	);
	return sql`(notices.read_at is null and case notices.kind ${sql.join(cases, sql``)} else true end)`;
}

/**
 * Gives two SQL expressions for a row of `notices`: its `subject` as it is now, and the name of
 * `who` caused it. Either may be null.
 */
export async function liveParts() {
	const cases = Object.entries(await declared("subjects")).map(
		([type, select]) => sql`
			when notices.kind = any(${kindsAbout(type)}) then (select to_jsonb(live) from (${select}) live)`,
	);
	return {
		subject: sql`case ${sql.join(cases, sql``)} end`,
		who: sql`(select display_name from users where users.id = notices.actor_id)`,
	};
}
