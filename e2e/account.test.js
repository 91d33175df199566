import { after, test } from "node:test";
import { see, startBrowserRun, tap } from "./support/browser.js";
import { survey } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

test("sign-in, with its errors", () =>
	survey(run, "sign-in", {}, async (page, t) => {
		await tap(page, t("account.signIn"));
		await see(page, t("account.loginId"));
		await tap(page, t("account.signIn"));
		await see(page, t("common.checkFields"));
	}));
