import assert from "node:assert/strict";
import { after, test } from "node:test";
import { makePost, makeShop } from "../support/fixtures.js";
import { see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);
const owner = await run.server.signUp("owner");
const shop = await makeShop(owner, { name: "역삼 골목커피" });

test("a field that another device changed", async () => {
	let edits = 0;
	const path = `shop-editor?id=${shop.id}`;
	await survey(run, "edit-conflict", { as: owner, path }, async (page, t) => {
		await type(page, t("shops.editor.name"), "골목커피 본점");
		edits += 1;
		await owner.put(`/shops/${shop.id}`, { name: `골목커피 ${edits}호점` });
		await tap(page, t("common.save"));
		await see(page, t("common.conflict.field"));
	});
	assert.equal((await owner.get(`/shops/${shop.id}`)).name, `골목커피 ${edits}호점`);
});

test("Seoul's list, opened in Busan with no signal", async () => {
	await makePost(owner, shop, { title: "저녁 홀 서빙" });
	const as = await run.server.signUp("seeker");
	await survey(run, "list-from-elsewhere", { as }, async (page, t) => {
		await page.waitForFunction(() => localStorage.cache?.includes("저녁 홀 서빙"));
		await page.route("**/api/**", (route) => route.abort());
		await page.context().setGeolocation({ latitude: 35.1578, longitude: 129.0592 });
		await page.reload();
		await see(page, t("map.foundNear", { place: "|" }).split("|")[0]);
		await see(page, /^31\d\.\d km/);
	});
});
