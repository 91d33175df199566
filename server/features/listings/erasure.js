import { eraseNoticesAbout } from "../notices/inbox.js";

export default {
	prepare: (ctx, userId) => eraseNoticesAbout(ctx, "listings", userId),
	rows: { listingMarks: ["userId"], listings: ["ownerId"] },
};
