// A card stands for one person on one post. It joins that person's application, offer and hire,
// whichever of them exist, and gives them a single standing.
import { koreanDate, withoutHealthDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { presentWithPost } from "../applications/postCopy.js";
import { isActive } from "../hires/hires.js";
import { postNow } from "../hires/postTerms.js";
import { readHires } from "../hires/reading.js";
import { offerStatus } from "../offers/expiry.js";
import { offerExpiry } from "../offers/reading.js";

/**
 * Selects one row for each person and post, built on the application or, if there is none, on the
 * offer.
 */
const pairs = (ctx) => sql`(
	select applications.id, applications.created_at, job_post_id, seeker_id, applications.owner_id,
		applications.post_copy, applications.status as result, applications.id as application_id, resume, note,
		applications.confirms_adult or offers.confirms_adult is true as confirms_adult, applications.shares_phone,
		offers.id as offer_id, ${offerStatus(ctx)} as offer_status, message, offers.created_at as offered_at
	from applications left join offers using (job_post_id, seeker_id)
	union all
	select id, created_at, job_post_id, seeker_id, owner_id,
		post_copy, result, null, null, null,
		confirms_adult, shares_phone,
		id, ${offerStatus(ctx)}, message, created_at
	from offers where not exists (select from applications
		where job_post_id = offers.job_post_id and seeker_id = offers.seeker_id))`;

/** If the owner undoes a hire after work has begun, the standing is "ended" and not "rejected". */
const standing = (ctx) => sql`case
	when result = 'hired' and ${isActive(ctx)} then 'hired'
	when offer_status = 'sent' and coalesce(result in ('rejected', 'withdrawn'), true) then 'offered'
	when result = 'hired' or (result = 'rejected' and hires.first_day is not null) then 'ended'
	else coalesce(result, offer_status) end`;

/** Selects every card with its `standing`, and none of the details that `withDetails` adds. */
export const selectCards = (ctx) =>
	ctx.db.selectFrom(
		sql`(select pairs.*, hires.id as hire_id, ${standing(ctx)} as standing from ${pairs(ctx)} pairs
			left join hires on hires.post_id = pairs.job_post_id and hires.seeker_id = pairs.seeker_id)`.as(
			"cards",
		),
	);

/** Adds to a select of cards what `presentCards` needs. */
export const withDetails = (ctx, cards) =>
	cards
		.selectAll()
		.select([
			postNow(ctx, "cards.jobPostId").as("postNow"),
			sql`(select display_name from users where id = cards.seeker_id)`.as("displayName"),
			sql`(select closes_at from posts where id = cards.job_post_id)`.as("postClosesAt"),
		]);

function presentCard(row, hire, today) {
	const { id, seekerId, ownerId, displayName, createdAt, standing } = row;
	const { post, postChanges } = presentWithPost(row);
	return {
		id,
		postId: row.jobPostId,
		seekerId,
		ownerId,
		displayName,
		createdAt,
		standing,
		post,
		postChanges,
		application: row.applicationId && {
			id: row.applicationId,
			status: row.result,
			note: row.note,
			resume: withoutHealthDate(row.resume, today),
			confirmsAdult: row.confirmsAdult,
			sharesPhone: row.sharesPhone,
			createdAt,
		},
		offer: row.offerId && {
			id: row.offerId,
			status: row.offerStatus,
			message: row.message,
			expiresAt: offerExpiry(row.offeredAt, row.postClosesAt),
			createdAt: row.offeredAt,
		},
		hire: hire ?? null,
	};
}

export async function presentCards(ctx, userId, rows) {
	const today = koreanDate(ctx.clock.now());
	const hireIds = rows.flatMap(({ hireId }) => hireId ?? []);
	const hires = new Map((await readHires(ctx, userId, hireIds)).map((hire) => [hire.id, hire]));
	return rows.map((row) => presentCard(row, hires.get(row.hireId), today));
}

export const BY_TIME = { time: "createdAt", key: "id" };
