import { z } from "zod";
import { problem } from "../input/check.js";
import { freeText, id, optional, setOf } from "../input/fields.js";
import { pageQuery } from "../input/paging.js";
import { seenTerms } from "./terms.js";

const NEXT_STATUSES = {
	submitted: ["reviewed", "hired", "rejected", "withdrawn"],
	reviewed: ["hired", "rejected", "withdrawn"],
	hired: ["submitted", "reviewed", "rejected"],
	rejected: ["submitted", "reviewed", "hired"],
	withdrawn: [],
};

export const APPLICATION_STATUSES = Object.keys(NEXT_STATUSES);
export const APPLICANT_ORDERS = ["time", "fit", "score"];

export const canMoveApplication = (from, to) => NEXT_STATUSES[from].includes(to);

/** What a seeker says on applying to a post, or on accepting an offer of it. */
export const consentFields = {
	confirmsAdult: z.boolean().default(false),
	sharesPhone: z
		.boolean()
		.default(false)
		.describe("Lets the owner see the seeker's number while a hire is active"),
	seenTerms,
};

/**
 * No birth date is stored, so on an adults-only post the seeker's own confirmation is what counts.
 */
export const askingAdult = (schema, post) =>
	schema.refine(
		({ confirmsAdult }) => confirmsAdult || !post.adultsOnly,
		problem(
			"성인만 지원할 수 있는 공고예요. 성인이 맞는지 확인해 주세요.",
			"This job is for adults only. Please confirm that you are one.",
			"confirmsAdult",
		),
	);

export const applySchema = z.object({
	resumeId: id,
	note: optional(freeText(500)),
	...consentFields,
});

export const applySchemaFor = (post) => askingAdult(applySchema, post);

export const acceptSchemaFor = (post) => askingAdult(z.object(consentFields), post);

export const applicationChange = z.object({ status: z.enum(APPLICATION_STATUSES) });

export const applicantsQuery = pageQuery.extend({
	sort: z.enum(APPLICANT_ORDERS).default("time"),
	status: setOf(z.enum(APPLICATION_STATUSES)).optional(),
});
