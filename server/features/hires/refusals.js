import { underpayment } from "@local-part-time-job/domain";
import { defineRefusals } from "../../platform/refusals.js";

const ofMinor = (ko, en) => ({
	status: 422,
	field: "endTime",
	ko: `계약서상 18세 미만이에요. ${ko} 18세가 됐다면 사장님이 계약서를 새로 써 주세요.`,
	en: `By the contract this worker is under 18. ${en} If the worker has turned 18, the owner can write a new contract.`,
});

export const refusals = defineRefusals({
	terms_changed: {
		status: 409,
		ko: "그사이 근무 조건이 바뀌었어요. 바뀐 조건을 확인해 주세요.",
		en: "The terms have just changed. Please check them again.",
	},
	headcount_full: (headcount) => ({
		status: 409,
		ko: `모집 인원 ${headcount}명을 이미 모두 채용했어요.`,
		en: `Every place is taken (headcount: ${headcount}).`,
	}),
	shop_deleted: {
		status: 409,
		ko: "삭제한 가게의 공고로는 채용할 수 없어요.",
		en: "This post's shop has been deleted, so nobody can be hired on it.",
	},
	work_is_over: {
		status: 409,
		field: "firstDay",
		ko: "공고의 근무 기간이 이미 지났어요. 첫 근무일과 마지막 근무일을 정해 주세요.",
		en: "The post's dates are past. Choose a first and a last day.",
	},
	first_day_too_early: (earliest) => ({
		status: 422,
		field: "firstDay",
		ko: `첫 근무일은 ${earliest}부터 정할 수 있어요.`,
		en: `The first day can be ${earliest} at the earliest.`,
	}),
	last_day_needed: {
		status: 422,
		field: "lastDay",
		ko: "첫 근무일이 공고의 종료일보다 늦어요. 마지막 근무일도 정해 주세요.",
		en: "The first day is after the post's end. Choose a last day too.",
	},
	left_before_start: (firstDay, field = "lastDay") => ({
		status: 422,
		field,
		ko: `첫 근무일(${firstDay})보다 빠를 수 없어요.`,
		en: `That is before the first day of work (${firstDay}).`,
	}),
	days_already_paid: (lastPaid, field = "lastDay") => ({
		status: 409,
		field,
		ko: `${lastPaid}까지 임금명세서가 발급됐어요. 그 전으로 정하려면 사장님이 명세서 기간을 먼저 정정해야 해요.`,
		en: `A payslip covers the days up to ${lastPaid}. For an earlier day, the owner must first correct its dates.`,
	}),
	minor_hours: (date) =>
		ofMinor(
			`합의해도 하루 8시간, 주 40시간을 넘길 수 없어요(${date} 근무).`,
			`The most is 8 hours a day and 40 a week, even by agreement (see ${date}).`,
		),
	minor_at_night: (date) =>
		ofMinor(
			`본인 동의와 고용노동부 인가 없이 22시~6시에 일할 수 없어요(${date} 근무).`,
			`Work from 22:00 to 06:00 needs consent and the ministry's approval (see ${date}).`,
		),
	minor_barred: () => ofMinor("청소년은 일할 수 없는 자리예요.", "This job is for adults only."),
	only_owner_corrects: {
		status: 422,
		field: "lastDay",
		ko: "지난 근무일을 고치거나 근무를 늘리는 건 사장님만 할 수 있어요.",
		en: "Only the owner can correct past days or extend the job.",
	},
	work_has_begun: {
		status: 409,
		ko: "이미 근무를 시작해서 취소할 수 없어요. 마지막 근무일을 정해 주세요.",
		en: "Work has begun, so this cannot be cancelled. Give a last day instead.",
	},
	hire_is_over: {
		status: 409,
		ko: "이미 끝났거나 취소된 채용이에요.",
		en: "This hire has ended or was cancelled.",
	},
	terms_in_the_past: {
		status: 422,
		field: "from",
		ko: "새 조건은 오늘부터 적용할 수 있어요.",
		en: "New terms can start today at the earliest.",
	},
	already_worked: {
		status: 409,
		ko: "이미 일한 날의 임금은 올릴 수만 있어요. 근무 시간은 근무 기록에서 고쳐 주세요.",
		en: "Pay for a day that is already worked can only be raised. Correct its hours on the shift.",
	},
	terms_after_the_end: (lastDay) => ({
		status: 422,
		field: "from",
		ko: `마지막 근무일(${lastDay})보다 늦을 수 없어요.`,
		en: `That is after the last day of work (${lastDay}).`,
	}),
	wage_below_minimum: (terms, shop, floor) => ({
		status: 422,
		...underpayment(terms, shop, floor),
	}),
});
