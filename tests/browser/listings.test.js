import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { makeListing, makePhoto, makeShop } from "../support/fixtures.js";
import { see, startBrowserRun, tap, type } from "./support/browser.js";
import { survey, textsIn } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const seller = await run.server.signUp("owner", { displayName: "김하늘" });
const buyer = await run.server.signUp("seeker", { displayName: "박민아" });
await makeShop(seller, { name: "달빛카페" });
const listings = await Promise.all([
	makeListing(seller, {
		floor: 1,
		trade: "cafe",
		photoUrls: [await makePhoto(seller, "premises")],
		region: "seoul",
		fittings: ["hood", "gas"],
		monthlySales: 24e6,
		monthlyProfit: 5e6,
	}),
	makeListing(seller, { title: "먹자골목 고깃집", price: 150e6, areaM2: 92, confidential: true }),
]);
for (const { id } of listings) await buyer.put(`/premises/${id}/saved`);

test("acceptance 12: a confidential listing goes from the editor to done", async () => {
	const t = textsIn("ko");
	const selling = await run.open({ as: seller, path: "premises-editor" });
	await tap(selling, "달빛카페");
	await type(selling, t("listings.field.title"), "달빛 카페 넘겨요");
	await tap(selling, t("listings.field.confidential"), "switch");
	await selling.reload();
	await see(selling, t("listings.editor.resumed"));
	await see(selling, t("listings.editor.givenAway", { secrets: "달빛카페" }));
	await tap(selling, t("common.next"));
	await type(selling, t("listings.field.deposit"), "3,000");
	await type(selling, t("listings.field.keyMoney"), "1억 2천");
	await type(selling, t("listings.field.monthlyRent"), "200");
	await see(selling, "1억 5,000만원");
	await tap(selling, t("common.next"));
	await type(selling, t("listings.field.areaM2"), "15평");
	await tap(selling, t("common.next"));
	await tap(selling, t("listings.editor.publish"));
	await tap(selling, t("listings.editor.anyway"));
	await see(selling, t("listings.sum.title"));

	const [{ id }] = await seller.getAll("/me/premises");
	const buying = await run.open({ as: buyer, path: `premises/${id}` });
	await see(buying, t("listings.detail.concealed"));
	await tap(buying, t("listings.detail.contact"));
	await buying.getByRole("textbox").waitFor();

	await tap(selling, "박민아");
	await tap(selling, t("listings.chat.reveal"));
	await selling.getByTestId("confirm").click();
	await see(buying, "김하늘");
	await tap(selling, t("common.back"));
	await tap(selling, t("listings.seller.reserve"));
	await tap(selling, t("listings.seller.reserveFor", { name: "박민아" }));
	await tap(selling, t("listings.seller.finish"));
	await selling.getByTestId("confirm").click();
	await see(buying, t("listings.status.done"));
	await Promise.all([selling, buying].map((page) => page.context().close()));
});

const SCREENS = [
	["saved-listings", buyer, "saved-premises", "listings.compare.hint"],
	[
		"compare-listings",
		buyer,
		`compare-premises/${listings.map(({ id }) => id)}`,
		"listings.sum.cashOnDayOne",
	],
	["my-listings", seller, "my-premises", "listings.seller.reserve"],
	["listing-editor", seller, `premises-editor/${listings[0].id}`, "listings.editor.fromShop"],
];
for (const [name, as, path, text] of SCREENS)
	test(name, () => survey(run, name, { as, path }, (page, t) => see(page, t(text))));

test("listing", () =>
	survey(run, "listing", { as: buyer, path: `premises/${listings[0].id}` }, async (page, t) => {
		await tap(page, t("listings.sum.moreWithLease"));
		await tap(page, t("listings.checklist", { done: 0, total: 5 }));
		await see(page, t("listings.sum.convertedDeposit"));
		await see(page, t("listings.check.title_register"));
	}));

test("listing-reserve", () =>
	survey(run, "listing-reserve", { as: seller, path: `premises/${listings[0].id}` }, (page, t) =>
		tap(page, t("listings.seller.reserve")),
	));

test("market", () =>
	survey(run, "market", { as: seller, path: "neighbourhood" }, (page) =>
		see(page, "먹자골목 고깃집"),
	));

test("listing-filters", () =>
	survey(run, "listing-filters", { as: seller, path: "neighbourhood" }, async (page, t) => {
		await tap(page, t("listings.filter.title"));
		await see(page, t("listings.filter.apply"));
	}));

const STEP_TEXTS = {
	money: "listings.editor.priceHint",
	space: "listings.editor.floorHint",
	story: "photos.add",
};
for (const step of Object.keys(STEP_TEXTS))
	test(`listing-editor-${step}`, () =>
		survey(
			run,
			`listing-editor-${step}`,
			{ as: seller, path: `premises-editor/${listings[0].id}` },
			async (page, t) => {
				await page
					.getByText(t(`listings.editor.step.${step}`), { exact: true })
					.first()
					.click();
				await see(page, t(STEP_TEXTS[step]));
			},
		));

for (const status of ["reserved", "done"])
	test(`a listing that is ${status}`, async () => {
		const { id } = await makeListing(seller, { floor: -1, topFloor: 1, monthlyProfit: -2e6 });
		const path = `premises/${id}`;
		const thread = await buyer.post("/threads", { contextType: "premises", contextId: id });
		await seller.put(`/${path}`, { price: 70e6, status: "reserved", reservedThreadId: thread.id });
		await seller.put(`/${path}`, { status });
		const as = status === "done" ? buyer : seller;
		await survey(run, `listing-${status}`, { as, path }, (page, t) =>
			see(page, t("listings.detail.history")),
		);
	});

test("a transparent picture is stored on white", async () => {
	const t = textsIn("ko");
	const clear = { width: 1400, height: 700, channels: 4, background: "#0000" };
	const buffer = await sharp({ create: clear }).png().toBuffer();
	const page = await run.open({ as: seller, path: `premises-editor/${listings[1].id}` });
	await page.getByText(t("listings.editor.step.story")).click();
	const [chooser, answer] = [
		page.waitForEvent("filechooser"),
		page.waitForResponse("**/api/photos"),
	];
	await tap(page, t("photos.add"));
	await (await chooser).setFiles({ name: "logo.png", mimeType: "image/png", buffer });
	const { url } = await (await answer).json();
	const stored = await fetch(run.server.url + url, {
		headers: { authorization: `Bearer ${seller.token}` },
	});
	const { channels } = await sharp(await stored.arrayBuffer()).stats();
	assert.deepEqual(
		channels.map(({ min }) => min),
		[255, 255, 255],
	);
	await page.context().close();
});
