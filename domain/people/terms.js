import { z } from "zod";

const PLACE_TERMS = ["shopName", "addressText", "lat", "lng"];
const PAY_TERMS = [
	"payType",
	"payAmount",
	"hourlyWage",
	"paidSameDay",
	"perDeliveryFee",
	"monthlyPayNote",
];
const DATE_TERMS = ["period", "startDate", "endDate"];
const HOUR_TERMS = ["weekdays", "startTime", "endTime", "breakMinutes"];

/** What a seeker agrees to on applying or accepting, and so must be told of if it changes. */
export const POST_TERMS = ["title", ...PLACE_TERMS, ...PAY_TERMS, ...DATE_TERMS, ...HOUR_TERMS];

/** The terms that an owner may change, from a date, for someone already hired. */
export const CHANGEABLE_TERMS = [...PAY_TERMS, ...HOUR_TERMS];

/** What an application, an offer or a hire keeps of a post. `addressText` is its shop's. */
export const COPIED_FIELDS = [...POST_TERMS, "shopId", "category", "specialty", "adultsOnly"];

export const copyOfPost = (post) =>
	Object.fromEntries(COPIED_FIELDS.map((field) => [field, post[field]]));

/** The present value of each term that differs from the copy. One that the copy lacks has not changed. */
export const changedTerms = (copy, post) =>
	Object.fromEntries(
		POST_TERMS.filter(
			(term) => copy[term] !== undefined && String(post[term]) !== String(copy[term]),
		).map((term) => [term, post[term]]),
	);

const termValue = z.union([
	z.string().max(1000),
	z.number(),
	z.boolean(),
	z.array(z.number()).max(7),
	z.null(),
]);

/** The post as a screen showed it, so that nobody agrees to terms that have changed meanwhile. */
export const seenTerms = z
	.object(Object.fromEntries(POST_TERMS.map((term) => [term, termValue.optional()])))
	.optional()
	.describe("Any of the post's terms as they were shown. If one has changed, the answer is 409");
