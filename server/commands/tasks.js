import * as moderation from "../features/moderation/operator.js";
import { writeBackup } from "../platform/database/backup.js";
import { betweenWrites, inTransaction } from "../platform/database/snapshots.js";

/**
 * These are the tasks that a command can run on a database that may be in use. Each takes
 * `(ctx, input)`, and a long one also takes `{ onProgress, signal, isServing }`. The input and the
 * result may travel as JSON, so paths must be absolute and results must be plain data. An
 * OperatorError's message is shown to the operator as it is.
 */
export const TASKS = {
	...moderation,
	backup: (ctx, { file }, { isServing, ...watching }) =>
		writeBackup(ctx.db, file, { within: isServing ? betweenWrites : inTransaction, ...watching }),
};
