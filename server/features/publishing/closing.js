// The timed tasks that close posts.
import { koreanDate, rateOn, wageFloor } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { notify } from "../notices/notify.js";
import { closePosts, isOpen } from "../posts/post.js";

export const closeEndedPosts = (ctx) =>
	closePosts(ctx, sql`status = 'open' and closes_at <= ${ctx.clock.now()}`);

/** Closes the open posts that pay less than `wageFloor` now asks, and tells their owners. */
export async function closeUnderpaidPosts(ctx) {
	const today = koreanDate(ctx.clock.now());
	const { rates } = ctx.settings;
	const underpaid = [
		sql`hourly_wage < ${rateOn("minimumHourlyWage", today, rates).value}`,
		...rates.minimumHourlyWage
			.filter(({ from }) => from > today)
			.map(({ from, value }) => sql`start_date >= ${from} and hourly_wage < ${value}`),
	];
	const closed = await closePosts(ctx, sql`${isOpen(ctx)} and (${sql.join(underpaid, sql` or `)})`);
	for (const post of closed) {
		await notify(ctx, [post.ownerId], "post_closed_by_wage", {
			postId: post.id,
			postTitle: post.title,
			minimumHourlyWage: wageFloor(post, today, rates),
		});
	}
}
