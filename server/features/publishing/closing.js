// These tasks are run by timers to close posts.
import { koreanDate, rateOn, wageFloor } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { deliver, draftOf } from "../notices/notify.js";
import { closePosts, isOpen } from "../posts/post.js";

/**
 * Posts are closed in batches, since midnight, a new minimum wage or a day's downtime can close
 * thousands at once.
 */
const BATCH = 100;

const closeSome = (ctx, condition) =>
	closePosts(
		ctx,
		sql`id = any(array(
			select id from posts where ${condition} limit ${BATCH} for no key update skip locked))`,
	);

/** Closes one batch of posts whose time has passed, and says whether there may be more. */
export async function closeEndedPosts(ctx) {
	const closed = await closeSome(ctx, sql`status = 'open' and closes_at <= ${ctx.clock.now()}`);
	return closed.length === BATCH;
}

/**
 * Closes one batch of open posts that pay less than `wageFloor` now requires, and tells their
 * owners. It says whether there may be more.
 */
export async function closeUnderpaidPosts(ctx) {
	const today = koreanDate(ctx.clock.now());
	const { rates } = ctx.settings;
	const underpaid = [
		sql`hourly_wage < ${rateOn("minimumHourlyWage", today, rates).value}`,
		...rates.minimumHourlyWage
			.filter(({ from }) => from > today)
			.map(({ from, value }) => sql`start_date >= ${from} and hourly_wage < ${value}`),
	];
	const closed = await closeSome(ctx, sql`${isOpen(ctx)} and (${sql.join(underpaid, sql` or `)})`);
	const drafts = closed.map((post) => {
		const minimumHourlyWage = wageFloor(post, today, rates);
		const details = { postId: post.id, postTitle: post.title, minimumHourlyWage };
		return { ...draftOf("post_closed_by_wage", details, {}), userId: post.ownerId };
	});
	await deliver(ctx, drafts);
	return closed.length === BATCH;
}
