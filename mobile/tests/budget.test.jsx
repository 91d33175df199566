import { addDays, koreanDate } from "@local-part-time-job/domain";
import {
	agree,
	freshPlace,
	makePost,
	makeShop,
	openApp,
	see,
	seeGone,
	signUp,
	tap,
	type,
	waitFor,
} from "./support/app";

/** A shop that can afford one such post, at about 230,000 won, but not two. */
async function shopWithBudget() {
	const owner = await signUp("owner");
	const shop = await makeShop(owner, freshPlace());
	await owner.put(`/shops/${shop.id}/budget`, { monthlyBudget: 330_000 });
	const day = addDays(koreanDate(Date.now()), 3);
	const terms = { period: "short", startDate: day, endDate: day, hourlyWage: 30_000 };
	const saved = (post, fields) =>
		waitFor(async () => expect(await owner.get(`/posts/${post.id}`)).toMatchObject(fields));
	return { owner, saved, post: (fields) => makePost(owner, shop, { ...terms, ...fields }) };
}

afterEach(() => jest.restoreAllMocks());

test("reopening counts the other open posts, and says so if the budget cannot be checked", async () => {
	const { owner, post, saved } = await shopWithBudget();
	const closed = await post();
	await owner.put(`/posts/${closed.id}`, { status: "closed" });
	await post();
	await openApp({ as: owner, path: `jobs/${closed.id}` });
	await tap("Manage post");
	await tap("Reopen");
	await see("Reopen over budget?");
	await see(/free places on your other open posts/);
	await tap("Cancel");
	await seeGone("Reopen over budget?");
	await saved(closed, { status: "closed" });

	const { fetch: realFetch } = globalThis;
	jest
		.spyOn(globalThis, "fetch")
		.mockImplementation((url, ...rest) =>
			url.includes("/budget") ? Promise.reject(new TypeError("lost")) : realFetch(url, ...rest),
		);
	await tap("Reopen");
	await see("The budget could not be checked");
	await agree();
	await saved(closed, { status: "open" });
});

test("raising the headcount asks, and a later edit that adds no cost does not", async () => {
	const { owner, post, saved } = await shopWithBudget();
	const open = await post();
	await openApp({ as: owner, path: `post-editor?id=${open.id}` });
	await tap(/Pay/);
	await type("People", "2");
	await tap("Save");
	await see("Save over budget?");
	await agree();
	await saved(open, { headcount: 2 });

	await openApp({ as: owner, path: `post-editor?id=${open.id}` });
	await tap(/Pay/);
	await type(/^(Hourly wage|Wage)/, "27000");
	await tap("Save");
	await saved(open, { hourlyWage: 27_000 });
});
