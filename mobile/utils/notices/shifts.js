import { formatDay } from "../text/format";

const aboutShift = (kind, icon, hue, tab) => ({
	icon,
	hue,
	tab,
	title: `shifts.notice.${kind}`,
	words: ({ date, startTime, minutes }) => ({ when: `${formatDay(date)} ${startTime}`, minutes }),
	target: ({ shiftId }) => ({ screen: "Shift", params: { id: shiftId } }),
});

export default {
	shift_added: aboutShift("added", "add-circle", "amber", "Applications"),
	shift_moved: aboutShift("moved", "swap-horizontal", "amber", "Applications"),
	shift_restored: aboutShift("restored", "refresh", "sky", "Applications"),
	shift_no_show: aboutShift("no_show", "alert-circle", "rose", "Applications"),
	shift_to_confirm: aboutShift("to_confirm", "alarm", "amber", "Applications"),
	shift_late: aboutShift("late", "time", "orange", "Dashboard"),
	shift_replied: aboutShift("replied", "chatbubble", "sky", "Dashboard"),
	shift_unconfirmed: aboutShift("unconfirmed", "help-circle", "amber", "Dashboard"),
	shift_cancelled: aboutShift("cancelled", "close-circle", "rose"),
	shift_proposed: aboutShift("proposed", "create", "amber"),
	shift_agreed: aboutShift("agreed", "checkmark-circle", "green"),
	shift_declined: aboutShift("declined", "close-circle", "rose"),
	shift_settled: aboutShift("settled", "checkmark-circle", "green"),
};
