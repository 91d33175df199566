import { defineRefusals } from "../../platform/refusals.js";

export const chatRefusals = defineRefusals({
	post_closed: {
		status: 409,
		ko: "마감된 공고라서 새 채팅을 시작할 수 없어요.",
		en: "This post has closed, so a new chat cannot start.",
	},
	offer_declined: {
		status: 409,
		ko: "제안을 거절한 분에게는 먼저 채팅을 걸 수 없어요.",
		en: "You cannot start a chat with someone who declined the offer.",
	},
	thread_closed: {
		status: 409,
		ko: "끝난 채팅이라 메시지를 보낼 수 없어요.",
		en: "This chat has ended, so no more messages can be sent.",
	},
});
