#!/usr/bin/env node
import { program } from "commander";
import { OperatorError } from "../platform/operatorError.js";
import { readSettings } from "../platform/settings.js";
import { VERSION } from "../platform/version.js";
import { backup, restore } from "./backups.js";
import { addModerationCommands } from "./moderation.js";
import { addSeedCommand } from "./seed.js";
import { serve } from "./serve.js";

const settings = () => readSettings(process.env);

program
	.name("local-part-time-job")
	.version(VERSION)
	.description("Nearby food-service part-time work. Settings come from the environment.");

program
	.command("serve", { isDefault: true })
	.description("serve the app and the API (the default)")
	.option("--api-only", "leave out the browser app")
	.action((options) => serve(settings(), options));

program
	.command("backup")
	.description("write every record and photo to a new file; the server may be running")
	.argument("<file>")
	.action((file) => backup(settings(), file));

program
	.command("restore")
	.description("load a backup into the database; stop the server first")
	.argument("<file>")
	.option("--overwrite", "replace the data that is there")
	.action((file, options) => restore(settings(), file, options));

addSeedCommand(program, settings);
addModerationCommands(program, settings);

try {
	await program.parseAsync();
} catch (error) {
	if (!(error instanceof OperatorError)) throw error;
	console.error(error.message);
	process.exitCode = 1;
}
