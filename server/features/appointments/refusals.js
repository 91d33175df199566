import { DAY_MS, InvalidInput } from "@local-part-time-job/domain";
import { defineRefusals } from "../../platform/refusals.js";

export const refusals = defineRefusals({
	appointment_stands: {
		status: 409,
		ko: "그사이 다른 약속이 올라왔어요. 먼저 확인해 주세요.",
		en: "Another appointment has been proposed in this chat. Look at that one first.",
	},
	appointment_over: {
		status: 409,
		ko: "이미 바뀌었거나 끝난 약속이에요.",
		en: "This appointment has been changed or called off, or its time has passed.",
	},
	answer_not_yours: {
		status: 409,
		ko: "제안받은 쪽만 수락하거나 거절할 수 있고, 확정된 약속은 취소만 할 수 있어요.",
		en: "Only the side that was asked can accept or decline. An agreed appointment can only be cancelled.",
	},
});

const FURTHEST_MS = 365 * DAY_MS;

export function assertFitting({ kind, startsAt }, kinds, now) {
	if (!kinds.includes(kind))
		throw new InvalidInput({
			kind: {
				ko: "이 채팅에서는 잡을 수 없는 약속이에요.",
				en: "This kind does not fit this chat.",
			},
		});
	if (startsAt <= now)
		throw new InvalidInput({ time: { ko: "이미 지난 시각이에요.", en: "That time has passed." } });
	if (startsAt - now > FURTHEST_MS)
		throw new InvalidInput({
			date: { ko: "1년 안의 날짜를 골라 주세요.", en: "Choose a date within a year." },
		});
}
