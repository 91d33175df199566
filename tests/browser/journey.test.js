import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pointFrom, TEMPLATES } from "@local-part-time-job/domain";
import { freshPlace, GANGNAM, makeProfile, makeResume, makeShop } from "../support/fixtures.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

/**
 * Runs in the page. Once a toast shows, it returns its position and what a tap on it would reach.
 */
function toastStanding() {
	const toast = document.querySelector("[data-testid=toast]");
	if (!toast) return null;
	const { x, y, width, height } = toast.getBoundingClientRect();
	const reached = document.elementFromPoint(x + width / 2, y + height / 2);
	return { top: y, takesTaps: toast.contains(reached) || reached.contains(toast) };
}

test("an owner posts, a seeker applies and accepts an offer, and the two chat", async () => {
	const owner = await run.server.signUp("owner");
	const seeker = await run.server.signUp("seeker", { displayName: "Mina" });
	await makeShop(owner, pointFrom(GANGNAM, 500));
	await makeProfile(seeker);
	await makeResume(seeker);

	const title = new RegExp(TEMPLATES.cafe.find(({ period }) => period === "long").title.en);

	const boss = await run.open({ as: owner, language: "en" });
	await tap(boss, "New post");
	await tap(boss, title);
	await tap(boss, "Publish");
	await see(boss, "Your post is live.");
	const [post] = await owner.getAll("/me/posts");

	const mina = await run.open({ as: seeker, language: "en" });
	await see(mina, "500 m");
	await tap(mina, title);
	await tap(mina, "Apply");
	await tap(mina, "Send application");
	await control(mina, "Applied").waitFor();

	const back = await control(mina, "Back").boundingBox();
	const [toast] = await Promise.all([mina.waitForFunction(toastStanding), tap(mina, "Applied")]);
	const { top, takesTaps } = await toast.jsonValue();
	assert.ok(top >= back.y + back.height, "the toast covers Back");
	assert.equal(takesTaps, false);

	await boss.goto(`/applicants/${post.id}`);
	await see(boss, "카페 경력 이력서");
	await boss.goto(`/recommended/${post.id}`);
	await tap(boss, /^Mina/);
	await tap(boss, "Offer");
	await tap(boss, "Send offer");
	await see(boss, "Offer sent.");

	await mina.goto("/applications?list=offers");
	await tap(mina, "Accept");
	await see(mina, "Offer accepted.");
	await boss.goto("/chats");
	await tap(boss, /Mina/);
	await type(boss, "Message", "Can you start at six?");
	await tap(boss, "Send");
	await see(mina, "Can you start at six?");
	assert.equal((await seeker.getAll("/me/offers"))[0].status, "accepted");
});

for (const [trade, category, label, title] of [
	["chef", "kitchen_chef", "Head chef", "Head chef, Korean kitchen"],
	["barista", "cafe", "Café", "Weekend café opening"],
	["catering", "restaurant", "Restaurant", "Weekend banquet staff"],
	["rider", "delivery", "Delivery", "Weekend shop rider"],
]) {
	test(`${trade}: from template to filtered search, application and checklist`, async () => {
		const place = freshPlace();
		const [owner, seeker] = [await run.server.signUp("owner"), await run.server.signUp("seeker")];
		await makeShop(owner, place);
		await makeProfile(seeker, { ...place, categories: [category] });
		await makeResume(seeker);

		const boss = await run.open({ as: owner, language: "en", path: "post-editor" });
		await tap(boss, label, "radio");
		await tap(boss, new RegExp(title));
		if (category === "kitchen_chef") await type(boss, "Pay (₩/month)", "380만원");
		await tap(boss, "Publish");
		await see(boss, "Your post is live.");
		const [post] = await owner.getAll("/me/posts");

		const page = await run.open({ as: seeker, language: "en", at: place });
		await tap(page, `${label} 1`, "checkbox");
		await tap(page, new RegExp(title));
		await see(page, "How you fit");
		await tap(page, "Apply");
		if (post.adultsOnly) await tap(page, "I am an adult", "checkbox");
		await tap(page, "Send application");
		await control(page, "Applied").waitFor();
		await Promise.all([boss.close(), page.close()]);

		await survey(
			run,
			`trade-${trade}`,
			{ as: seeker, at: place, path: `jobs/${post.id}` },
			(page, t) => see(page, t("people.myFit.title")),
		);
	});
}
