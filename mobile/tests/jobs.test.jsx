import { CATEGORIES, PERIODS, pointFrom, TEMPLATES } from "@local-part-time-job/domain";
import trade from "../src/locales/en/trade.json";
import {
	agree,
	freshPlace,
	makePost,
	makeProfile,
	makeResume,
	makeShop,
	openApp,
	pick,
	screen,
	see,
	seeGone,
	signUp,
	tap,
	tapTab,
	type,
	waitFor,
	within,
} from "./support/app";

async function ownerWithShop() {
	const place = freshPlace();
	const owner = await signUp("owner");
	return { place, owner, shop: await makeShop(owner, place) };
}

test("acceptance 2: the nearer post is first, and shows its distance", async () => {
	const { place, owner } = await ownerWithShop();
	for (const [title, metres] of [
		["Near job", 500],
		["Far job", 2000],
	]) {
		await makePost(owner, await makeShop(owner, pointFrom(place, metres)), { title });
	}
	await openApp({ as: await signUp("seeker"), at: place });
	const [first, second] = await screen.findAllByTestId("job");
	expect(within(first).getByText("Near job")).toBeOnTheScreen();
	expect(within(first).getByText("500 m")).toBeOnTheScreen();
	expect(within(second).getByText("2.0 km")).toBeOnTheScreen();
});

test("acceptance 3: the same-day filter shows only same-day posts", async () => {
	const { place, owner, shop } = await ownerWithShop();
	for (const period of PERIODS) await makePost(owner, shop, { period, title: `A ${period} job` });
	await openApp({ as: await signUp("seeker"), at: place });
	await see("A long job");
	await tap("Same-day", within(screen.getByLabelText("Period")));
	await waitFor(() => expect(screen.getByTestId("job")).toHaveTextContent(/A same_day job/));
});

test("acceptance 6: a low wage blocks publishing but not a draft, and a post can be deleted", async () => {
	const { owner, shop } = await ownerWithShop();
	const earlier = await makePost(owner, shop);
	await openApp({ as: owner, path: `post-editor?from=${earlier.id}` });
	await type("Wage (₩/h)", "9,000원");
	await tap("Publish");
	await see(/The wage must be at least the minimum/);
	expect(await owner.getAll("/me/posts")).toHaveLength(1);

	await tap("Save draft");
	await seeGone("Save draft");
	expect(await owner.getAll("/me/posts", { status: "draft" })).toMatchObject([
		{ hourlyWage: 9000 },
	]);

	await openApp({ as: owner, path: `jobs/${earlier.id}` });
	await tap("Manage post");
	await tap("Close post");
	await agree();
	await see("The post is closed.");
	await tap("Manage post");
	await tap("Delete post");
	await agree();
	await see("The post is deleted.");
	expect(await owner.getAll("/me/posts")).toHaveLength(1);
});

test("acceptance 11: a shop registered and then promoted shows in Local eateries", async () => {
	const place = freshPlace();
	const [owner, seeker] = [await signUp("owner"), await signUp("seeker")];
	await openApp({ as: owner, at: place });
	await tap("Register a shop");
	await type("Shop name", "Corner Noodles");
	await pick("Venue type", "restaurant");
	await type("Address", "12 Test-ro");
	await tap("Use my location");
	await screen.findByTestId("map", { includeHiddenElements: true });
	await tap("Save");
	await see("Saved.");
	expect(await seeker.getAll("/eateries", place)).toEqual([]);

	await tap("Edit Corner Noodles");
	await tap("Promote as a local eatery");
	await tap("Save");
	await seeGone("Promote as a local eatery");

	await openApp({ as: seeker, at: pointFrom(place, 300) });
	await tapTab("Neighbourhood");
	await see("300 m");
	await tap(/Corner Noodles/);
	await see("12 Test-ro");
});

test.each(CATEGORIES)(
	"%s: from template to post, filtered search, application and checklist",
	async (category) => {
		const { place, owner, shop } = await ownerWithShop();
		await makePost(owner, shop, {
			title: "Another trade",
			category: CATEGORIES.find((other) => other !== category),
		});
		const title = TEMPLATES[category].find(({ period }) => period === "long").title.en;
		const label = trade.category[category];

		await openApp({ as: owner, path: "post-editor" });
		await tap(label);
		await tap(new RegExp(title));
		await tap("Publish");
		await see("Your post is live.");

		const seeker = await signUp("seeker");
		await makeProfile(seeker, { ...place, categories: [category] });
		await makeResume(seeker);
		await openApp({ as: seeker, at: place });
		await see("Another trade");
		await tap(`${label} 1`);
		await seeGone("Another trade");
		await tap(new RegExp(title));
		await see("How you fit");
		await tap("Apply");
		const post = (await owner.getAll("/me/posts")).find((mine) => mine.category === category);
		if (post.adultsOnly) await tap("I am an adult");
		await tap("Send application");
		await see("Application sent.");

		await openApp({ as: owner, path: `applicants/${post.id}` });
		expect(await screen.findByLabelText(/^Score \d+ of 100\. Category 40/)).toBeOnTheScreen();
	},
);
