// Runs the test files at or under the paths given, several at a time. `node --test` would start them
// in alphabetical order. Here they start in the order of the paths, so that the slowest can go first.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { run } from "node:test";
import { spec } from "node:test/reporters";

/** A container may be shown every core of its host, however few of them it may use. */
const MOST_AT_ONCE = 4;

// Each test file gets this process's Node options, and passes them on to any server that it starts.
// These servers live for seconds, so optimising all but the hottest of PGlite's WebAssembly would
// cost more than it saves.
process.execArgv.push("--wasm-tiering-budget=1000000000");

function testFilesAt(place) {
	if (fs.statSync(place).isFile()) return [place];
	const names = fs
		.readdirSync(place, { recursive: true })
		.filter((name) => name.endsWith(".test.js"));
	return names.sort().map((name) => path.join(place, name));
}

const files = [...new Set(process.argv.slice(2).flatMap(testFilesAt))];
if (files.length === 0) throw new Error("There are no test files at the paths given.");

run({ files, concurrency: Math.min(MOST_AT_ONCE, os.availableParallelism()) })
	.on("test:fail", () => (process.exitCode = 1))
	.compose(new spec())
	.pipe(process.stdout);
