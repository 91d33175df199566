// A browser draws buttons and texts with the app's own elements, so these check what React Native
// for Web would otherwise have done for them.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { makePost, makeShop } from "../support/fixtures.js";
import { control, see, startBrowserRun } from "./support/browser.js";
import { textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const ko = textsIn("ko");
const title = "주말 저녁에 홀 서빙과 마감 정리를 함께 맡아 오래 일해 주실 성실한 분을 찾아요";
const owner = await run.server.signUp("owner");
await makePost(owner, await makeShop(owner), { title, period: "long" });
const page = await run.open({ as: await run.server.signUp("seeker"), width: 320 });
await see(page, title);

test("a long title is cut at two lines", async () => {
	const { shown, whole } = await page.getByText(title).evaluate((text) => {
		const line = Number.parseFloat(getComputedStyle(text).lineHeight);
		return { shown: text.clientHeight / line, whole: text.scrollHeight / line };
	});
	assert.equal(shown, 2);
	assert.ok(whole > 2);
});

test("a button dims while it is pressed", async () => {
	const button = control(page, ko("posts.filter.title"));
	const opacity = () => button.evaluate((element) => Number(getComputedStyle(element).opacity));
	await button.hover();
	await page.mouse.down();
	assert.ok((await opacity()) < 1);
	await page.mouse.move(0, 0);
	await page.mouse.up();
	assert.equal(await opacity(), 1);
});

test("a pill is chosen with Space or Enter", async () => {
	await control(page, ko("posts.filter.period.short"), "radio").press("Space");
	await page.getByText(title).waitFor({ state: "detached" });
	await control(page, ko("common.all"), "radio").press("Enter");
	await see(page, title);
});
