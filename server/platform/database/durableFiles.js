import fs from "node:fs";
import path from "node:path";

/** Waits until a file, or a folder's list of names, is on the disk. */
export function syncPath(file) {
	const descriptor = fs.openSync(file, "r");
	try {
		fs.fsyncSync(descriptor);
	} finally {
		fs.closeSync(descriptor);
	}
}

export function renameDurably(from, to) {
	fs.renameSync(from, to);
	syncPath(path.dirname(to));
}
