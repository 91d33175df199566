import { z } from "zod";
import { problem } from "./input/check.js";
import { freeText, id, requiredText } from "./input/fields.js";

export const REPORT_TARGETS = ["user", "shop", "post", "premises", "message"];

/** The reasons that the app offers. Other clients may give a reason in their own words. */
export const REPORT_REASONS = [
	"false_info",
	"scam",
	"unlawful_work",
	"discrimination",
	"abuse",
	"other",
];

export const REPORT_TEXT_MAX = 1000;

export const reportSchema = z.object({
	targetType: z.enum(REPORT_TARGETS),
	targetId: id,
	reason: requiredText(REPORT_TEXT_MAX),
	details: freeText(REPORT_TEXT_MAX).default(""),
});

/**
 * The app's form asks for details with "other", since the operator would have nothing to act on.
 */
export const reportForm = reportSchema
	.extend({ reason: z.enum(REPORT_REASONS) })
	.refine(
		({ reason, details }) => reason !== "other" || details !== "",
		problem("어떤 문제인지 적어 주세요.", "Please say what is wrong.", "details"),
	);

export const blockParams = z.object({ userId: id });
