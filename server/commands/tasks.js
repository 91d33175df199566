import * as moderation from "../features/moderation/operator.js";
import { writeBackup } from "../platform/database/backup.js";

/**
 * What commands can do to a database that may be in use. Each is `(ctx, input)`. Input and result
 * may travel as JSON, so paths must be absolute and a result should be text or plain data. An
 * OperatorError is shown as it is.
 */
export const TASKS = {
	...moderation,
	backup: (ctx, { file }) => writeBackup(ctx.db, file),
};
