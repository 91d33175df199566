import { addMonths, koreanDate, monthOf } from "@local-part-time-job/domain";
import { hiringToolsScene } from "../../tests/support/hiringToolsScene";
import { shareFile } from "../utils/device/shareFile";
import {
	agree,
	freshPlace,
	makePost,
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
	await type("Hourly wage", "20,000원");
	await tap("Week");
	await tap("Weekly holiday pay, ₩80,000");
	await see(/earns a paid day off/);

	await pick("Work", "delivery");
	await pick("Kind of delivery", "agency_rider");
	await tap("Pension, Not due");
	await see("An agency rider is usually not an employee, so this does not apply.");

	await type("Break in minutes", "300");
	await see("The break must be shorter than the shift (270 minutes).");
	expect(screen.getByLabelText("Hourly wage")).toHaveDisplayValue("20,000원");
});

test("a seeker sees the month's pay that the owner's sums give", async () => {
	await openApp({ as: scene.seekers[2], path: `jobs/${scene.post.id}` });
	// 37.5 hours and a fifth of them, × 365/84 × 15,000.
	for (const text of ["₩2,444,196", "₩488,839", "₩2,933,035", "Pension", /Income tax depends/])
		await see(text);
});

test("the going rate marks the wage, and with too few posts offers a wider radius", async () => {
	await openTool("Going rate");
	await type("Hourly wage", "20000");
	await see("₩20,000 is in the highest quarter");
	await see("₩13,000");
	await see("6 people");

	await pick("Work", "cook");
	await see(/within 3 km: 0/);
	expect(screen.queryByText("Median")).toBeNull();
	await tap(/^\D+ 5 km$/);
	await see(/within 5 km: 0/);
});

test("plans are compared by cost and reach, and one becomes a post", async () => {
	await openTool("Compare");
	await tap("Add a plan");
	await type("Hourly wage", "15000");
	await tap("Save");
	await tap("Add a plan");
	await type("Hourly wage", "20000");
	await type("People", "2");
	await tap("Sat");
	await pickDateTime("End time", "23:00");
	await tap("Save");
	await see("20 h");
	await see("132 h");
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

test("a past hire and a saved candidate get a note and one offer each", async () => {
	const { owner, shop, seekers } = scene;
	await makePost(owner, shop, { title: "주말 마감" });
	await openTool("Hire again");
	await tap("Note");
	await type("Private note", "손이 빨라요");
	await tap("Save");
	await see("손이 빨라요");
	await tap("김민아");
	await tap("Saved");
	await tap("이준호");
	await tap("Offer to 2");
	await tap(/^Send/);
	await see("Choose whom to offer work");
	for (const seeker of seekers.slice(0, 2))
		expect(await seeker.getAll("/me/offers")).toHaveLength(1);
});

test("a past hire's post goes up again in two taps", async () => {
	await openTool("Hire again");
	await tap("Post again");
	await tap("Publish");
	const again = await takePublished(scene.post.title);
	expect(again).toMatchObject({ hourlyWage: 15_000, weekdays: scene.post.weekdays });
});

test("the report claims a saving only once told a price, exports, and its budget warns", async () => {
	await openTool("Report");
	await see("From view to hire");
	expect(screen.queryByText("Not spent on adverts")).toBeNull();
	await tap("Set budget");
	await type("Monthly budget", "1만");
	await see("= ₩10,000");
	await type("What one advert used to cost", "30,000");
	await tap("Save");
	await see("Not spent on adverts");

	await tap("Export as CSV");
	await waitFor(() => expect(shareFile).toHaveBeenCalled());
	const [, bytes] = shareFile.mock.calls[0];
	expect(Buffer.from(bytes).toString()).toMatch(/^\uFEFFMonth,Shop.*모퉁이 카페/s);

	await tap("김민아");
	await pickDateTime("Last day of work", `${addMonths(monthOf(koreanDate(Date.now())), 1)}-01`);
	await tap("Save");
	await see(/until 1 /);
	await tap("Next month");
	await tap("Next month");
	await see(/Nothing happened this month/);
	await seeGone("김민아");

	await tap("Back");
	await tap("Hire again");
	await tap("Post again");
	await see(/over your budget/);
	await tap("Publish");
	await see("Publish over budget?");
	await agree();
	await takePublished(scene.post.title);
});
