import { sql } from "kysely";

/**
 * Copies the title and wage of the posts that meet `condition` to this month's counts. The hiring
 * report then shows them as they were when the month ended.
 */
export const refreshActivity = (ctx, condition) =>
	sql`update post_activity set title = edited.title, hourly_wage = edited.hourly_wage
		from (select id, title, hourly_wage from posts where ${condition}) edited
		where post_id = edited.id and month = korean_month(${ctx.clock.now()})`.execute(ctx.db);
