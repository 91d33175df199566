import assert from "node:assert/strict";
import { after, test } from "node:test";
import { notify } from "../../server/features/notices/notify.js";
import { makeChat, say, until } from "../support/chat.js";
import { makeListing, makePost, makeResume, makeShop } from "../support/fixtures.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);
const ko = textsIn("ko");
const { signUp } = run.server;

async function converse(thread, lines) {
	for (const [speaker, body] of lines) {
		const socket = await speaker.connect();
		await say(socket, thread, body);
		socket.close();
	}
}

const startChat = async (owner, name, post) =>
	makeChat(owner, await signUp("seeker", { displayName: name }), { name: "역삼 골목커피" }, post);

test("acceptance 9 and 10: two people chat, through a spell with no signal", async (t) => {
	const { owner, seeker, thread } = await startChat(await signUp("owner"), "김민아");
	const path = `chats/${thread.id}`;
	const [seekerPage, ownerPage] = [
		await run.open({ as: seeker, path }),
		await run.open({ as: owner, path }),
	];
	t.after(() => Promise.all([seekerPage, ownerPage].map((page) => page.context().close())));
	const box = seekerPage.getByLabel(ko("chat.message"), { exact: true });

	// Enter arrives while the last syllable is still being composed, and again once it is not.
	await box.fill("지금 갈게");
	const keyboard = await seekerPage.context().newCDPSession(seekerPage);
	await keyboard.send("Input.imeSetComposition", {
		text: "요",
		selectionStart: 1,
		selectionEnd: 1,
	});
	await keyboard.send("Input.dispatchKeyEvent", {
		type: "rawKeyDown",
		key: "Enter",
		windowsVirtualKeyCode: 229,
	});
	await keyboard.send("Input.insertText", { text: "요" });
	await box.press("Enter");
	await see(ownerPage, "지금 갈게요");
	await see(seekerPage, ko("chat.state.read"));
	assert.equal(await box.inputValue(), "");

	await seekerPage.context().setOffline(true);
	await box.fill("지하철이에요");
	await tap(seekerPage, ko("chat.send"));
	await see(seekerPage, ko("chat.state.sending"));
	await type(ownerPage, ko("chat.message"), "천천히 오세요");
	await tap(ownerPage, ko("chat.send"));
	await see(seekerPage, ko("chat.waiting"));

	await seekerPage.context().setOffline(false);
	await Promise.all([see(ownerPage, "지하철이에요"), see(seekerPage, "천천히 오세요")]);
	const { items } = await owner.get(`/threads/${thread.id}/messages`);
	assert.deepEqual(
		items.map(({ body }) => body),
		["지금 갈게요", "천천히 오세요", "지하철이에요"],
	);

	await tap(seekerPage, ko("common.back"));
	await converse(thread, [[owner, "뒷문으로 들어오세요"]]);
	await tap(seekerPage, /뒷문으로 들어오세요/);
	await box.waitFor();
});

test("scrolling up loads older messages", { timeout: 60_000 }, async (t) => {
	const { owner, seeker, thread } = await startChat(await signUp("owner"), "김민아");
	await converse(
		thread,
		Array.from({ length: 70 }, (_, index) => [owner, `${index + 1}번째 글`]),
	);
	const page = await run.open({ as: seeker, path: `chats/${thread.id}` });
	t.after(() => page.context().close());
	await see(page, "70번째 글");
	await page.getByTestId("messages").hover();
	await until(async () => {
		await page.mouse.wheel(0, -600);
		return page.getByText(/^1번째 글$/).isVisible();
	}, t.signal);
});

test("the chat screens", async () => {
	const owner = await signUp("owner", { displayName: "박서준" });
	const asking = await startChat(owner, "이도윤", { title: "주말 마감 바리스타" });
	await converse(asking.thread, [
		[asking.seeker, "안녕하세요! 공고 보고 연락드려요."],
		[asking.seeker, "카페 경력은 6개월인데 지원해도 될까요?"],
		[owner, "그럼요. 머신은 저희가 알려 드려요. 내일 3시에 잠깐 들러 주실 수 있나요?"],
		[asking.seeker, "네, 갈게요!"],
	]);
	const applying = await startChat(owner, "김민아", { title: "평일 저녁 홀 서빙 구해요" });
	const resumeId = (await makeResume(applying.seeker)).id;
	await applying.seeker.post(`/posts/${applying.post.id}/applications`, { resumeId });
	await converse(applying.thread, [
		[owner, "이력서 잘 봤어요. 보건증 있으세요?"],
		[applying.seeker, "네, 지난달에 새로 받았어요."],
	]);
	const seller = await signUp("owner");
	const listing = await makeListing(seller, { confidential: true, title: "선릉역 1층 카페 양도" });
	const enquiry = await owner.post("/threads", { contextType: "premises", contextId: listing.id });
	await converse(enquiry, [
		[owner, "권리금 조정이 가능할까요?"],
		[seller, "직접 보시고 말씀 나눠요."],
	]);

	await survey(run, "chats", { as: owner, path: "chats" }, (page) => see(page, "이도윤"));
	await survey(
		run,
		"chat-job",
		{ as: asking.seeker, path: `chats/${asking.thread.id}` },
		async (page, t) => {
			await Promise.all([see(page, "네, 갈게요!"), see(page, "역삼 골목커피")]);
			await page.context().setOffline(true);
			await type(page, t("chat.message"), "보건증도 가져갈까요?");
			await tap(page, t("chat.send"));
			await see(page, t("chat.waiting"));
		},
	);
	await survey(
		run,
		"chat-application",
		{ as: owner, path: `chats/${applying.thread.id}` },
		async (page, t) => {
			await see(page, "카페 경력 이력서");
			await tap(page, /지난달에/);
			await control(page, t("chat.reportMessage")).waitFor();
		},
	);
	await survey(run, "chat-listing", { as: owner, path: `chats/${enquiry.id}` }, (page) =>
		Promise.all([see(page, "직접 보시고"), see(page, "권리금 조정이")]),
	);
	await survey(
		run,
		"chat-failed",
		{ as: owner, path: `chats/${asking.thread.id}` },
		async (page, t) => {
			await owner.delete(`/blocks/${asking.seeker.id}`);
			await page.reload();
			await see(page, "네, 갈게요!");
			await page.context().setOffline(true);
			await type(page, t("chat.message"), "내일 뵐게요.");
			await tap(page, t("chat.send"));
			await owner.put(`/blocks/${asking.seeker.id}`);
			await page.context().setOffline(false);
			await see(page, t("chat.tapToRetry"));
		},
	);
});

test("the inbox", async () => {
	const [seeker, owner] = [await signUp("seeker"), await signUp("owner")];
	const shop = await makeShop(owner, { name: "역삼 골목커피" });
	const post = await makePost(owner, shop, { title: "평일 저녁 홀 서빙 구해요" });
	const details = {
		postId: post.id,
		postTitle: post.title,
		// No listing has this id, as if it had been deleted.
		listingId: seeker.id,
		listingTitle: "선릉역 1층 카페 양도",
		price: 85_000_000,
		status: "hired",
	};
	for (const kind of ["same_day_post", "listing_price_cut", "application_decided"])
		await notify(run.server.ctx, [seeker.id], kind, details);
	await seeker.put("/notices/read", { kinds: ["same_day_post"] });
	await survey(run, "notices", { as: seeker, path: "notices" }, (page, t) =>
		see(page, t("notices.readAll")).then(() => see(page, details.listingTitle)),
	);
	await survey(run, "chats-empty", { as: seeker, path: "chats" }, (page, t) =>
		see(page, t("chat.empty.title")),
	);

	const page = await run.open({ as: seeker, path: "notices" });
	await tap(page, ko("notices.readAll"));
	await control(page, ko("notices.readAll")).waitFor({ state: "detached" });
	assert.equal((await seeker.get("/notices/unread")).count, 0);
});
