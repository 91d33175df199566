import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pointFrom, postFromTemplate, TEMPLATES } from "@local-part-time-job/domain";
import { GANGNAM, makePost, makeProfile, makeShop } from "../support/fixtures.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const owner = await run.server.signUp("owner", { phone: "010-1234-5678" });
const seeker = await run.server.signUp("seeker");
await makeProfile(seeker);

const posts = [];
for (const [name, category, template, metres] of [
	["모퉁이 커피", "cafe", 1, 180],
	["한결식당 강남점", "hall", 0, 500],
	["바로배달 역삼", "delivery", 1, 1400],
]) {
	const shop = await makeShop(owner, { name, ...pointFrom(GANGNAM, metres, 60) });
	const fields = postFromTemplate(TEMPLATES[category][template], {
		language: "ko",
		now: Date.now(),
	});
	posts.push(
		await makePost(owner, shop, { ...fields, category, hourlyWage: 15_000, sharePhone: true }),
	);
}
const rider = posts.at(-1);

test("Home and its filters", async () => {
	await survey(run, "home", { as: seeker }, async (page, t) => {
		await see(page, "500 m");
		const topOf = async (key) => (await control(page, t(key), "radio").boundingBox()).y;
		assert.equal(await topOf("trade.period.same_day"), await topOf("common.all"), "one line");
	});
	await survey(run, "home-filters", { as: seeker }, async (page, t) => {
		await tap(page, t("posts.filter.title"));
		await see(page, t("posts.filter.show", { count: 3, number: 3 }));
	});
});

test("Job detail", () =>
	survey(run, "job-detail", { as: seeker, path: `jobs/${rider.id}` }, async (page, t) => {
		await tap(page, t("hiring.pay.title.month"));
		await tap(page, t("people.myFit.title"));
		await see(page, t("people.myFit.hint"));
	}));

test("a cached job that refreshes quickly is not shown as out of date", async () => {
	const page = await run.open({ as: seeker, path: `jobs/${rider.id}`, language: "en" });
	await page.waitForFunction((id) => localStorage.cache?.includes(`["posts","${id}"]`), rider.id);
	await page.clock.install();
	await page.reload();
	await see(page, rider.description);
	await page.clock.runFor(5000);
	await page.getByText("Last updated").waitFor({ state: "hidden" });
});

test("the dashboard", () =>
	survey(run, "dashboard", { as: owner }, (page) => see(page, rider.title)));

test("the menu of one's own post", () =>
	survey(run, "post-menu", { as: owner, path: `jobs/${rider.id}` }, (page, t) =>
		tap(page, t("publishing.manage")),
	));

test("the post editor's steps", async () => {
	await survey(run, "post-templates", { as: owner, path: "post-editor" }, (page, t) =>
		see(page, t("publishing.templates.title")),
	);
	for (const [index, step] of ["job", "schedule", "needs", "pay"].entries()) {
		await survey(
			run,
			`post-${step}`,
			{ as: owner, path: `post-editor?from=${rider.id}` },
			(page, t) =>
				tap(
					page,
					t("common.step", { number: index + 1, label: t(`publishing.steps.${step}`) }),
					"tab",
				),
		);
	}
});

test("a same-day post goes from template to open in four taps, then is closed and reopened", async () => {
	const page = await run.open({ as: owner, language: "en" });
	await tap(page, "New post");
	await tap(page, "Cook", "radio");
	await tap(page, /Dishwasher today/);
	await tap(page, "Publish");
	await see(page, "Your post is live.");
	await tap(page, "Manage post");
	await tap(page, "Close post");
	await page.getByTestId("confirm").click();
	await see(page, "The post is closed.");
	await tap(page, "Manage post");
	await tap(page, "Reopen");
	await see(page, "The post is open again.");
});

test("acceptance 6: a wage below the minimum is refused beside its field", async () => {
	const page = await run.open({ as: owner, language: "en", path: `post-editor?from=${rider.id}` });
	await type(page, "Wage (₩/h)", "9,000");
	await tap(page, "Publish");
	await see(page, "The wage must be at least the minimum");
});
