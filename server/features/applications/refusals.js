import { defineRefusals } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	post_closed: { status: 409, ko: "모집 중인 공고가 아니에요.", en: "This post is not open." },
	already_applied: {
		status: 409,
		ko: "이미 지원한 공고예요.",
		en: "You have already applied to this job.",
	},
	already_offered: {
		status: 409,
		ko: "이 공고로는 이미 제안을 보낸 분이에요.",
		en: "You have already offered this job to this person.",
	},
});
