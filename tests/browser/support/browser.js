// These helpers run the built browser app against the real server, in Chromium at a phone's size.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import { GANGNAM } from "../../support/fixtures.js";
import { startTestServer } from "../../support/testServer.js";

const BROWSER_APP = fileURLToPath(new URL("../../../mobile/dist", import.meta.url));

function findChromium() {
	const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
		["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(folder, name)),
	);
	const found = process.env.CHROMIUM ?? onPath.find((file) => fs.existsSync(file));
	if (!found)
		throw new Error("Chromium is needed: put it on the PATH, or set CHROMIUM to its file.");
	return found;
}

export const launchChromium = () =>
	chromium.launch({ executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] });

/** Runs in the page, and fills localStorage before the app first starts. */
function storeOnce(entries) {
	if (localStorage.length > 0) return;
	for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
}

const stored = (state) => JSON.stringify({ state, version: 1 });

/**
 * Opens a page with its own storage, like a separate phone. It is signed in `as` an account, is
 * `at` a GPS position (null denies the permission), and opens on a deep link's `path`.
 */
export async function openPhone(browser, url, options) {
	const {
		as,
		at = GANGNAM,
		path: link = "",
		width = 390,
		language = "ko",
		scheme = "dark",
		textSize = "normal",
		deviceScaleFactor,
	} = options;
	const context = await browser.newContext({
		baseURL: url,
		viewport: { width, height: width < 360 ? 640 : 844 },
		deviceScaleFactor,
		hasTouch: true,
		locale: language,
		...(at && {
			geolocation: { latitude: at.lat, longitude: at.lng },
			permissions: ["geolocation"],
		}),
	});
	await context.addInitScript(storeOnce, {
		preferences: stored({ language, scheme, textSize }),
		...(as && { token: as.token, session: stored({ user: as.user }) }),
	});
	const page = await context.newPage();
	await page.goto(`/${link}`);
	return page;
}

/**
 * Starts a server and a browser, as `{ server, open, close }`. `open` takes `openPhone`'s options,
 * and `close` fails if any page threw an error.
 */
export async function startBrowserRun() {
	const [server, browser] = await Promise.all([
		startTestServer({ browserAppDir: BROWSER_APP }),
		launchChromium(),
	]);
	const thrown = [];
	return {
		server,
		async open(options = {}) {
			const page = await openPhone(browser, server.url, options);
			return page.on("pageerror", (error) => thrown.push(error.stack));
		},
		async close() {
			await browser.close();
			await server.close();
			assert.deepEqual(thrown, []);
		},
	};
}

/**
 * Finds the control of that name on the front screen. If there are several it takes the last, which
 * is the dialog's when one is open.
 */
export const control = (page, name, role = "button") =>
	page.getByRole(role, { name, exact: typeof name === "string" }).last();

export const tap = (page, name, role) => control(page, name, role).click();

export const type = (page, label, text) =>
	page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

/** Waits for text to show. */
export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
