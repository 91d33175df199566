import { after, test } from "node:test";
import { addDays, koreanDate, LANDMARKS, pointFrom } from "@local-part-time-job/domain";
import { makePost, makeProfile, makeShop } from "../support/fixtures.js";
import { see, startBrowserRun, tap } from "./support/browser.js";
import { survey } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const [owner, seeker] = [await run.server.signUp("owner"), await run.server.signUp("seeker")];
const at = pointFrom(
	LANDMARKS.find(({ name }) => name.en === "Wonju"),
	800,
	45,
);
const shop = await makeShop(owner, {
	...at,
	addressText: "강원 원주시 중앙로 12",
	directions: "2층, 약국 옆 계단",
});
await makeProfile(seeker, at);

const tomorrow = addDays(koreanDate(Date.now()), 1);
const oneDay = await makePost(owner, shop, {
	title: "하루 배달 도와주실 분",
	category: "delivery",
	period: "short",
	startDate: tomorrow,
	endDate: tomorrow,
	perDeliveryFee: 1500,
	licence: "moped",
	paidSameDay: true,
});
const chef = await makePost(owner, shop, {
	title: "한식 주방장 모셔요",
	category: "kitchen_chef",
	weekdays: [1, 2, 3, 4, 5],
	startTime: "10:00",
	endTime: "19:00",
	payType: "monthly",
	payAmount: 3_800_000,
	preferredCertificates: ["korean_cook"],
	healthCertificateRequired: true,
});

const toStep = (number, step) => (page, t) =>
	tap(page, t("common.step", { number, label: t(`publishing.steps.${step}`) }), "tab");

const SCREENS = {
	"pay-rows": [seeker, "", (page) => see(page, chef.title)],
	"pay-monthly": [seeker, `jobs/${chef.id}`, (page) => see(page, chef.title)],
	"pay-one-day": [seeker, `jobs/${oneDay.id}`, (page, t) => see(page, t("posts.rider.title"))],
	"pay-editor": [owner, `post-editor?id=${chef.id}`, toStep(4, "pay")],
	"one-day-editor": [owner, `post-editor?id=${oneDay.id}`, toStep(2, "schedule")],
	"shop-door": [owner, `shops/${shop.id}`, (page, t) => see(page, t("shops.pinFix.action"))],
};

for (const [name, [as, path, arrive]] of Object.entries(SCREENS))
	test(name, () => survey(run, name, { as, at, path }, arrive));

test("the pin picker with no position to go on", async () => {
	const newcomer = await run.server.signUp("owner");
	await survey(
		run,
		"pin-picker",
		{ as: newcomer, at: null, path: "shop-editor" },
		async (page, t) => {
			await tap(page, t("map.pickOnMap"));
			await page.getByTestId("map scale").waitFor();
		},
	);
});
