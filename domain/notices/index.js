import { z } from "zod";
import { id, requiredText, setOf } from "../input/fields.js";
import chat from "./chat.js";
import hires from "./hires.js";
import listings from "./listings.js";
import moderation from "./moderation.js";
import papers from "./papers.js";
import people from "./people.js";
import posts from "./posts.js";
import shifts from "./shifts.js";

export { NO_SWITCH } from "./moderation.js";

/**
 * Each of these is a notification switch that a user can turn off. The chat switch covers the
 * alerts for messages, which are not stored as notices.
 */
export const NOTICE_TOPICS = ["chat", "applications", "offers", "jobs", "premises", "reminders"];

/**
 * Every kind of stored notice, gathered from one file for each area.
 * - `mutedBy` is the switch that turns it off, or NO_SWITCH.
 * - `changes` lists the topics that the reader's screens must fetch again.
 * - `subject` is the type of record that it is about, if any. A "post" is named by `postId`.
 * - `data` lists the stored fields. None names a person, since it would outlive that account.
 */
export const NOTICE_KINDS = {
	...chat,
	...hires,
	...listings,
	...moderation,
	...papers,
	...people,
	...posts,
	...shifts,
};

/**
 * Selects the notices to mark as read. With neither field, it selects all of the user's notices.
 */
export const noticeSelection = z.object({
	id: id.optional(),
	kinds: setOf(z.enum(Object.keys(NOTICE_KINDS)), { min: 1 }).optional(),
});

export const deviceTokenSchema = z.object({ token: requiredText(500) });
