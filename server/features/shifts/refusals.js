import { CLOCK_RADIUS_M, formatKorean, isExpected } from "@local-part-time-job/domain";
import { conflict, defineRefusals, invalid } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	not_your_move: conflict(
		"내가 바꿀 수 있는 항목이 아니에요.",
		"That change is not yours to make.",
	),
	shift_cancelled: conflict("취소된 근무예요.", "This shift was cancelled."),
	shift_clocked: conflict(
		"이미 출근한 근무예요. 시간이 다르면 정정을 요청해 주세요.",
		"Work on this shift is on record. If its hours are wrong, propose others.",
	),
	shift_no_show: conflict(
		"결근으로 표시된 근무예요. 사장님이 표시를 취소해야 해요.",
		"This shift is marked as a no-show. The owner must take that back first.",
	),
	shift_is_over: conflict("이미 지난 근무예요.", "This shift is over."),
	shift_not_begun: conflict(
		"근무 시작 시간이 지나야 결근으로 표시할 수 있어요.",
		"A no-show can be marked only once the shift has begun.",
	),
	shift_overlaps: {
		...conflict("그 시간에 이미 근무가 있어요.", "This person already has a shift at that time."),
		field: "startTime",
	},
	not_a_no_show: conflict("결근으로 표시된 근무가 아니에요.", "This shift has no no-show mark."),
	not_missed: conflict(
		"직원이 빠진 근무만 합의한 휴무로 바꿀 수 있어요.",
		"Only a shift that the worker missed can be agreed as a day off.",
	),
	not_early: conflict("일찍 출근한 기록이 없어요.", "No minutes were clocked before the start."),
	early_already_counted: conflict(
		"이미 근무로 인정한 시간이에요. 줄이려면 정정을 요청해 주세요.",
		"Those minutes already count. To lower them, propose other hours.",
	),
	not_clocked_in: conflict("출근 기록이 없어요.", "You have not clocked in."),
	too_early_to_clock: (opensAt) =>
		conflict(
			`출근은 ${formatKorean(opensAt, "M월 D일 HH:mm")}부터 할 수 있어요.`,
			`You can clock in from ${formatKorean(opensAt, "HH:mm [on] D MMM")}.`,
		),
	too_late_to_clock: conflict(
		"근무 시간이 지났어요. 일한 시간을 직접 입력해 주세요.",
		"The shift is over. Enter the hours that you worked instead.",
	),
	too_far_to_clock: invalid(
		"lat",
		`가게에서 ${CLOCK_RADIUS_M}m 넘게 떨어져 있어요. 가게 코드로도 출근할 수 있어요.`,
		`You are over ${CLOCK_RADIUS_M} m from the shop. The shop's code works too.`,
	),
	wrong_code: invalid(
		"code",
		"코드가 맞지 않아요. 가게의 지금 코드를 확인해 주세요.",
		"That is not the shop's present code.",
	),
	answer_proposal_first: conflict(
		"근무 시간 정정 요청이 있어요. 먼저 답해 주세요.",
		"Hours have been proposed for this shift. Answer that first.",
	),
	proposal_changed: conflict(
		"그사이 요청이 바뀌었어요. 다시 확인해 주세요.",
		"The proposal has just changed. Please check it again.",
	),
	too_many_changes: conflict(
		"이 근무는 너무 여러 번 바뀌어서 더 바꿀 수 없어요.",
		"This shift has been changed too many times.",
	),
	hours_not_over: invalid("endTime", "아직 지나지 않은 시간이에요.", "That time has not come yet."),
	hours_are_past: invalid("date", "이미 지난 시간이에요.", "Those hours are past."),
	too_far_ahead: invalid(
		"date",
		"1년 안의 날짜를 골라 주세요.",
		"Choose a date within the next year.",
	),
	worked_after_last_day: (date) =>
		invalid(
			"lastDay",
			`${date}까지 근무 기록이 있어서 그보다 빠를 수 없어요.`,
			`Work is on record up to ${date}, so the last day cannot be earlier.`,
		),
	outside_the_hire: invalid(
		"date",
		"근무 기간 밖의 날짜예요. 마지막 근무일을 늦추거나 다시 부르기를 써 주세요.",
		"That day is outside this hire. Move its last day, or ask the person back.",
	),
});

/**
 * Refuses a change to a shift whose worker is no longer expected, and says what has become of the
 * shift.
 */
export function assertExpected(shift) {
	if (isExpected(shift)) return;
	if (shift.status === "cancelled") throw refusals.shift_cancelled();
	throw shift.status === "no_show" ? refusals.shift_no_show() : refusals.shift_clocked();
}
