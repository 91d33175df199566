import { z } from "zod";
import { defineRecord, problem } from "../input/check.js";
import {
	calendarDate,
	clockTime,
	freeText,
	id,
	optional,
	requiredText,
	setOf,
	weekdaySet,
	wholeNumber,
	won,
} from "../input/fields.js";
import { CATEGORIES, CERTIFICATES, LICENCES, SPECIALTIES, VEHICLES } from "../trade/catalogue.js";
import { tradeCorrections } from "../trade/tradeFields.js";
import { PERIODS, shiftMinutes } from "./schedule.js";

export const POST_STATUSES = ["draft", "open", "closed"];

const certificates = setOf(z.enum(CERTIFICATES)).default([]);

function checkPost(post, context) {
	const refuse = (field, ko, en) => context.addIssue(problem(ko, en, field));
	if (post.startTime === post.endTime)
		refuse(
			"endTime",
			"시작 시간과 종료 시간이 같아요.",
			"The shift starts and ends at the same time.",
		);
	else if (post.breakMinutes >= shiftMinutes(post))
		refuse(
			"breakMinutes",
			"휴게 시간은 근무 시간보다 짧아야 해요.",
			"The break must be shorter than the shift.",
		);
	if (post.endDate && post.endDate < post.startDate)
		refuse("endDate", "종료일이 시작일보다 빨라요.", "The end date is before the start date.");
	for (const field of Object.keys(tradeCorrections(post)))
		refuse(
			field,
			"고른 직종에는 해당하지 않는 항목이에요.",
			"This does not belong to the chosen category or specialty.",
		);
}

export const postRecord = defineRecord(
	{
		shopId: id,
		title: requiredText(50),
		category: z.enum(CATEGORIES),
		specialty: optional(z.enum(SPECIALTIES)),
		period: z.enum(PERIODS),
		startDate: calendarDate,
		endDate: optional(calendarDate),
		weekdays: optional(weekdaySet({ min: 1 })),
		startTime: clockTime,
		endTime: clockTime,
		/** Unpaid. Null stands for the least that the law asks of such a shift. */
		breakMinutes: optional(wholeNumber(0, 480)),
		hourlyWage: won(1, 1_000_000),
		headcount: wholeNumber(1, 100).default(1),
		description: freeText(1000).default(""),
		sharePhone: z.boolean().default(false),
		status: z.enum(POST_STATUSES).default("draft"),

		minExperienceMonths: wholeNumber(0, 360).default(0),
		requiredCertificates: certificates,
		preferredCertificates: certificates,
		healthCertificateRequired: z.boolean().default(false),
		beginnersWelcome: z.boolean().default(false),
		mealsProvided: z.boolean().default(false),
		uniformProvided: z.boolean().default(false),
		adultsOnly: z.boolean().default(false),

		kitchenSize: optional(wholeNumber(1, 200)),
		monthlyPayNote: optional(freeText(100)),
		eventName: optional(freeText(50)),
		guestCount: optional(wholeNumber(1, 100_000)),
		vehicle: optional(z.enum(VEHICLES)),
		vehicleProvided: optional(z.boolean()),
		licence: optional(z.enum(LICENCES)),
		insuranceRequired: optional(z.boolean()),
		perDeliveryFee: optional(won(0, 100_000)),
	},
	checkPost,
);
