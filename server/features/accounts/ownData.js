import { rowsNaming } from "../../platform/ownData.js";
import { readAccount } from "./account.js";

export default {
	read: {
		users: async (ctx, userId) => [await readAccount(ctx, userId)],
		sessions: rowsNaming("sessions", ["userId"], { without: ["tokenHash"] }),
	},
	// These are a day's copies of answers about records that are in the download.
	leftOut: ["idempotencyKeys"],
};
