import fs from "node:fs";
import path from "node:path";
import { openDatabase } from "../platform/database/connect.js";
import { restoreBackup } from "../platform/database/restore.js";
import { createLog } from "../platform/log.js";
import { OperatorError } from "../platform/operatorError.js";
import { runOnDatabase } from "./control.js";

const total = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

export async function backup(settings, name) {
	const file = path.resolve(name);
	const counts = await runOnDatabase(settings, "backup", { file });
	console.log(`Wrote ${total(counts)} records to ${file}`);
}

export async function restore(settings, file, { overwrite }) {
	if (!fs.existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
	const database = await openDatabase(settings, createLog("error"), { create: true });
	try {
		console.log(
			`Restored ${total(await restoreBackup(database.db, file, { overwrite }))} records.`,
		);
	} finally {
		await database.close();
	}
}
