// Draws the README's picture from a running `npm run demo`.
// Usage: node scripts/screenshots.js URL PASSWORD
import sharp from "sharp";
import { launchChromium, openPhone, see } from "../tests/browser/support/browser.js";
import { apiClient } from "../tests/support/apiClient.js";
import { GANGNAM } from "../tests/support/fixtures.js";

const [url, password] = process.argv.slice(2);
const [WIDTH, HEIGHT, GUTTER] = [390, 844, 16];

const signIn = (loginId) => apiClient(url).post("/sign-in", { loginId, password });
const [seeker, owner] = [await signIn("sample-seeker"), await signIn("sample-owner")];
const { items } = await apiClient(url, seeker.token).get("/posts", GANGNAM);
const [nearest] = items;
const screens = [
	{ as: seeker, shows: nearest.title },
	{ as: seeker, path: "applications", scheme: "light", shows: "캘린더에 담기" },
	{ as: owner, shows: "오늘 근무" },
	{ as: owner, path: "hiring/report", scheme: "light", shows: "가게별" },
];

const browser = await launchChromium();
const shots = [];
for (const [index, screen] of screens.entries()) {
	const page = await openPhone(browser, url, screen);
	await see(page, screen.shows);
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
