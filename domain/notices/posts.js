/** The title is stored too, so that the notice can still name a post that has been deleted. */
export const aboutPost = (mutedBy, changes, data = []) => ({
	mutedBy,
	changes,
	subject: "post",
	data: ["postId", "postTitle", ...data],
});

export default {
	same_day_post: aboutPost("jobs", ["posts"]),
	saved_search: aboutPost("jobs", ["posts"]),
	post_closed_by_wage: aboutPost("reminders", ["posts"], ["minimumHourlyWage"]),
};
