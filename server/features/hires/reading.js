import { hireStatusAt, koreanDate, mayCancel, presentTerms } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { notBlocked } from "../blocks/blocks.js";
import { isActive } from "./hires.js";

/**
 * One side of a hire. That person's phone number is given only while the hire is active and neither
 * has blocked the other.
 */
const person = (ctx, viewerId, column, isShared) => sql`(
	select json_build_object('id', users.id, 'displayName', display_name, 'deleted', deleted_at is not null,
		'phone', case when ${isShared} and ${isActive(ctx)} and ${notBlocked(viewerId, "users.id")} then phone end)
	from users where users.id = ${sql.ref(column)})`;

const postSharesPhone = sql`(select share_phone from posts where posts.id = hires.post_id)`;

const chatAbout = (table, contextType) => sql`(
	select json_build_object('contextType', ${sql.lit(contextType)}, 'contextId', met.id) from ${sql.table(table)} met
	where met.job_post_id = hires.post_id and met.seeker_id = hires.seeker_id)`;

/**
 * Selects the body that `POST /threads` needs to open the two sides' chat, even after the post is
 * deleted.
 */
const chat = sql`coalesce(${chatAbout("applications", "application")}, ${chatAbout("offers", "offer")})`;

const selectHires = (ctx, userId) =>
	ctx.db
		.selectFrom("hires")
		.selectAll()
		.select([
			person(ctx, userId, "hires.seekerId", sql`hires.shares_phone`).as("worker"),
			person(ctx, userId, "hires.ownerId", postSharesPhone).as("owner"),
			chat.as("chat"),
		])
		.where(sql`(owner_id = ${userId} or seeker_id = ${userId})`);

function presentHire(ctx, { endsAt, ...hire }) {
	const now = ctx.clock.now();
	return {
		...hire,
		status: hireStatusAt(hire, now),
		terms: presentTerms(hire, koreanDate(now)),
		firstDay: hire.stretches.at(-1)?.firstDay ?? null,
		canCancel: mayCancel(hire, koreanDate(now)),
	};
}

export async function readHires(ctx, userId, ids) {
	if (ids.length === 0) return [];
	const rows = await selectHires(ctx, userId)
		.where("id", "=", sql`any(${ids})`)
		.execute();
	return rows.map((row) => presentHire(ctx, row));
}

export async function readHire(ctx, userId, id) {
	const [hire] = await readHires(ctx, userId, [id]);
	if (!hire) throw notFound();
	return hire;
}

const statusNow = (ctx) =>
	sql`case when first_day is null then 'cancelled' when ${isActive(ctx)} then 'active' else 'ended' end`;

export const listHires = (ctx, userId, { as, status, postId, shopId, ...page }) =>
	newestFirst(
		selectHires(ctx, userId)
			.$if(Boolean(as), (hires) =>
				hires.where(as === "owner" ? "ownerId" : "seekerId", "=", userId),
			)
			.$if(status?.length > 0, (hires) => hires.where(statusNow(ctx), "in", status))
			.$if(Boolean(postId), (hires) => hires.where("postId", "=", postId))
			.$if(Boolean(shopId), (hires) => hires.where("shopId", "=", shopId)),
		page,
		{ time: "createdAt", key: "id", present: (row) => presentHire(ctx, row) },
	);
