import { z } from "zod";
import { defineRecord } from "../input/check.js";
import { optional, requiredText, setOf, wholeNumber } from "../input/fields.js";
import { photoUrl } from "../photos.js";
import { CATEGORIES } from "../trade/catalogue.js";
import { certificateList, MAX_EXPERIENCE_MONTHS, qualificationFields } from "./qualifications.js";

export const MAX_RESUMES = 20;
export const MAX_EXPERIENCES = 20;

const experience = z.object({
	shop: requiredText(50),
	role: requiredText(50),
	months: wholeNumber(0, MAX_EXPERIENCE_MONTHS),
	category: z.enum(CATEGORIES).nullish(),
});

export const resumeRecord = defineRecord({
	title: requiredText(40),
	/** The kinds of work that the seeker wants. */
	categories: setOf(z.enum(CATEGORIES)).default([]),
	experiences: z.array(experience).max(MAX_EXPERIENCES).default([]),
	certifications: certificateList,
	photoUrl: optional(photoUrl),
	...qualificationFields,
});

export const totalMonths = (experiences) =>
	experiences.reduce((sum, { months }) => sum + months, 0);
