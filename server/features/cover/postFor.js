import {
	check,
	COPIED_FIELDS,
	koreanDate,
	postRecord,
	touchesNight,
	wageFloor,
} from "@local-part-time-job/domain";
import { POST_COLUMNS } from "../posts/post.js";

/** What a new post takes from the terms that were agreed. Its pay is always by the hour. */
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
 * The fields of a draft for one shift, on a hire's `terms`. What the terms do not hold, such as the
 * description, comes from the post that the hire came from while that is still of the same trade.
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
