// Draws the README's picture from a running `npm run demo`: node scripts/screenshots.js URL PASSWORD
import sharp from "sharp";
import { launchChromium, openPhone } from "../e2e/support/browser.js";
import { apiClient } from "../testing/apiClient.js";
import { GANGNAM } from "../testing/fixtures.js";

const [url, password] = process.argv.slice(2);
const [WIDTH, HEIGHT, GUTTER] = [390, 844, 16];

const signIn = (loginId) => apiClient(url).post("/sign-in", { loginId, password });
const [seeker, owner] = [await signIn("sample-seeker"), await signIn("sample-owner")];
const { items } = await apiClient(url, seeker.token).get("/posts", GANGNAM);
const screens = [
	{ as: seeker },
	{ as: seeker, path: `jobs/${items[0].id}`, scheme: "light" },
	{ as: owner },
	{ as: owner, path: "hiring/cost", scheme: "light" },
];

const browser = await launchChromium();
const shots = [];
for (const [index, screen] of screens.entries()) {
	const page = await openPhone(browser, url, screen);
	await page.waitForLoadState("networkidle");
	shots.push({ input: await page.screenshot(), left: index * (WIDTH + GUTTER), top: 0 });
}
await browser.close();

const sheet = {
	width: screens.length * (WIDTH + GUTTER) - GUTTER,
	height: HEIGHT,
	channels: 4,
	background: "transparent",
};
await sharp({ create: sheet }).composite(shots).toFile("docs/screens.png");
