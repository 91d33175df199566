import { z } from "zod";
import { RADII_KM } from "../distance.js";
import { defineRecord } from "../input/check.js";
import {
	calendarDate,
	freeText,
	latitude,
	longitude,
	numeric,
	optional,
	requiredText,
	setOf,
	weekdaySet,
	wholeNumber,
} from "../input/fields.js";
import { PERIODS } from "../jobs/schedule.js";
import { CATEGORIES, LICENCES, SKILLS, SPECIALTIES, VEHICLES } from "../trade/catalogue.js";

export const profileRecord = defineRecord({
	categories: setOf(z.enum(CATEGORIES), { min: 1 }),
	periods: setOf(z.enum(PERIODS), { min: 1 }),
	availableDays: weekdaySet(),
	lat: latitude,
	lng: longitude,
	radiusKm: numeric(z.literal(RADII_KM)),
	intro: freeText(300).default(""),
	visible: z.boolean().default(false),

	specialties: setOf(z.enum(SPECIALTIES)).default([]),
	skills: setOf(z.enum(SKILLS)).default([]),
	experienceMonths: z.partialRecord(z.enum(CATEGORIES), wholeNumber(0, 720)).default({}),
	/** Catalogue ids, or the seeker's own words. */
	certificates: setOf(requiredText(50), { max: 20 }).default([]),
	healthCertificateExpiresOn: optional(calendarDate),
	licences: setOf(z.enum(LICENCES)).default([]),
	vehicles: setOf(z.enum(VEHICLES)).default([]),
});
