import { id, workedOf } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { z } from "zod";
import { cursorTime, readCursor, toPage } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { isOpen } from "../posts/post.js";
import { planAhead } from "./planning.js";
import { onDates } from "./records.js";
import { isCovered, VIEWS } from "./views.js";

const position = z.tuple([cursorTime, id]);

/** The SQL form of the domain's `termsOn`. */
export const termsOfShift = sql`coalesce(
	(select entry -> 'terms' from jsonb_array_elements(hires.terms_history) entry
		where entry ->> 'from' <= shifts.date::text order by entry ->> 'from' desc limit 1),
	hires.terms_history -> 0 -> 'terms')`;

const worker = sql`(select json_build_object('id', id, 'displayName', display_name, 'deleted', deleted_at is not null)
	from users where users.id = shifts.seeker_id)`;

const directions = sql`(select directions from shops where shops.id = shifts.shop_id)`;

const fiveOrMoreStaff = sql`coalesce((select five_or_more_staff from shop_sizes
	where shop_sizes.shop_id = shifts.shop_id and since <= shifts.date order by since desc limit 1), false)`;

const stretch = sql`(select jsonb_build_object('firstDay', entry -> 'firstDay', 'lastDay', entry -> 'lastDay')
	from jsonb_array_elements(hires.stretches) entry
	where shifts.date::text between entry ->> 'firstDay' and coalesce(entry ->> 'lastDay', shifts.date::text))`;

const weeklyHoliday = sql`(select (answers ->> 'weeklyHoliday')::int from contracts
	where contracts.hire_id = hires.id and contracts.status = 'signed' order by version desc limit 1)`;

const cover = (
	ctx,
	userId,
) => sql`case when shifts.owner_id = ${userId} and cover_post_id is not null then
	json_build_object('postId', cover_post_id, 'isFilled', ${isCovered},
		'isOpen', exists (select from posts where posts.id = cover_post_id and ${isOpen(ctx)}),
		'waiting', (select count(*) from (
			select seeker_id from applications where job_post_id = cover_post_id and status in ('submitted', 'reviewed')
			union select seeker_id from offers where job_post_id = cover_post_id and result in ('submitted', 'reviewed')) people))
	end`;

const isParty = (userId, side) => {
	if (side)
		return sql`${sql.ref(side === "owner" ? "shifts.ownerId" : "shifts.seekerId")} = ${userId}`;
	return sql`(shifts.owner_id = ${userId} or shifts.seeker_id = ${userId})`;
};

/** Turns a select of `shifts` into the API's records, in order of start. */
async function present(ctx, userId, rows) {
	const shifts = await ctx.db
		.selectFrom(rows.as("shifts"))
		.innerJoin("hires", "hires.id", "shifts.hireId")
		.selectAll("shifts")
		.select(["hires.postId", "hires.reportNote", termsOfShift.as("terms"), worker.as("worker")])
		.select([fiveOrMoreStaff.as("fiveOrMoreStaff"), cover(ctx, userId).as("cover")])
		.select([directions.as("directions"), stretch.as("stretch"), weeklyHoliday.as("weeklyHoliday")])
		.orderBy("shifts.startsAt")
		.orderBy("shifts.id")
		.execute();
	return shifts.map(({ askAt, warnAt, coverPostId, ...shift }) => ({
		...shift,
		worked: workedOf(shift),
	}));
}

const ownRows = (ctx, userId, side) =>
	ctx.db.selectFrom("shifts").selectAll().where(isParty(userId, side));

export const readShifts = (ctx, userId, ids) =>
	present(ctx, userId, ownRows(ctx, userId).where(sql`id = any(${ids})`));

export async function readShift(ctx, userId, id) {
	const [shift] = await readShifts(ctx, userId, [id]);
	if (!shift) throw notFound();
	return shift;
}

export async function listShifts(ctx, userId, query) {
	const { as, shopId, hireId, status, view, cursor, limit } = query;
	const after = cursor && readCursor(cursor, position);
	await planAhead(ctx, userId, query.to ?? query.from);
	const pageAs = (side) =>
		ownRows(ctx, userId, side)
			.where(onDates(query))
			.$if(Boolean(shopId), (rows) => rows.where("shopId", "=", shopId))
			.$if(Boolean(hireId), (rows) => rows.where("hireId", "=", hireId))
			.$if(status?.length > 0, (rows) => rows.where("status", "in", status))
			.$if(Boolean(view), (rows) => rows.where(VIEWS[view](ctx.clock.now())))
			.$if(Boolean(after), (rows) => rows.where(sql`(starts_at, id) > (${after[0]}, ${after[1]})`))
			.orderBy("startsAt")
			.orderBy("id")
			.limit(limit + 1);
	// The user's shifts as worker and as owner are read separately, so that each can follow its own
	// index. One condition with "or" could not.
	const rows = as ? pageAs(as) : sql`(${pageAs("owner")} union all ${pageAs("worker")})`;
	const shifts = await present(ctx, userId, rows);
	return toPage(shifts, limit, (shift) => [shift.startsAt.getTime(), shift.id]);
}
