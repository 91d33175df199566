import { addDays, koreanDate, pointFrom } from "@local-part-time-job/domain";
import {
	agree,
	cardOf,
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
import { hiringShop } from "./support/scenes";

test("applying takes three taps from Home, and the job and its row then say so", async () => {
	const { post, ...scene } = await hiringShop();
	const other = await scene.anotherPost({ title: "Another job" });
	const seeker = await scene.seeker("Mina");
	await makeResume(seeker);

	await openApp({ as: seeker, at: scene.place });
	await tap(new RegExp(post.title));
	await tap("Apply");
	await tap("Send application");
	await tap("Applied");
	await see("You have already applied to this job.");
	await tap("Back");
	await (await cardOf("job", post.title)).findByText("Applied");
	expect((await cardOf("job", other.title)).queryByText("Applied")).toBeNull();
});

test("acceptance 4 and 5: an application reaches the owner with its resume, and happens once", async () => {
	const { owner, post, ...scene } = await hiringShop();
	const seeker = await scene.seeker("Mina");
	await makeResume(seeker);

	await openApp({ as: seeker, path: `apply/${post.id}` });
	await tap("Send application");
	await see("Application sent.");

	await openApp({ as: seeker, path: `apply/${post.id}` });
	await tap("Send application");
	await see("You have already applied to this job.");
	await tap("Back");
	await tapTab("Applications");
	await see("Submitted");
	expect(await seeker.getAll("/me/applications")).toHaveLength(1);

	await openApp({ as: owner, path: `applicants/${post.id}` });
	await tap(/카페 경력 이력서/);
	await see("Mina's resume");
	expect(screen.queryByLabelText(/^Score/)).toBeNull();
	await see("예전 카페 · 바리스타 · 1 yr 2 mo");
});

test("a seeker with no resume writes one, comes back, confirms being an adult and applies; then edits and deletes it", async () => {
	const { post, ...scene } = await hiringShop({ adultsOnly: true });
	const seeker = await scene.seeker("Mina");
	await openApp({ as: seeker, path: `apply/${post.id}` });
	await tap("Write a full resume");
	await type("Resume title", "Weekend barista");
	await tap("Add experience");
	await type("Shop", "Hill Roasters");
	await type("Role", "Barista");
	await type("Months worked", "a year");
	await tap("Save");
	await see("Enter a number.");
	await type("Months worked", "１２");
	await tap("Add a certificate");
	await type("Certificate name", "한식 조리 기능사");
	await tap("Close");
	await tap("Keep editing");
	await tap("Add");
	await tap("Save");

	await type("Note to the owner", "I can start now");
	await tap("Send application");
	await see(/Please confirm that you are one/);
	await tap("I am an adult");
	await tap("Send application");
	await see("Application sent.");
	expect(await seeker.getAll("/me/applications")).toMatchObject([
		{
			note: "I can start now",
			resume: { experiences: [{ months: 12 }], certifications: ["korean_cook"] },
		},
	]);

	await openApp({ as: seeker, path: "resumes" });
	await tap(/Edited /);
	await type("Resume title", "Any shift");
	await tap("Remove Job 1");
	await tap("Save");
	await see("No experience yet · 1 certificate");
	await see("Any shift");
	await tap("Delete");
	await agree();
	await see("No resumes yet");
});

test("a profile keeps what still applies when its categories change, and only a rounded home", async () => {
	const seeker = await signUp("seeker");
	const expiresOn = addDays(koreanDate(Date.now()), 100);
	await openApp({ as: seeker, at: { lat: 37.4991, lng: 127.0312 }, path: "talent-profile" });
	for (const choice of ["Café", "Delivery", "Sat", "Next"]) await tap(choice);
	await see("Choose at least 1.");
	await tap("Long-term");
	await seeGone("Choose at least 1.");
	for (const choice of ["Next", "Barista", "Moped licence"]) await tap(choice);
	await pick("Café experience", 12);
	await pickDateTime("Health certificate expiry", expiresOn);
	for (const choice of ["Next", "Visible to owners", "5 km", "Use my location"]) await tap(choice);
	await screen.findByTestId("map");
	await tap("Previous");
	for (const choice of ["Previous", "Delivery", /Step 3/, "Save"]) await tap(choice);
	await see("Saved. Owners nearby can now find you.");

	expect(await seeker.get("/me/profile")).toMatchObject({
		categories: ["cafe"],
		specialties: ["barista"],
		licences: [],
		experienceMonths: { cafe: 12 },
		healthCertificateExpiresOn: expiresOn,
		availableDays: [6],
		radiusKm: 5,
		lat: 37.5,
		lng: 127.03,
	});
});

test("the seeker's list shows changed and closed jobs, and one can withdraw and decline", async () => {
	const { owner, post, ...scene } = await hiringShop();
	const gone = await scene.anotherPost({ title: "Gone" });
	const seeker = await scene.seeker("Mina", {});
	await scene.apply(seeker);
	await scene.apply(seeker, { to: gone });
	await scene.offer(seeker, await scene.anotherPost({ title: "Offered" }));
	await owner.put(`/posts/${post.id}`, { hourlyWage: 14_000, breakMinutes: 180 });
	await owner.put(`/shops/${scene.shop.id}`, pointFrom(scene.place, 8000));
	await owner.delete(`/posts/${gone.id}`);

	await openApp({ as: seeker, path: "applications" });
	await see(
		/Changed since you applied\sPay: ₩15,000.h → ₩14,000.h\sBreak: .* → 180 min, unpaid\sThe shop has moved by 8.0 km/,
	);
	expect((await cardOf("my post", "Gone")).getByText("Closed")).toBeOnTheScreen();
	await tap("Withdraw", await cardOf("my post", post.title));
	await agree();
	await see("Withdrawn");
	await tap("Offers (1)");
	await tap("Decline");
	await agree();
	await see("Declined");
});
