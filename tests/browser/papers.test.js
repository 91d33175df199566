import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { addDays, koreanDate } from "@local-part-time-job/domain";
import { paperScene, SHOP_ANSWERS } from "../support/paperScene.js";
import { control, see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const { server } = run;
const t = textsIn("ko");
const inDays = (days) => addDays(koreanDate(Date.now()), days);
const LONG_NAME = "응우옌 티 타인 흐엉 크리스티나 마리아 <b>막달레나</b>";

/** A scene that began ten days ago, on the server's clock. */
async function pastScene(fields) {
	server.clock.set(`${inDays(-10)}T09:00+09:00`);
	return paperScene(server, { startTime: "18:00", endTime: "23:30", ...fields });
}

const scene = await pastScene({ weekdays: [1, 2, 3, 4, 5], headcount: 5 });
const { owner, worker, hire, shop } = scene;
await owner.put(`/shops/${shop.id}`, { fiveOrMoreStaff: true });
await owner.put(`/shops/${shop.id}/budget`, { monthlyBudget: 5_000_000 });
await owner.post("/shops", { ...shop, name: "할머니 손칼국수 앤드 수제 왕만두 강남역 직영 2호점" });
const contract = await scene.signContract(
	{
		extraPay: "근무일마다 식대 8,000원",
		workRules: "앞치마는 가게에서 드려요.\n휴대전화는 사물함에 둬요.",
	},
	{ name: LONG_NAME, address: "서울특별시 관악구 남부순환로 1234번길 56, 행복빌라 가동 302호" },
);
await scene.workAll(inDays(-10), inDays(-1));
const allowances = [{ name: "식대", amount: 48_000, taxFree: true }];
const payslip = await scene.issue(inDays(-10), inDays(-4), { allowances });

const night = await pastScene({ period: "same_day" });
await night.workAll(inDays(-10), inDays(-10));
server.clock.set(Date.now());
const junho = await scene.hireSomeone("이준호");
const offered = await owner.post(`/hires/${junho.hire.id}/contracts`, SHOP_ANSWERS);
const fresh = await paperScene(server, { startTime: "13:00", endTime: "18:00" });

function surveyed(name, as, path, key, then) {
	test(name, () =>
		survey(run, name, { as, path }, async (page, t) => {
			await see(page, t(key));
			if (then) await tap(page, t(then));
		}),
	);
}

surveyed(
	"paper-contract-editor",
	fresh.owner,
	`hires/${fresh.hire.id}/contract`,
	"papers.contract.more",
);
surveyed("paper-signing", junho.worker, `contracts/${offered.id}`, "papers.contract.readFirst");
surveyed(
	"paper-payslip",
	owner,
	`payslips/${payslip.id}`,
	"papers.payslip.net",
	"papers.payslip.details",
);
surveyed(
	"paper-payslip-editor",
	owner,
	`hires/${hire.id}/payslip`,
	"papers.payslip.net",
	"papers.option.open",
);
surveyed(
	"paper-payroll",
	night.owner,
	`payroll?month=${inDays(-10).slice(0, 7)}`,
	"papers.payroll.toPay",
);
surveyed("paper-earnings", worker, "earnings", "papers.kind.payslips");
surveyed("paper-report", owner, "hiring/report", "hiring.actual.byShop");
surveyed("paper-dashboard", night.owner, "dashboard", "hiring.tools.Payroll");
surveyed("paper-my-work", junho.worker, "applications", "papers.due.toSign");
surveyed("paper-hire", owner, `hires/${hire.id}`, "papers.payslip.write");
surveyed("paper-list", owner, "papers?as=owner", "papers.stage.issued");
surveyed("paper-signed", worker, `contracts/${contract.id}`, "papers.contract.signatures");
surveyed(
	"paper-shop-report",
	owner,
	`hiring/report?shopId=${shop.id}`,
	"hiring.tools.HiringReport",
);
surveyed("paper-deletion", worker, "delete-account", "papers.keep.title");

/** Counts every tap that reaches the page. */
async function countingTaps(options) {
	const page = await run.open(options);
	await page.evaluate(() => {
		window.taps = 0;
		addEventListener("pointerdown", () => window.taps++, true);
	});
	return [page, () => page.evaluate(() => window.taps)];
}

test("hire to a signed contract takes four taps a side", async () => {
	const seeker = await scene.seeker("서연");
	await scene.apply(seeker);
	await owner.put(`/shops/${shop.id}/budget`, { monthlyBudget: null });
	const [page, ownerTaps] = await countingTaps({ as: owner, path: `applicants/${scene.post.id}` });
	await tap(page, t("people.applicants.hire"));
	await tap(page, t("hires.make.submit"));
	await tap(page, t("papers.contract.write"));
	await tap(page, t("papers.contract.send"));
	await see(page, t("papers.stage.offered"));

	const [phone, workerTaps] = await countingTaps({ as: seeker, path: "applications" });
	await tap(phone, t("papers.due.toSign"));
	await control(phone, t("papers.contract.name"), "textbox").click();
	await phone.keyboard.insertText("최서연");
	await tap(phone, t("papers.contract.receivesInApp"), "checkbox");
	await tap(phone, t("papers.contract.sign"));
	for (const side of [phone, page]) await see(side, t("papers.stage.signed"));
	assert.deepEqual([await ownerTaps(), await workerTaps()], [4, 4]);
});

test("clock-out to an issued payslip takes two taps", async () => {
	const [page, taps] = await countingTaps({ as: night.owner, path: "dashboard" });
	await tap(page, t("papers.due.payslip", { name: "민아" }));
	await see(page, "5시간 × 15,000원");
	await tap(page, t("papers.payslip.issue"));
	await control(page, t("papers.payslip.mark.paid")).waitFor();
	assert.equal(await taps(), 2);
	assert.equal((await night.worker.getAll("/me/payslips"))[0].gross, 75_000);
});

test("Issue all issues each payslip once, though its answer is lost, and prints the rates", async () => {
	const crew = await pastScene({ period: "same_day", headcount: 2 });
	await crew.hireSomeone("이준호");
	server.clock.set(Date.now());
	for (const { id } of await crew.owner.getAll("/me/shifts"))
		await crew.owner.post(`/shifts/${id}/as-planned`);
	const options = { as: crew.owner, path: `payroll?month=${inDays(-10).slice(0, 7)}` };
	const [page, tablet] = [await run.open(options), await run.open(options)];
	const issueAll = t("papers.payroll.issueAll", { total: 2 });
	await control(tablet, issueAll).waitFor();
	await page.route("**/api/payslips", (route) => route.fetch().then(() => route.abort()), {
		times: 1,
	});
	await tap(page, issueAll);
	await page.getByTestId("confirm").click();
	for (const device of [page, tablet]) await see(device, t("papers.payroll.empty"));
	const issued = await crew.owner.getAll("/me/payslips");
	assert.deepEqual(
		issued.map(({ gross }) => gross),
		[75_000, 75_000],
	);
	await tablet.goto(`/payslips/${issued[0].id}`);
	await see(tablet, /75,000원 × [\d.]+%/);
	await Promise.all([page, tablet].map((device) => device.context().close()));
});

test("hours corrected after a worker has been paid and left lead to one corrected payslip", async () => {
	const gone = await pastScene({ period: "same_day" });
	const [shift] = await gone.workAll(inDays(-10), inDays(-10));
	const { id } = await gone.issue(shift.date, shift.date);
	await gone.owner.put(`/payslips/${id}`, { paid: true });
	server.clock.set(Date.now());
	await gone.worker.delete("/me");

	const page = await run.open({ as: gone.owner, path: `shifts/${shift.id}`, language: "en" });
	await tap(page, "Correct the hours");
	await type(page, "End time", "00:30");
	await tap(page, "Propose");
	await see(page, /^6 h$/);
	await page.goto(`/payslips/${id}`);
	await see(page, "The hours on record have changed");
	await tap(page, "Correct the payslip");
	await see(page, "6 h × ₩15,000");
	await control(page, "Issue").dblclick();
	await see(page, /Net pay changed by ₩14,8\d0/);
	const [corrected, ...earlier] = await gone.owner.getAll("/me/payslips");
	assert.deepEqual([corrected.gross, corrected.paidAt, earlier.length], [90_000, null, 1]);
	await page.context().close();
});

for (const [name, { id }] of Object.entries({ contract, payslip })) {
	test(`a ${name} prints on one page, with a name that looks like markup kept as text`, async () => {
		const page = await run.open({ as: worker, path: `${name}s/${id}` });
		await tap(page, t("papers.print"));
		const sheet = await page.context().newPage();
		await sheet.setContent(await page.locator("iframe").getAttribute("srcdoc"));
		await see(sheet, LONG_NAME);
		const pdf = await sheet.pdf({ preferCSSPageSize: true });
		if (process.env.SHOTS) fs.writeFileSync(new URL(`shots/${name}.pdf`, import.meta.url), pdf);
		assert.equal(pdf.toString("latin1").match(/\/Type \/Page\b/g).length, 1);
	});
}
