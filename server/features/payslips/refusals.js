import { conflict, defineRefusals, invalid } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	already_paid: ({ from, to }) => ({
		field: "from",
		...conflict(
			`${from}~${to} 근무는 이미 명세서가 있어요. 고치려면 그 명세서를 정정해 주세요.`,
			`${from} to ${to} is already on a payslip. To change it, correct that one.`,
		),
	}),
	already_replaced: conflict(
		"이미 정정된 명세서예요. 최신 명세서를 열어 주세요.",
		"This payslip has been replaced. Open the latest one.",
	),
	shift_unclocked: (date) =>
		conflict(
			`${date} 근무의 출퇴근 기록이 없어요. 일했는지 먼저 정해 주세요.`,
			`The shift on ${date} was not clocked. Say first whether it was worked.`,
		),
	shift_to_come: (date) => ({
		field: "to",
		...conflict(`${date} 근무가 아직 끝나지 않았어요.`, `The shift on ${date} is not over yet.`),
	}),
	hours_in_dispute: (date) => ({
		field: "despiteDisputes",
		...conflict(
			`${date} 근무 시간이 아직 합의되지 않았어요.`,
			`The hours of ${date} are still in dispute.`,
		),
	}),
	pay_changed: conflict(
		"그사이 근무 기록이 바뀌었어요. 금액을 다시 확인해 주세요.",
		"The hours have just changed. Please check the amount again.",
	),
	not_employed: invalid(
		"from",
		"이 기간에는 근무하지 않았어요.",
		"No day of this hire is in that period.",
	),
	two_stretches: (firstDay) =>
		invalid(
			"to",
			`${firstDay}에 다시 채용되었어요. 그 앞뒤로 나눠서 발급해 주세요.`,
			`The worker was hired again on ${firstDay}. Issue the days before and after apart.`,
		),
	before_records: (since) =>
		invalid("from", `근무 기록은 ${since}부터 있어요.`, `Hours are on record only from ${since}.`),
	period_ahead: invalid(
		"to",
		"한 달 넘게 남은 날짜는 넣을 수 없어요.",
		"The period cannot end over a month from now.",
	),
	too_far_apart: invalid(
		"items",
		"1년 안의 명세서만 함께 발급할 수 있어요.",
		"Payslips issued together must fall within one year.",
	),
	nothing_to_pay: invalid(
		"from",
		"이 기간에는 지급할 임금이 없어요.",
		"Nothing is owed for that period.",
	),
	deductions_exceed_pay: invalid(
		"to",
		"공제액이 지급액보다 많아요. 기간을 늘리거나 보험료를 확인해 주세요.",
		"The deductions pass the pay. Lengthen the period, or check the premiums.",
	),
});
