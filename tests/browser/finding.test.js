import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pointFrom } from "@local-part-time-job/domain";
import { PASSWORD } from "../support/apiClient.js";
import { freshPlace, GANGNAM, makePost, makeShop } from "../support/fixtures.js";
import { see, startBrowserRun, tap } from "./support/browser.js";
import { survey, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);
const t = textsIn("ko");
const owner = await run.server.signUp("owner", { phone: "010-2468-1357" });
const shop = await makeShop(owner, { name: "달빛카페 역삼점", ...pointFrom(GANGNAM, 420) });
const daytime = { startTime: "10:00", endTime: "15:00", sharePhone: true, beginnersWelcome: true };
const newPost = (fields) => makePost(owner, shop, { ...daytime, ...fields });
const post = await newPost({ title: "주말 바리스타 구해요", specialty: "barista" });
const other = await newPost({ title: "점심 홀 서빙", category: "hall", mealsProvided: true });

/** A page whose `press` taps a control and counts the tap. */
async function counting(options) {
	const page = await run.open(options);
	const counter = { page, taps: 0 };
	counter.press = async (locator) => {
		counter.taps++;
		await locator.last().click();
	};
	counter.button = (name, role = "button") => page.getByRole(role, { name, exact: true });
	return counter;
}

test("from a shared link with no account to a sent application takes 6 taps, and then 3", async () => {
	const phone = await counting({ at: null, path: `jobs/${post.id}?via=link` });
	const { page, press, button } = phone;
	const typeInFocus = async (label, text) => {
		await page.getByLabel(label, { exact: true }).and(page.locator(":focus")).waitFor();
		await page.keyboard.insertText(text);
	};
	await press(button(t("people.apply.action")));
	await typeInFocus(t("account.loginId"), "mina2027");
	await page.keyboard.press("Enter");
	await typeInFocus(t("account.password"), PASSWORD);
	await page.keyboard.press("Enter");
	await typeInFocus(t("account.repeat"), PASSWORD);
	await tap(page, t("account.consent.all"), "checkbox");
	await press(button(t("account.signUp.submit")));
	await typeInFocus(t("account.name"), "김민아");
	await press(button(t("account.setup.submit")));
	await press(button("1년 이상", "radio"));
	await press(button(t("finding.resume.have"), "radio"));
	await press(button(t("people.apply.submit")));
	await see(page, t("account.code.title"));
	assert.equal(phone.taps, 6);
	const [{ resume }] = (await owner.get(`/posts/${post.id}/applications`)).items;
	assert.deepEqual([resume.title, resume.experiences[0].months], ["김민아의 이력서", 12]);

	await page.context().grantPermissions(["geolocation"]);
	await page.context().setGeolocation({ latitude: GANGNAM.lat, longitude: GANGNAM.lng });
	await page.goto("/home");
	await see(page, t("finding.code.reminder"));
	phone.taps = 0;
	await press(page.getByText(other.title));
	await press(button(t("people.apply.action")));
	await press(button(t("people.apply.submit")));
	await see(page, t("people.apply.sent"));
	assert.equal(phone.taps, 3);
	assert.equal((await owner.get(`/posts/${other.id}/applications`)).items.length, 1);
	await page.context().close();
});

test("the search follows typing, but not while a syllable is being composed", async () => {
	const page = await run.open({ path: "browse" });
	const asked = new Set();
	page.on("request", (request) => asked.add(new URL(request.url()).searchParams.get("q")));
	await page.getByRole("searchbox").click();
	const ime = await page.context().newCDPSession(page);
	await page.clock.install();
	await ime.send("Input.imeSetComposition", { text: "서비", selectionStart: 2, selectionEnd: 2 });
	await page.clock.runFor(2000);
	await ime.send("Input.dispatchKeyEvent", {
		type: "rawKeyDown",
		key: "Enter",
		windowsVirtualKeyCode: 229,
	});
	await ime.send("Input.insertText", { text: "서빙" });
	await page.getByText(post.title).waitFor({ state: "detached" });
	await see(page, other.title);
	assert.deepEqual([...asked].filter(Boolean), ["서빙"]);
	await page.context().close();
});

test("the poster prints on one sheet of A4, even with the longest names", async () => {
	const longest = "가나다라 ".repeat(10).trim();
	const wordy = await makeShop(owner, { name: longest, ...freshPlace() });
	for (let made = 0; made < 4; made++) await makePost(owner, wordy, { title: longest });
	const page = await run.open({ as: owner, path: `poster/${wordy.id}` });
	await tap(page, t("finding.poster.print"));
	const source = await page.locator("iframe").getAttribute("srcdoc");
	const sheet = await page.context().newPage();
	await sheet.setContent(source);
	await see(sheet, longest);
	const pdf = (await sheet.pdf({ preferCSSPageSize: true })).toString("latin1");
	assert.match(pdf, /\/Count 1\b/);
	assert.match(pdf, /\/MediaBox \[0 0 59[45][\d.]* 84[12]/);
	await page.context().close();
});

test("the screens of finding work are whole and accessible", async () => {
	const seeker = await run.server.signUp("seeker", { phone: "010-1111-2222" });
	await seeker.put(`/posts/${post.id}/saved`);
	await seeker.post("/saved-searches", {
		...GANGNAM,
		q: "바리스타",
		category: ["cafe"],
		minWage: 12_000,
	});
	const search = async (page, words) => {
		await page.getByRole("searchbox").fill(words);
		await page.keyboard.press("Enter");
	};
	const screens = {
		"guest-home": [{ path: "browse" }, (page) => see(page, post.title)],
		"guest-shop": [{ path: `shops/${shop.id}?via=link` }, (page) => see(page, post.title)],
		"guest-post": [{ path: `jobs/${post.id}` }, (page) => see(page, post.title)],
		"guest-join": [
			{ path: `jobs/${post.id}` },
			async (page, t) => {
				await tap(page, t("people.apply.action"));
				await see(page, t("finding.join.why.apply"));
			},
		],
		"search-recent": [
			{ as: seeker },
			async (page, t) => {
				await search(page, "바리스타");
				await see(page, t("finding.alerts.add"));
				await page.getByRole("searchbox").click();
				await see(page, t("finding.search.forget"));
			},
		],
		"search-empty-map": [
			{ as: seeker },
			async (page, t) => {
				await search(page, "초밥");
				await tap(page, t("map.showMap"));
				await see(page, t("posts.empty.clear"));
			},
		],
		"saved-searches": [
			{ as: seeker, path: "saved-jobs" },
			async (page, t) => {
				await see(page, post.title);
				await page.getByText(t("finding.saved.searches"), { exact: true }).click();
				await see(page, "“바리스타”");
			},
		],
		"quick-resume": [
			{ as: seeker, path: `apply/${post.id}` },
			(page, t) => see(page, t("finding.resume.heading")),
		],
		share: [
			{ as: owner, path: `jobs/${post.id}` },
			async (page, t) => {
				await tap(page, t("finding.share.action"));
				await see(page, t("finding.share.copy"));
			},
		],
		poster: [
			{ as: owner, path: `poster/${shop.id}` },
			(page, t) => see(page, t("finding.poster.scan")),
		],
	};
	for (const [name, [options, arrive]] of Object.entries(screens))
		await survey(run, name, options, arrive);
});
