import { z } from "zod";
import { problem } from "../input/check.js";
import { calendarDate, flag, freeText, id, optional, setOf, weekdaySet } from "../input/fields.js";
import { pageQuery } from "../input/paging.js";
import {
	APPLICANT_ORDERS,
	APPLICATION_STATUSES,
	applicationChange,
} from "../people/application.js";
import { offerAnswer } from "../people/offer.js";
import { CHANGEABLE_TERMS, seenTerms } from "../people/terms.js";
import { postRecord } from "../posts/post.js";
import { HIRE_STATUSES } from "./hire.js";

/** A field that null or an empty text clears, and that is left alone when it is absent. */
const clearable = (schema) => optional(schema).unwrap().optional();

const reportNote = clearable(freeText(300)).describe("Where to report, and to whom");

/** What an owner may add to the decision to hire. */
export const hireDetails = z.object({
	firstDay: clearable(calendarDate).describe("By default the post's start, or today if under way"),
	lastDay: clearable(calendarDate).describe("By default the post's end"),
	reportNote,
	withinHeadcount: z.boolean().optional().describe("Answers 409 if every place is taken"),
	seenTerms,
});

export const decisionSchema = hireDetails.extend({
	status: z.enum(APPLICATION_STATUSES.filter((status) => status !== "withdrawn")),
});

export const applicationDecision = hireDetails.extend(applicationChange.shape);

/** The seeker answers with `status`; the owner then sets `hired`. */
export const offerChange = hireDetails
	.extend({ ...offerAnswer.shape, hired: z.boolean().optional() })
	.refine(
		({ status, hired }) => (status === undefined) !== (hired === undefined),
		problem("status와 hired 중 하나만 보내 주세요.", "Send either status or hired.", "status"),
	);

export const withdrawalSchema = z.object({ status: z.enum(["withdrawn"]) });

export const hireChange = z.object({
	status: z.enum(HIRE_STATUSES).optional().describe("Only `cancelled` can be set"),
	lastDay: clearable(calendarDate).describe("Null returns to the end that was agreed"),
	reportNote,
	sharesPhone: z.boolean().optional(),
});

export const termsChange = postRecord.change
	.pick(Object.fromEntries(CHANGEABLE_TERMS.map((term) => [term, true])))
	.extend({ from: calendarDate, weekdays: weekdaySet({ min: 1 }).optional() });

export const hiresQuery = pageQuery.extend({
	as: z.enum(["owner", "worker"]).optional(),
	status: setOf(z.enum(HIRE_STATUSES)).optional(),
	postId: id.optional(),
	shopId: id.optional(),
});

/**
 * The standings of someone who applied or accepted an offer. `submitted` means that the owner has
 * not yet decided.
 */
export const APPLICANT_STANDINGS = [...APPLICATION_STATUSES, "ended"];

/**
 * The standings that one person can have on one post. The last three describe an offer that was not
 * accepted.
 */
export const STANDINGS = [...APPLICANT_STANDINGS, "offered", "declined", "expired"];

export const standingsQuery = pageQuery.extend({
	postId: id.optional(),
	standing: setOf(z.enum(STANDINGS)).optional(),
	via: z.enum(["offer"]).optional().describe("Only cards with an offer, whatever became of it"),
});

export const applicantScope = z.object({
	postId: id.optional(),
	shopId: id.optional(),
	open: flag.optional().describe("Only the applicants of open posts"),
});

export const applicantCardsQuery = standingsQuery
	.extend({ ...applicantScope.shape, sort: z.enum(APPLICANT_ORDERS).default("time") })
	.refine(
		({ sort, postId }) => sort === "time" || postId,
		problem("이 순서로 보려면 공고를 골라 주세요.", "This order needs a post.", "sort"),
	);

export const applicantParams = z.object({ id, seekerId: id });
