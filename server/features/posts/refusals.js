import { groupDigits } from "@local-part-time-job/domain";
import { defineRefusals } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	wage_below_minimum: (floor) => ({
		status: 422,
		field: "hourlyWage",
		ko: `최저시급 ${groupDigits(floor)}원 이상이어야 올릴 수 있어요.`,
		en: `The wage must be at least the minimum of ₩${groupDigits(floor)} an hour.`,
	}),
	same_day_not_today: {
		status: 422,
		field: "startDate",
		ko: "당일 공고는 오늘 날짜로만 올릴 수 있어요.",
		en: "A same-day post must start today.",
	},
	already_ended: (field) => ({
		status: 422,
		field,
		ko: "이미 끝난 근무라서 올릴 수 없어요.",
		en: "This work has already ended.",
	}),
	invalid_transition: {
		status: 409,
		ko: "모집 기간이 끝난 공고예요. 날짜를 고치거나 새로 올려 주세요.",
		en: "This post has no time left. Change its dates, or post it again.",
	},
	too_many_open_posts: (most) => ({
		status: 409,
		ko: `공고는 ${most}개까지 열어 둘 수 있어요. 끝난 공고를 먼저 마감해 주세요.`,
		en: `At most ${most} posts can be open at once. Close one first.`,
	}),
});
