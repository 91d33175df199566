import { agreedLastDay } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";

const STAFF_SHOWN = 50;

/**
 * Lists the costliest hires among a month's `costs`. Same-day hires are left out, since they cannot
 * be ended early. A worker's name is left out if there is a block.
 */
export async function staffAmong(ctx, ownerId, costs) {
	const shown = costs
		.filter(({ terms }) => terms.period !== "same_day")
		.sort((a, b) => b.total - a.total || (a.hire.id < b.hire.id ? -1 : 1))
		.slice(0, STAFF_SHOWN);
	if (shown.length === 0) return [];
	const { rows } = await sql`
		select id, display_name, deleted_at is not null as deleted from users
		where id = any(${shown.map(({ hire }) => hire.seekerId)}) and ${notBlocked(ownerId, "id")}`.execute(
		ctx.db,
	);
	return shown.map(({ hire, terms, stretch, total, isEstimate }) => {
		const worker = rows.find(({ id }) => id === hire.seekerId);
		const endDate = agreedLastDay(terms, stretch.firstDay);
		return {
			hireId: hire.id,
			postId: hire.postId,
			postTitle: terms.title,
			seekerId: hire.seekerId,
			displayName: worker?.displayName || null,
			deleted: worker?.deleted ?? false,
			period: terms.period,
			endDate,
			leftOn: stretch.lastDay === endDate ? null : stretch.lastDay,
			plannedCost: total,
			isEstimate,
		};
	});
}
