// Feedback can only be positive, and only from these lists, because the law forbids keeping a
// blacklist of workers.
import { z } from "zod";
import { id, setOf } from "./input/fields.js";
import { DAY_MS, MINUTE_MS } from "./time.js";

export const SHOP_TAGS = [
	"paid_on_time",
	"as_posted",
	"breaks_kept",
	"kind",
	"well_taught",
	"clean",
];

export const PRAISE = ["quick_learner", "good_with_guests", "tidy", "teamwork", "hire_again"];

/** What each side of a hire may say of the other. */
export const TAGS_BY_SIDE = { worker: SHOP_TAGS, owner: PRAISE };

export const feedbackSchemaOf = (tags) => z.object({ tags: setOf(z.enum(tags)) });

/**
 * A shift counts toward a reputation only if it lasted this long, so that clocking in and straight
 * out again earns nothing.
 */
export const FEWEST_MINUTES_WORKED = 10;

export const TRACK_RECORDS_AT_ONCE = 50;

export const trackRecordsQuery = z.object({
	seekerIds: setOf(id, { min: 1, max: TRACK_RECORDS_AT_ONCE }),
});

/** With fewer people than this, a count would mean little and could identify who answered. */
export const FEWEST_VOICES = 3;

/** Gives `[{ tag, count }]` for the tags that anyone chose, with the commonest first. */
export const countTags = (answers, tags) =>
	tags
		.map((tag) => ({ tag, count: answers.filter((answer) => answer.includes(tag)).length }))
		.filter(({ count }) => count > 0)
		.sort((a, b) => b.count - a.count);

const REPLY_BANDS_MINUTES = [10, 60, 180, 1440];

/**
 * Gives the shortest of REPLY_BANDS_MINUTES within which the shop answered most of its enquiries,
 * each `{ askedAt, answeredAt }`, or null. An unanswered enquiry counts against the shop once it
 * has waited a day.
 */
export function repliesWithin(enquiries, now) {
	const waits = enquiries
		.filter(({ askedAt, answeredAt }) => answeredAt || now - askedAt > DAY_MS)
		.map(({ askedAt, answeredAt }) => (answeredAt ?? Infinity) - askedAt);
	if (waits.length < FEWEST_VOICES) return null;
	const holdsMost = (minutes) =>
		2 * waits.filter((wait) => wait <= minutes * MINUTE_MS).length > waits.length;
	return REPLY_BANDS_MINUTES.find(holdsMost) ?? null;
}
