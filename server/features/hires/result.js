// A person has one result on a post. Only this file writes it, and it writes the application and
// the accepted offer together so that they cannot disagree.
import { tellChanged } from "../../platform/topics.js";
import { isBlocked } from "../blocks/blocks.js";
import { notify } from "../notices/notify.js";

export const ofPair =
	({ postId, seekerId }) =>
	(eb) =>
		eb.and({ jobPostId: postId, seekerId });

/** Refreshes both sides' open screens. `pair` is `{ postId, seekerId, ownerId }`, as a hire is. */
export const refreshPair = (ctx, { ownerId, seekerId }) =>
	tellChanged(ctx, [ownerId, seekerId], ["applications", "offers", "hires"]);

/** Writes a person's result on a post. The caller must hold `lockPair`. */
export async function writeResult(ctx, pair, result) {
	await ctx.db.updateTable("applications").set({ status: result }).where(ofPair(pair)).execute();
	await ctx.db
		.updateTable("offers")
		.set({ result })
		.where(ofPair(pair))
		.where("status", "=", "accepted")
		.execute();
	refreshPair(ctx, pair);
}

/**
 * Tells the other side what `by`, "owner" or "worker", has done. Nothing is sent if either has
 * blocked the other.
 */
export async function tellOtherSide(ctx, { postId, ownerId, seekerId }, by, kind, details) {
	const [actorId, otherId] = by === "owner" ? [ownerId, seekerId] : [seekerId, ownerId];
	if (await isBlocked(ctx, actorId, otherId)) return;
	await notify(ctx, [otherId], kind, { postId, by, ...details }, { actorId });
}
