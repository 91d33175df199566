import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { pointFrom, TEMPLATES } from "@local-part-time-job/domain";
import { hiredScene } from "../support/shiftScene.js";
import { freshPlace, makeResume, makeShop } from "../support/fixtures.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const moment = (day, time) => new Date(`2027-04-${day}T${time}+09:00`);

/** Phones whose clocks follow the server's. */
const timed = {
	...run,
	async open({ path = "", ...options }) {
		const page = await run.open(options);
		await page.clock.setSystemTime(run.server.clock.now());
		await page.goto(`/${path}`);
		return page;
	},
};

test("from a post for tonight to asking back, on two phones", { timeout: 240_000 }, async () => {
	run.server.clock.set(moment("05", "14:00"));
	const place = freshPlace();
	const boss = await run.server.signUp("owner");
	await makeShop(boss, place);
	const open = (as, path, at) => timed.open({ as, path, at, language: "en" });
	const owner = await open(boss, "post-editor");
	await tap(owner, new RegExp(TEMPLATES.cafe.find(({ period }) => period === "same_day").title.en));
	const t = textsIn("en");
	await tap(owner, t("common.step", { number: 3, label: t("publishing.steps.schedule") }), "tab");
	await type(owner, "Start time", "18:00");
	await type(owner, "End time", "02:00");
	await tap(owner, t("common.step", { number: 5, label: t("publishing.steps.pay") }), "tab");
	await tap(owner, "Publish");
	await see(owner, "Your post is live.");
	const [post] = await boss.getAll("/me/posts");

	async function applicant(displayName) {
		const seeker = await run.server.signUp("seeker", { displayName });
		await makeResume(seeker);
		const page = await open(seeker, `apply/${post.id}`);
		await tap(page, "I am an adult", "checkbox");
		await tap(page, "Send application");
		await page.getByTestId("toast").waitFor();
		await page.context().close();
		return seeker;
	}
	const mina = await applicant("김민아");
	await owner.goto(`/applicants/${post.id}`);
	await tap(owner, "Hire");
	const junho = await applicant("이준호");
	await tap(owner, "Confirm the hire");
	await see(owner, "Every place is filled");
	await owner.goto("/dashboard");
	const phones = [owner, await open(mina, "applications")];
	async function passTimeTo(day, time) {
		run.server.clock.set(moment(day, time));
		for (const page of phones) await page.clock.setSystemTime(moment(day, time));
		await Promise.all(phones.map((page) => page.reload()));
	}

	await see(owner, "Not confirmed");
	await tap(phones[1], "I'll be there");
	await see(owner, /^Confirmed$/);

	await passTimeTo("05", "18:20");
	await tap(owner, "Didn't come");
	await tap(owner, "Find cover");
	await see(owner, "Earlier applicants (1)");
	await tap(owner, "Post and offer");
	await control(owner, "Looking for cover").waitFor();
	await tap(phones[1], "Answer the no-show");
	await type(phones[1], "What happened?", "The bus broke down.");
	await tap(phones[1], "Send");
	await see(phones[1], "The owner has been told.");
	await phones.pop().context().close();

	const cover = await open(junho, "applications?list=offers", pointFrom(place, 50));
	phones.push(cover);
	// A post that runs into the night is for adults only, so accepting asks about age.
	async function accept() {
		await tap(cover, "Accept");
		await tap(cover, "I am an adult", "checkbox");
		await tap(cover, t("people.mine.acceptOffer"));
	}
	await accept();
	await tap(owner, "Choose cover (1)");
	await tap(owner, "Hire");
	await tap(owner, "Confirm the hire");
	await see(owner, "Every place is filled");
	await cover.goto("/applications");
	await tap(cover, "Clock in");
	await owner.goto("/dashboard");
	await see(owner, /^Working$/);

	await passTimeTo("06", "02:05");
	await tap(cover, "Clock out");
	await see(cover, "Clock out now?");
	await tap(cover, "Clock out");
	await see(cover, /^18:20–/);
	const [done] = await junho.getAll("/me/shifts");
	assert.deepEqual([done.status, done.worked.minutes], ["done", 435]);

	await owner.goto(`/shifts/${done.id}`);
	await tap(owner, "Ask back");
	await tap(owner, "Send the offer");
	await tap(cover, /^Offers/, "radio");
	await accept();
	await cover.waitForURL(/chat/);
	await cover.goto("/applications");
	await control(cover, "I'll be there").waitFor();
	await Promise.all(phones.map((page) => page.context().close()));
});

test("the screens of a busy evening", { timeout: 480_000 }, async (context) => {
	run.server.clock.set(moment("11", "12:00"));
	const { owner, worker, shop, ...scene } = await hiredScene(run.server, {
		title: "저녁 마감 바리스타",
	});
	await owner.put(`/shops/${shop.id}`, {
		directions: "2번 출구 앞 건물 2층",
		fiveOrMoreStaff: true,
	});
	await owner.put(`/hires/${scene.hire.id}`, { reportNote: "뒷문으로 와서 점장님을 찾아 주세요." });
	const others = [];
	for (const name of ["이준호", "남궁서연", "Alexandria Montgomery", "박지우"])
		others.push((await scene.hireSomeone(name)).worker);
	await scene.seeker("최하은", {});
	const worked = await scene.work(await scene.shiftOn(), { from: moment("11", "17:48") });
	await worker.put(`/shifts/${worked.id}/proposal`, {
		startTime: "17:48",
		endTime: "02:00",
		breakMinutes: 0,
		note: "바빠서 쉬지 못했어요.",
	});
	run.server.clock.set(moment("12", "17:30"));
	const changes = [{ status: "cancelled" }, { lateMinutes: 20 }, { status: "confirmed" }];
	for (const [index, change] of changes.entries()) {
		const [{ id }] = await others[index].getAll("/me/shifts", {
			from: "2027-04-12",
			to: "2027-04-12",
		});
		await others[index].put(`/shifts/${id}`, change);
	}
	const tonight = await scene.shiftOn();
	await worker.put(`/shifts/${tonight.id}`, { status: "confirmed" });

	const screens = [
		["shifts-my-work", worker, "applications", "2번 출구"],
		["shifts-code-entry", worker, "applications", "2번 출구", "shifts.clockIn.byCode"],
		["shifts-today", owner, "dashboard", "이준호"],
		["shifts-cover", owner, "dashboard", "이준호", "shifts.cover.action", "15,000"],
		["shifts-roster", owner, "roster", "이준호"],
		["shifts-add", owner, "roster", "이준호", "shifts.add.action"],
		["shifts-proposal", owner, `shifts/${worked.id}`, "바빠서", "shifts.history"],
		["shifts-month", worker, "shifts", "18:00"],
		["shifts-code-link", worker, `clock/${shop.id}/123456`, "2번 출구"],
		["shifts-ask-back", owner, "hiring/again", "이준호", "shifts.askBack.action"],
		["shifts-code", owner, "clock-code", /^\d{3} \d{3}$/],
	];
	for (const [name, as, path, text, key, then] of screens)
		await context.test(name, () =>
			survey(timed, name, { as, path }, async (page, t) => {
				await see(page, text);
				if (key) await tap(page, t(key));
				if (then) await see(page.getByRole("dialog"), then);
			}),
		);
});

test("hours are corrected, an unclocked shift is settled, and the calendar downloads", async () => {
	run.server.clock.set(moment("19", "12:00"));
	const scene = await hiredScene(run.server);
	const [first, second] = await scene.shifts();
	run.server.clock.set(moment("21", "12:00"));
	const open = (as, path) => timed.open({ as, path, language: "en" });
	const worker = await open(scene.worker, `shifts/${first.id}`);
	await tap(worker, "Enter the hours");
	await type(worker, "End time", "02:40");
	await tap(worker, "Propose");
	await see(worker, "Waiting for the other side");

	const owner = await open(scene.owner, "dashboard");
	await tap(owner, "2 shifts have hours to settle");
	await tap(owner, "Worked as planned");
	await owner.getByTestId("confirm").click();
	await tap(owner, "Agree to the hours");
	await see(owner, "All hours are settled");
	await see(worker, "8 h 10 min");
	assert.equal((await scene.owner.get(`/shifts/${second.id}`)).worked.minutes, 450);

	await worker.goto("/applications");
	await see(worker, "I'll be there");
	const [file] = await Promise.all([worker.waitForEvent("download"), tap(worker, "Calendar file")]);
	assert.match(fs.readFileSync(await file.path(), "utf8"), /DTSTART:20270421T090000Z/);
	await Promise.all([owner, worker].map((page) => page.context().close()));
});
