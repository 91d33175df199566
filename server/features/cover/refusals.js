import { defineRefusals } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	nothing_to_cover: {
		status: 409,
		ko: "직원이 못 오거나 오지 않은 근무만 대타를 구할 수 있어요.",
		en: "Cover is for a shift that the worker called off or did not come to.",
	},
	too_late_to_cover: { status: 409, ko: "이미 끝난 근무예요.", en: "This shift is over." },
	no_shop_left: {
		status: 409,
		ko: "이분이 일했던 가게가 삭제됐어요. 새 공고로 제안해 주세요.",
		en: "The shop where this person worked is deleted. Offer a new post instead.",
	},
});
