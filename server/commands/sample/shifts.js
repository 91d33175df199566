import {
	addDays,
	check,
	DAY_MS,
	HOUR_MS,
	koreanDate,
	koreanInstant,
	koreanTime,
	MINUTE_MS,
	postRecord,
	wageFloor,
} from "@local-part-time-job/domain";
import { changeOffer, offerTo } from "../../features/offers/offer.js";
import { changePost, createPost } from "../../features/publishing/savePost.js";
import { updateShift } from "../../features/shifts/attendance.js";
import { clockIn, clockOut } from "../../features/shifts/clock.js";
import { listShifts } from "../../features/shifts/reading.js";
import { addBystander } from "./accounts.js";

const DAYS_WORKED = 2;
const HALF_HOUR_MS = 30 * MINUTE_MS;
const REPORT_NOTE = "샘플 안내: 뒷문으로 들어와 앞치마를 받아 주세요.";

export const at = (ctx, moment) => ({ ...ctx, clock: { now: () => new Date(moment) } });

/**
 * Gives a post for a week's work whose shift starts in 30 to 60 minutes, so that nobody is late yet
 * and clocking in can be tried at once. Near midnight it starts sooner, so that it is still
 * today's.
 */
export function weekOfWork(ctx, shopId) {
	const now = ctx.clock.now();
	const today = koreanDate(now);
	const start = Math.min(
		(Math.ceil(now / HALF_HOUR_MS) + 1) * HALF_HOUR_MS,
		koreanInstant(today, "23:59"),
	);
	return check(postRecord.create, {
		shopId,
		title: "샘플 이번 주 홀 서빙",
		category: "hall",
		period: "short",
		startDate: addDays(today, -DAYS_WORKED),
		endDate: addDays(today, 4),
		startTime: koreanTime(start),
		endTime: koreanTime(start + 5 * HOUR_MS),
		hourlyWage: wageFloor({ startDate: today }, today, ctx.settings.rates) + 1300,
		headcount: 2,
		adultsOnly: true,
		status: "open",
	});
}

/** Hires a seeker, records the first two shifts as worked, and gives the remaining shifts. */
export async function hireAndWork(ctx, post, seekerId) {
	const offer = await offerTo(ctx, post, { seekerId, message: "샘플 제안: 이번 주에 도와주세요." });
	await changeOffer(ctx, seekerId, offer.id, { status: "accepted", confirmsAdult: true });
	const details = { hired: true, reportNote: REPORT_NOTE };
	const { hireId } = await changeOffer(ctx, post.ownerId, offer.id, details);
	const { items } = await listShifts(ctx, seekerId, { hireId, limit: 10 });
	for (const { id, startsAt, endsAt } of items.slice(0, DAYS_WORKED)) {
		await clockIn(at(ctx, startsAt), seekerId, id, { lat: post.lat, lng: post.lng });
		await clockOut(at(ctx, endsAt), seekerId, id);
	}
	return items.slice(DAYS_WORKED);
}

/**
 * Gives both sample logins a shift today and two days already worked. A shift tomorrow is called
 * off, so that the owner can try finding cover.
 */
export async function addShifts(ctx, { ownerId, shopId }) {
	const earlier = at(ctx, ctx.clock.now() - (DAYS_WORKED + 1) * DAY_MS);
	const post = await createPost(earlier, ownerId, weekOfWork(ctx, shopId));
	const login = await ctx.db
		.selectFrom("users")
		.select("id")
		.where("authSubject", "=", "sample-seeker")
		.executeTakeFirstOrThrow();
	await hireAndWork(earlier, post, login.id);

	const colleagueId = await addBystander(ctx, "seeker", "문가람");
	const [today, tomorrow] = await hireAndWork(earlier, post, colleagueId);
	await updateShift(ctx, colleagueId, today.id, { status: "confirmed" });
	await updateShift(ctx, colleagueId, tomorrow.id, { status: "cancelled" });
	await changePost(earlier, ownerId, post.id, { status: "closed" });
}
