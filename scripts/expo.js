import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const MOBILE = fileURLToPath(new URL("../mobile", import.meta.url));

/**
 * The API_URL in mobile/.env is meant for store builds only. Expo does not override a variable that
 * is already set, so setting it here, even to "", keeps that value out.
 */
export const EXPORTED_API_URL = { API_URL: process.env.API_URL ?? "" };

/** Runs an Expo command in the app's folder without touching the network. Throws if it fails. */
export function expo(
	args,
	{ env, cwd = MOBILE, stdio = ["ignore", process.stderr, "inherit"] } = {},
) {
	const cli = createRequire(`${MOBILE}/`).resolve("expo/bin/cli");
	const { status } = spawnSync(process.execPath, [cli, ...args], {
		cwd,
		stdio,
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
	});
	if (status !== 0) throw new Error(`expo ${args[0]} failed`);
}
