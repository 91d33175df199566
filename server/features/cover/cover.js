// Finding cover turns a missed shift into a one-day post. The post does not say who missed the
// shift.
import {
	COVER_GROUPS,
	DEFAULT_RADIUS_KM,
	hasBegun,
	hoursOn,
	isMissed,
	isOver,
	koreanDate,
	koreanTime,
	MINUTE_MS,
	weekdayOf,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { notFound } from "../../platform/refusals.js";
import { notBlocked } from "../blocks/blocks.js";
import { minorsAmong, refusalForMinor } from "../hires/minors.js";
import { isRegularOf } from "../hires/regulars.js";
import { topMatches } from "../matching/topMatches.js";
import { offerToEach } from "../offers/offer.js";
import { createPost } from "../publishing/savePost.js";
import { applyMove, lockOwnShift } from "../shifts/changing.js";
import { readShift } from "../shifts/reading.js";
import { heldDuring } from "../shifts/records.js";
import { postFor } from "./postFor.js";
import { refusals } from "./refusals.js";

const MOST_A_GROUP = 15;
const START_STEP_MS = 10 * MINUTE_MS;

/** If the shift is already under way, the cover starts at about the present time. */
function hoursLeft(shift, now) {
	const from = Math.floor(now / START_STEP_MS) * START_STEP_MS;
	if (!hasBegun(shift, from - 1) && shift.date >= koreanDate(now)) return shift;
	const startTime = koreanTime(from);
	return { date: koreanDate(now), startTime, endTime: shift.endTime, breakMinutes: null };
}

/**
 * The owner's regulars. Those who worked at this shop come first, and then those who were hired
 * most recently.
 */
const regularsFor = (ctx, { ownerId, shopId }) =>
	ctx.db
		.selectFrom("hires")
		.select("seekerId")
		.where("ownerId", "=", ownerId)
		.where(isRegularOf(ownerId, "hires.seekerId"))
		.groupBy("seekerId")
		.orderBy(sql`coalesce(bool_or(shop_id = ${shopId}), false)`, "desc")
		.orderBy(sql`max(hired_at)`, "desc");

/** Selects the seekers who applied to the same post, and who neither withdrew nor were hired. */
const applicantsFor = (ctx, { postId }) =>
	ctx.db
		.selectFrom("applications")
		.select("seekerId")
		.where("jobPostId", "=", postId)
		.where("status", "in", ["submitted", "reviewed", "rejected"])
		.orderBy("createdAt", "desc");

/**
 * The people in each group, with nobody listed twice. Anyone who is working for this owner at that
 * time is left out, and so is a minor who may not work the shift.
 */
async function peopleFor(ctx, shift, fields, groups) {
	const { ownerId } = shift;
	const busy = await heldDuring(ctx, ownerId, shift).execute();
	const leftOut = [ownerId, shift.seekerId, ...busy.map(({ seekerId }) => seekerId)];
	async function among(select) {
		const rows = await select
			.where(sql`seeker_id <> all(${leftOut})`)
			.where(notBlocked(ownerId, "seekerId"))
			.limit(MOST_A_GROUP)
			.execute();
		return rows.map(({ seekerId }) => seekerId);
	}
	const post = { ...shift.terms, ...fields, weekdays: [weekdayOf(fields.startDate)], ownerId };
	const finders = {
		regulars: () => among(regularsFor(ctx, shift)),
		applicants: () => among(applicantsFor(ctx, shift)),
		matches: () => topMatches(ctx, post, { viewerId: ownerId, radiusKm: DEFAULT_RADIUS_KM }),
	};
	const work = [{ ...hoursOn(fields.startDate, fields), adultsOnly: fields.adultsOnly }];
	const people = {};
	for (const group of COVER_GROUPS.filter((name) => groups.includes(name))) {
		const found = await finders[group]();
		for (const seekerId of await minorsAmong(ctx, ownerId, found))
			if (await refusalForMinor(ctx, { ownerId, seekerId }, () => work)) leftOut.push(seekerId);
		people[group] = found.filter((id) => !leftOut.includes(id)).slice(0, MOST_A_GROUP);
		leftOut.push(...people[group]);
	}
	return people;
}

function draftFor(ctx, shift) {
	if (!isMissed(shift)) throw refusals.nothing_to_cover();
	if (isOver(shift, ctx.clock.now())) throw refusals.too_late_to_cover();
	return postFor(ctx, shift, hoursLeft(shift, ctx.clock.now()));
}

/**
 * The post that finding cover now would make, and how many people in each group would be offered
 * it.
 */
export async function previewCover(ctx, ownerId, id) {
	const shift = await readShift(ctx, ownerId, id);
	if (shift.ownerId !== ownerId) throw notFound();
	const fields = await draftFor(ctx, shift);
	const people = await peopleFor(ctx, shift, fields, COVER_GROUPS);
	const { startDate: date, startTime, endTime, payType, payAmount, hourlyWage } = fields;
	const counts = Object.fromEntries(COVER_GROUPS.map((group) => [group, people[group].length]));
	return { date, startTime, endTime, payType, payAmount, hourlyWage, counts };
}

/**
 * Opens a cover post, and gives the shift with its `cover`. While that post is open or filled,
 * repeating the request makes no second one.
 */
export const openCover = (ctx, ownerId, id, { groups, message }) =>
	transact(ctx, async (ctx) => {
		const locked = await lockOwnShift(ctx, ownerId, id, "owner");
		const shift = await readShift(ctx, ownerId, id);
		if (shift.cover?.isOpen || shift.cover?.isFilled) return shift;

		const fields = await draftFor(ctx, shift);
		const post = await createPost(ctx, ownerId, { ...fields, status: "open" });
		const people = await peopleFor(ctx, shift, fields, groups);
		await offerToEach(ctx, post, Object.values(people).flat(), { message });
		await applyMove(ctx, locked, { coverPostId: post.id, event: { kind: "cover_opened" } });
		return readShift(ctx, ownerId, id);
	});
