import { everyPageOf, rowsNaming } from "../../platform/ownData.js";
import { listNotices } from "./inbox.js";

export default {
	read: {
		notices: everyPageOf(listNotices),
		deviceTokens: rowsNaming("deviceTokens", ["userId"], { without: ["session"] }),
	},
	// Queued notices are left out, since each one appears under `notices` once it is sent.
	leftOut: ["queuedNotices"],
};
