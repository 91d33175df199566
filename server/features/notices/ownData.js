import { everyPageOf, rowsNaming } from "../../platform/ownData.js";
import { listNotices } from "./inbox.js";

export default {
	read: {
		notices: everyPageOf(listNotices),
		deviceTokens: rowsNaming("deviceTokens", ["userId"], { without: ["session"] }),
	},
	// One that is sent becomes a notice.
	leftOut: ["queuedNotices"],
};
