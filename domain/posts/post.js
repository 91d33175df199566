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
import {
	CATEGORIES,
	CERTIFICATES,
	LICENCES,
	licencesFor,
	SPECIALTIES,
	VEHICLES,
} from "../trade/catalogue.js";
import { tradeCorrections } from "../trade/tradeFields.js";
import { isPaidHourly, MAX_HOURLY_WAGE, MAX_PAY_AMOUNT, PAY_TYPES, payFieldOf } from "./pay.js";
import { isOneDay, PERIODS, shiftMinutes } from "./schedule.js";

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
	if (post[payFieldOf(post)] === null)
		refuse(payFieldOf(post), "꼭 입력해 주세요.", "This is required.");
	if (post.payType === "monthly" && isOneDay(post))
		refuse(
			"payType",
			"하루 근무는 시급이나 일급으로 올려 주세요.",
			"One day's work is paid by the hour or by the day.",
		);
	// A post that was published before this rule can still be closed.
	if (post.status !== "closed" && post.licence && !licencesFor(post.vehicle).includes(post.licence))
		refuse(
			"licence",
			"이 면허로는 고른 배달 수단을 운전할 수 없어요.",
			"This licence does not cover the chosen vehicle.",
		);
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
		/** The break is unpaid. Null means the shortest break that the law allows for the shift. */
		breakMinutes: optional(wholeNumber(0, 480)),
		payType: z.enum(PAY_TYPES).default("hourly"),
		hourlyWage: optional(won(1, MAX_HOURLY_WAGE)).describe(
			"Needed for hourly pay; otherwise worked out from `payAmount`",
		),
		payAmount: optional(won(1, MAX_PAY_AMOUNT)).describe(
			"Won a day or a month; null for hourly pay",
		),
		paidSameDay: z.boolean().default(false),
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

/** A stored post's fields as its owner chose them, without what its dates or its shop filled in. */
export const chosenFieldsOf = (post) => ({
	...Object.fromEntries(Object.keys(postRecord.fields).map((name) => [name, post[name]])),
	weekdays: post.weekdaysChosen ? post.weekdays : null,
	hourlyWage: isPaidHourly(post) ? post.hourlyWage : null,
	adultsOnly: post.adultsOnly && !post.adultsOnlyByShop,
});
