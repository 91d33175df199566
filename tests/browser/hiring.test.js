import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { GANGNAM } from "../support/fixtures.js";
import { hiringToolsScene } from "../support/hiringToolsScene.js";
import { control, see, startBrowserRun, tap } from "./support/browser.js";
import { survey, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const { owner, shop, seekers } = await hiringToolsScene(run.server.signUp, GANGNAM);
await owner.put(`/shops/${shop.id}/budget`, { monthlyBudget: 3_000_000, advertPrice: 30_000 });
await owner.put(`/saved-candidates/${seekers[0].id}`, { note: "마감을 혼자서도 잘해요." });

const surveyTool = (name, path, reach) =>
	test(name, () => survey(run, `hiring-${name}`, { as: owner, path: `hiring/${path}` }, reach));

surveyTool("calculator", "cost", async (page, t) => {
	await tap(page, t("hiring.plan.details"));
	await see(page, t("hiring.item.pension"));
});

surveyTool("compare", "compare", async (page, t) => {
	for (const name of "BC") {
		await tap(page, t("hiring.compare.add"));
		await control(page, t("hiring.compare.remove", { name })).waitFor();
		await tap(page, t("hiring.view.compare"), "radio");
	}
	await see(page, t("hiring.people", { people: 6 }));
});

surveyTool("second-plan", "compare", async (page, t) => {
	await tap(page, t("hiring.compare.add"));
	await tap(page, t("trade.period.same_day"), "radio");
	await tap(page, t("hiring.cost.whyNot"));
	await see(page, new RegExp(t("hiring.exempt.underAMonth")));
});

surveyTool("going-rate", "going-rate", async (page, t) => {
	await see(page, t("hiring.rate.p75"));
	await see(page, t("hiring.people", { people: 6 }));
});

surveyTool("again", "again", (page) => tap(page, "김민아", "checkbox"));

surveyTool("again-menu", "again", (page, t) =>
	tap(page, t("hiring.candidates.more", { name: "김민아" })),
);

surveyTool("over-budget", "again", async (page, t) => {
	await tap(page, t("hiring.candidates.more", { name: "김민아" }));
	await tap(page, t("hiring.candidates.postAgain"));
	await see(page, t("hiring.rate.p75"));
	await see(page, /over your budget|예산을 .* 넘어요/);
	await tap(page, t("publishing.editor.publish"));
	await see(page, t("hiring.budget.ask.publish"));
});

surveyTool("empty-month", "report", async (page, t) => {
	await tap(page, t("hiring.report.earlier"));
	await see(page, t("hiring.report.empty"));
});

surveyTool("report", "report", (page, t) => see(page, t("hiring.report.notSpent")));

surveyTool("budget", "report", (page, t) => tap(page, t("hiring.budget.edit")));

test("the report downloads as a CSV that keeps its byte order mark", async () => {
	const page = await run.open({ as: owner, path: "hiring/report" });
	const downloading = page.waitForEvent("download");
	await tap(page, textsIn("ko")("hiring.report.export"));
	assert.match(fs.readFileSync(await (await downloading).path(), "utf8"), /^\uFEFF월,가게/);
});
