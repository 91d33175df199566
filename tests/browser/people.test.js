import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays, koreanDate, koreanInstant, pointFrom } from "@local-part-time-job/domain";
import {
	freshPlace,
	GANGNAM,
	makePost,
	makeProfile,
	makeResume,
	makeShop,
} from "../support/fixtures.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const { signUp } = run.server;
const owner = await signUp("owner", { displayName: "박정훈" });
const mina = await signUp("seeker", { displayName: "김민아" });
const junho = await signUp("seeker", { displayName: "이준호" });
const seoyeon = await signUp("seeker", { displayName: "최서연" });

const shop = await makeShop(owner, { name: "모퉁이 커피 역삼점" });
const post = await makePost(owner, shop, {
	title: "주말 오픈 바리스타",
	specialty: "barista",
	weekdays: [0, 6],
	startTime: "08:00",
	endTime: "14:00",
	headcount: 2,
	minExperienceMonths: 6,
	healthCertificateRequired: true,
	preferredCertificates: ["barista_private"],
});
const evening = await makePost(owner, shop, { title: "평일 저녁 마감", weekdays: [1, 2, 3, 4, 5] });
const night = await makePost(owner, shop, { title: "심야 음료 제조", adultsOnly: true });

const qualifications = {
	skills: ["espresso", "latte_art"],
	healthCertificateExpiresOn: addDays(koreanDate(Date.now()), 200),
};
await makeProfile(mina, {
	...pointFrom(GANGNAM, 900),
	...qualifications,
	categories: ["cafe", "hall"],
	specialties: ["barista", "counter"],
	experienceMonths: { cafe: 18 },
	certificates: ["barista_private"],
	intro: "오픈 준비부터 마감까지 혼자 해 봤어요. 라떼아트 자신 있어요.",
});
await makeProfile(seoyeon, {
	...pointFrom(GANGNAM, 1800, 90),
	categories: ["hall"],
	periods: ["long", "short"],
	availableDays: [5, 6],
	experienceMonths: { hall: 24 },
});

async function apply(seeker, { id }, resume, note) {
	await seeker.post(`/posts/${id}/applications`, {
		resumeId: resume.id,
		note,
		confirmsAdult: true,
	});
}
const offer = ({ id }, seeker) =>
	owner.post(`/posts/${id}/offers`, {
		seekerId: seeker.id,
		message: "프로필 보고 연락드려요. 이번 주부터 가능하실까요?",
	});

await makeResume(mina, { title: "홀 서빙 이력서", experiences: [] });
const resume = await makeResume(mina, {
	...qualifications,
	title: "바리스타 1년 6개월",
	certifications: ["barista_private"],
	experiences: [
		{ shop: "언덕 로스터스", role: "바리스타", months: 14, category: "cafe" },
		{ shop: "밀밭 베이커리", role: "음료·계산", months: 4, category: "cafe" },
	],
});
await apply(junho, post, await makeResume(junho, { title: "성실하게 배우겠습니다" }));
await apply(mina, post, resume, "이번 주말부터 바로 출근할 수 있어요.");
await apply(mina, evening, resume);
await owner.put(`/posts/${evening.id}`, { hourlyWage: 14_000, status: "closed" });
await offer(night, mina);
await seoyeon.put(`/offers/${(await offer(post, seoyeon)).id}`, { status: "accepted" });

/**
 * Adds a test that surveys a screen once `text` shows and the `taps` are done. Each tap is a text's
 * key and a role.
 */
function surveyed(name, as, path, text, ...taps) {
	test(name, () =>
		survey(run, name, { as, path }, async (page, t) => {
			await see(page, text instanceof Function ? text(t) : text);
			for (const [key, role, values] of taps) await tap(page, new RegExp(t(key, values)), role);
		}),
	);
}

const days = (t) => t("people.profile.days");
surveyed("profile-work", mina, "talent-profile", days);
surveyed("profile-skills", mina, "talent-profile", days, ["people.profile.steps.skills", "tab"]);
surveyed("profile-place", mina, "talent-profile", days, ["people.profile.steps.place", "tab"]);
surveyed("resumes", mina, "resumes", resume.title);
surveyed("resume-editor", mina, `resume/${resume.id}`, (t) => t("people.resumes.name"));
surveyed("certificate", junho, "resume", (t) => t("people.resumes.name"), [
	"people.certificate.other",
]);
surveyed("apply", mina, `apply/${night.id}`, resume.title);
surveyed("my-applications", mina, "applications", evening.title);
surveyed("my-offers", mina, "applications?list=offers", night.title);
surveyed("accept", mina, "applications?list=offers", night.title, ["people.mine.accept"]);
surveyed("applicants", owner, `applicants/${post.id}`, resume.title);
surveyed("applicant-order", owner, `applicants/${post.id}`, resume.title, [
	"people.applicants.sort",
]);
const best = ["people.score.points", "button", { score: 94 }];
surveyed("sent-resume", owner, `applicants/${post.id}`, resume.title, best);
surveyed("talent-sheet", owner, `recommended/${post.id}`, "김민아", best);
surveyed("recommended", owner, `recommended/${post.id}`, "김민아");
surveyed("talent-search", owner, "talent", "김민아");
surveyed("talent-filters", owner, "talent", "김민아", ["people.search.filters"]);
surveyed("offer", owner, "talent", "김민아", ["people.offer.action"]);

test("three applicants fit on a phone's screen", async () => {
	const page = await run.open({ as: owner, path: `applicants/${post.id}` });
	const { y, height } = await page.getByTestId("candidate").nth(2).boundingBox();
	assert.ok(y + height <= page.viewportSize().height, `the third ends at ${y + height}`);
	await page.context().close();
});

test("at half past midnight an owner finds cover until two, offers it to the best, and hires", async (context) => {
	const today = addDays(koreanDate(Date.now()), 1);
	const now = koreanInstant(today, "00:30");
	run.server.clock.set(now);
	context.after(() => run.server.clock.set(Date.now()));
	const place = freshPlace();
	const [boss, near, far] = [await signUp("owner"), await signUp("seeker"), await signUp("seeker")];
	await makeShop(boss, { ...place, category: "restaurant" });
	await makeProfile(near, { ...place, categories: ["hall"] });
	await makeProfile(far, { ...pointFrom(place, 2000), categories: ["hall"] });

	const page = await run.open({ as: boss, language: "en" });
	await page.clock.setFixedTime(now);
	await tap(page, "New post");
	await tap(page, /Server today/);
	await type(page, "End time", "02:00");
	await see(page, "This shift starts in 17 h 30 min.");
	await tap(page, "Start now, at 00:30");
	await see(page, "This shift starts now.");

	await tap(page, "Share my phone number");
	await type(page, "Phone number", "010 1234 5678");
	await tap(page, "Save");
	await tap(page, "Share my phone number", "switch");
	await tap(page, "Publish");
	await see(page, "Your post is live.");
	const [{ startDate, startTime, endTime, adultsOnly, sharePhone }] =
		await boss.getAll("/me/posts");
	assert.deepEqual(
		[startDate, startTime, endTime, adultsOnly, sharePhone],
		[today, "00:30", "02:00", true, true],
	);

	await tap(page, "Matches");
	await tap(page, "Offer to the best 2");
	await tap(page, "Send offer");
	await see(page, "Offer sent.");
	assert.equal((await far.getAll("/me/offers")).length, 1);
	const [sent] = await near.getAll("/me/offers");
	await near.put(`/offers/${sent.id}`, { status: "accepted", confirmsAdult: true });
	await see(page, "Offer: Accepted");
	await tap(page, "Applicants");
	await tap(page, "Hire");
	await tap(page, "Confirm the hire");
	await tap(page, "Keep it open");
	await tap(page, "Chat");
	await control(page, "Send").waitFor();
});
