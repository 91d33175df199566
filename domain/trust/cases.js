// These are the schemas of an operator's decisions, and of the appeals and proofs that users send.
import { z } from "zod";
import { signInSchema } from "../accounts.js";
import { problem } from "../input/check.js";
import { freeText, id, requiredText, setOf } from "../input/fields.js";
import { pageQuery } from "../input/paging.js";
import { photoUrl } from "../photos.js";
import { REPORT_REASONS } from "../safety.js";

export const CASE_NOTE_MAX = 500;

const ACTIONS = [
	"hide",
	"remove",
	"restore",
	"release",
	"dismiss",
	"approve",
	"reject",
	"suspend",
	"reinstate",
];

/** These actions need a reason, which is passed on to the user whom they affect. */
export const ACTIONS_WITH_REASON = ["hide", "remove", "suspend"];

export const needsNote = ({ action, reason }) => action === "reject" || reason === "other";

export const caseDecisionSchema = z
	.object({
		action: z.enum(ACTIONS),
		reason: z.enum(REPORT_REASONS).nullish(),
		note: freeText(CASE_NOTE_MAX).default(""),
	})
	.refine(
		({ action, reason }) => reason || !ACTIONS_WITH_REASON.includes(action),
		problem("사유를 골라 주세요.", "Please choose a reason.", "reason"),
	)
	.refine(
		(decision) => decision.note !== "" || !needsNote(decision),
		problem("상대가 알 수 있게 이유를 적어 주세요.", "Please tell them why.", "note"),
	);

export const caseQuery = pageQuery.extend({ status: z.enum(["open", "closed"]).default("open") });

export const holdQuery = pageQuery.extend({
	about: setOf(id).optional().describe("Only the holds on these records"),
});

export const appealSchema = z.object({ note: requiredText(CASE_NOTE_MAX) });

/** A suspended account has no session, so it sends its login ID and password with each request. */
export const suspensionProof = z.object({
	loginId: signInSchema.shape.loginId,
	password: signInSchema.shape.password,
	deviceKey: signInSchema.shape.deviceKey,
});

export const suspensionAppealSchema = suspensionProof.extend(appealSchema.shape);

export const proofSchema = z.object({ photoUrl });

export const proofForm = z
	.object({ photoUrl: photoUrl.nullable() })
	.refine(
		(proof) => proof.photoUrl,
		problem("서류 사진을 올려 주세요.", "Please add a photo of the document.", "photoUrl"),
	);
