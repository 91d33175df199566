import { rowsNaming } from "../../platform/ownData.js";
import { readAccount } from "./account.js";

export default {
	read: {
		async *users(ctx, userId) {
			yield [await readAccount(ctx, userId)];
		},
		sessions: rowsNaming("sessions", ["userId"], { without: ["tokenHash"] }),
	},
	// These rows are only copies, kept for a day, of answers about records that the download already
	// holds.
	leftOut: ["idempotencyKeys"],
};
