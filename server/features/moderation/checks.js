// An owner can send a photo of a document as proof of a shop, and a seller as proof of a listing.
// Apart from its sender, only an operator can see the photo.
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { spendQuota } from "../../platform/quotas.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";
import { assertOwnPhotos } from "../photos/ownership.js";
import { erasePhotos } from "../photos/photos.js";
import { openReview, reviewsOf } from "../screening/reviews.js";

/** `claim` selects the details that the proof must confirm. */
const CHECKED = {
	shop: {
		table: "shops",
		column: "businessCheckedAt",
		claim: sql`concat_ws(' / ', name, business_number, address_text)`,
	},
	premises: {
		table: "listings",
		column: "checkedAt",
		claim: sql`concat_ws(' / ', case deal_type when 'sale' then '매매' else '임대 양도' end, address_text)`,
	},
};

/**
 * Gives `{ ownerId, claim, isChecked }` for a shop or listing. Within a transaction it also locks
 * the row until the commit.
 */
export function findClaim(ctx, { type, id }) {
	const { table, column, claim } = CHECKED[type];
	return ctx.db
		.selectFrom(table)
		.select(["ownerId", claim.as("claim"), sql`${sql.ref(column)} is not null`.as("isChecked")])
		.where("id", "=", id)
		.$if(ctx.db.isTransaction, (select) => select.forNoKeyUpdate())
		.executeTakeFirst();
}

export function setChecked(ctx, { type, id }, isChecked) {
	const { table, column } = CHECKED[type];
	return ctx.db
		.updateTable(table)
		.set({ [column]: isChecked ? ctx.clock.now() : null })
		.where("id", "=", id)
		.execute();
}

async function ownCheck(ctx, ownerId, target) {
	const found = await findClaim(ctx, target);
	if (found?.ownerId !== ownerId) throw notFound();
	const last = await reviewsOf(ctx, target)
		.where("kind", "=", "check")
		.orderBy(sql`closed_at desc nulls first`)
		.executeTakeFirst();
	return { ...found, last };
}

/**
 * Gives a check's `{ status, note }`. The status is "none", "pending", "approved" or "rejected",
 * and a rejection comes with the operator's note.
 */
export async function readCheck(ctx, ownerId, target) {
	const { isChecked, last } = await ownCheck(ctx, ownerId, target);
	if (isChecked) return { status: "approved", note: "" };
	if (last?.outcome === "rejected") return { status: "rejected", note: last.answer };
	return { status: last && !last.closedAt ? "pending" : "none", note: "" };
}

/** Sends a proof to the operator. A second photo replaces one that is still waiting. */
export const sendProof = (ctx, ownerId, target, photoUrl) =>
	transact(ctx, async (ctx) => {
		const { claim, isChecked, last } = await ownCheck(ctx, ownerId, target);
		if (isChecked) throw commonRefusals.invalid_transition();
		await assertOwnPhotos(ctx, { ownerId, purpose: "proof", urls: [photoUrl], field: "photoUrl" });
		await spendQuota(ctx, "reviews", ownerId);
		if (last?.photoUrl && last.photoUrl !== photoUrl) await erasePhotos(ctx, [last.photoUrl]);
		await openReview(ctx, "check", { ...target, authorId: ownerId }, { excerpt: claim, photoUrl });
		tellChanged(ctx, [ownerId], ["moderation"]);
		return readCheck(ctx, ownerId, target);
	});
