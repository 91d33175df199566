import { z } from "zod";
import { id, optional } from "../input/fields.js";
import { applySchema, askingAdult } from "./application.js";
import { qualificationFields } from "./qualifications.js";

/** Each choice means "at least this long". */
export const QUICK_EXPERIENCE_MONTHS = [0, 3, 6, 12, 36];

/**
 * The schema of the Apply form. If it has no `resumeId`, the seeker's first resume is made from its
 * other answers.
 */
export const applyFormFor = (post) =>
	askingAdult(
		applySchema.extend({
			resumeId: optional(id),
			months: optional(z.literal(QUICK_EXPERIENCE_MONTHS)),
			hasHealthCertificate: optional(z.boolean()),
			healthCertificateExpiresOn: qualificationFields.healthCertificateExpiresOn,
		}),
		post,
	);

/**
 * Makes a resume from the Apply form's answers, using the translated `words`. It claims only what
 * the seeker answered, so a health certificate with no date is listed by name and given no expiry.
 */
export function quickResume(answers, category, words) {
	const { months, hasHealthCertificate, healthCertificateExpiresOn: expiresOn } = answers;
	return {
		title: words.title,
		experiences: months > 0 ? [{ shop: words.shop, role: words.role, months, category }] : [],
		certifications: hasHealthCertificate && !expiresOn ? [words.healthCertificate] : [],
		healthCertificateExpiresOn: hasHealthCertificate ? expiresOn : null,
	};
}
