/** `by` is the side that did it, "owner" or "worker". The other side is told. */
const aboutShift = (data = [], mutedBy = "applications") => ({
	mutedBy,
	changes: ["shifts"],
	subject: "shift",
	data: ["shiftId", "by", "date", "startTime", ...data],
});

export default {
	shift_added: aboutShift(),
	shift_moved: aboutShift(),
	shift_cancelled: aboutShift(),
	shift_restored: aboutShift(),
	shift_late: aboutShift(["minutes"]),
	shift_no_show: aboutShift(),
	shift_replied: aboutShift(),
	shift_proposed: aboutShift(),
	shift_agreed: aboutShift(),
	shift_declined: aboutShift(),
	shift_settled: aboutShift(),
	shift_to_confirm: aboutShift([], "reminders"),
	shift_unconfirmed: aboutShift([], "reminders"),
};
