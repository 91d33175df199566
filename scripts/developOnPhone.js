// Starts the API on the local network together with Expo's development server, so that a
// development build on a phone can reach both.
import { spawn } from "node:child_process";
import { expo, EXPORTED_API_URL } from "./expo.js";

const server = spawn(process.execPath, ["server/commands/cli.js", "serve", "--api-only"], {
	stdio: ["ignore", "inherit", "inherit"],
	env: { HOST: "0.0.0.0", LOG_LEVEL: "warn", ...process.env },
});
try {
	expo(["start", "--dev-client", ...process.argv.slice(2)], {
		stdio: "inherit",
		env: { ...EXPORTED_API_URL, DEV_API_PORT: process.env.PORT },
	});
} finally {
	server.kill();
}
