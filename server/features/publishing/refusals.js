import { OPEN_ENDED_DAYS, underpayment } from "@local-part-time-job/domain";
import { defineRefusals } from "../../platform/refusals.js";

/**
 * The refusal for a post whose time has run out. It points at the field that the owner should
 * change.
 */
function outOfTime({ period, endDate }) {
	if (period !== "same_day" && !endDate)
		return {
			field: "endDate",
			ko: `종료일이 없는 공고는 올린 지 ${OPEN_ENDED_DAYS}일이 지나면 마감돼요. 종료일을 정하거나 새로 올려 주세요.`,
			en: `With no end date, a post closes ${OPEN_ENDED_DAYS} days after publishing. Give it one, or post it again.`,
		};
	return {
		field: period === "same_day" ? "endTime" : "endDate",
		ko: "이미 끝난 근무라서 올릴 수 없어요.",
		en: "This work has already ended.",
	};
}

export const refusals = defineRefusals({
	wage_below_minimum: (post, shop, floor) => ({ status: 422, ...underpayment(post, shop, floor) }),
	started_long_ago: {
		status: 422,
		field: "startDate",
		ko: "시작일이 한 달 넘게 지났어요. 연도와 날짜를 확인해 주세요.",
		en: "The start date is over a month ago. Check the year and the day.",
	},
	no_working_day: {
		status: 422,
		field: "weekdays",
		ko: "고른 요일이 근무 기간 안에 하루도 없어요.",
		en: "None of these days falls between the dates.",
	},
	same_day_not_today: {
		status: 422,
		field: "startDate",
		ko: "당일 공고는 오늘 날짜로만 올릴 수 있어요.",
		en: "A same-day post must start today.",
	},
	already_ended: (post) => ({ status: 422, ...outOfTime(post) }),
	invalid_transition: (post) => ({ status: 409, ...outOfTime(post) }),
	too_many_open_posts: (most) => ({
		status: 409,
		ko: `공고는 ${most}개까지 열어 둘 수 있어요. 끝난 공고를 먼저 마감해 주세요.`,
		en: `At most ${most} posts can be open at once. Close one first.`,
	}),
});
