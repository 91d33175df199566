import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { setChecked } from "../../server/features/moderation/checks.js";
import { setOperator, suspendAccount } from "../../server/features/moderation/operator.js";
import { PASSWORD } from "../support/apiClient.js";
import { sayOnce } from "../support/chat.js";
import { GANGNAM, makeListing, makePhoto, makePost, makeShop } from "../support/fixtures.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey, surveyTestsOn, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const { server } = run;
const en = textsIn("en");
const named = (role, displayName) => server.signUp(role, { displayName });
const [operator, owner, rogue, seeker, banned] = await Promise.all([
	named("seeker", "운영자"),
	named("owner", "박사장"),
	named("owner", "최실장"),
	named("seeker", "김민아"),
	named("seeker", "정지된 사람"),
]);
await setOperator(server.ctx, { account: operator.id });
await suspendAccount(server.ctx, {
	account: banned.id,
	reason: "abuse",
	note: "채팅에서 욕설을 했어요.",
});

const shop = await makeShop(owner, { name: "달빛카페" });
const honest = await makePost(owner, shop, { title: "주말 바리스타" });
const mistaken = await makePost(owner, shop, {
	title: "케이터링 예약 담당",
	description: "단체 주문의 선입금을 확인하는 일이에요.",
});
const rogueShop = await makeShop(rogue, { name: "라운지" });
const scam = await makePost(rogue, rogueShop, {
	title: "고수익 토킹바 당일 현금 텔레그램 문의",
	description: "통장 사본과 보증금 10만원 선입금 필요",
	hourlyWage: 100_000,
});
const bait = await makePost(rogue, rogueShop, { title: "홀 서빙 급구" });
const thread = await seeker.post("/threads", { contextType: "job", contextId: bait.id });
await sayOnce(seeker, thread, "내일부터 일할 수 있어요");
const message = await sayOnce(rogue, thread, "체크카드를 퀵으로 보내 주세요");
const report = await seeker.post("/reports", {
	targetType: "message",
	targetId: message.id,
	reason: "scam",
	details: "카드를 보내래요",
});

const paper = await sharp({
	create: { width: 840, height: 1188, channels: 3, background: "ivory" },
})
	.jpeg()
	.toBuffer();
const listing = await makeListing(owner, { confidential: true });
await owner.put(`/premises/${listing.id}/check`, {
	photoUrl: await makePhoto(owner, "proof", paper),
});
const caseOf = async (match) => (await operator.getAll("/console/cases")).find(match).id;
const checked = await makeListing(owner, { confidential: true });
await setChecked(server.ctx, { type: "premises", id: checked.id }, true);
const heldCase = await caseOf(({ excerpt }) => excerpt === scam.title);
const checkCase = await caseOf(({ kind }) => kind === "check");

async function signIn(page, t, { loginId }) {
	await type(page, t("account.loginId"), loginId);
	await type(page, t("account.password"), PASSWORD);
	await tap(page, t("account.signIn"));
}

const surveyed = surveyTestsOn(run);

surveyed("post-on-hold", rogue, `jobs/${scam.id}`, "“토킹바”");
surveyed("chat-caution", seeker, `chats/${thread.id}`, message.body);
surveyed("send-proof", owner, `shops/${shop.id}`, honest.title, "moderation.check.shop.title");
surveyed("console", operator, "console", mistaken.title);
surveyed("case-held", operator, `console/${heldCase}`, "최실장");
test("case-check", () =>
	survey(run, "case-check", { as: operator, path: `console/${checkCase}` }, async (page, t) => {
		const photo = page.getByAltText(t("moderation.console.proof"));
		const { width } = await photo.boundingBox();
		await tap(page, t("photos.zoomIn"));
		await see(page, "200%");
		assert.equal(Math.round((await photo.boundingBox()).width / width), 2);
	}));
surveyed("holds", rogue, "holds", "“토킹바”");
surveyed("seller-proof", owner, `premises/${listing.id}`, listing.title);
surveyed("seller-badge", seeker, `premises/${checked.id}`, checked.title);
surveyed(
	"case-decision",
	operator,
	`console/${report.id}`,
	"최실장",
	"moderation.console.action.suspend",
);
test("suspended", () =>
	survey(run, "suspended", { path: "sign-in" }, async (page, t) => {
		await signIn(page, t, banned);
		await see(page, "채팅에서 욕설을 했어요.");
	}));

test("an operator's day", async () => {
	const desk = await run.open({ as: operator, language: "en", path: "profile" });
	await tap(desk, en("moderation.console.title"));
	const open = (text) =>
		desk.getByTestId("case").filter({ hasText: text, visible: true }).first().click();
	async function decide(action, note) {
		const label = en(`moderation.console.action.${action}`);
		await tap(desk, label);
		const field = desk.getByLabel(en("moderation.console.note"));
		await field.fill(note ?? "");
		await tap(desk, label);
		await field.waitFor({ state: "detached" });
	}

	const till = await run.open({ as: owner, language: "en", path: `jobs/${mistaken.id}` });
	await tap(till, en("moderation.appeal.ask"));
	await type(till, en("moderation.appeal.note"), "손님이 내는 돈이에요");
	await tap(till, en("moderation.appeal.send"));
	await see(desk, en("moderation.console.asked"));
	await open(mistaken.title);
	await see(desk, "손님이 내는 돈이에요");
	await decide("release");
	await see(till, "Post released");

	await till.goto(`/shops/${shop.id}`);
	await tap(till, en("moderation.check.shop.title"));
	const chooser = till.waitForEvent("filechooser");
	await tap(till, en("photos.add"));
	await (await chooser).setFiles({ name: "a.jpg", mimeType: "image/jpeg", buffer: paper });
	await till.getByTestId("photo").waitFor();
	await tap(till, en("moderation.check.send"));
	await open(shop.name);
	await desk.waitForFunction(() =>
		[...document.images].some((image) => image.naturalWidth === 840),
	);
	await decide("approve");

	await open(scam.title);
	await decide("hide", "선입금 요구");
	await see(desk, "In force");
	await desk.goBack();
	await open(message.body);
	await see(desk, "Reporter: 내일부터 일할 수 있어요");
	await decide("hide");
	await decide("restore");
	await decide("hide");
	await decide("suspend", "카드를 요구했어요");
	await control(desk, en("moderation.console.action.reinstate")).waitFor();

	const door = await run.open({ language: "en", path: "sign-in" });
	await signIn(door, en, rogue);
	await see(door, "카드를 요구했어요");
	await type(door, en("moderation.appeal.note"), "계정을 도용당했어요");
	await tap(door, en("moderation.suspended.appeal"));
	await desk.goBack();
	await open("Appeal");
	await decide("reinstate");
	await tap(desk, en("moderation.console.list.log"), "radio");
	await see(desk, "Suspend · Account · 최실장");

	const home = await run.open({ as: seeker, language: "en", path: "notices" });
	await see(home, en("moderation.notice.report_acted"));
	await home.goto("/");
	await see(home, bait.title);
	await see(home, en("shops.checked"));
	await tap(home, new RegExp(en("posts.filter.title")));
	await tap(home, en("posts.field.shopChecked"), "switch");
	await home.getByText(bait.title).waitFor({ state: "detached" });
	const listed = (await seeker.getAll("/posts", GANGNAM)).map(({ title }) => title);
	assert.deepEqual(listed.sort(), [honest.title, mistaken.title, bait.title].sort());
});
