/** What a seeker agrees to when she applies or accepts, and so must be told of if it changes. */
export const POST_TERMS = [
	"title",
	"shopName",
	"hourlyWage",
	"period",
	"startDate",
	"endDate",
	"weekdays",
	"startTime",
	"endTime",
];

/** The copy of a post that an application or offer keeps. */
export const copyOfPost = (post) =>
	Object.fromEntries([...POST_TERMS, "category"].map((field) => [field, post[field]]));

/** The present value of each term that differs from the copy. */
export const changedTerms = (copy, post) =>
	Object.fromEntries(
		POST_TERMS.filter((term) => String(post[term]) !== String(copy[term])).map((term) => [
			term,
			post[term],
		]),
	);
