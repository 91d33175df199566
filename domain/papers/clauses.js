// This file holds a contract's wording. The text is stored with each contract, so a change here
// affects only new ones.
import { groupDigits } from "../input/money.js";
import { hasNightWork, MINOR_LIMITS, MONTH_END, passesMinorLimits } from "./contract.js";

const DAY_NAMES = {
	ko: ["일", "월", "화", "수", "목", "금", "토"],
	en: ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"],
};

const INSURANCES = {
	accident: ["산재보험", "industrial accident"],
	employment: ["고용보험", "employment"],
	pension: ["국민연금", "national pension"],
	health: ["건강보험(장기요양 포함)", "health with long-term care"],
};

/**
 * Each clause takes the helpers of `wordsIn`, the facts and the answers. It gives a heading
 * followed by its lines, or false if the clause does not apply.
 */
const CLAUSES = [
	({ say }, { shopName }, { ownerName, ownerPhone }) => [
		say("사업주", "Employer"),
		[shopName, ownerName, ownerPhone].filter(Boolean).join(" · "),
	],

	({ say }, { firstDay, lastDay }) => [
		say("계약 기간", "Term"),
		!lastDay &&
			say(`${firstDay}부터 (끝나는 날을 정하지 않음)`, `From ${firstDay}, with no end date`),
		lastDay === firstDay && say(`${firstDay} 하루`, `One day, ${firstDay}`),
		lastDay > firstDay && say(`${firstDay}부터 ${lastDay}까지`, `From ${firstDay} to ${lastDay}`),
	],

	({ say }, { addressText }, { duties }) => [
		say("근무 장소와 업무", "Place and duties"),
		say("장소: ", "Place: ") + addressText,
		say("업무: ", "Duties: ") + duties,
	],

	({ say, dated, days, length }, facts) => [
		say("근로일과 근로시간", "Days and hours"),
		...dated(facts, ({ weekdays, startTime, endTime, breakMinutes, paid }) => {
			const nextDay = endTime < startTime ? say("다음 날 ", "next day ") : "";
			const rest = breakMinutes
				? say(`휴게는 근무 중간에 ${breakMinutes}분`, `a ${breakMinutes}-minute break in mid-shift`)
				: say("휴게 없음", "no break");
			const hours = `${days(weekdays)} ${startTime} ~ ${nextDay}${endTime}, ${rest}`;
			const [day, week] = [paid, paid * weekdays.length].map(length);
			return `${hours} ${say(`(하루 ${day}, 주 ${week})`, `(${day} a day, ${week} a week)`)}`;
		}),
	],

	({ say, dated, won }, facts, { extraPay }) => [
		say("임금", "Pay"),
		...dated(facts, ({ payType, payAmount, hourlyWage, perDeliveryFee }) => {
			const hourly = say(`시급 ${won(hourlyWage)}`, `${won(hourlyWage)} an hour`);
			const quoted = {
				daily: say(
					`일급 ${won(payAmount)} (${hourly} 기준, 정한 시간의 가산수당 포함, 주휴수당 별도)`,
					`${won(payAmount)} a day (at ${hourly}, with the agreed hours' premiums; weekly holiday pay is extra)`,
				),
				monthly: say(
					`월급 ${won(payAmount)} (${hourly} 기준, 주휴수당과 정한 시간의 가산수당 포함)`,
					`${won(payAmount)} a month (at ${hourly}, with weekly holiday pay and the agreed hours' premiums)`,
				),
			};
			const fee = say(
				`, 배달 1건에 ${won(perDeliveryFee)}`,
				`, and ${won(perDeliveryFee)} a delivery`,
			);
			return (quoted[payType] ?? hourly) + (perDeliveryFee ? fee : "");
		}),
		say(
			"실제로 일한 시간을 1분 단위로 계산하고, 최저임금이 더 높아지면 최저임금을 따른다.",
			"Time worked is counted by the minute, and never paid below the minimum wage.",
		),
		facts.fiveOrMoreStaff
			? say(
					"정한 시간을 넘는 근로, 야간근로(22시~6시), 휴일근로에는 각각 통상임금의 50%를 더한다. 8시간을 넘는 휴일근로에는 100%를 더한다.",
					"Overtime, night work (22:00 to 06:00) and holiday work each add 50%. Holiday work past 8 hours adds 100%.",
				)
			: say(
					"상시 근로자가 5명 미만인 동안에는 연장·야간·휴일근로도 시급대로 계산한다.",
					"While the shop has under five staff, overtime, night and holiday work are paid at the hourly wage.",
				),
		say(
			`상여금과 그 밖의 수당: ${extraPay || "없음"}`,
			`Bonus and allowances: ${extraPay || "none"}`,
		),
	],

	({ say }, { isPaidDaily }, { payday, payMethod }) => [
		say("지급일과 지급 방법", "Payday and method"),
		isPaidDaily
			? say("일한 날, 근무가 끝난 뒤에 지급한다.", "Paid on the day, after each shift.")
			: payday === MONTH_END
				? say("매월 말일에 그달 임금을 지급한다.", "Each month is paid on its last day.")
				: say(
						`매월 ${payday ?? "__"}일에 전달 임금을 지급한다.`,
						`Each month is paid on day ${payday ?? "__"} of the next.`,
					),
		payMethod === "cash"
			? say("근로자에게 현금으로 직접 주고, 임금명세서를 함께 준다.", "In cash, with a payslip.")
			: say(
					"근로자 명의의 계좌로 보내고, 임금명세서를 함께 준다.",
					"Into the worker's own account, with a payslip.",
				),
	],

	({ say, days }, { exempt, periods }, { weeklyHoliday }) => [
		say("휴일과 연차휴가", "Holidays and leave"),
		exempt.weeklyHoliday
			? say(
					"주 15시간 이상, 7일 이상 일하게 되면 법에 따라 유급 주휴일을 준다.",
					"A paid weekly holiday applies if the work reaches 15 hours a week and lasts 7 days.",
				)
			: say(
					`주휴일은 ${days([weeklyHoliday])}요일이며, 그 주의 근로일에 모두 나오면 유급이다.`,
					`The weekly holiday is ${days([weeklyHoliday])}, paid when no agreed day of that week was missed.`,
				),
		!exempt.weeklyHoliday &&
			periods.at(-1).weekdays.length === 7 &&
			say(
				"주휴일에 하는 근무는 휴일근로로 계산한다.",
				"Work on the weekly holiday counts as holiday work.",
			),
		exempt.paidHoliday
			? say(
					"노동절(5월 1일)은 유급휴일이다. 공휴일과 연차유급휴가는 상시 5명 이상, 주 15시간 이상일 때 법에 따라 준다.",
					"1 May is a paid holiday. Public holidays and annual leave apply with five or more staff and 15 hours a week.",
				)
			: say(
					"노동절과 공휴일은 유급휴일이다. 연차유급휴가는 첫해에 한 달을 개근할 때마다 하루, 그 뒤로는 근로기준법 제60조대로 준다.",
					"1 May and public holidays are paid. Annual leave is a day for each full month of the first year, then as in Article 60 of the Labor Standards Act.",
				),
	],

	({ say }, { exempt }) => {
		const names = Object.entries(INSURANCES).flatMap(([name, words]) =>
			exempt[name] ? [] : say(...words),
		);
		return [
			say("사회보험", "Social insurance"),
			say(
				`${names.join(", ")}에 가입한다. 나이 등 법이 정한 가입 요건이 다르면 그에 따른다.`,
				`Enrolled in: ${names.join(", ")}, subject to the law's other conditions, such as age.`,
			),
		];
	},

	({ say }, facts, { isUnder18, guardianName, hasPermit }) =>
		isUnder18 && [
			say("18세 미만 근로자", "Worker under 18"),
			say(
				`친권자 또는 후견인 ${guardianName}의 동의서와 가족관계증명서를 사업장에 갖춰 둔다. 계약과 임금 청구는 근로자가 직접 한다.`,
				`The written consent of the guardian, ${guardianName}, and the family certificate are kept at the shop. The worker signs, and claims pay, in person.`,
			),
			passesMinorLimits(facts, MINOR_LIMITS.day, MINOR_LIMITS.week)
				? say(
						"근로시간은 하루 7시간, 주 35시간이 한도이며, 두 사람은 하루 1시간, 주 5시간 안에서 늘리기로 합의한다.",
						"The limit is 7 hours a day and 35 a week. Both agree to extend it by at most 1 a day and 5 a week.",
					)
				: say(
						"근로시간은 하루 7시간, 주 35시간을 넘지 않는다.",
						"Work never passes 7 hours a day or 35 a week.",
					),
			say(
				"야간근로와 휴일근로는 근로자의 동의와 고용노동부 인가가 있어야 한다.",
				"Night and holiday work need the worker's consent and the ministry's approval.",
			),
			(hasPermit || hasNightWork(facts)) &&
				say(
					"사업주는 야간근로 인가를 받았고, 근로자는 야간근로에 동의한다.",
					"The employer holds that approval for night work, and the worker consents.",
				),
		],

	({ say }, facts, { workRules }) => [
		say("그 밖의 사항", "Other terms"),
		workRules,
		say(
			"퇴직하면 14일 안에 남은 임금을 지급하고, 주 15시간 이상으로 1년 이상 일했다면 퇴직금도 지급한다.",
			"What is owed is paid within 14 days of leaving, with severance after a year of 15 hours a week or more.",
		),
		say(
			"결근이나 퇴직에 벌금이나 위약금을 물리지 않는다. 여기에 없거나 법보다 불리한 내용은 노동관계법령을 따른다.",
			"No fine or penalty applies to absence or leaving. Labour law governs whatever is missing here, or falls short of it.",
		),
		say(
			"근로자는 이 계약서와 임금명세서를 이 앱으로 받기로 하며, 두 사람은 이름을 입력하는 것을 서명으로 삼는다.",
			"The worker names this app for delivery of this contract and of payslips. Both take a typed name as a signature. The Korean text governs.",
		),
	],
];

function wordsIn(language) {
	const say = (ko, en) => (language === "ko" ? ko : en);
	return {
		say,
		won: (amount) => say(`${groupDigits(amount)}원`, `₩${groupDigits(amount)}`),
		days: (weekdays) =>
			[...weekdays]
				.sort((a, b) => (a || 7) - (b || 7))
				.map((day) => DAY_NAMES[language][day])
				.join(say("·", ", ")),
		length: (minutes) =>
			Math.floor(minutes / 60) +
			say("시간", " h") +
			(minutes % 60 ? ` ${minutes % 60}${say("분", " min")}` : ""),
		/**
		 * Writes a line for each set of terms, with its date unless the terms have held from the first
		 * day.
		 */
		dated: ({ periods, firstDay }, line) =>
			periods.map((period) =>
				periods.length === 1 && period.from === firstDay
					? line(period)
					: say(`${period.from}부터: `, `From ${period.from}: `) + line(period),
			),
	};
}

/** Gives a contract's clauses, each as `{ ko, en }` with `{ heading, lines }` in both languages. */
export const clausesOf = (facts, answers) =>
	CLAUSES.flatMap((write) => {
		const [ko, en] = ["ko", "en"].map((language) => write(wordsIn(language), facts, answers));
		const clause = ([heading, ...lines]) => ({ heading, lines: lines.filter(Boolean) });
		return ko ? { ko: clause(ko), en: clause(en) } : [];
	});
