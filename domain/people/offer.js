import { z } from "zod";
import { problem } from "../input/check.js";
import { id, requiredText, setOf } from "../input/fields.js";
import { pageQuery } from "../input/paging.js";
import { DAY_MS } from "../time.js";

export const OFFER_LIFETIME_MS = 7 * DAY_MS;

const OFFER_STATUSES = ["sent", "accepted", "declined", "expired"];

export const offerSchema = z.object({ seekerId: id, message: requiredText(300) });

/** The seeker answers with `status`; the owner then sets `hired`. */
export const offerChange = z
	.object({ status: z.enum(OFFER_STATUSES).optional(), hired: z.boolean().optional() })
	.refine(
		({ status, hired }) => (status === undefined) !== (hired === undefined),
		problem("status와 hired 중 하나만 보내 주세요.", "Send either status or hired.", "status"),
	);

export const offeredMarksQuery = z.object({ seekerId: setOf(id, { min: 1, max: 200 }) });

export const offersQuery = pageQuery.extend({ status: setOf(z.enum(OFFER_STATUSES)).optional() });
