// These tests cover saves whose answers are lost, and edits made on two devices.
import { apiClient, PASSWORD } from "../../tests/support/apiClient";
import { sendOffers } from "../services/offerService";
import {
	freshPlace,
	makeListing,
	makePost,
	makeProfile,
	makeResume,
	makeShop,
	openApp,
	screen,
	see,
	signUp,
	tap,
	type,
	quitAfterStoring,
	waitFor,
} from "./support/app";
import {
	beforeRequest,
	failRequests,
	holdAnswers,
	loseAnswers,
	requestsLike,
} from "./support/link";

const NO_ANSWER = /^No answer came/;

test("a create whose answer is lost makes one record, with the last words typed", async () => {
	const seeker = await signUp("seeker");
	await openApp({ as: seeker, path: "resume" });
	await type("Resume title", "First words");
	const mend = loseAnswers(/^POST \/resumes/);
	await tap("Save");
	await see(NO_ANSWER);
	mend();
	await type("Resume title", "Second thoughts");
	await tap("Save");
	await see("Saved.");
	expect(await seeker.getAll("/resumes")).toMatchObject([{ title: "Second thoughts" }]);
});

test.each([1, 2])("Apply succeeds though %i of its answers are lost", async (lost) => {
	const [owner, seeker] = [await signUp("owner"), await signUp("seeker")];
	const post = await makePost(owner, await makeShop(owner, freshPlace()), { endTime: "21:00" });
	await makeResume(seeker);
	await openApp({ as: seeker, path: `apply/${post.id}` });
	loseAnswers(/^POST .*applications/, lost);
	await tap("Send application");
	if (lost === 2) {
		await see(NO_ANSWER);
		await tap("Send application");
	}
	await see(/^Application sent/);
	expect(await seeker.getAll("/me/applications")).toHaveLength(1);
});

test("a resume saved from Apply is the one that is sent, though its list is slow", async () => {
	const [owner, seeker] = [await signUp("owner"), await signUp("seeker")];
	const post = await makePost(owner, await makeShop(owner, freshPlace()), { endTime: "21:00" });
	await openApp({ as: seeker, path: `apply/${post.id}` });
	await tap("Write a full resume");
	await type("Resume title", "My own words");
	holdAnswers(/^GET \/resumes/);
	await tap("Save");
	await see("Saved.");
	await tap("Send application");
	await see(/^Application sent/);
	expect(await seeker.getAll("/resumes")).toMatchObject([{ title: "My own words" }]);
});

test("a sign-up whose answer is lost still ends with a recovery code that works", async () => {
	const loginId = `lost-${Math.random().toString(36).slice(2)}`;
	await openApp();
	await tap("Create an account");
	await type("Login ID", loginId);
	await type("Password", PASSWORD);
	await type("Repeat the password", PASSWORD);
	await tap("Agree to all");
	loseAnswers(/^POST \/sign-in/, 1);
	await tap("Agree and create");
	await see(NO_ANSWER);
	await tap("Agree and create");
	const recoveryCode = (await see(/^(\w{5}-){3}\w{5}$/)).props.children;
	const recovery = { loginId, recoveryCode, newPassword: "another-password" };
	const { user } = await apiClient(process.env.TEST_SERVER_URL).post("/recover", recovery);
	expect(user.authSubject).toBe(loginId);
});

test("a password change whose answer is lost still ends with a recovery code that works", async () => {
	const seeker = await signUp("seeker");
	await openApp({ as: seeker, path: "settings" });
	await tap("Change password");
	await type("Current password", PASSWORD);
	await type("New password", "another-password");
	await type("Repeat the password", "another-password");
	const mend = loseAnswers(/^PUT \/me\/(password|recovery-code)/);
	await tap("Save");
	await see(/cannot be reached/);
	mend();
	await tap("Save");
	const recoveryCode = (await see(/^(\w{5}-){3}\w{5}$/)).props.children;
	const recovery = { loginId: seeker.loginId, recoveryCode, newPassword: "a-third-password" };
	const { user } = await apiClient(process.env.TEST_SERVER_URL).post("/recover", recovery);
	expect(user.id).toBe(seeker.id);
});

test("an editor sends only what changed, and says so before it overwrites another device", async () => {
	const owner = await signUp("owner");
	const shop = await makeShop(owner, { ...freshPlace(), name: "First name" });
	await openApp({ as: owner, path: `shop-editor?id=${shop.id}` });
	await type("Shop name", "My name");
	await owner.put(`/shops/${shop.id}`, { name: "Their name", intro: "Their intro" });
	await tap("Save");
	await see(/^This was changed on another device\. Save again/);
	expect((await owner.get(`/shops/${shop.id}`)).name).toBe("Their name");

	await tap("Save");
	await see("Saved.");
	expect(requestsLike(/^PUT \/shops/).map(({ body }) => body)).toEqual([{ name: "My name" }]);
	expect(await owner.get(`/shops/${shop.id}`)).toMatchObject({
		name: "My name",
		intro: "Their intro",
	});
});

test("a change that lands between an editor's check and its save is not overwritten", async () => {
	const owner = await signUp("owner");
	const shop = await makeShop(owner, { ...freshPlace(), name: "First name" });
	await openApp({ as: owner, path: `shop-editor?id=${shop.id}` });
	await type("Shop name", "My name");
	const path = `/shops/${shop.id}`;
	beforeRequest(/^PUT \/shops/, () => owner.put(path, { name: "Their name" }));
	await tap("Save");
	await see(/^This was changed on another device\. Save again/);
	expect((await owner.get(path)).name).toBe("Their name");

	// A change to another field only makes the editor check again.
	beforeRequest(/^PUT \/shops/, () => owner.put(path, { intro: "Their intro" }));
	await tap("Save");
	await see("Saved.");
	expect(await owner.get(path)).toMatchObject({ name: "My name", intro: "Their intro" });
});

test("an old listing draft keeps another device's price cut, and warns before undoing one", async () => {
	const owner = await signUp("owner");
	const { id } = await makeListing(owner, {
		...freshPlace(),
		title: "First title",
		region: "seoul",
	});
	const path = `premises-editor/${id}`;
	async function saveDraftAfterCut(price) {
		await quitAfterStoring(id);
		await owner.put(`/premises/${id}`, { price });
		await openApp({ path });
		await tap("Save");
	}
	await openApp({ as: owner, path });
	await type("Title", "Draft title");
	await saveDraftAfterCut(70e6);
	await see("Saved.");
	expect(requestsLike(/^PUT \/premises/).map(({ body }) => body)).toEqual([
		{ title: "Draft title" },
	]);

	await openApp({ path });
	await tap(/Price/);
	await type(/^Key money/, "4500");
	await saveDraftAfterCut(60e6);
	await see(/^This was changed on another device\. Save again/);
	expect((await owner.get(`/premises/${id}`)).price).toBe(60e6);
	await tap("Save");
	await waitFor(async () => expect((await owner.get(`/premises/${id}`)).price).toBe(75e6));
});

test("saving an untouched post, resume or profile sends no field", async () => {
	const user = await signUp("owner");
	const post = await makePost(user, await makeShop(user, freshPlace()));
	const as = { ...user, user: await user.put("/me", { activeRole: "seeker" }) };
	await makeProfile(as, freshPlace());
	const paths = [
		`post-editor?id=${post.id}`,
		`resume/${(await makeResume(as)).id}`,
		"talent-profile",
	];
	for (const [index, path] of paths.entries()) {
		await openApp({ as, path });
		await tap("Save");
		const saves = () => requestsLike(/^PUT \/(posts|resumes|me\/profile)/);
		await waitFor(() => expect(saves()).toHaveLength(index + 1));
		expect(saves()[index].body).toEqual({});
	}
});

test("notification switches keep taps made during a save, and another device's choices", async () => {
	const seeker = await signUp("seeker");
	await openApp({ as: seeker, path: "settings" });
	const isOn = (name) => screen.queryAllByRole("switch", { name, checked: true }).length === 1;
	await tap("Notifications");
	await see("Offers");
	await seeker.put("/me/muted-topics/premises");
	const release = holdAnswers(/muted-topics/);
	for (const [name, becomes] of [
		["Offers", false],
		[/^Chat/, false],
		["Offers", true],
	]) {
		await tap(name);
		await waitFor(() => expect(isOn(name)).toBe(becomes));
	}
	release();
	await waitFor(() => expect(requestsLike(/muted-topics/)).toHaveLength(3));
	await waitFor(async () =>
		expect((await seeker.get("/me")).mutedTopics).toEqual(["premises", "chat"]),
	);
	await waitFor(() =>
		expect(["Offers", /^Chat/, /^Premises/].map(isOn)).toEqual([true, false, false]),
	);
});

test("a batch of offers skips people who cannot have one, and does not blame them for a fault", async () => {
	const [owner, ...seekers] = await Promise.all(
		["owner", "seeker", "seeker", "seeker"].map((role) => signUp(role)),
	);
	const place = freshPlace();
	const post = await makePost(owner, await makeShop(owner, place));
	await Promise.all(
		seekers.map((seeker, index) => makeProfile(seeker, { ...place, visible: index > 0 })),
	);
	await openApp({ as: owner });
	const send = (people) =>
		sendOffers(
			post.id,
			people.map(({ id }) => id),
			"Join us",
		);
	failRequests(/^POST .*offers/, 1);
	await expect(send(seekers.slice(1))).rejects.toMatchObject({ status: 500 });
	expect(await send(seekers)).toBe(2);
});
