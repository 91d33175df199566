import { z } from "zod";
import { calendarDate, optional, requiredText, setOf } from "../input/fields.js";
import { LICENCES, SKILLS, VEHICLES } from "../trade/catalogue.js";

export const HEALTH_REMINDER_DAYS = 30;
export const MAX_EXPERIENCE_MONTHS = 720;

/** A certificate is either an id from the catalogue or the seeker's own words. */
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
 * Says whether a health certificate is valid today, or gives null if the seeker gave no date. It is
 * never judged at a post's start date, since an owner could then keep moving that date to discover
 * when it expires.
 */
export const healthCertificateValid = (expiresOn, today) => (expiresOn ? expiresOn >= today : null);

/**
 * Gives a profile or resume as an owner may see it, which says whether the health certificate is
 * valid but not when it expires.
 */
export const withoutHealthDate = ({ healthCertificateExpiresOn, ...record }, today) => ({
	...record,
	healthCertificateValid: healthCertificateValid(healthCertificateExpiresOn, today),
});
