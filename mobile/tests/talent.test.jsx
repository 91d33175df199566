import { addDays, coarsePoint, koreanDate, LANDMARKS } from "@local-part-time-job/domain";
import { hiringScene } from "../../tests/support/hiringScene";
import { formatDay } from "../utils/text/format";
import { describePoint } from "../utils/text/placeText";
import { makeProfile, openApp, pick, screen, see, signUp, tap, type } from "./support/app";

test("a profile keeps a reticked category's details, takes a desired pay, and shows the home that is stored", async () => {
	const seeker = await signUp("seeker");
	await makeProfile(seeker, {
		categories: ["cafe", "cook"],
		experienceMonths: { cafe: 24, cook: 6 },
		skills: ["latte_art", "wok"],
	});
	await openApp({ as: seeker, path: "talent-profile" });
	for (const category of ["Café", "Cook", "Café"]) await tap(category);
	await tap("Monthly pay");
	await type("Pay (₩/month)", "300");
	await tap("Save");
	await see(/Enter the whole amount in won/);
	await type("Pay (₩/month)", "300만");

	const wonju = LANDMARKS.find(({ name }) => name.en === "Wonju");
	const home = { lat: coarsePoint(wonju).lat + 0.0224, lng: coarsePoint(wonju).lng };
	await tap(/^Step 3/);
	await tap("Pick on the map");
	await type("Paste coordinates", `${home.lat.toFixed(4)}, ${home.lng.toFixed(4)}`);
	await see(describePoint(coarsePoint(home)));
	expect(describePoint(home)).not.toBe(describePoint(coarsePoint(home)));
	await tap("Use this point");
	await tap("Save");
	await see("Saved. Owners nearby can now find you.");
	const { experienceMonths, ...profile } = await seeker.get("/me/profile");
	expect(experienceMonths).toEqual({ cafe: 24 });
	expect(profile).toMatchObject({
		skills: ["latte_art"],
		desiredPayType: "monthly",
		desiredPay: 3_000_000,
		...coarsePoint(home),
	});
});

test("a resume saves its kind of work, presets no past job's trade, and knows a certificate's usual name", async () => {
	const seeker = await signUp("seeker");
	await makeProfile(seeker, { categories: ["kitchen_chef"] });
	await openApp({ as: seeker, path: "resume?category=kitchen_chef" });
	await type("Resume title", "Evenings");
	await tap("Add experience");
	await type("Shop", "Corner Mart");
	await type("Role", "Cashier");
	await type("Months worked", "24");
	await tap("Café");
	await tap("Add a certificate");
	await type("Certificate name", "바리스타 2급");
	await tap("Add");
	await see("바리스타 2급");
	await tap("Save");
	await see("Saved.");
	expect(await seeker.getAll("/resumes")).toMatchObject([
		{
			categories: ["kitchen_chef", "cafe"],
			experiences: [{ category: null }],
			certifications: ["barista_private", "바리스타 2급"],
		},
	]);
});

test("an offer goes only to those still listed, for a post that the owner chose by its date", async () => {
	const { owner, post, ...scene } = await hiringScene({ signUp });
	const cook = { categories: ["cook"], desiredPayType: "daily", desiredPay: 120_000 };
	const [mina, junho] = [await scene.seeker("Mina", cook), await scene.seeker("Junho", cook)];
	for (const { id } of [mina, junho]) await owner.put(`/saved-candidates/${id}`, {});
	const day = addDays(koreanDate(Date.now()), 3);
	const later = await scene.anotherPost({
		title: post.title,
		period: "short",
		startDate: day,
		endDate: day,
	});

	await openApp({ as: owner, path: "talent" });
	await tap(/^Mina/);
	await see("Looking for ₩120,000/day");

	await openApp({ as: owner, path: "hiring/again" });
	await tap("Saved");
	await tap("Mina");
	await tap("Junho");
	await see("Offer to 2");
	await tap("More about Mina");
	await tap(/^Remove/);
	await tap("Offer to 1");
	await tap("Send offer");
	await see("This is required.");
	await pick("Job to offer", later.id);
	await screen.findAllByText(formatDay(day), { exact: false });
	await tap("Send offer");
	await see("Offer sent.");
	expect(await junho.getAll("/me/offers")).toMatchObject([{ jobPostId: later.id }]);
	expect(await mina.getAll("/me/offers")).toEqual([]);
});
