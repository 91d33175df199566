import { defineRefusals } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	too_many_listings: (most) => ({
		status: 409,
		ko: `매물은 ${most}개까지 올릴 수 있어요. 끝난 매물을 먼저 삭제해 주세요.`,
		en: `You can keep ${most} listings. Please delete a finished one first.`,
	}),
	unknown_enquirer: {
		status: 422,
		field: "reservedThreadId",
		ko: "이 매물로 채팅 중인 분에게만 예약할 수 있어요.",
		en: "A listing can be reserved only for someone who is chatting about it.",
	},
	enquiry_ended: {
		status: 403,
		ko: "채팅할 수 없는 상대에게는 공개할 수 없어요.",
		en: "You cannot reveal this to someone you can no longer chat with.",
	},
});
