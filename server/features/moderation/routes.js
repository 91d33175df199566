import { reportSchema } from "@local-part-time-job/domain";
import { creating } from "../../platform/idempotency.js";
import { fileReport } from "./reports.js";

export default async function moderationRoutes(app, { ctx }) {
	app.post(
		"/reports",
		{
			cost: "write",
			schema: {
				summary: "Reports a user, shop, post, listing or message to the operator",
				description:
					"Only a chat's two participants can report its messages. Reporting the same target again updates the open report.",
				body: reportSchema,
			},
		},
		creating(ctx, (ctx, request) => fileReport(ctx, request.user.id, request.body)),
	);
}
