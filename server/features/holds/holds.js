// A hold hides a record from everyone but its author. For a post, a trigger copies the hold to its
// row, which then fails `isOpen`. Lists of shops and listings test for holds with `notHeld`.
import { sql } from "kysely";
import { defineRefusals } from "../../platform/refusals.js";

const refusals = defineRefusals({
	taken_down: (field) => ({
		status: 409,
		field,
		ko: "운영자 조치로 지금은 바꿀 수 없어요. 내 정보의 '운영자 조치'에서 검토를 요청할 수 있어요.",
		en: "The operator has locked this. You can ask for a review from your Profile.",
	}),
});

/**
 * An SQL condition that leaves held records out of a list. Holds are few, so they are read once
 * into an array and the list can still use its own index.
 */
export const notHeld = (type, column) =>
	sql`${sql.ref(column)} <> all(array(select target_id from holds where target_type = ${sql.lit(type)}))`;

/**
 * An SQL condition that is true if the viewer, an id or a column that holds one, is an operator.
 */
export const isOperator = (viewer) => sql`exists (select from operators where user_id = ${viewer})`;

const on = (type, id) => (eb) => eb.and({ targetType: type, targetId: id });

export const findHold = (ctx, type, id) =>
	ctx.db.selectFrom("holds").selectAll().where(on(type, id)).executeTakeFirst();

/**
 * Places a hold. If the record already has one, its reasons are replaced and its `original` is
 * kept.
 */
export function placeHold(ctx, type, id, { authorId, original, findings = [], ...why }) {
	const grounds = { ...why, findings: JSON.stringify(findings), createdAt: ctx.clock.now() };
	return ctx.db
		.insertInto("holds")
		.values({ targetType: type, targetId: id, authorId, original, ...grounds })
		.onConflict((conflict) => conflict.columns(["targetId", "targetType"]).doUpdateSet(grounds))
		.execute();
}

/** Deletes a record's hold, and gives it if there was one. */
export const liftHold = (ctx, type, id) =>
	ctx.db.deleteFrom("holds").where(on(type, id)).returningAll().executeTakeFirst();

/**
 * While the operator has hidden a user, that user cannot change the reset name or show the talent
 * profile again.
 */
export async function assertNotTakenDown(ctx, userId, field) {
	if (await findHold(ctx, "user", userId)) throw refusals.taken_down(field);
}
