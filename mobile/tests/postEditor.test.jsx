import { CATEGORIES, TEMPLATES } from "@local-part-time-job/domain";
import en from "../src/locales/en";
import {
	agree,
	makePost,
	makeProfile,
	makeResume,
	openApp,
	pick,
	pickDateTime,
	screen,
	see,
	seeGone,
	signUp,
	tap,
	tapTab,
	type,
} from "./support/app";
import { ownerWithShop } from "./support/scenes";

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

test("the editor points out unfair wording, and a new category keeps what still applies", async () => {
	const { owner, shop } = await ownerWithShop();
	const draft = await makePost(owner, shop, {
		status: "draft",
		title: "Chef, women only",
		category: "kitchen_chef",
		specialty: "korean_chef",
		kitchenSize: 4,
		mealsProvided: true,
		requiredCertificates: ["korean_cook", "master_cook"],
	});
	const warning = /“women only” chooses people by sex/;
	await openApp({ as: owner });
	await tap("Continue editing");
	await tap(/^Step \d: Pay$/);
	await see(warning);
	await tap("Change the wording");
	await type("Title", "Line cook");
	await seeGone(warning);

	await pick("Category", "cook");
	await tap("Save draft");
	await see("Saved.");
	expect(await owner.get(`/posts/${draft.id}`)).toMatchObject({
		title: "Line cook",
		category: "cook",
		specialty: null,
		kitchenSize: null,
		mealsProvided: true,
		requiredCertificates: ["korean_cook"],
	});
});

test("an owner edits an open post, deletes its shop, and switches role", async () => {
	const { owner, shop } = await ownerWithShop();
	const post = await makePost(owner, shop);
	await openApp({ as: owner, path: `jobs/${post.id}` });
	await tap("Edit post");
	await tap(/^Step \d: Job$/);
	await type("Title", "Evening barista");
	await tap(/^Step \d: When$/);
	await pickDateTime("End time", "21:30");
	await tap("Save");
	await see("18:00–21:30");
	expect(await owner.get(`/posts/${post.id}`)).toMatchObject({
		title: "Evening barista",
		status: "open",
	});

	await openApp({ as: owner, path: `shop-editor?id=${shop.id}` });
	await tap("Delete shop");
	await agree();
	await see("Start with your shop");
	await tapTab("Profile");
	await tap("Job seeker");
	expect(await screen.findByTestId("Home tab")).toBeOnTheScreen();
});

test("an editor opens on what another device has saved since, and so does not undo it", async () => {
	const { owner, shop } = await ownerWithShop();
	const post = await makePost(owner, shop);
	await openApp({ as: owner, path: `jobs/${post.id}` });
	await see(post.title);
	await owner.put(`/posts/${post.id}`, { title: "From the tablet" });
	await tap("Edit post");
	await screen.findByDisplayValue("From the tablet");
	await tap("Save");
	await see("From the tablet");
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
		const label = en.trade.category[category];

		await openApp({ as: owner, path: "post-editor" });
		await tap(label);
		await tap(new RegExp(title));
		if (category === "kitchen_chef") await type("Pay (₩/month)", "380만원");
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
		await tap(/\d+ pts/);
		expect(await screen.findByLabelText(/^Score \d+ of 100\. Category 40/)).toBeOnTheScreen();
	},
);
