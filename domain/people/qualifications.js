import { z } from "zod";
import { calendarDate, optional, requiredText, setOf } from "../input/fields.js";
import { LICENCES, SKILLS, VEHICLES } from "../trade/catalogue.js";

export const HEALTH_REMINDER_DAYS = 30;
export const MAX_EXPERIENCE_MONTHS = 720;

/** Catalogue ids, or the seeker's own words. */
const certificateEntry = requiredText(50);

export const typedCertificate = z.object({ name: certificateEntry });

export const certificateList = setOf(certificateEntry, { max: 20 }).default([]);

/** What a seeker may state on both a profile and a resume. */
export const qualificationFields = {
	skills: setOf(z.enum(SKILLS)).default([]),
	healthCertificateExpiresOn: optional(calendarDate),
	licences: setOf(z.enum(LICENCES)).default([]),
	vehicles: setOf(z.enum(VEHICLES)).default([]),
};

/**
 * Null if the seeker gave no date. The certificate is judged as of today and never at a post's
 * start, since an owner could otherwise keep moving that start to discover the expiry date.
 */
export const healthCertificateValid = (expiresOn, today) => (expiresOn ? expiresOn >= today : null);

/** A profile or resume as an owner may see it: the health certificate only as valid or not. */
export const withoutHealthDate = ({ healthCertificateExpiresOn, ...record }, today) => ({
	...record,
	healthCertificateValid: healthCertificateValid(healthCertificateExpiresOn, today),
});
