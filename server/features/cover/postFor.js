import {
	check,
	COPIED_FIELDS,
	hasFiveStaffOn,
	koreanDate,
	postRecord,
	settledPay,
	splitShift,
	touchesNight,
	wageFloor,
} from "@local-part-time-job/domain";
import { POST_COLUMNS } from "../posts/post.js";
import { sizesOf } from "../shops/sizes.js";

/** A new post copies these fields from the agreed terms. */
const FROM_TERMS = [
	"shopId",
	"title",
	"category",
	"specialty",
	"perDeliveryFee",
	"paidSameDay",
	"adultsOnly",
];

/**
 * Gives the new post's pay. A daily amount is kept if the hours are the ones that it was agreed for
 * and it still meets the minimum wage. Other hours, and a day of a monthly job, are paid at the
 * hourly wage of the terms.
 */
async function payFor(ctx, terms, day) {
	const today = koreanDate(ctx.clock.now());
	const floor = wageFloor(day, today, ctx.settings.rates);
	const agreed = { ...day, breakMinutes: day.breakMinutes ?? terms.breakMinutes };
	const isSameWork =
		day.startTime === terms.startTime &&
		day.endTime === terms.endTime &&
		splitShift(agreed).paid === splitShift(terms).paid;
	if (terms.payType === "daily" && isSameWork) {
		const shop = { fiveOrMoreStaff: hasFiveStaffOn(await sizesOf(ctx, terms.shopId), today) };
		const pay = settledPay({ ...terms, ...agreed, weekdays: null }, shop);
		if (pay.hourlyWage >= floor)
			return { ...pay, payType: "daily", breakMinutes: agreed.breakMinutes };
	}
	return { payType: "hourly", hourlyWage: Math.max(terms.hourlyWage, floor) };
}

/**
 * Gives the fields of a draft post for one shift, on a hire's `terms`. Fields that the terms lack,
 * such as the description, come from the hire's original post, provided that it is still for the
 * same trade.
 */
export async function postFor(ctx, { postId, terms }, { date, startTime, endTime, breakMinutes }) {
	const original = await ctx.db
		.selectFrom("posts")
		.select(POST_COLUMNS.filter((column) => !COPIED_FIELDS.includes(column)))
		.where("id", "=", postId)
		.where("category", "=", terms.category)
		.where("specialty", "is not distinct from", terms.specialty ?? null)
		.executeTakeFirst();
	const isToday = date === koreanDate(ctx.clock.now());
	const hours = { startTime, endTime, breakMinutes };
	const day = {
		...hours,
		...(isToday ? { period: "same_day" } : { period: "short", endDate: date }),
		startDate: date,
	};
	return check(postRecord.create, {
		...original,
		...Object.fromEntries(FROM_TERMS.map((field) => [field, terms[field]])),
		...day,
		...(await payFor(ctx, terms, day)),
		adultsOnly: Boolean(terms.adultsOnly) || (touchesNight(hours) && !touchesNight(terms)),
		headcount: 1,
		status: "draft",
	});
}
