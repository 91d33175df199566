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
export const HOUR_TERMS = ["weekdays", "startTime", "endTime", "breakMinutes"];

/** A seeker agrees to these fields by applying or accepting, and so must be told if they change. */
const POST_TERMS = ["title", ...PLACE_TERMS, ...PAY_TERMS, ...DATE_TERMS, ...HOUR_TERMS];

/** The terms that an owner may change, from a date, for someone already hired. */
export const CHANGEABLE_TERMS = [...PAY_TERMS, ...HOUR_TERMS];

/**
 * An application, an offer and a hire each keep a copy of these fields of the post. `addressText`
 * comes from the post's shop.
 */
export const COPIED_FIELDS = [...POST_TERMS, "shopId", "category", "specialty", "adultsOnly"];

export const copyOfPost = (post) =>
	Object.fromEntries(COPIED_FIELDS.map((field) => [field, post[field]]));

/**
 * Gives the present value of each term that differs from the copy. A term that the copy lacks does
 * not count as changed.
 */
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

/**
 * A client sends the terms that its screen showed, so that nobody agrees to terms that have changed
 * meanwhile.
 */
export const seenTerms = z
	.object(Object.fromEntries(POST_TERMS.map((term) => [term, termValue.optional()])))
	.optional()
	.describe("Any of the post's terms as they were shown. If one has changed, the answer is 409");
