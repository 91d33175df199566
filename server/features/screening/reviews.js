// Reviews are the operator's cases other than reports: holds, appeals and checks. This file also
// sends the notices about cases of every kind.
import { sql } from "kysely";
import { tellChanged } from "../../platform/topics.js";
import { notify } from "../notices/notify.js";
import { erasePhotos } from "../photos/photos.js";

const operatorIds = async (ctx) =>
	(await ctx.db.selectFrom("operators").select("userId").execute()).map((row) => row.userId);

export const announceCase = async (ctx, kind) =>
	notify(ctx, await operatorIds(ctx), "case_opened", { status: kind });

export const refreshConsoles = async (ctx) =>
	tellChanged(ctx, await operatorIds(ctx), ["moderation"]);

/** Tells the author of `target`, a `{ type, id, authorId, label }`, what has become of it. */
export const tellAuthor = (ctx, target, status, { reason = null, note = "" } = {}) =>
	notify(ctx, [target.authorId], "moderated", {
		status,
		targetType: target.type,
		targetId: target.id,
		label: target.label,
		reason,
		note,
	});

export const reviewsOf = (ctx, { type, id }) =>
	ctx.db
		.selectFrom("reviews")
		.selectAll()
		.where("targetType", "=", type)
		.where("targetId", "=", id);

/** Opens a review, or brings the open one of that kind up to date. */
export async function openReview(ctx, kind, target, { findings, ...given }) {
	const fields = { ...given, ...(findings && { findings: JSON.stringify(findings) }) };
	const { type: targetType, id: targetId, authorId } = target;
	const { isNew } = await ctx.db
		.insertInto("reviews")
		.values({ kind, targetType, targetId, authorId, ...fields, createdAt: ctx.clock.now() })
		.onConflict((conflict) =>
			conflict
				.columns(["targetId", "targetType", "kind"])
				.where("closedAt", "is", null)
				.doUpdateSet(fields),
		)
		// This tells an update from an insert: only an updated row carries the number of a locking
		// transaction.
		.returning(sql`xmax = 0`.as("isNew"))
		.executeTakeFirst();
	await (isNew ? announceCase(ctx, kind) : refreshConsoles(ctx));
}

/** Closes a target's open reviews of some kinds, and erases their photos. */
export async function closeReviews(ctx, target, kinds, outcome, answer = "") {
	const open = await reviewsOf(ctx, target)
		.where("kind", "in", kinds)
		.where("closedAt", "is", null)
		.forUpdate()
		.execute();
	if (open.length === 0) return;
	await ctx.db
		.updateTable("reviews")
		.set({ closedAt: ctx.clock.now(), outcome, answer, photoUrl: null })
		.where(sql`id = any(${open.map((review) => review.id)})`)
		.execute();
	await erasePhotos(
		ctx,
		open.flatMap((review) => review.photoUrl ?? []),
	);
	await refreshConsoles(ctx);
}
