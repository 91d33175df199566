import fs from "node:fs";
import os from "node:os";
import path from "node:path";

/** An empty folder that is removed when the process ends. */
export function scratchFolder() {
	const folder = fs.mkdtempSync(path.join(os.tmpdir(), "part-time-job-"));
	process.once("exit", () => fs.rmSync(folder, { recursive: true, force: true }));
	return folder;
}
