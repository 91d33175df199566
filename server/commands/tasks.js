import * as moderation from "../features/moderation/operator.js";
import { writeBackup } from "../platform/database/backup.js";
import { betweenWrites, inTransaction } from "../platform/database/snapshots.js";

/**
 * What commands can do to a database that may be in use. Each is `(ctx, input)`. Input and result
 * may travel as JSON, so paths must be absolute and a result should be text or plain data. An
 * OperatorError is shown as it is. A long task also takes `{ onProgress, signal, isServing }`.
 */
export const TASKS = {
	...moderation,
	backup: (ctx, { file }, { isServing, ...watching }) =>
		writeBackup(ctx.db, file, { within: isServing ? betweenWrites : inTransaction, ...watching }),
};
