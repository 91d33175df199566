import AsyncStorage from "@react-native-async-storage/async-storage";
import {
	agree,
	freshPlace,
	makeListing,
	openApp,
	screen,
	see,
	signUp,
	tap,
	type,
	waitFor,
} from "./support/app";
import { device } from "./support/device";
import { holdAnswers } from "./support/link";

const field = (label) => screen.getAllByLabelText(label).at(-1);

async function editListing(fields) {
	const owner = await signUp("owner");
	const { id } = await makeListing(owner, { ...freshPlace(), ...fields });
	await openApp({ as: owner, path: `premises/${id}` });
	await tap("Edit");
	return () => owner.get(`/premises/${id}`);
}

test("the editor updates the region, converts and questions the area, and accepts a loss and two floors", async () => {
	const stored = await editListing({ region: "seoul", monthlyRent: 4e6, areaM2: 51.24 });
	await type("Address", "경기 평택시 중앙로 1");
	await tap("Next");
	await type("Monthly profit", "-200");
	await tap("Next");
	await type("Floor", "1~2층");
	await tap("Pyeong");
	expect(field("Area")).toHaveDisplayValue("15.5");
	await tap("㎡");
	await type("Area", "15");
	await tap("Next");
	await see("Add photo");
	await tap("Save");
	await see(/Area: 15㎡ \(4.5 pyeong\)/);
	await tap("Cancel");
	await type("Area", "15평");
	await tap("Save");
	await tap("Tax, fees and the Lease Act");
	await see(/^Elsewhere: above ₩370M/);
	await Promise.all(["Floors 1–2", "₩2M loss", /since you gave no maintenance fee/].map(see));
	expect(await stored()).toMatchObject({
		areaM2: 49.59,
		floor: 1,
		topFloor: 2,
		monthlyProfit: -2e6,
	});
});

test("a photo that is still uploading when the editor is left joins the draft", async () => {
	const stored = await editListing();
	device.photos = [{ width: 640, height: 480 }];
	async function leaveWhileUploading() {
		await tap(/Photos/);
		const answer = holdAnswers(/POST \/photos/);
		await tap("Add photo");
		await screen.findByLabelText("Uploading photo");
		await tap("Back");
		await see("Go on editing");
		return answer;
	}
	(await leaveWhileUploading())();
	await waitFor(async () => expect(await AsyncStorage.getItem("premises")).toContain("/photos/"));

	// This photo's upload finishes only once the editor is open again.
	await tap("Go on editing");
	const answer = await leaveWhileUploading();
	await tap("Go on editing");
	await tap(/Photos/);
	answer();
	await screen.findByLabelText("Remove Photo 2");
	await tap("Save");
	await waitFor(async () => expect((await stored()).photoUrls).toHaveLength(2));
});

test("a mistyped price is questioned once, and correcting it does not count as a price cut", async () => {
	await editListing();
	async function saveKeyMoney(typed) {
		await tap("Next");
		await type("Key money", typed);
		await tap("Save");
	}
	await saveKeyMoney("50,000,000");
	await see(/Key money: ₩500,000M/);
	await agree();
	await see("₩500,030M");
	await tap("Edit");
	await saveKeyMoney("4,000");
	await see("₩70M");
	expect(screen.queryByText(/Price cut|^Down /)).toBeNull();
});

test("a monthly cost that lacks its maintenance fee is never marked lowest, and notices name what changed", async () => {
	const [seller, buyer] = [await signUp("owner"), await signUp("seeker")];
	const unstated = await makeListing(seller, freshPlace());
	const stated = await makeListing(seller, { ...freshPlace(), maintenanceFee: 100_000 });
	await openApp({ as: buyer, path: `compare-premises/${unstated.id},${stated.id}` });
	await see("₩2M or more");
	expect(screen.queryByText("Lowest")).toBeNull();

	const path = `/premises/${stated.id}`;
	const thread = await buyer.post("/threads", { contextType: "premises", contextId: stated.id });
	await seller.put(path, { monthlyRent: 1e6, status: "reserved", reservedThreadId: thread.id });
	await seller.delete(path);
	await openApp({ path: "notices" });
	await see("New terms: Rent ₩2M → ₩1M");
	await see("A listing is now reserved for you");
	await see("The listing reserved for you was taken off the market");
});

test("the first release's nationwide radius is still nationwide", async () => {
	const state = { radiusKm: 500, typedFilters: {}, drafts: {} };
	const owner = await signUp("owner");
	await AsyncStorage.setItem("premises", JSON.stringify({ state, version: 1 }));
	await openApp({ as: owner, at: freshPlace(), path: "neighbourhood" });
	await see(/Nationwide/);
});
