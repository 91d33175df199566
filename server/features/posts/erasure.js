import { eraseNoticesAbout } from "../notices/inbox.js";

export default {
	prepare: (ctx, userId) => eraseNoticesAbout(ctx, "posts", userId),
	rows: { postViews: ["viewerId"] },
};
