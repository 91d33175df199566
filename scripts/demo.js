// Serves sample data from ./demo-data, and never touches the real database.
import fs from "node:fs";
import path from "node:path";
import { program } from "commander";
import { SAMPLE_LOGINS } from "../server/commands/sample/accounts.js";
import { seed, withSeedOptions } from "../server/commands/seed.js";
import { serve } from "../server/commands/serve.js";
import { lockFolder } from "../server/platform/database/embedded.js";
import { runPlainly } from "../server/platform/operatorError.js";
import { readSettings } from "../server/platform/settings.js";

/** The new data is made beside the old, so that a refused file or a crash loses nothing. */
async function replaceData(settings, { near, points }) {
	const { dataDir } = settings;
	const unfinished = path.join(dataDir, "unfinished");
	const unlock = lockFolder(dataDir);
	fs.rmSync(unfinished, { recursive: true, force: true });
	// npm runs scripts in the project's root, but the user types a path from their own directory.
	const file = points && path.resolve(process.env.INIT_CWD ?? ".", points);
	await seed({ ...settings, dataDir: unfinished }, { near, points: file });
	fs.rmSync(path.join(dataDir, "database"), { recursive: true, force: true });
	fs.renameSync(path.join(unfinished, "database"), path.join(dataDir, "database"));
	fs.rmSync(unfinished, { recursive: true });
	unlock();
}

await runPlainly(async () => {
	const options = withSeedOptions(program.name("npm run demo --")).parse().opts();
	const settings = readSettings({ ...process.env, DATA_DIR: "./demo-data", DATABASE_URL: "" });
	const isEmpty = !fs.existsSync(path.join(settings.dataDir, "database"));
	if (isEmpty || Object.keys(options).length > 0) await replaceData(settings, options);
	await serve(settings, {});
	console.log(SAMPLE_LOGINS);
});
