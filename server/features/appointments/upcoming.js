import { id } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { z } from "zod";
import { cursorTime, readCursor, toPage } from "../../platform/paging.js";
import { READ_ONLY_REASON, takesPart } from "../chat/access.js";

const position = z.tuple([cursorTime, id]);

/**
 * An SQL condition on `appointments` joined to `threads`. It is true if the appointment is agreed
 * and the chat is still open, so that nobody is reminded to meet someone whom they have blocked.
 */
export const IS_AGREED = sql`appointments.status = 'accepted' and ${READ_ONLY_REASON} is null`;

export async function listUpcoming(ctx, userId, { cursor, limit }) {
	const after = cursor && readCursor(cursor, position);
	const rows = await ctx.db
		.selectFrom("appointments")
		.innerJoin("threads", "threads.id", "appointments.threadId")
		.selectAll("appointments")
		.select("threads.title")
		.where(takesPart(userId))
		.where(IS_AGREED)
		.where("startsAt", ">", ctx.clock.now())
		.$if(Boolean(after), (select) =>
			select.where(sql`(starts_at, appointments.id) > (${after[0]}, ${after[1]})`),
		)
		.orderBy("startsAt")
		.orderBy("appointments.id")
		.limit(limit + 1)
		.execute();
	return toPage(rows, limit, (row) => [row.startsAt.getTime(), row.id]);
}
