import { z } from "zod";
import { RADII_KM } from "../distance.js";
import { defineRecord, problem } from "../input/check.js";
import {
	flag,
	freeText,
	id,
	latitude,
	longitude,
	numeric,
	optional,
	setOf,
	weekdaySet,
	wholeNumber,
	won,
} from "../input/fields.js";
import { pageQuery, radiusField } from "../input/paging.js";
import { MAX_PAY_AMOUNT, PAY_TYPES } from "../posts/pay.js";
import { PERIODS } from "../posts/schedule.js";
import {
	CATEGORIES,
	CERTIFICATES,
	LICENCES,
	SPECIALTIES,
	tradeFieldsOf,
	tradeItems,
	VEHICLES,
} from "../trade/catalogue.js";
import { certificateList, MAX_EXPERIENCE_MONTHS, qualificationFields } from "./qualifications.js";

/** Gives the choices that each list on a profile offers to a seeker in these categories. */
export function tradeChoicesOf(categories) {
	const rides = categories.some((category) => tradeFieldsOf({ category }).includes("vehicle"));
	return {
		specialties: tradeItems("specialties", categories),
		skills: tradeItems("skills", categories),
		licences: rides ? LICENCES : [],
		vehicles: rides ? VEHICLES : [],
	};
}

/** The trade details of `profile` that still apply under `categories`. */
export function detailsWithin(categories, profile) {
	const lists = Object.entries(tradeChoicesOf(categories)).map(([list, choices]) => [
		list,
		profile[list].filter((item) => choices.includes(item)),
	]);
	const experience = Object.entries(profile.experienceMonths).filter(([category]) =>
		categories.includes(category),
	);
	return { ...Object.fromEntries(lists), experienceMonths: Object.fromEntries(experience) };
}

/** Someone who types "300" for a month means 300만, but an owner would read it as 300 won. */
const desiredPay = won(1, MAX_PAY_AMOUNT).refine(
	(amount) => amount >= 1000,
	problem(
		"12,000원이나 300만원처럼 원 단위로 적어 주세요.",
		"Enter the whole amount in won, such as 12,000.",
	),
);

const sizeOf = (listOrRecord) => Object.keys(listOrRecord).length;

export const profileRecord = defineRecord(
	{
		categories: setOf(z.enum(CATEGORIES), { min: 1 }),
		periods: setOf(z.enum(PERIODS), { min: 1 }),
		availableDays: weekdaySet(),
		lat: latitude,
		lng: longitude,
		radiusKm: numeric(z.literal(RADII_KM)),
		intro: freeText(300).default(""),
		visible: z.boolean().default(false),
		desiredPayType: z.enum(PAY_TYPES).default("hourly"),
		desiredPay: optional(desiredPay),

		specialties: setOf(z.enum(SPECIALTIES)).default([]),
		experienceMonths: z
			.partialRecord(z.enum(CATEGORIES), wholeNumber(0, MAX_EXPERIENCE_MONTHS))
			.default({}),
		certificates: certificateList,
		...qualificationFields,
	},
	(profile, context) => {
		if (context.issues.length > 0) return;
		for (const [field, kept] of Object.entries(detailsWithin(profile.categories, profile))) {
			if (sizeOf(kept) === sizeOf(profile[field])) continue;
			context.addIssue(
				problem(
					"고른 직종에 없는 항목이 들어 있어요.",
					"This holds something outside the chosen categories.",
					field,
				),
			);
		}
	},
);

/**
 * The query of a talent search. A profile passes a list if it has any of the list's values, and an
 * empty list filters nothing out.
 */
export const talentQuery = pageQuery.extend({
	shopId: id,
	radiusKm: radiusField(),
	category: setOf(z.enum(CATEGORIES)).optional(),
	period: setOf(z.enum(PERIODS)).optional(),
	specialty: setOf(z.enum(SPECIALTIES)).optional(),
	certificate: setOf(z.enum(CERTIFICATES)).optional(),
	minExperienceMonths: wholeNumber(0, MAX_EXPERIENCE_MONTHS)
		.optional()
		.describe("In one of the categories asked for, or in any one if none is"),
	healthCertificate: flag.optional().describe("Only those whose health certificate is valid"),
});
