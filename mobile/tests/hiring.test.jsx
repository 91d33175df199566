import { makeHiringScene } from "../../testing/hiringFixture";
import { shareFile } from "../utils/shareFile";
import {
	freshPlace,
	makePost,
	openApp,
	screen,
	see,
	signUp,
	tap,
	type,
	waitFor,
} from "./support/app";
import { setOnline } from "./support/device";

jest.mock("../utils/shareFile", () => ({ shareFile: jest.fn() }));

let scene;
beforeAll(async () => {
	scene = await makeHiringScene(signUp, freshPlace());
});

const openTool = (path) => openApp({ as: scene.owner, path: `hiring/${path}` });

test("the calculator follows typing offline, explains a line, and names impossible input", async () => {
	await openTool("cost");
	await see("Where it goes");
	setOnline(false);
	await type("Hourly wage", "20,000원");
	await tap("Week");
	await tap("Weekly holiday pay, ₩80,000");
	await see(/earns a paid day off/);
	await type("Break in minutes", "300");
	await see("The break must be shorter than the shift (270 minutes).");
	expect(screen.getByLabelText("Hourly wage")).toHaveDisplayValue("20,000원");
});

test("plans are compared by cost and reach, and the going rate marks the wage", async () => {
	await openTool("compare");
	for (const wage of ["15000", "20000"]) {
		await tap("Add a plan");
		await type("Hourly wage", wage);
		await tap("Save");
		await see(`₩${wage.slice(0, 2)},000`);
	}
	await waitFor(() => expect(screen.getAllByText("6 people")).toHaveLength(2));

	await openTool("going-rate");
	await see("₩20,000 is in the highest quarter");
	await see("₩13,000");
	await see("6 people");
});

test("a past hire and a saved candidate get a note and one offer each", async () => {
	const { owner, shop, seekers } = scene;
	await makePost(owner, shop, { title: "주말 마감" });
	await openTool("again");
	await tap("Note");
	await type("Private note", "손이 빨라요");
	await tap("Save");
	await see("손이 빨라요");
	await tap("김민아");
	await tap("Saved");
	await tap("이준호");
	await tap("Offer to 2");
	await tap(/^Send/);
	for (const seeker of seekers.slice(0, 2))
		await waitFor(async () => expect(await seeker.getAll("/me/offers")).toHaveLength(1));
});

test("the report claims a saving only once told a price, exports, and its budget warns", async () => {
	await openTool("report");
	await see("From view to hire");
	expect(screen.queryByText("Not spent on adverts")).toBeNull();
	await tap("Set budget");
	await type("Monthly budget", "1만");
	await type("What one advert used to cost", "30,000");
	await tap("Save");
	await see("Not spent on adverts");

	await tap("Export as CSV");
	await waitFor(() => expect(shareFile).toHaveBeenCalled());
	const [, bytes] = shareFile.mock.calls[0];
	expect(Buffer.from(bytes).toString()).toMatch(/^\uFEFFMonth,Shop.*모퉁이 카페/s);

	await openTool("cost");
	await see(/over your budget/);
});
