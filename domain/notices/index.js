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

/** What each notification switch covers. Chat alerts come from messages, not stored notices. */
export const NOTICE_TOPICS = ["chat", "applications", "offers", "jobs", "premises", "reminders"];

/**
 * Every kind of stored notice, from one file an area:
 *
 * - `mutedBy`: the switch that turns it off, or NO_SWITCH
 * - `changes`: the topics that its reader's screens must fetch again
 * - `subject`: the type of record that it is about, if any. A "post" is named by `postId`
 * - `data`: the fields that are stored with it. They never name a person, since they would outlive
 *   that person's account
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

/** Which of one's notices to mark as read. With no field, all of them. */
export const noticeSelection = z.object({
	id: id.optional(),
	kinds: setOf(z.enum(Object.keys(NOTICE_KINDS)), { min: 1 }).optional(),
});

export const deviceTokenSchema = z.object({ token: requiredText(500) });
