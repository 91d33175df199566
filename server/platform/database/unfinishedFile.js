// An unfinished backup holds personal data and is of no use, so it must be removed even if the
// process that wrote it is killed.
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import locks from "fs-native-extensions";
import { renameDurably } from "./durableFiles.js";

const UNFINISHED = /\.[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.unfinished$/;

/**
 * Removes unfinished files that a power cut left behind. A file that is still being written is
 * locked, and is left alone.
 */
function removeAbandoned(folder) {
	for (const name of fs.readdirSync(folder).filter((name) => UNFINISHED.test(name))) {
		const file = path.join(folder, name);
		if (fs.statSync(file).uid !== process.getuid()) continue;
		const descriptor = fs.openSync(file, "r+");
		if (locks.tryLock(descriptor)) fs.rmSync(file);
		fs.closeSync(descriptor);
	}
}

/**
 * Makes sure that a file is removed when this process ends. No code here runs after a kill -9, so a
 * shell waits on a pipe that closes with the process, and then removes it. The function that this
 * gives removes the file at once.
 */
async function removeWhenThisEnds(file) {
	const watcher = spawn("/bin/sh", ["-c", 'read -r line; rm -f -- "$0"', file], {
		detached: true,
		stdio: ["pipe", "ignore", "ignore"],
	});
	const exited = once(watcher, "exit");
	await Promise.race([once(watcher, "spawn"), exited]);
	return () => {
		watcher.stdin.end();
		return exited;
	};
}

/**
 * Gives `write` a handle on a private temporary file, which is renamed to `file` only once it is
 * complete.
 */
export async function writeWhole(file, write) {
	removeAbandoned(path.dirname(file));
	const unfinished = `${file}.${randomUUID()}.unfinished`;
	const remove = await removeWhenThisEnds(unfinished);
	let output;
	try {
		output = await fs.promises.open(unfinished, "wx", 0o600);
		locks.tryLock(output.fd);
		const result = await write(output);
		await output.sync();
		renameDurably(unfinished, file);
		return result;
	} finally {
		await output?.close();
		await remove();
	}
}
