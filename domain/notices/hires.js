/**
 * `by` is the side that made the change, "owner" or "worker". The notice goes to the other side.
 */
const aboutHire = (data = []) => ({
	mutedBy: "applications",
	changes: ["applications", "offers", "hires"],
	subject: "hire",
	data: ["hireId", "postId", "postTitle", ...data],
});

export default {
	hire_cancelled: aboutHire(["by"]),
	hire_last_day: aboutHire(["by", "lastDay"]),
	hire_terms_changed: aboutHire(["from"]),
	hire_note_changed: aboutHire(),
};
