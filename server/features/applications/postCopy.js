// An application or offer is kept after its post is deleted. So it shows its own copy of the terms,
// along with the post's present status and any terms that have changed since.
import { changedTerms } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { postNow } from "../hires/postTerms.js";

const RESULT_COLUMNS = { applications: "applications.status", offers: "offers.result" };

/**
 * Selects the rows of "applications" or "offers", with the extra columns that `presentWithPost`
 * needs.
 */
export function selectWithPost(ctx, table) {
	const displayName = sql`(select display_name from users where id = ${sql.ref(`${table}.seekerId`)})`;
	const ofHire = (column) => sql`(select ${sql.ref(`hires.${column}`)} from hires
		where post_id = ${sql.ref(`${table}.jobPostId`)} and hires.seeker_id = ${sql.ref(`${table}.seekerId`)}
			and ${sql.ref(RESULT_COLUMNS[table])} = 'hired')`;
	return ctx.db
		.selectFrom(table)
		.selectAll(table)
		.select([postNow(ctx, `${table}.jobPostId`).as("postNow"), displayName.as("displayName")])
		.select([ofHire("id").as("hireId"), ofHire("hiredAt").as("hiredAt")]);
}

export const presentWithPost = ({ postCopy, postNow, ...record }) => ({
	...record,
	post: {
		...postCopy,
		...(postNow && { adultsOnly: postNow.adultsOnly }),
		status: postNow?.isOpen ? "open" : "closed",
		deleted: !postNow,
	},
	postChanges: postNow && !postNow.held ? changedTerms(postCopy, postNow) : {},
});

/** An SQL condition that is true if the user is the row's seeker or its owner. */
export const isParty = (userId) => sql`${userId} in (seeker_id, owner_id)`;
