import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { after, test } from "node:test";
import { consentTo, SHOP_TAGS } from "@local-part-time-job/domain";
import { workedScene } from "../support/reputationScene.js";
import { see, startBrowserRun, tap } from "./support/browser.js";
import { survey } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const { owner, worker, hire, shop, post, place, staff } = await workedScene(run.server);
for (const [index, { tag }] of staff.entries()) await tag(...SHOP_TAGS.slice(0, 2 + index));
await owner.put(`/hires/${hire.id}/feedback`, { tags: ["quick_learner", "hire_again"] });
await worker.put("/me/consents", consentTo(["age", "trackRecord"]));

const showing = (key) => (page, t) => see(page, t(key));

const SCREENS = {
	"shop-reputation": [worker, `shops/${shop.id}`, showing("reputation.shop.title")],
	"post-reputation": [
		undefined,
		`jobs/${post.id}`,
		(page, t) => page.getByText(t("reputation.tags.paid_on_time")).scrollIntoViewIfNeeded(),
	],
	"shop-tags": [
		worker,
		`shifts/${staff[0].shift.id}`,
		async (page, t) => {
			await tap(page, t("reputation.ask.worker.title"));
			await see(page, t("reputation.ask.worker.seenBy"));
		},
	],
	"track-record": [worker, "track-record", showing("reputation.sharing.label")],
	"praised-applicant": [owner, `applicants/${post.id}`, showing("reputation.tags.quick_learner")],
	"consent-banner": [worker, "", showing("privacy.consents.banner")],
	consents: [worker, "settings/consents", showing("privacy.consents.why")],
	"location-log": [worker, "settings/location-log", showing("privacy.location.purposes.clock_in")],
};

for (const [name, [as, path, arrive]] of Object.entries(SCREENS))
	test(`${name} is sound`, () => survey(run, name, { as, path, at: place }, arrive));

test("Settings downloads one's own data as a file", async () => {
	const page = await run.open({ as: worker, path: "settings", language: "en" });
	await tap(page, "Download my data");
	const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Download")]);
	const data = JSON.parse(await fs.readFile(await download.path(), "utf8"));
	assert.deepEqual([data.users[0].id, data.hires[0].id], [worker.id, hire.id]);
});
