// `survey` checks a screen for accessibility faults, clipped text and words broken across lines.
// With SHOTS=1 it does so in each of the four looks below, and writes their screenshots side by
// side to tests/browser/shots/NAME.png.
import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { AxeBuilder } from "@axe-core/playwright";
import { TRADE_LABELS } from "@local-part-time-job/domain";
import { createInstance } from "i18next";
import sharp from "sharp";
import { see, tap } from "./browser.js";

const LOOKS = [
	{ width: 320, scheme: "light", language: "en" },
	{ width: 390, scheme: "dark", language: "ko" },
	{ width: 390, scheme: "light", language: "ko" },
	{ width: 320, scheme: "dark", language: "en", textSize: "largest" },
];
const SHOTS = new URL("../shots/", import.meta.url);
const GUTTER = 12;

/** The app's own `t` in a language. */
export function textsIn(language) {
	const folder = new URL(`../../../mobile/src/locales/${language}/`, import.meta.url);
	const files = fs.readdirSync(folder).filter((file) => file.endsWith(".json"));
	const translation = Object.fromEntries(
		files.map((file) => [
			file.replace(".json", ""),
			JSON.parse(fs.readFileSync(new URL(file, folder))),
		]),
	);
	Object.assign(translation.trade, TRADE_LABELS[language]);
	const i18n = createInstance();
	i18n.init({
		lng: language,
		resources: { [language]: { translation } },
		initAsync: false,
		interpolation: { escapeValue: false },
	});
	return i18n.t;
}

/**
 * Runs in the page, and finds text that passes the screen's edge and cannot be scrolled into view.
 */
function clippedTexts() {
	const scrollsSideways = (element) =>
		element &&
		(/auto|scroll/.test(getComputedStyle(element).overflowX) ||
			scrollsSideways(element.parentElement));
	return [...document.querySelectorAll("[dir=auto]")]
		.filter(
			(text) =>
				text.getBoundingClientRect().right > innerWidth + 1 &&
				!scrollsSideways(text) &&
				!text.closest("[data-testid=map]"),
		)
		.map((text) => text.textContent);
}

/** Runs in the page, and finds words and figures that start on one line and end on the next. */
function brokenWords() {
	const WORD = /[\p{L}\p{N}]+(?:[,.:]\p{N}+\p{L}*)*/gu;
	const LONGEST_REAL_WORD = 20;
	const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
	const broken = [];
	while (walker.nextNode()) {
		const node = walker.currentNode;
		for (const { 0: word, index } of node.data.matchAll(WORD)) {
			const range = new Range();
			range.setStart(node, index);
			range.setEnd(node, index + word.length);
			const [first, ...rest] = range.getClientRects();
			const isBroken = rest.some(({ top }) => top > first.top + first.height / 2);
			if (isBroken && word.length <= LONGEST_REAL_WORD) broken.push(word);
		}
	}
	return broken;
}

async function faultsOf(page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze();
	return [
		...violations
			.filter(({ impact }) => impact === "serious" || impact === "critical")
			.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
		...(await page.evaluate(clippedTexts)).map((text) => `clipped: ${text}`),
		...(await page.evaluate(brokenWords)).map((word) => `broken across lines: ${word}`),
	];
}

/**
 * Runs in the page, and measures how much taller it must be for everything that scrolls to show.
 */
const hiddenHeight = () =>
	Math.max(
		0,
		...[...document.querySelectorAll("div")]
			.filter((box) => getComputedStyle(box).overflowY === "auto")
			.map((box) => box.scrollHeight - box.clientHeight),
	);

/**
 * Takes a screenshot. With `isWhole` the page is first made taller, to show everything that
 * scrolls.
 */
async function shoot(page, isWhole) {
	const { width, height } = page.viewportSize();
	if (isWhole)
		await page.setViewportSize({
			width,
			height: Math.min(1700, height + (await page.evaluate(hiddenHeight))),
		});
	return { input: await page.screenshot(), ...page.viewportSize() };
}

async function writeSheet(name, shots) {
	const leftOf = (index) =>
		shots.slice(0, index).reduce((left, shot) => left + shot.width + GUTTER, 0);
	const sheet = {
		width: leftOf(shots.length),
		height: Math.max(...shots.map((shot) => shot.height)),
		channels: 3,
		background: "gray",
	};
	fs.mkdirSync(SHOTS, { recursive: true });
	const png = sharp({ create: sheet }).composite(
		shots.map(({ input }, index) => ({ input, left: leftOf(index), top: 0 })),
	);
	fs.writeFileSync(new URL(`${name}.png`, SHOTS), await png.png().toBuffer());
}

/**
 * Opens a phone with `options`, calls `arrive(page, t)` to reach the screen and wait for its
 * content, and then checks it. `arrive` runs once for each look, so it must be safe to repeat.
 */
export async function survey(run, name, options, arrive) {
	const shots = [];
	const faults = [];
	for (const look of process.env.SHOTS ? LOOKS : LOOKS.slice(0, 1)) {
		const page = await run.open({ ...options, ...look });
		await arrive(page, textsIn(look.language));
		// A dialog that is still fading in would be measured half transparent.
		await page.evaluate(() =>
			Promise.allSettled(
				document
					.getAnimations()
					.filter(({ effect }) => effect.getTiming().iterations === 1)
					.map(({ finished }) => finished),
			),
		);
		// A dialog gets its role only in the render that follows its animation.
		await page.waitForFunction(
			() => [...document.querySelectorAll("[aria-modal]")].at(-1)?.hasAttribute("role") ?? true,
		);
		faults.push(...(await faultsOf(page)));
		if (process.env.SHOTS) shots.push(await shoot(page, look === LOOKS[2]));
		await page.context().close();
	}
	if (shots.length > 0) await writeSheet(name, shots);
	assert.deepEqual([...new Set(faults)], [], name);
}

/**
 * Gives a function that declares a test, which surveys the screen at `path` once it shows `text`.
 * With a `key`, the control that has this text is tapped first.
 */
export const surveyTestsOn = (run) => (name, as, path, text, key) =>
	test(name, () =>
		survey(run, name, { as, path }, async (page, t) => {
			await see(page, text);
			if (key) await tap(page, t(key));
		}),
	);
