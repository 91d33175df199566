import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays, koreanDate } from "@local-part-time-job/domain";
import sharp from "sharp";
import { suspendAccount, takeDown } from "../../server/features/moderation/operator.js";
import { makeChat, sayOnce, until } from "../support/chat.js";
import { makeResume, TINY_IMAGE } from "../support/fixtures.js";
import { control, see, startBrowserRun, tap } from "./support/browser.js";
import { survey, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);
const ko = textsIn("ko");
const { signUp, ctx } = run.server;

async function startChat() {
	const owner = await signUp("owner", { displayName: "박서준" });
	const seeker = await signUp("seeker", { displayName: "김민아" });
	const chat = await makeChat(
		owner,
		seeker,
		{ name: "역삼 골목커피" },
		{ title: "주말 마감 바리스타" },
	);
	return { ...chat, path: `chats/${chat.thread.id}`, room: `/threads/${chat.thread.id}` };
}

const interview = () => ({
	kind: "interview",
	date: addDays(koreanDate(Date.now()), 2),
	time: "15:00",
	place: "역삼 골목커피 2층 사무실",
});

test(
	"a message that comes while scrolled up moves nothing, and is read once reached",
	{ timeout: 120_000 },
	async (t) => {
		const { owner, seeker, thread, path } = await startChat();
		for (let number = 1; number <= 25; number += 1)
			await sayOnce(owner, thread, `${number}번째 글`);
		const page = await run.open({ as: seeker, path });
		t.after(() => page.context().close());
		const unreadIs = (count) =>
			until(async () => (await seeker.get("/threads/unread")).count === count, t.signal);
		await unreadIs(0);
		const list = page.getByTestId("messages");
		await list.hover();
		await page.mouse.wheel(0, -300);
		await until(() => list.evaluate(({ scrollTop }) => scrollTop >= 300), t.signal);
		const placeOfLast = async () => (await page.getByText("25번째 글").boundingBox()).y;
		const before = await placeOfLast();

		await sayOnce(owner, thread, "방금 온 글");
		await see(page, ko("chat.unseen", { unseen: 1 }));
		assert.equal(await placeOfLast(), before);
		await unreadIs(1);
		await tap(page, ko("chat.unseen", { unseen: 1 }));
		await see(page, "방금 온 글");
		await unreadIs(0);
	},
);

test("a room with a photo, links and an appointment, then a hire", async () => {
	const { owner, seeker, post, thread, path, room } = await startChat();
	const page = await run.open({ as: owner, path });
	await tap(page, ko("chat.attach.title"));
	const choosing = page.waitForEvent("filechooser");
	await tap(page, ko("chat.attach.library"));
	const buffer = await sharp({
		create: { width: 900, height: 600, channels: 3, background: "teal" },
	})
		.png()
		.toBuffer();
	await (await choosing).setFiles({ name: "door.png", mimeType: "image/png", buffer });
	await see(page, ko("chat.state.sent"));
	await page.context().close();
	await sayOnce(owner, thread, "못 찾으면 010-1234-5678로 전화 주세요. map.example.com/abc");

	const asSeeker = { as: seeker, path };
	await survey(run, "chat-photo", asSeeker, (page) =>
		page.locator("img[src^='blob:']").first().waitFor(),
	);
	await survey(run, "chat-photo-opened", asSeeker, async (page, t) => {
		await tap(page, new RegExp(`^${t("chat.photo")}$`));
		await control(page, t("chat.reportMessage")).waitFor();
	});
	await survey(run, "chat-propose", { as: owner, path }, async (page, t) => {
		await tap(page, t("chat.attach.title"));
		await tap(page, t("chat.appointment.propose"));
		await control(page, t("chat.appointment.send")).waitFor();
	});
	const { id } = await owner.post(`${room}/appointments`, interview());
	await survey(run, "chat-appointment", asSeeker, (page, t) =>
		control(page, t("chat.appointment.accept")).waitFor(),
	);

	await seeker.put(`/appointments/${id}`, { status: "accepted" });
	const application = await seeker.post(`/posts/${post.id}/applications`, {
		resumeId: (await makeResume(seeker)).id,
	});
	await owner.put(`/applications/${application.id}`, { status: "hired" });
	await sayOnce(owner, thread, "그날 봬요!");
	await survey(run, "chat-hired", asSeeker, (page, t) =>
		see(page, t("chat.hire.active")).then(() => see(page, "그날 봬요!")),
	);
});

test(
	"a photo that is not yet uploaded outlasts a reload, and leaves the device once sent",
	{ timeout: 120_000 },
	async (t) => {
		const { owner, seeker, path, room } = await startChat();
		const page = await run.open({ as: seeker, path });
		const filesKept = () =>
			page.evaluate(async () => {
				const done = (request) => new Promise((resolve) => (request.onsuccess = resolve));
				const { target } = await done(indexedDB.open("unsent-files"));
				return (await done(target.result.transaction("files").objectStore("files").count())).target
					.result;
			});
		// An upload that is never let through stands for a slow link.
		await page.route("**/api/photos", () => {});
		await tap(page, ko("chat.attach.title"));
		const choosing = page.waitForEvent("filechooser");
		await tap(page, ko("chat.attach.library"));
		await (
			await choosing
		).setFiles({ name: "door.png", mimeType: "image/png", buffer: TINY_IMAGE });
		await see(page, ko("chat.state.sending"));

		await page.reload();
		await page.waitForFunction(() => document.querySelector("img[src^='blob:']")?.naturalWidth > 0);
		assert.equal(await filesKept(), 1);
		await page.unrouteAll({ behavior: "ignoreErrors" });
		await page.reload();
		await see(page, ko("chat.state.sent"));
		const { items } = await owner.get(`${room}/messages`);
		assert.deepEqual(
			items.map(({ photoUrl }) => Boolean(photoUrl)),
			[true],
		);
		await until(async () => (await filesKept()) === 0, t.signal);
		await page.context().close();
	},
);

test("the pinned appointment shows its whole time on a small phone with the largest text", async () => {
	const { owner, seeker, thread, path, room } = await startChat();
	// "Wed" is the widest of the days' names.
	const { date } = interview();
	const wednesday = addDays(date, (10 - new Date(date).getUTCDay()) % 7);
	await owner.post(`${room}/appointments`, { ...interview(), date: wednesday });
	await sayOnce(owner, thread, "그날 봬요!");
	const page = await run.open({
		as: seeker,
		path,
		width: 320,
		language: "en",
		textSize: "largest",
	});
	const time = page
		.getByRole("button")
		.getByText(/15:00$/)
		.first();
	assert.ok(
		await time.evaluate(
			(text) => text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight + 1,
		),
	);
	await page.context().close();
});

test("a photo and a message that failed are sent, in order, by one tap", async (t) => {
	const { owner, seeker, path, room } = await startChat();
	const page = await run.open({ as: seeker, path });
	t.after(() => page.context().close());
	await page.route("**/api/photos", (route) => route.fulfill({ status: 503 }));
	await tap(page, ko("chat.attach.title"));
	const choosing = page.waitForEvent("filechooser");
	await tap(page, ko("chat.attach.library"));
	await (await choosing).setFiles({ name: "door.png", mimeType: "image/png", buffer: TINY_IMAGE });
	await page.locator("img[src^='blob:']").first().waitFor();
	await page.getByRole("textbox").fill("이 문이 맞나요?");
	await tap(page, ko("chat.send"));
	const retry = page.getByText(ko("chat.tapToRetry"));
	await retry.nth(1).waitFor();

	await page.unrouteAll();
	await retry.first().click();
	const received = async () => (await owner.get(`${room}/messages`)).items;
	await until(async () => (await received()).length === 2, t.signal);
	const inOrder = (await received()).toSorted((a, b) => a.seq - b.seq);
	assert.deepEqual(
		inOrder.map(({ photoUrl }) => Boolean(photoUrl)),
		[true, false],
	);
});

test("an open room follows a take-down and a suspension", async () => {
	const { owner, seeker, thread, path } = await startChat();
	const { id } = await sayOnce(owner, thread, "통장 사본과 비밀번호를 보내세요");
	const page = await run.open({ as: seeker, path });
	await see(page, "통장 사본과");
	await takeDown(ctx, { type: "message", id });
	await see(page, ko("chat.removed"));
	assert.equal(await page.getByText("통장 사본과").count(), 0);
	await suspendAccount(ctx, { account: owner.id });
	await see(page, ko("chat.readOnly.suspended"));
	await page.context().close();
	await survey(run, "chat-suspended", { as: seeker, path }, (page, t) =>
		see(page, t("chat.removed")),
	);
});
