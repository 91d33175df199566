// Installs the product as an operator would, far from the checkout.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { signUp } from "../support/apiClient.js";
import { scratchFolder } from "../support/scratchFolder.js";
import { startServerProcess } from "../support/serverProcess.js";
import { launchChromium, openPhone, see } from "./support/browser.js";

const CHECKOUT = fileURLToPath(new URL("../..", import.meta.url));
const { version } = JSON.parse(fs.readFileSync(path.join(CHECKOUT, "package.json")));

const browser = await launchChromium();
after(() => browser.close());

const run = async (cwd, program, ...args) =>
	(await promisify(execFile)(program, args, { cwd })).stdout.trim();

async function installsAndServes(t, source) {
	const home = scratchFolder();
	fs.writeFileSync(path.join(home, "package.json"), "{}");
	await run(home, "npm", "install", "--no-audit", "--prefer-offline", source);
	assert.equal(await run(home, "npx", "local-part-time-job", "--version"), version);
	assert.deepEqual(
		fs
			.readdirSync(path.join(home, "node_modules"))
			.filter((name) => /^(expo|react|metro)/.test(name)),
		[],
	);

	const command = path.join(home, "node_modules/.bin/local-part-time-job");
	const server = await startServerProcess({ DATA_DIR: path.join(home, "data") }, [command]);
	t.after(() => server.stop());
	const page = await openPhone(browser, server.url, {
		as: await signUp(server.url, "seeker"),
		path: "chats",
	});
	await see(page, "채팅");
	await page.close();
}

test("the packed tarball serves the app and the API", async (t) => {
	const folder = scratchFolder();
	const tarball = await run(CHECKOUT, "npm", "pack", "--silent", "--pack-destination", folder);
	await installsAndServes(t, path.join(folder, tarball));
});

test("the last commit, installed by its git URL, serves the app and the API", (t) =>
	installsAndServes(t, `git+file://${CHECKOUT}`));
