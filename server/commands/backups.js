import fs from "node:fs";
import path from "node:path";
import { openDatabase } from "../platform/database/connect.js";
import { restoreBackup } from "../platform/database/restore.js";
import { createLog } from "../platform/log.js";
import { OperatorError } from "../platform/operatorError.js";
import { runOnDatabase } from "./control.js";

const total = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

const PERCENT_A_LINE = 5;

/**
 * Prints progress at every 5%. It goes to standard error, so that a script reads only the result.
 */
function showProgress(doing) {
	let shown = 0;
	return (share) => {
		const percent = Math.floor((share * 100) / PERCENT_A_LINE) * PERCENT_A_LINE;
		if (percent > shown) console.error(`${doing}: ${(shown = percent)}%`);
	};
}

export async function backup(settings, name) {
	const file = path.resolve(name);
	const counts = await runOnDatabase(settings, "backup", { file }, showProgress("Backing up"));
	console.log(`Wrote ${total(counts)} records to ${file}`);
}

export async function restore(settings, file, { overwrite }) {
	if (!fs.existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
	const database = await openDatabase(settings, createLog("error"), { create: true });
	try {
		const onProgress = showProgress("Restoring");
		const counts = await restoreBackup(database.db, file, { overwrite, onProgress });
		console.log(`Restored ${total(counts)} records.`);
	} finally {
		await database.close();
	}
}
