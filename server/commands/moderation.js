import {
	CASE_NOTE_MAX,
	formatKorean,
	freeText,
	id as idField,
	REPORT_REASONS,
	REPORT_TARGETS,
	shopRecord,
	tryCheck,
	wholeNumber,
} from "@local-part-time-job/domain";
import { Argument, InvalidArgumentError, Option } from "commander";
import { runOnDatabase } from "./control.js";

const readAs = (schema) => (text) => {
	const { value, error } = tryCheck(schema, text);
	if (error) throw new InvalidArgumentError(error.fields("en").body);
	return value;
};

const limitOption = () =>
	new Option("--limit <count>", "how many to list")
		.argParser(readAs(wholeNumber(1, 10_000)))
		.default(50);

const reasonOption = () =>
	new Option("--reason <reason>", "what the author is told")
		.choices(REPORT_REASONS)
		.default("other");

const noteOption = () =>
	new Option("--note <text>", "your own words to the author").argParser(
		readAs(freeText(CASE_NOTE_MAX)),
	);

/**
 * Removes control characters, so that users' text cannot move the cursor, reorder the output or
 * fake a line.
 */
const printable = (text) => text.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu, " ");

const describeReport = (report) =>
	[
		`Report ${report.id}, ${formatKorean(report.createdAt, "YYYY-MM-DD HH:mm")} KST`,
		`  target    ${report.targetType} ${report.targetId}`,
		`  said      ${report.excerpt}`,
		`  author    ${report.authorId} (open reports: ${report.againstAuthor})`,
		`  reporter  ${report.reporterId}`,
		`  reason    ${report.reason}${report.details && `: ${report.details}`}`,
		"",
	]
		.map(printable)
		.join("\n");

const describeShop = (shop) =>
	[shop.id, shop.businessNumber, shop.name, shop.addressText].map(printable).join("\t");

/** Adds the commands that act on reports. `settings()` gives the server's settings. */
export function addModerationCommands(program, settings) {
	const run = (task, input) => runOnDatabase(settings(), task, input);

	program
		.command("operator")
		.description("let an account use the operator's console in the app")
		.argument("<account>", "its id or login ID")
		.option("--undo", "take that away")
		.action(async (account, { undo }) => {
			await run("setOperator", { account, undo });
			console.log(
				undo ? "No longer an operator." : "Now an operator. The console is under Profile.",
			);
		});

	program
		.command("reports")
		.description("list the open reports, oldest first")
		.addOption(limitOption())
		.action(async (options) => {
			const reports = await run("listOpenReports", options);
			for (const report of reports) console.log(describeReport(report));
			console.log(`Open reports: ${reports[0]?.total ?? 0}. Shown: ${reports.length}.`);
		});

	program
		.command("dismiss")
		.description("close a report and change nothing else")
		.argument("<report-id>", "", readAs(idField))
		.action(async (id) => {
			await run("dismissReport", { id });
			console.log("Dismissed.");
		});

	program
		.command("take-down")
		.description(
			"remove a post, shop, listing or message for good, or hide a user's name and profile",
		)
		.addArgument(new Argument("<type>").choices(REPORT_TARGETS))
		.argument("<id>", "", readAs(idField))
		.addOption(reasonOption())
		.addOption(noteOption())
		.action(async (type, id, why) => {
			console.log(`Taken down. Reports closed: ${await run("takeDown", { type, id, ...why })}.`);
		});

	program
		.command("hide")
		.description(
			"keep a post, shop, listing, message or user's name and profile out of sight until restored",
		)
		.addArgument(new Argument("<type>").choices(REPORT_TARGETS))
		.argument("<id>", "", readAs(idField))
		.addOption(reasonOption())
		.addOption(noteOption())
		.action(async (type, id, why) => {
			console.log(`Hidden. Reports closed: ${await run("hideContent", { type, id, ...why })}.`);
		});

	program
		.command("restore-content")
		.description("show again what was hidden, or held as a likely scam")
		.addArgument(new Argument("<type>").choices(REPORT_TARGETS))
		.argument("<id>", "", readAs(idField))
		.action(async (type, id) => {
			await run("restoreContent", { type, id });
			console.log("Restored.");
		});

	program
		.command("suspend")
		.description("sign an account out everywhere, keep it out and hide its content")
		.argument("<account>", "its id or login ID")
		.addOption(reasonOption())
		.addOption(noteOption())
		.action(async (account, why) => {
			console.log(
				`Suspended. Reports closed: ${await run("suspendAccount", { account, ...why })}.`,
			);
		});

	program
		.command("reinstate")
		.description("lift a suspension")
		.argument("<account>", "its id or login ID")
		.action(async (account) => {
			await run("reinstateAccount", { account });
			console.log("Reinstated.");
		});

	program
		.command("business-numbers")
		.description("list the shops whose business number awaits a check, oldest first")
		.addOption(limitOption())
		.action(async (options) => {
			const shops = await run("listUncheckedShops", options);
			console.log(shops.map(describeShop).join("\n") || "No number awaits a check.");
		});

	program
		.command("check-business")
		.description("give a shop the badge that says its business number was checked")
		.argument("<shop-id>", "", readAs(idField))
		.argument("<number>", "the number that you looked up", readAs(shopRecord.fields.businessNumber))
		.option("--undo", "take the badge away")
		.action(async (id, businessNumber, { undo }) => {
			const { name } = await run("markBusinessChecked", { id, businessNumber, undo });
			console.log(`${printable(name)} ${undo ? "no longer has" : "now has"} the badge.`);
		});
}
