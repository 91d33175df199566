import { addDays, addMonths, koreanDate, monthOf, weekdayOf } from "@local-part-time-job/domain";
import { hiringToolsScene } from "../../tests/support/hiringToolsScene";
import { shareFile } from "../utils/device/shareFile";
import {
	agree,
	freshPlace,
	makePost,
	makeShop,
	openApp,
	pick,
	pickDateTime,
	screen,
	see,
	seeGone,
	signUp,
	tap,
	type,
	waitFor,
} from "./support/app";
import { setOnline } from "./support/device";

jest.mock("../utils/device/shareFile", () => ({ shareFile: jest.fn() }));

const today = () => koreanDate(Date.now());

let scene;
beforeAll(async () => {
	scene = await hiringToolsScene(signUp, freshPlace());
});

async function openTool(name) {
	await openApp({ as: scene.owner });
	await tap(name);
}

/** Waits for the editor to publish, and takes the new post out of the going rate again. */
async function takePublished(title) {
	const newest = async () =>
		(await scene.owner.get("/me/posts")).items.find(({ id }) => id !== scene.post.id);
	await waitFor(async () => expect(await newest()).toMatchObject({ title, status: "open" }));
	const post = await newest();
	await scene.owner.put(`/posts/${post.id}`, { status: "closed" });
	return post;
}

test("the calculator follows typing offline, explains a line, and names impossible input", async () => {
	await openTool("True cost");
	await see("Where it goes · Month");
	setOnline(false);
	await type("Wage (₩/h)", "20,000원");
	await tap("Week");
	await tap("Weekly holiday pay, ₩80,000");
	await see(/earns a paid day off/);

	await pick("Work", "delivery");
	await pick("Kind of delivery", "agency_rider");
	await seeGone("Pension");
	await tap("Why nothing else is due");
	await see(/An agency rider is usually not an employee, so allowances/);

	await tap("Details");
	await type("Break in minutes", "300");
	await see("The break must be shorter than the shift (270 minutes).");
	expect(screen.getByLabelText("Wage (₩/h)")).toHaveDisplayValue("20,000원");
});

test("a seeker sees the month's pay that the owner's sums give", async () => {
	await openApp({ as: scene.seekers[2], path: `jobs/${scene.post.id}` });
	await tap("Expected pay a month");
	// The pay is 37.5 hours a week, plus a fifth as weekly holiday, × 365/84 weeks × 15,000 won.
	for (const text of ["₩2,444,196", "₩488,839", "₩2,933,035", "Pension", /Income tax depends/])
		await see(text);
});

test("the going rate marks the wage, and with too few posts offers a wider radius", async () => {
	await openTool("True cost");
	await tap("Details");
	await pickDateTime("Last day", addDays(today(), 45));
	await tap("Total");
	const until = (await see(/^Up to /)).props.children;
	await tap("Going rate");
	await type("Wage (₩/h)", "20000");
	await see("₩20,000 is in the highest quarter");
	await see("₩13,000");
	await see("6 people");

	await tap("Cost");
	await see(until);

	await tap("Going rate");
	await see("Wages nearby");
	await type("Wage (₩/h)", "");
	await see("Enter a wage to see where it stands");
	await pick("Work", "cook");
	await see(/within 3 km: 0/);
	expect(screen.queryByText("Median")).toBeNull();
	await tap(/^\D+ 5 km$/);
	await see(/within 5 km: 0/);
});

test("plans are compared by cost and reach, and one becomes a post", async () => {
	await openTool("True cost");
	await type("Wage (₩/h)", "15000");
	await tap("Compare");
	await tap("Add a plan");
	await type("Wage (₩/h)", "20000");
	await type("People", "2");
	await tap("Sat");
	await pickDateTime("End time", "23:00");
	await tap("Compare");
	for (const text of ["20 h", "132 h", "₩15,000", "First day", "30 min", "60 min", "Under 5"])
		await see(text);
	await waitFor(() => expect(screen.queryAllByText("6 people").length).toBe(2));

	await tap("Post B");
	await see("True cost of a month, for 2");
	await tap("Publish");
	expect(await takePublished(expect.stringContaining("Café"))).toMatchObject({
		hourlyWage: 20_000,
		headcount: 2,
		weekdays: [1, 2, 3, 4, 5, 6],
		endTime: "23:00",
		adultsOnly: true,
	});
});

test("a plan for one later day costs what its post does at either shop, and is posted for that day", async () => {
	const owner = await signUp("owner");
	const large = await makeShop(owner, { ...freshPlace(), name: "큰 가게", fiveOrMoreStaff: true });
	await makeShop(owner, { ...freshPlace(), name: "작은 가게" });
	const saturday = addDays(today(), 13 - weekdayOf(today()));
	await openApp({ as: owner, path: "hiring/compare" });
	await tap("Add a plan");
	await type("Wage (₩/h)", "20000");
	await tap("Same-day");
	await tap("Details");
	await pickDateTime("First day", saturday);
	await pickDateTime("Start time", "21:00");
	await pickDateTime("End time", "23:00");
	await see("₩40,000");
	await pick("Shop", large.id);
	await see("₩50,000");

	await tap("Plan A");
	await seeGone("₩50,000");
	await tap("Delete plan A");
	await agree();
	await see("₩50,000");
	await tap("Compare");
	await see("5 or more");
	await tap("Post A");
	await see("₩50,000");
	await tap("Publish");
	const dates = { period: "short", startDate: saturday, endDate: saturday };
	await waitFor(async () =>
		expect(await owner.getAll("/me/posts")).toMatchObject([{ shopId: large.id, ...dates }]),
	);
});

test("an open post whose last shift is over says so, in place of any pay", async () => {
	const owner = await signUp("owner");
	const at = freshPlace();
	const shop = await makeShop(owner, at);
	const [startDate, endDate] = [addDays(today(), -1), addDays(today(), 2)];
	const hours = { startTime: "09:00", endTime: "12:00", weekdays: [weekdayOf(startDate)] };
	const post = await makePost(owner, shop, { period: "short", startDate, endDate, ...hours });
	await openApp({ as: scene.seekers[2], at });
	await see("No shift left");
	await tap(new RegExp(post.title));
	await see(/No shift is left/);
	expect(screen.queryByText("Gross pay")).toBeNull();
});

test("a past hire and a saved candidate get a note and one offer each", async () => {
	const { owner, shop, seekers } = scene;
	const post = await makePost(owner, shop, { title: "주말 마감" });
	await openTool("Hire again");
	await tap("More about 김민아");
	await tap("Note");
	await type("Private note", "손이 빨라요");
	await tap("Save");
	await see("손이 빨라요");
	await tap("김민아");
	await tap("Saved");
	await tap("이준호");
	await tap("Offer to 2");
	await pick("Job to offer", post.id);
	await tap(/^Send/);
	await seeGone("Offer to 2");
	for (const seeker of seekers.slice(0, 2))
		expect(await seeker.getAll("/me/offers")).toHaveLength(1);
});

test("a past hire's post goes up again with nothing to type", async () => {
	await openTool("Hire again");
	await tap("More about 김민아");
	await tap("Post again");
	await tap("Publish");
	const again = await takePublished(scene.post.title);
	expect(again).toMatchObject({ hourlyWage: 15_000, weekdays: scene.post.weekdays });
});

test("the report shows a saving only once it has an advert price, exports, and warns about the budget", async () => {
	await openTool("Report");
	await see("From view to hire");
	expect(screen.queryByText("Not spent on adverts")).toBeNull();
	await tap("Set budget");
	await type("Monthly budget", "1만");
	await see("= ₩10,000");
	await type("What one advert used to cost", "30,000");
	await tap("Save");
	await see("Not spent on adverts");

	await tap("Figures by post (CSV)");
	await waitFor(() => expect(shareFile).toHaveBeenCalled());
	const [, bytes] = shareFile.mock.calls[0];
	expect(Buffer.from(bytes).toString()).toMatch(/^\uFEFFMonth,Shop.*모퉁이 카페/s);

	await tap("김민아");
	await tap("Set the last day");
	await pickDateTime("Last day", `${addMonths(monthOf(today()), 1)}-01`);
	await tap("Save");
	await seeGone(/The other side is told/);
	await tap("Back");
	await see(/until 1 /);
	await tap("Next month");
	await tap("Next month");
	await see(/Nothing happened this month/);
	await seeGone("김민아");
	await seeGone("From view to hire");

	await tap("Back");
	await tap("Hire again");
	await tap("More about 김민아");
	await tap("Post again");
	await see(/over your budget/);
	await tap("Publish");
	await see("Publish over budget?");
	await agree();
	await takePublished(scene.post.title);
});
