// These tests run the nearby list with no location permission, no signal or no tiles, and check
// which requests leave the browser.
import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { LANDMARKS, pointFrom } from "@local-part-time-job/domain";
import sharp from "sharp";
import {
	GANGNAM,
	makePost,
	makeProfile,
	makeResume,
	makeShop,
	TINY_IMAGE,
} from "../support/fixtures.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const ko = textsIn("ko");
const seeker = await run.server.signUp("seeker", { displayName: "김민아" });
const owner = await run.server.signUp("owner", { displayName: "박정호" });
await makeProfile(seeker, { lat: 37.485, lng: 126.93 });

const GOLDEN_ANGLE = 137.5;
const spiral = (count, nearestM, farthestM) =>
	Array.from({ length: count }, (_, index) =>
		pointFrom(
			GANGNAM,
			nearestM + (farthestM - nearestM) * Math.sqrt(index / count),
			index * GOLDEN_ANGLE,
		),
	);

const shop = await makeShop(owner, { name: "역삼 국밥", ...pointFrom(GANGNAM, 500, 60) });
for (const title of ["저녁 홀 서빙", "주말 주방 보조"]) await makePost(owner, shop, { title });
for (const point of spiral(16, 1800, 2900)) await makePost(owner, await makeShop(owner, point));

const portrait = await sharp({
	create: { width: 2016, height: 1512, channels: 3, background: "chocolate" },
})
	.withMetadata({ orientation: 6 })
	.jpeg()
	.toBuffer();

const STACK = ko("map.pin", { total: 2, distance: "500 m" });

async function openMap(page, t) {
	await tap(page, t("map.showMap"));
	await see(page, t("map.total", { total: 18 }));
	await page.getByTestId("map scale").waitFor();
}

async function drag(page, from, east, south) {
	await from.hover();
	const { x, y, width, height } = await from.boundingBox();
	await page.mouse.down();
	await page.mouse.move(x + width / 2 + east, y + height / 2 + south, { steps: 8 });
	await page.mouse.up();
}

/** Reloads `page` as if the app had been built with one more of app.config.js's `extra` values. */
async function rebuildWith(page, name, value) {
	await page.route("**/js/web/index-*.js", async (route) => {
		const script = await (await route.fetch()).text();
		const body = script.replace(new RegExp(`(${name}\\\\*":\\\\*")`), `$1${value}`);
		await route.fulfill({ contentType: "text/javascript", body });
	});
	await page.reload();
}

test("with location refused, a seeker picks a point and sees the jobs around it", async () => {
	const page = await run.open({ as: seeker, at: null });
	await tap(page, ko("map.useMyLocation"));
	await see(page, ko("map.origin.deniedInBrowser"));
	await tap(page, ko("map.pickOnMap"));
	assert.ok(await control(page, ko("map.picker.confirm")).isDisabled());

	const gangnam = LANDMARKS.findIndex(({ name }) => name.ko === "강남역");
	await page.getByLabel(ko("map.picker.landmark")).selectOption(String(gangnam));
	await page.getByTestId("map scale").waitFor();
	await drag(page, page.getByTestId("map"), 0, 90);
	await tap(page, ko("map.picker.confirm"));
	await see(page, "저녁 홀 서빙");

	await page.reload();
	const { lat } = await page.evaluate(() => JSON.parse(localStorage.origin).state.picked);
	assert.ok(lat > LANDMARKS[gangnam].lat + 0.004, "dragging the map down aims further north");
	await see(page, /강남역/);
	await see(page, "저녁 홀 서빙");
});

test("a pin opens its jobs when tapped, and not when the map is dragged by it", async () => {
	const page = await run.open({ as: seeker });
	await openMap(page, ko);
	const before = await control(page, STACK).boundingBox();
	await drag(page, control(page, STACK), -60, 0);
	// Of the eight steps, only the one that starts the gesture may be lost.
	await page.waitForFunction(
		([pin, left]) => pin.getBoundingClientRect().x < left,
		[await control(page, STACK).elementHandle(), before.x - 50],
	);
	assert.equal(await page.getByText("저녁 홀 서빙").count(), 0);

	await control(page, STACK).tap();
	await see(page, "주말 주방 보조");
});

test("10,000 pins are drawn as a few dozen, and all are counted", async () => {
	const page = await run.open({ as: seeker });
	const pins = spiral(10_000, 0, 3000).map(({ lat, lng }) => [lat, lng, 1]);
	await page.route("**/api/posts/pins?*", (route) =>
		route.fulfill({ json: { pins, truncated: false } }),
	);
	await tap(page, ko("map.showMap"));
	await see(page, ko("map.total", { total: "10,000" }));
	const clusters = page.getByRole("button", { name: /확대하기/ });
	await clusters.first().waitFor();
	const counts = (await clusters.allInnerTexts()).map((text) => Number(text.replace(",", "")));
	assert.ok(counts.length < 100);
	assert.equal(
		counts.reduce((sum, count) => sum + count),
		10_000,
	);
});

test("offline after a first load, lists and unvisited screens open and writes are blocked", async () => {
	const page = await run.open({ as: seeker });
	await see(page, "저녁 홀 서빙");
	await page.waitForFunction(() => localStorage.cache?.includes("저녁 홀 서빙"));
	const lazyScripts = JSON.parse(
		fs.readFileSync(new URL("../../mobile/dist/lazy-scripts.json", import.meta.url)),
	);
	await page.waitForFunction(
		(scripts) => scripts.every((src) => performance.getEntriesByName(location.origin + src).length),
		lazyScripts,
	);

	await page.route("**/api/**", (route) => route.abort());
	await page.context().setGeolocation({ latitude: GANGNAM.lat + 0.001, longitude: GANGNAM.lng });
	await page.context().setOffline(true);
	await tap(page, ko("map.showMap"));
	await control(page, STACK).waitFor();
	await page.getByTestId("Profile tab").click();
	await tap(page, ko("account.links.Identity.label"));
	await type(page, ko("account.name"), "김민지");
	await tap(page, ko("common.save"));
	await see(page, ko("common.offline"));
	assert.equal(await page.getByLabel(ko("account.name")).last().inputValue(), "김민지");

	// The page can be fetched again, but the API still cannot, and the phone has moved.
	await page.context().setOffline(false);
	await page.on("dialog", (dialog) => dialog.accept()).goto("/");
	await see(page, ko("common.lastUpdated", { when: "" }));
	await see(page, "저녁 홀 서빙");
});

async function addPhoto(page, t, bytes) {
	const chooser = page.waitForEvent("filechooser");
	await tap(page, t("photos.add"));
	await (await chooser).setFiles({ name: "a.jpg", mimeType: "image/jpeg", buffer: bytes });
}

test("a file that is no photo is explained, and a portrait is uploaded upright and shrunk", async () => {
	const { id } = await makeResume(seeker);
	const page = await run.open({ as: seeker, path: `resume/${id}` });
	await addPhoto(page, ko, Buffer.from("text"));
	await see(page, ko("photos.unreadable"));
	await addPhoto(page, ko, portrait);
	await page.getByAltText(ko("photos.numbered", { number: 1 })).waitFor();
	const saved = page.waitForResponse(
		(response) => response.url().endsWith(id) && response.request().method() === "PUT",
	);
	await tap(page, ko("common.save"));

	const { photoUrl } = await (await saved).json();
	const { body } = await seeker.send("GET", photoUrl.replace("/api", ""));
	const { width, height } = await sharp(body).metadata();
	assert.deepEqual([width, height], [960, 1280]);
});

test("with no keys, nothing is asked of any other host", async () => {
	const page = await run.open({ as: seeker });
	const hosts = new Set();
	await page.route("**", (route) => {
		const { origin } = new URL(route.request().url());
		hosts.add(origin);
		return origin === run.server.url ? route.continue() : route.abort();
	});
	await page.reload();
	await openMap(page, ko);
	assert.deepEqual([...hosts], [run.server.url]);
});

test("with a Mapbox token, tiles are drawn beneath the pins, and the pins stay if the tiles fail", async () => {
	const page = await run.open({ as: seeker });
	let tilesWork = true;
	await page.route("https://api.mapbox.com/**", (route) =>
		tilesWork ? route.fulfill({ contentType: "image/png", body: TINY_IMAGE }) : route.abort(),
	);
	await rebuildWith(page, "mapboxToken", "pk.test");
	const gangnamTile = page.waitForRequest(
		"https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/512/12/3493/1587@2x?access_token=pk.test",
	);
	await openMap(page, ko);
	await gangnamTile;
	await control(page, /OpenStreetMap/, "link").waitFor();
	await page.getByLabel("Mapbox", { exact: true }).waitFor();

	tilesWork = false;
	await tap(page, ko("map.zoomIn"));
	await tap(page, STACK);
	await see(page, "저녁 홀 서빙");
});

test("with a Sentry DSN, an unhandled error is reported with the role and nothing personal", async () => {
	const page = await run.open({ as: seeker });
	// This page is meant to throw.
	page.removeAllListeners("pageerror");
	await page.route("**/envelope/**", (route) => route.abort());
	await rebuildWith(page, "sentryDsn", `${run.server.url.replace("//", "//key@")}/1`);
	await see(page, "저녁 홀 서빙");
	await page.waitForFunction(() => window.onerror);

	const report = page.waitForRequest("**/envelope/**");
	await page.evaluate(() => setTimeout(() => JSON.parse("010-1234-5678 내일 봬요")));
	const sent = (await report).postData();
	assert.match(sent, /"type":"SyntaxError"/);
	assert.match(sent, /"role":"seeker"/);
	for (const personal of ["1234-5678", "내일", "37.497", seeker.token, seeker.id, "김민아"])
		assert.ok(!sent.includes(personal), personal);
	await openMap(page, ko);
});

const SURVEYS = {
	map: [{ as: seeker }, openMap],
	"map-stack": [
		{ as: seeker },
		async (page, t) => {
			await openMap(page, t);
			await tap(page, t("map.zoomIn"));
			await tap(page, t("map.pin", { total: 2, distance: "500 m" }));
			await see(page, "저녁 홀 서빙");
		},
	],
	origins: [
		{ as: seeker },
		async (page, t) => {
			await tap(page, t("map.origin.change", { place: t("map.origin.here") }));
			await see(page, t("map.origin.home"));
		},
	],
	"no-origin": [
		{ as: seeker, at: null },
		async (page, t) => {
			await tap(page, t("map.useMyLocation"));
			await see(page, t("map.origin.deniedInBrowser"));
		},
	],
	"point-picker": [
		{ as: seeker, at: null },
		async (page, t) => {
			await tap(page, t("map.pickOnMap"));
			await page.getByTestId("map scale").waitFor();
		},
	],
	photo: [
		{ as: seeker, path: "resume" },
		async (page, t) => {
			await addPhoto(page, t, portrait);
			await page.getByAltText(t("photos.numbered", { number: 1 })).waitFor();
		},
	],
};

for (const [name, [options, arrive]] of Object.entries(SURVEYS))
	test(`survey: ${name}`, () => survey(run, name, options, arrive));
