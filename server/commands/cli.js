#!/usr/bin/env node
import { program } from "commander";
import { runPlainly } from "../platform/operatorError.js";
import { readSettings, SETTING_NAMES } from "../platform/settings.js";
import { VERSION } from "../platform/version.js";
import { backup, restore } from "./backups.js";
import { addModerationCommands } from "./moderation.js";
import { addSeedCommand } from "./seed.js";
import { serve } from "./serve.js";

const settings = () => readSettings(process.env);

program
	.name("local-part-time-job")
	.version(VERSION)
	.description("Nearby food-service part-time work in Korea.")
	.addHelpText(
		"after",
		`\nSettings come from the environment (see docs/settings.md):\n  ${SETTING_NAMES.join("\n  ")}`,
	);

program
	.command("serve")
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

// Commander's own default command is not used, since it would take a mistyped command for an
// argument of `serve`.
const words = process.argv.length > 2 ? process.argv.slice(2) : ["serve"];
await runPlainly(() => program.parseAsync(words, { from: "user" }));
