import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import { PASSWORD } from "../support/apiClient.js";
import { makeShop } from "../support/fixtures.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);
run.server.ctx.settings.operator = {
	name: "예시 주식회사",
	contact: "help@example.com",
	filingNumber: "J0000000000000",
};

const seeker = await run.server.signUp("seeker", { displayName: "김민아", phone: "010-1234-5678" });
const owner = await run.server.signUp("owner", { displayName: "박정호" });

const ko = textsIn("ko");

async function openSignUp(page, t) {
	await type(page, t("account.loginId"), `mina-${randomUUID().slice(0, 8)}`);
	await type(page, t("account.password"), PASSWORD);
	await tap(page, t("account.signIn"));
	await tap(page, t("account.unknown.create"));
	await type(page, t("account.repeat"), PASSWORD);
}

/**
 * These screens need nothing but their address. Each row gives who opens it and a text that it
 * shows.
 */
const PLAIN_SCREENS = [
	["welcome", undefined, "settings.operator.name"],
	["recover", undefined, "account.recover.how"],
	["privacy", undefined, "settings.privacy.sections.stored.heading"],
	["setup", await run.server.signUp(), "account.location.why"],
	["profile", owner, "account.links.MyListings.label"],
	["settings/name", seeker, "account.phoneHint"],
	["settings/password", seeker, "settings.password.effect"],
	["settings/recovery-code", seeker, "settings.code.lost"],
	["delete-account", seeker, "settings.deletion.stays"],
];

for (const [path, as, text] of PLAIN_SCREENS) {
	test(path, () =>
		survey(run, path.replace("/", "-"), { as, path }, (page, t) =>
			see(page, t(text, { value: "예시 주식회사" })),
		),
	);
}

test("settings, unfolded", () =>
	survey(run, "settings", { as: seeker, path: "settings" }, async (page, t) => {
		await see(page, t("settings.operator.name", { value: "예시 주식회사" }));
		await tap(page, t("settings.notifications"));
		await tap(page, t("settings.appearance"));
		await see(page, t("settings.textSize"));
	}));

test("sign-in, with its errors", () =>
	survey(run, "sign-in", { path: "sign-in" }, async (page, t) => {
		await tap(page, t("account.signIn"));
		await see(page, t("common.checkFields"));
	}));

test("sign-up", () => survey(run, "sign-up", { path: "sign-in" }, openSignUp));

test("the recovery code", () =>
	survey(run, "recovery-code", { path: "sign-in" }, async (page, t) => {
		await openSignUp(page, t);
		await tap(page, t("account.consent.all"), "checkbox");
		await tap(page, t("account.signUp.submit"));
		await see(page, t("account.code.why"));
	}));

test("a recovery code can be saved as a file", async () => {
	const page = await run.open({ as: seeker, path: "settings/recovery-code" });
	await type(page, ko("settings.password.current"), PASSWORD);
	await tap(page, ko("settings.code.renew"));
	const code = await page.getByText(/^(\w{5}-){3}\w{5}$/).textContent();
	const [file] = await Promise.all([
		page.waitForEvent("download"),
		tap(page, ko("account.code.save")),
	]);
	assert.equal(
		await readFile(await file.path(), "utf8"),
		ko("account.code.file", { loginId: seeker.loginId, code }),
	);
});

test("the safety menu, the report dialog and the blocked users", async () => {
	const as = await run.server.signUp("seeker");
	const path = `shops/${(await makeShop(owner)).id}`;
	await survey(run, "safety-menu", { as, path }, async (page, t) => {
		await tap(page, t("safety.menu"));
		await see(page, t("safety.block.hint"));
	});
	await survey(run, "report", { as, path }, async (page, t) => {
		await tap(page, t("safety.menu"));
		await tap(page, t("safety.report.action"));
		await tap(page, t("safety.report.reasons.scam"), "radio");
	});
	await as.put(`/blocks/${owner.id}`);
	await survey(run, "blocked", { as, path: "settings/blocked" }, (page) => see(page, "박정호"));
});

test("the page's language follows the setting, also after a reload", async () => {
	const page = await run.open({ as: seeker, path: "settings" });
	const pageLanguage = () => page.getAttribute("html", "lang");
	await tap(page, ko("settings.appearance"));
	await tap(page, "English", "radio");
	await see(page, "Largest");
	assert.equal(await pageLanguage(), "en");
	await page.reload();
	await tap(page, "Language, theme and text size");
	await tap(page, "한국어", "radio");
	await see(page, ko("settings.appearance"));
	assert.equal(await pageLanguage(), "ko");
});

test("an account can be deleted from a browser, leaving nothing on the device", async () => {
	const as = await run.server.signUp("seeker", { displayName: "떠나는사람" });
	const page = await run.open({ as, path: "delete-account" });
	await type(page, ko("settings.password.current"), PASSWORD);
	await tap(page, ko("settings.deletion.submit"));
	await tap(page, ko("settings.deletion.confirm"));
	await control(page, ko("account.signIn")).waitFor();
	assert.equal((await as.send("GET", "/me")).status, 401);
	const stored = await page.evaluate(() => JSON.stringify(localStorage));
	assert.deepEqual(
		[as.token, as.loginId, "떠나는사람"].filter((secret) => stored.includes(secret)),
		[],
	);
});
