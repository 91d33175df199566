// A contract is made from the facts of a hire, and from the owner's answers about everything else.
import { z } from "zod";
import { periodsOf } from "../hires/hire.js";
import { optionalFields, problem } from "../input/check.js";
import { freeText, id, optional, phoneNumber, requiredText, wholeNumber } from "../input/fields.js";
import { groupDigits } from "../input/money.js";
import { pageQuery } from "../input/paging.js";
import { standingOn } from "../pay/job.js";
import { earliest, latest } from "../pay/months.js";
import { rateOn } from "../pay/rates.js";
import { leastBreakMinutes, splitShift } from "../pay/shift.js";
import { mayRestOn } from "../pay/weeklyHoliday.js";
import { readWork } from "../pay/work/input.js";
import { workOfHire } from "../pay/work/ofHire.js";
import { TRADE_LABELS } from "../trade/labels.js";

export const PAY_METHODS = ["transfer", "cash"];

/** A payday of 31 means the last day of the month, however long the month is. */
export const MONTH_END = 31;

/**
 * The minutes that someone under 18 may work (LSA 69), and the most to which both sides may agree
 * to extend them.
 */
export const MINOR_LIMITS = { day: 7 * 60, week: 35 * 60, agreedDay: 8 * 60, agreedWeek: 40 * 60 };

const shopFields = {
	ownerName: requiredText(50),
	ownerPhone: optional(phoneNumber),
	payday: optional(wholeNumber(1, MONTH_END)),
	payMethod: z.enum(PAY_METHODS).default("transfer"),
	extraPay: freeText(300).default(""),
	workRules: freeText(1000).default(""),
};

/** The answers that hold for everyone at a shop, and so are asked once. */
export const SHOP_ANSWERS = Object.keys(shopFields);

const contractAnswers = z.object({
	...shopFields,
	duties: requiredText(200),
	weeklyHoliday: wholeNumber(0, 6),
	isUnder18: z.boolean().default(false),
	guardianName: freeText(50).default(""),
	hasGuardianPapers: z.boolean().default(false),
	hasPermit: z.boolean().default(false),
});

/**
 * The body of a request to offer a contract. Any answer that is left out is taken from the draft.
 */
export const contractOffer = z.object({
	...optionalFields(contractAnswers.shape),
	basis: z.string().max(64).optional().describe("The draft's. If the hire has changed since, 409"),
});

export const signatureSchema = z.object({
	name: requiredText(50),
	address: freeText(200).default(""),
	phone: optional(phoneNumber),
	receivesInApp: z
		.boolean()
		.refine(
			Boolean,
			problem("앱으로 받는 데 동의해야 서명할 수 있어요.", "Agree to delivery in the app to sign."),
		),
});

export const papersQuery = pageQuery.extend({
	as: z.enum(["owner", "worker"]).optional(),
	hireId: id.optional(),
});

/**
 * Gives the facts that a contract made `today` states about a hire's latest stretch. They include
 * the present terms and any that are set for a later date.
 */
export function contractFacts(hire, { sizes, today }, rates) {
	const stretch = hire.stretches.at(-1);
	const { firstDay, lastDay } = stretch;
	const on = latest(firstDay, earliest(today, lastDay));
	const input = workOfHire(hire, { stretch, sizes }, rates);
	const work = readWork({ ...input, from: on, to: on, shifts: [] });
	const inForce = periodsOf(hire).filter(({ to }) => (to ?? on) >= on);
	const periods = inForce.map(({ from, terms }) => {
		const date = latest(from, on);
		const { job } = work.termsOn(date);
		const { startTime, endTime, payType, payAmount, hourlyWage, perDeliveryFee } = terms;
		const { paid, night } = splitShift(terms);
		return {
			...{ from, startTime, endTime, payType, payAmount, hourlyWage, perDeliveryFee, paid, night },
			weekdays: job.weekdays,
			breakMinutes: terms.breakMinutes ?? leastBreakMinutes(terms),
			minimumWage: rateOn("minimumHourlyWage", date, rates).value,
		};
	});
	const { terms } = inForce.at(-1);
	const { job, contract } = work.termsOn(latest(inForce.at(-1).from, on));
	const labels = TRADE_LABELS.ko;
	return {
		firstDay,
		lastDay,
		periods,
		shopName: terms.shopName,
		addressText: terms.addressText,
		adultsOnly: terms.adultsOnly,
		isPaidDaily: Boolean(terms.paidSameDay) || firstDay === lastDay,
		fiveOrMoreStaff: job.fiveOrMoreStaff,
		exempt: standingOn(job, on, rates).exempt,
		usual: {
			duties: labels.specialty[terms.specialty] ?? labels.category[terms.category],
			weeklyHoliday: contract.weeklyHoliday,
		},
	};
}

export const passesMinorLimits = ({ periods }, day, week) =>
	periods.some(({ paid, weekdays }) => paid > day || paid * weekdays.length > week);

export const hasNightWork = ({ periods }) => periods.some(({ night }) => night > 0);

function checkMinor(facts, answers, refuse) {
	if (facts.adultsOnly)
		refuse("isUnder18", "청소년은 일할 수 없는 자리예요.", "This job is for adults only.");
	if (passesMinorLimits(facts, MINOR_LIMITS.agreedDay, MINOR_LIMITS.agreedWeek))
		refuse(
			"isUnder18",
			"18세 미만은 합의해도 하루 8시간, 주 40시간을 넘길 수 없어요. 근무 조건을 먼저 바꿔 주세요.",
			"Under 18, the most is 8 hours a day and 40 a week, even by agreement. Change the terms first.",
		);
	if (!answers.guardianName) refuse("guardianName", "꼭 입력해 주세요.", "This is required.");
	if (!answers.hasGuardianPapers)
		refuse(
			"hasGuardianPapers",
			"보호자 동의서와 가족관계증명서를 가게에 갖춰야 해요.",
			"The guardian's consent and the family certificate must be kept at the shop.",
		);
	if (hasNightWork(facts) && !answers.hasPermit)
		refuse(
			"hasPermit",
			"18세 미만은 본인 동의와 고용노동부 인가 없이 22시~6시에 일할 수 없어요.",
			"Under 18, work from 22:00 to 06:00 needs the worker's consent and the ministry's approval.",
		);
}

/** Builds the schema that checks the owner's answers against the facts of one hire. */
export const contractSchema = (facts) =>
	contractAnswers.superRefine((answers, context) => {
		const refuse = (field, ko, en) => context.addIssue(problem(ko, en, field));
		if (!facts.isPaidDaily && !answers.payday)
			refuse("payday", "매달 며칠에 주는지 입력해 주세요.", "Enter the day of the month.");
		const { weekdays } = facts.periods.at(-1);
		if (!mayRestOn(answers.weeklyHoliday, weekdays))
			refuse("weeklyHoliday", "일하지 않는 요일을 골라 주세요.", "Choose a day with no work.");
		if (answers.isUnder18) checkMinor(facts, answers, refuse);
	});

/**
 * Gives a `{ ko, en }` message if a wage in the facts is below the minimum, since no contract may
 * state such a wage.
 */
export function underpaymentIn({ periods }) {
	const low = periods.find(({ hourlyWage, minimumWage }) => hourlyWage < minimumWage);
	if (!low) return undefined;
	const [wage, least] = [low.hourlyWage, low.minimumWage].map(groupDigits);
	return {
		ko: `시급 ${wage}원은 최저임금 ${least}원보다 적어요. 오늘부터 적용되게 근무 조건을 먼저 바꿔 주세요.`,
		en: `₩${wage} an hour is below the minimum wage of ₩${least}. Change the terms first, from today.`,
	};
}

/** Gives the full text of a signed contract. The contract's `hash` is the SHA-256 of this text. */
export const signedText = ({ clauses, ownerName, createdAt, signature, signedAt }) =>
	[
		...["ko", "en"].flatMap((language) =>
			clauses.flatMap((clause) => [clause[language].heading, ...clause[language].lines]),
		),
		ownerName,
		new Date(createdAt).toISOString(),
		signature.name,
		signature.address,
		signature.phone ?? "",
		new Date(signedAt).toISOString(),
	].join("\n");
