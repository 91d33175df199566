import { z } from "zod";
import { problem } from "../input/check.js";
import { freeText, id, optional, setOf } from "../input/fields.js";
import { pageQuery } from "../input/paging.js";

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

export const applySchema = z.object({
	resumeId: id,
	note: optional(freeText(500)),
	confirmsAdult: z.boolean().default(false),
});

/** What applying to this post asks for. No birth date is kept, so her word is what counts. */
export const applySchemaFor = (post) =>
	applySchema.refine(
		({ confirmsAdult }) => confirmsAdult || !post.adultsOnly,
		problem(
			"성인만 지원할 수 있는 공고예요. 성인이 맞는지 확인해 주세요.",
			"This job is for adults only. Please confirm that you are one.",
			"confirmsAdult",
		),
	);

export const applicationChange = z.object({ status: z.enum(APPLICATION_STATUSES) });

export const applicantsQuery = pageQuery.extend({
	sort: z.enum(APPLICANT_ORDERS).default("time"),
	status: setOf(z.enum(APPLICATION_STATUSES)).optional(),
});
