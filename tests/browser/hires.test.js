import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays, koreanDate } from "@local-part-time-job/domain";
import { hiringScene } from "../support/hiringScene.js";
import { control, startBrowserRun, tap } from "./support/browser.js";
import { surveyTestsOn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const inDays = (days) => addDays(koreanDate(Date.now()), days);
const scene = await hiringScene(run.server, {
	title: "평일 오후 바리스타",
	startDate: inDays(2),
	startTime: "13:00",
	endTime: "18:00",
	weekdays: [1, 2, 3, 4, 5],
	headcount: 2,
});
const { owner, post, shop } = scene;
const mina = await scene.seeker("김민아", {});
const junho = await scene.seeker("이준호", {});
await mina.put("/me", { phone: "010-1234-5678" });
const reportNote = "10분 일찍 뒷문으로 와서 점장님을 찾아 주세요.";
const { hireId } = await owner.put(`/applications/${(await scene.apply(mina)).id}`, {
	status: "hired",
	reportNote,
});
await mina.put(`/hires/${hireId}`, { sharesPhone: true });
await owner.post(`/hires/${hireId}/terms`, { from: inDays(30), hourlyWage: 16_000 });
await scene.apply(junho);

const surveyed = surveyTestsOn(run);

surveyed("hire-dialog", owner, `applicants/${post.id}`, "이준호", "people.applicants.hire");
surveyed("hire-owner", owner, `hires/${hireId}`, reportNote);
surveyed("hire-terms", owner, `hires/${hireId}`, reportNote, "hires.change.action");
surveyed("hire-worker", mina, `hires/${hireId}`, reportNote);
surveyed("my-hire", mina, "applications?list=applications", shop.addressText);
surveyed("dashboard-applicants", owner, "dashboard", post.title);
surveyed("held-post", mina, `jobs/${post.id}`, shop.addressText);
surveyed("all-applicants", owner, "applicants", "이준호");

test("a double tap can neither answer a dialog nor dismiss it as it appears", async () => {
	const page = await run.open({ as: owner, language: "en", path: `applicants/${post.id}` });
	await control(page, "Reject").waitFor();
	// This runs in the page, and finds what a tap on the dialog's button, or beside the dialog, would
	// reach at the moment that it is drawn.
	const reached = page.evaluate(
		() =>
			new Promise((resolve) => {
				new MutationObserver(() => {
					const box = document.querySelector("[data-testid=confirm]")?.getBoundingClientRect();
					const at = (x, y) => document.elementFromPoint(x, y).dataset.testid;
					if (box) resolve([at(box.x + 9, box.y + 9), at(9, innerHeight - 9)]);
				}).observe(document.body, { childList: true, subtree: true });
			}),
	);
	await tap(page, "Reject");
	assert.deepEqual(await reached, ["shield", "scrim shield"]);
	await tap(page, "Keep it");
	assert.equal((await junho.getAll("/me/applications"))[0].status, "submitted");
});

test("a double tap on Apply does not reach Send application, which takes its place", async () => {
	const as = await scene.seeker("박소라");
	const page = await run.open({ as, language: "en", path: `jobs/${post.id}` });
	const { x, y } = await control(page, "Apply").boundingBox();
	// This runs in the page, and finds what a second tap would reach at the moment that the form is
	// drawn.
	const reached = page.evaluate(
		([x, y]) =>
			new Promise((resolve) => {
				new MutationObserver(() => {
					if (document.body.innerText.includes("Send application"))
						resolve(document.elementFromPoint(x + 30, y + 20).dataset.testid);
				}).observe(document.body, { childList: true, subtree: true });
			}),
		[x, y],
	);
	await tap(page, "Apply");
	assert.equal(await reached, "shield");
	await tap(page, "Send application");
	await control(page, "Applied").waitFor();
});
