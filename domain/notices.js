import { z } from "zod";
import { id, requiredText, setOf } from "./input/fields.js";

/** What each notification switch covers. Chat alerts come from messages, not stored notices. */
export const NOTICE_TOPICS = ["chat", "applications", "offers", "jobs", "premises", "reminders"];

/**
 * Every kind of stored notice, with its topic and the fields of its `data`. A notice never names
 * a person, so it holds nothing that must go when that person's account does.
 */
export const NOTICE_KINDS = {
	application_received: {
		changes: ["applications"],
		topic: "applications",
		data: ["postId", "postTitle"],
	},
	application_decided: {
		changes: ["applications", "hires"],
		topic: "applications",
		data: ["postId", "postTitle", "status"],
	},
	offer_received: { changes: ["offers"], topic: "offers", data: ["postId", "postTitle"] },
	offer_answered: { changes: ["offers"], topic: "offers", data: ["postId", "postTitle", "status"] },
	offer_hired: { changes: ["offers", "hires"], topic: "offers", data: ["postId", "postTitle"] },
	same_day_post: { changes: ["posts"], topic: "jobs", data: ["postId", "postTitle"] },
	post_closed_by_wage: {
		changes: ["posts"],
		topic: "reminders",
		data: ["postId", "postTitle", "minimumHourlyWage"],
	},
	health_certificate_expiring: { changes: [], topic: "reminders", data: ["expiresOn"] },
	listing_price_cut: {
		changes: ["listings"],
		topic: "premises",
		data: ["listingId", "listingTitle", "price"],
	},
	listing_status_changed: {
		changes: ["listings"],
		topic: "premises",
		data: ["listingId", "listingTitle", "status"],
	},
	listing_revealed: {
		changes: ["listings"],
		topic: "premises",
		data: ["listingId", "listingTitle"],
	},
	listing_confirm_due: {
		changes: ["listings"],
		topic: "reminders",
		data: ["listingId", "listingTitle"],
	},
};

/** Which of one's notices to mark as read. With neither field, all of them. */
export const noticeSelection = z.object({
	id: id.optional(),
	kinds: setOf(z.enum(Object.keys(NOTICE_KINDS)), { min: 1 }).optional(),
});

export const deviceTokenSchema = z.object({ token: requiredText(500) });
