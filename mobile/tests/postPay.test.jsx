import { addDays, koreanDate } from "@local-part-time-job/domain";
import { act, fireEvent } from "@testing-library/react-native";
import i18n from "../src/locales/i18n";
import {
	makePost,
	makeShop,
	openApp,
	pickDateTime,
	screen,
	see,
	seeGone,
	signUp,
	tap,
	type,
	within,
} from "./support/app";
import { ownerWithShop } from "./support/scenes";

const today = () => koreanDate(Date.now());

test("a chef's template starts blank, shows what it asks for, and is listed by the month", async () => {
	const { place, owner } = await ownerWithShop();
	await openApp({ as: owner, path: "post-editor" });
	await tap("Head chef");
	await tap(/Head chef, Korean kitchen/);
	await see("No pay entered");
	await see(/Craftsman Cook, Korean food\s+Health certificate/);
	await type("Pay (₩/month)", "200만");
	await tap("Publish");
	await see(/These hours need at least ₩[\d,]+ a month/);
	await type("Pay (₩/month)", "380만원");
	await see(/Works out at ₩18,181\/h/);
	await tap("Daily pay");
	await screen.findByDisplayValue("145,448");
	await tap("Monthly pay");
	await screen.findByDisplayValue("380만원");
	await tap("Publish");
	await see("Your post is live.");

	await openApp({ as: await signUp("seeker"), at: place });
	const row = within(await screen.findByTestId("job"));
	expect(row.getByText(/^₩3,800,000\/month/)).toBeOnTheScreen();
	expect(row.getByText(/Works out at ₩18,181\/h/)).toBeOnTheScreen();
	await tap(/Head chef, Korean kitchen/);
	expect(await screen.findByTestId("figure")).toHaveTextContent("₩3,800,000");
	await tap("Chat");
	await see(/₩3,800,000\/month · Works out at ₩18,181\/h · Weekdays/);
});

test("a chef's template takes the going rate, and changing the pay type keeps the same pay", async () => {
	const { place, owner } = await ownerWithShop();
	const neighbour = await signUp("owner");
	for (let count = 0; count < 5; count++) {
		const chef = { category: "kitchen_chef", hourlyWage: 20_000 };
		await makePost(neighbour, await makeShop(neighbour, place), chef);
	}
	await openApp({ as: owner, path: "post-editor" });
	await tap("Head chef");
	await tap(/Head chef, Korean kitchen/);
	await screen.findByDisplayValue("4,180,000");
	await tap("Daily pay");
	await screen.findByDisplayValue("160,000");
	await tap("Paid the same day");
	await tap("Publish");
	await see("Your post is live.");
	expect(await owner.getAll("/me/posts")).toMatchObject([
		{ payType: "daily", payAmount: 160_000, hourlyWage: 20_000, paidSameDay: true },
	]);
});

test("one day is a same-day post today and a short one later, and a short post needs its end", async () => {
	const { owner, shop } = await ownerWithShop();
	const { id } = await makePost(owner, shop, { status: "draft", title: "Help today" });
	async function saveAfter(steps) {
		await openApp({ as: owner, path: `post-editor?id=${id}` });
		await tap(/^Step \d: When$/);
		await steps();
		await tap("Save draft");
		await screen.findByTestId("Dashboard tab");
		const { period, startDate, endDate } = await owner.get(`/posts/${id}`);
		return [period, startDate, endDate];
	}
	const [tomorrow, nextWeek] = [addDays(today(), 1), addDays(today(), 7)];

	expect(await saveAfter(() => tap("One day"))).toEqual(["same_day", today(), null]);
	const postponed = await saveAfter(async () => {
		await tap("Tomorrow");
		await tap(/^Step \d: Pay$/);
		await see(/The text says “today”/);
	});
	expect(postponed).toEqual(["short", tomorrow, tomorrow]);
	const lengthened = await saveAfter(async () => {
		await tap("Short-term");
		await tap("Save draft");
		await see("Choose the day on which this short job ends.");
		await pickDateTime("End date", nextWeek);
	});
	expect(lengthened).toEqual(["short", tomorrow, nextWeek]);
});

test("a one-day job leads with the day's total, and a rider can count deliveries", async () => {
	const { owner, shop } = await ownerWithShop();
	const rider = { category: "delivery", perDeliveryFee: 1500, paidSameDay: true };
	const { id } = await makePost(owner, shop, { period: "same_day", breakMinutes: 60, ...rider });
	await openApp({ as: await signUp("seeker"), path: `jobs/${id}` });
	expect(await screen.findByTestId("figure")).toHaveTextContent("₩105,000");
	await see("Paid the same day");
	await see("₩120,000");
	await tap("30");
	await see("₩150,000");
});

test("Home can keep only the jobs that pay the same day", async () => {
	const { place, owner, shop } = await ownerWithShop();
	await makePost(owner, shop, { title: "Cash tonight", paidSameDay: true });
	await makePost(owner, shop, { title: "Paid next month" });
	await openApp({ as: await signUp("seeker"), at: place });
	await see("Paid next month");
	await tap("Filters");
	// The control is found by its role, because the post's card has the same words.
	fireEvent.press(await screen.findByRole(/^(switch|checkbox)$/, { name: "Paid the same day" }));
	await tap("Show 1 job");
	await seeGone("Paid next month");
	await see("Cash tonight");
});

test("in Korean, a month's pay is in 만, a lone weekday has its whole name, and nothing repeats", async () => {
	const { owner, shop } = await ownerWithShop();
	const { id } = await makePost(owner, shop, {
		weekdays: [0],
		payType: "monthly",
		payAmount: 800_000,
	});
	await openApp({ as: owner, path: `jobs/${id}` });
	await screen.findByTestId("figure");
	await act(() => i18n.changeLanguage("ko"));
	try {
		for (const text of ["80만원", "일요일", "무관"]) await see(text);
	} finally {
		await act(() => i18n.changeLanguage("en"));
	}
});
