import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const CLI = fileURLToPath(new URL("../../server/commands/cli.js", import.meta.url));

/**
 * Starts the real command in its own process, on a free port unless `env` names one. If it does not
 * start, this fails with what it printed. `stop(signal)` ends it, and both that and `exited`
 * resolve to its exit code.
 */
export async function startServerProcess(env, command = [CLI, "serve", "--api-only"]) {
	const child = spawn(process.execPath, [...process.execArgv, ...command], {
		env: { PATH: process.env.PATH, PORT: "0", RATE_LIMITS: "off", LOG_LEVEL: "error", ...env },
		stdio: ["ignore", "pipe", "pipe"],
	});
	const exited = once(child, "close").then(([code]) => code);
	const output = [];
	createInterface(child.stderr).on("line", (line) => output.push(line));

	const url = await new Promise((resolve, reject) => {
		createInterface(child.stdout).on("line", (line) => {
			output.push(line);
			const address = / is at (http:\/\/[^/\s]+)/.exec(line);
			if (address) resolve(address[1]);
		});
		exited.then((code) =>
			reject(new Error(`The server exited with ${code}: ${output.join("\n")}`)),
		);
	});
	function stop(signal = "SIGTERM") {
		child.kill(signal);
		return exited;
	}
	return { url, pid: child.pid, output, exited, stop };
}

/** Runs the shipped command to its end, and gives `{ code, stdout, stderr }`. */
export const runCommand = (env, ...args) =>
	new Promise((resolve) =>
		execFile(
			process.execPath,
			[...process.execArgv, CLI, ...args],
			{ env: { PATH: process.env.PATH, ...env } },
			(error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
		),
	);

/** What a command printed. Throws if it fails. */
export async function commandOutput(env, ...args) {
	const { code, stdout, stderr } = await runCommand(env, ...args);
	if (code !== 0) throw new Error(`${args[0]} exited with ${code}: ${stderr}`);
	return stdout;
}
