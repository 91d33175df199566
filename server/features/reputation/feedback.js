import { check, feedbackSchemaOf, TAGS_BY_SIDE } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { defineRefusals, notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";

const refusals = defineRefusals({
	nothing_to_review: {
		status: 409,
		ko: "근무를 한 번 마친 뒤에, 상대가 남아 있을 때만 남길 수 있어요.",
		en: "This needs a finished shift, and the other side must still be here.",
	},
});

/** Says which side of the hire the user is on, and which row holds that side's feedback. */
async function placeOfAnswer(ctx, userId, hireId) {
	const { shopId, ownerId, seekerId, ...hire } = await ctx.db
		.selectFrom("hires")
		.select([
			"shopId",
			"ownerId",
			"seekerId",
			sql`exists (select from shifts where hire_id = hires.id and status = 'done')`.as("wasWorked"),
			sql`exists (select from shops where id = shop_id for key share)`.as("hasShop"),
			sql`exists (select from users where id = seeker_id and deleted_at is null)`.as("hasWorker"),
		])
		.where("id", "=", hireId)
		.where(sql`${userId} in (owner_id, seeker_id)`)
		.executeTakeFirstOrThrow(notFound);
	return userId === ownerId
		? {
				side: "owner",
				table: "praise",
				key: { seekerId, ownerId },
				canGive: hire.wasWorked && hire.hasWorker,
			}
		: {
				side: "worker",
				table: "shopTags",
				key: { shopId, seekerId },
				canGive: hire.wasWorked && hire.hasShop,
			};
}

export async function readFeedback(ctx, userId, hireId) {
	const { side, table, key, canGive } = await placeOfAnswer(ctx, userId, hireId);
	const answer = await ctx.db
		.selectFrom(table)
		.select("tags")
		.where((eb) => eb.and(key))
		.executeTakeFirst();
	return { side, canGive, tags: answer?.tags ?? [] };
}

/** Replaces the user's feedback. An empty list of tags deletes it. */
export const giveFeedback = (ctx, userId, hireId, answer) =>
	transact(ctx, async (ctx) => {
		const { side, table, key, canGive } = await placeOfAnswer(ctx, userId, hireId);
		if (!canGive) throw refusals.nothing_to_review();
		const { tags } = check(feedbackSchemaOf(TAGS_BY_SIDE[side]), answer);
		const write =
			tags.length === 0
				? ctx.db.deleteFrom(table).where((eb) => eb.and(key))
				: ctx.db
						.insertInto(table)
						.values({ ...key, tags })
						.onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet({ tags }));
		await write.execute();
		// The owner is not told when a worker answers, since the timing would reveal who it was.
		tellChanged(ctx, [...new Set([userId, key.seekerId])], ["feedback"]);
		return { side, canGive, tags };
	});
