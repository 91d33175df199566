import { z } from "zod";
import { id, requiredText, setOf } from "../input/fields.js";
import { pageQuery } from "../input/paging.js";
import { DAY_MS } from "../time.js";
import { consentFields } from "./application.js";

export const OFFER_LIFETIME_MS = 7 * DAY_MS;

const OFFER_STATUSES = ["sent", "accepted", "declined", "expired"];

export const offerSchema = z.object({ seekerId: id, message: requiredText(300) });

export const offerAnswer = z.object({
	status: z.enum(OFFER_STATUSES).optional(),
	...consentFields,
});

export const offeredMarksQuery = z.object({ seekerId: setOf(id, { min: 1, max: 200 }) });

export const offersQuery = pageQuery.extend({ status: setOf(z.enum(OFFER_STATUSES)).optional() });
