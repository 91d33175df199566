import {
	countTags,
	DAY_MS,
	FEWEST_VOICES,
	repliesWithin,
	SHOP_TAGS,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";
import { isFinished, restsOnWork } from "./finished.js";

const ENQUIRIES = { withinMs: 90 * DAY_MS, most: 50 };

/** Counts the workers who have finished shifts at the shop under more than one hire. */
async function countReturners(ctx, shopId) {
	const { rows } = await sql`
		select count(*)::int from (
			select from hires
			where shop_id = ${shopId} and exists (select from shifts where hire_id = hires.id and ${isFinished})
			group by seeker_id having count(*) > 1) returners`.execute(ctx.db);
	return rows[0].count;
}

/**
 * Gives the recent chats that seekers began with the shop. Only each seeker's latest one is taken,
 * so that nobody is counted twice.
 */
async function recentEnquiries(ctx, { id, ownerId }) {
	const { rows } = await sql`
		select distinct on (guest_id) asked_at,
			(select created_at from messages where thread_id = recent.id and sender_id = ${ownerId}
				order by seq limit 1) as answered_at
		from (
			select threads.id, guest_id, opening.created_at as asked_at from threads
			join posts on posts.id = subject_id and posts.shop_id = ${id}
			join messages opening on opening.thread_id = threads.id and seq = 1 and sender_id = guest_id
			where host_id = ${ownerId} and last_message_at > ${new Date(ctx.clock.now() - ENQUIRIES.withinMs)}
			order by last_message_at desc limit ${ENQUIRIES.most}) recent
		order by guest_id, asked_at desc`.execute(ctx.db);
	return rows;
}

export async function readReputation(ctx, shop) {
	const rows = await ctx.db
		.selectFrom("shopTags")
		.select("tags")
		.where("shopId", "=", shop.id)
		.where(restsOnWork("shopTags", "shopId"))
		// With a null viewer this leaves out only suspended accounts, so everyone sees the same counts.
		.where(notBlocked(null, "shopTags.seekerId"))
		.execute();
	const answers = rows.map(({ tags }) => tags);
	const isShown = answers.length >= FEWEST_VOICES;
	return {
		workers: isShown ? answers.length : null,
		tags: isShown ? countTags(answers, SHOP_TAGS) : [],
		cameBack: isShown ? await countReturners(ctx, shop.id) : null,
		repliesWithinMinutes: repliesWithin(await recentEnquiries(ctx, shop), ctx.clock.now()),
	};
}
