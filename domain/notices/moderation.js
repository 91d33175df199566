/** Notices about a decision on a user, and those for an operator, cannot be muted. */
export const NO_SWITCH = "none";

export default {
	case_opened: { mutedBy: NO_SWITCH, changes: ["moderation"], data: ["status"] },
	moderated: {
		mutedBy: NO_SWITCH,
		changes: ["moderation", "account", "listings", "posts", "profile", "shops"],
		data: ["status", "targetType", "targetId", "label", "reason", "note"],
	},
	report_closed: { mutedBy: NO_SWITCH, changes: [], data: ["status", "targetType"] },
};
