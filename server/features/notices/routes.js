import { deviceTokenSchema, noticeSelection, pageQuery } from "@local-part-time-job/domain";
import { saveDeviceToken } from "./deviceTokens.js";
import { countUnreadNotices, listNotices, markNoticesRead } from "./inbox.js";

export default async function noticeRoutes(app, { ctx }) {
	app.get(
		"/notices",
		{
			cost: "read",
			schema: {
				summary: "One's notices of the last 90 days, newest first",
				description:
					"Each has a `kind`, that kind's `data`, `createdAt` and `readAt`. `subject` describes the record that it is about, and `who` names the user who caused it. Both are as they are now, and either may be null.",
				querystring: pageQuery,
			},
		},
		({ user, query }) => listNotices(ctx, user.id, query),
	);

	app.get(
		"/notices/unread",
		{ cost: "read", schema: { summary: "How many notices are unread, as `{ count, byKind }`" } },
		({ user }) => countUnreadNotices(ctx, user.id),
	);

	app.put(
		"/notices/read",
		{
			cost: "write",
			schema: {
				summary: "Marks one notice, some kinds or all as read. Gives what is still unread",
				body: noticeSelection,
			},
		},
		async ({ user, body }) => {
			await markNoticesRead(ctx, user.id, body);
			return countUnreadNotices(ctx, user.id);
		},
	);

	app.put(
		"/device-token",
		{
			cost: "write",
			schema: {
				summary: "Stores this device's push token until its session ends",
				body: deviceTokenSchema,
			},
		},
		({ user, body }) => saveDeviceToken(ctx, user, body.token),
	);
}
