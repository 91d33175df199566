import { after, test } from "node:test";
import { pointFrom } from "@local-part-time-job/domain";
import { GANGNAM, makeListing, makePost, makeShop } from "../support/fixtures.js";
import { see, startBrowserRun, tap } from "./support/browser.js";
import { survey } from "./support/survey.js";

const run = await startBrowserRun();
after(run.close);

const [owner, seeker] = await Promise.all([
	run.server.signUp("owner"),
	run.server.signUp("seeker"),
]);
const shop = await makeShop(owner, {
	...pointFrom(GANGNAM, 400),
	promoted: true,
	cuisine: "coffee_dessert",
	hours: "매일 08:00~22:00",
	intro: "직접 볶은 원두와 아침마다 굽는 스콘이 있어요.",
});
await makePost(owner, shop);
const listing = await makeListing(owner);

test("local eateries", () =>
	survey(run, "eateries", { as: seeker, path: "neighbourhood" }, (page) => see(page, "400 m")));

test("the shop page", () =>
	survey(run, "shop-page", { as: seeker, path: "neighbourhood" }, async (page) => {
		await tap(page, /테스트 카페/);
		await see(page, "바리스타 구해요");
	}));

test("the shop editor", () =>
	survey(run, "shop-editor", { as: owner, path: `shop-editor?id=${shop.id}` }, (page, t) =>
		see(page, t("shops.editor.promote")),
	));

test("an owner's Neighbourhood opens on the premises market", () =>
	survey(run, "premises-market", { as: owner, path: "neighbourhood" }, (page) =>
		see(page, listing.title),
	));
