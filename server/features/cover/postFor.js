import {
	check,
	COPIED_FIELDS,
	koreanDate,
	postRecord,
	touchesNight,
	wageFloor,
} from "@local-part-time-job/domain";
import { POST_COLUMNS } from "../posts/post.js";

/** A new post copies these fields from the agreed terms. Its pay is always hourly. */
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
	const today = koreanDate(ctx.clock.now());
	const hours = { startTime, endTime, breakMinutes };
	return check(postRecord.create, {
		...original,
		...Object.fromEntries(FROM_TERMS.map((field) => [field, terms[field]])),
		...hours,
		...(date === today ? { period: "same_day" } : { period: "short", endDate: date }),
		startDate: date,
		hourlyWage: Math.max(
			terms.hourlyWage,
			wageFloor({ startDate: date }, today, ctx.settings.rates),
		),
		adultsOnly: Boolean(terms.adultsOnly) || (touchesNight(hours) && !touchesNight(terms)),
		headcount: 1,
		status: "draft",
	});
}
