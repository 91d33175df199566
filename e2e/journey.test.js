import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pointFrom, TEMPLATES } from "@local-part-time-job/domain";
import { GANGNAM, makeProfile, makeResume, makeShop } from "../testing/fixtures.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";

const run = await startBrowserRun();
after(run.close);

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

	await boss.goto(`/applicants/${post.id}`);
	await see(boss, "카페 경력 이력서");
	await boss.goto(`/recommended/${post.id}`);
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
