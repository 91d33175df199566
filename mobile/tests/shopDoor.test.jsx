import { LANDMARKS, pointFrom } from "@local-part-time-job/domain";
import {
	agree,
	freshPlace,
	makePost,
	makeShop,
	openApp,
	pick,
	screen,
	see,
	seeGone,
	signUp,
	tap,
	type,
} from "./support/app";
import { device } from "./support/device";

const WONJU = LANDMARKS.find(({ name }) => name.en === "Wonju");
const confirmButton = () => screen.findByRole("button", { name: "Use this point" });
const landmarkOnMap = (name) => screen.findByText(name, { includeHiddenElements: true });

test("the picker opens by the last shop and takes pasted coordinates; a seeker finds the door", async () => {
	const owner = await signUp("owner");
	await makeShop(owner, pointFrom(WONJU, 200));
	await openApp({ as: owner, path: "shop-editor" });
	await type("Shop name", "Second branch");
	await pick("Venue type", "restaurant");
	await type("Address", "12 Test-ro");
	await type("How to find the door", "Upstairs, by the pharmacy");
	await tap("Pick on the map");
	await landmarkOnMap("Wonju");
	expect(await confirmButton()).toBeDisabled();
	await type("Paste coordinates", "12 Test-ro");
	await see(/An address cannot be looked up/);
	const { lat, lng } = pointFrom(WONJU, 800, 45);
	await type("Paste coordinates", `${lng.toFixed(5)}, ${lat.toFixed(5)}`);
	await see("Near Wonju");
	await tap("Use this point");
	await tap("Save");
	await see("Saved.");
	const [shop] = await owner.getAll("/shops");
	expect([shop.lat, shop.lng]).toEqual([lat, lng].map((angle) => Number(angle.toFixed(5))));

	await openApp({ as: await signUp("seeker"), path: `jobs/${(await makePost(owner, shop)).id}` });
	await see("Upstairs, by the pharmacy");
	await tap("Copy the address");
	await see("Address copied.");
	expect(device.clipboard).toBe("12 Test-ro");
	expect(screen.queryByText("Move the pin to where I am")).toBeNull();
});

test("the picker opens where the owner is, if location is allowed", async () => {
	await openApp({ as: await signUp("owner"), at: pointFrom(WONJU, 300), path: "shop-editor" });
	await tap("Pick on the map");
	await see("Near Wonju");
	expect(await confirmButton()).toBeEnabled();
});

test("one tap at the shop moves its pin there; from far away it asks first, and an old position is refused", async () => {
	const [owner, place] = [await signUp("owner"), freshPlace()];
	const { id } = await makeShop(owner, pointFrom(place, 400));
	const path = `shops/${id}`;
	await openApp({ as: owner, at: place, path });
	await tap("Move the pin to where I am");
	await see("The shop’s pin is now where you are.");
	expect(await owner.get(`/${path}`)).toMatchObject(place);

	const home = pointFrom(place, 5000);
	Object.assign(device, { position: null, lastKnownPosition: home });
	await tap("Move the pin to where I am");
	await see(/Your location could not be found/);
	expect(screen.queryByText(/The pin will move/)).toBeNull();

	await openApp({ as: owner, at: home, path });
	await tap("Move the pin to where I am");
	await see(/The pin will move 5.0 km/);
	expect(await owner.get(`/${path}`)).toMatchObject(place);
	// The first move's toast would otherwise be mistaken for this one's.
	await seeGone("The shop’s pin is now where you are.");
	await agree();
	await see("The shop’s pin is now where you are.");
	await seeGone(/The pin will move/);
	expect(await owner.get(`/${path}`)).toMatchObject(home);
});
