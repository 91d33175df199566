/**
 * `by` is the side that made the change, "owner" or "worker". The notice goes to the other side.
 */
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
