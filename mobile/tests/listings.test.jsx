import { DAY_MS, pointFrom } from "@local-part-time-job/domain";
import { useListingStore } from "../src/stores/useListingStore";
import {
	agree,
	freshPlace,
	listRows,
	makeListing,
	makePhoto,
	makeShop,
	openApp,
	quitAfterStoring,
	screen,
	scrollToEnd,
	see,
	seeGone,
	signUp,
	tap,
	tapTab,
	type,
	waitFor,
	within,
} from "./support/app";
import { holdAnswers } from "./support/link";

const enquire = (buyer, { id }) =>
	buyer.post("/threads", { contextType: "premises", contextId: id });

test("acceptance 12: an owner lists, reserves and finishes, and the listing leaves the open filter", async () => {
	const owner = await signUp("owner");
	const place = freshPlace();
	await makeShop(owner, { ...place, name: "Moon Café" });
	await openApp({ as: owner, at: place, path: "neighbourhood" });
	await see("No listings here");
	await tap("List premises");
	await tap("Moon Café");
	await type("Title", "Corner shop");
	await tap("Next");
	await type("Deposit", "0");
	await tap("No key money");
	await type("Rent", "200");
	await tap("Next");
	await see("Deposit and key money cannot both be 0.");
	await type("Deposit", "1억 2천");
	await tap("Next");
	await type("Area", "15평");
	await tap("Next");
	await tap("Publish");
	await see("₩122M");
	await tap("Tax, fees and the Lease Act");
	await see(/^Seoul: at or below ₩900M/);

	await tap("Back");
	await tap(/Corner shop/);
	await tap("Reserve");
	await tap("Reserve without naming anyone");
	await tap("Finish deal");
	await agree();
	await see("Done");
	await tap("Back");
	await see("No listings here");
	await tap("Filters");
	await tap("Done");
	await tap("Show listings");
	await see("Corner shop");
});

test("a buyer filters, saves, ticks the checklist and compares", async () => {
	const [seller, buyer] = [await signUp("owner"), await signUp("seeker")];
	const place = freshPlace();
	const near = await makeListing(seller, {
		...pointFrom(place, 500, 0),
		title: "Snug",
		areaM2: 33,
		maintenanceFee: 0,
	});
	const dear = await makeListing(seller, { ...place, title: "Dear", price: 150e6 });
	await buyer.put(`/premises/${dear.id}/saved`);
	await openApp({ as: buyer, at: place });
	await tapTab("Neighbourhood");
	await tap("Premises");
	await see("Dear");
	await tap("Filters");
	await tap("Pyeong");
	await type("Area from", "10");
	await type("Price from", "2억");
	await type("Price up to", "1억");
	await tap("Close");
	await tap("Keep editing");
	await tap("Show listings");
	await see("The maximum is below the minimum.");
	await type("Price from", "");
	await tap("Show listings");
	await seeGone("Dear");

	await see("500 m");
	await tap(/Snug/);
	await tap("Your private checklist 0/5");
	await tap("Title register");
	await see("Your private checklist 1/5");
	await tap("Save listing");
	await screen.findByRole("button", { name: "Remove from saved" });
	expect(await buyer.get(`/premises/${near.id}`)).toMatchObject({
		saved: true,
		checks: ["title_register"],
	});

	await tap("Back");
	await tap("Saved listings");
	await waitFor(() => expect(screen.queryAllByRole("checkbox").length).toBe(2));
	for (const card of screen.getAllByTestId("listing")) await tap("Add to comparison", within(card));
	await tap("Compare (2/3)");
	await see("₩152M or more");
	await see("₩82M");
	expect(screen.getAllByText("Lowest")).toHaveLength(2);
});

test("a seller turns confidential, previews it, then reveals and reserves from a chat", async () => {
	const seller = await signUp("owner", { displayName: "Kim Haneul" });
	const buyer = await signUp("seeker", { displayName: "Mina" });
	const listing = await makeListing(seller, { ...freshPlace(), title: "Kim Haneul's café" });
	await openApp({ as: seller, path: `premises/${listing.id}` });
	await tap("Edit");
	await tap("List in confidence");
	await tap("Back");
	await tap("Go on editing");
	await tap("Save");
	await see("Publish it like this?");
	await tap("Cancel");
	await type("Title", "A café");
	await seeGone(/could give the shop away/);
	await tap("Save");
	await tap("What others see");
	await see(/its pin is approximate/);
	expect(screen.queryByText(listing.addressText)).toBeNull();

	const thread = await enquire(buyer, listing);
	await openApp({ as: seller, path: `chats/${thread.id}` });
	await tap("Reveal");
	await agree();
	await seeGone("Your name and address are hidden.");
	await tap("Reserve");
	await agree();
	await see("Reserved in this chat");
	expect(await buyer.get(`/premises/${listing.id}`)).toMatchObject({
		sellerName: "Kim Haneul",
		reservedThreadId: thread.id,
	});

	await openApp({ as: seller, path: `premises/${listing.id}` });
	await tap("Edit");
	await tap("List in confidence");
	await tap("Save");
	await see("Make this listing public?");
	await agree();
	await tap("Delete");
	await agree();
	await waitFor(async () => expect(await seller.getAll("/me/premises")).toEqual([]));
	await openApp({ as: seller, path: `chats/${thread.id}` });
	await see("This listing is no longer available.");
});

test("a draft survives a restart, but loses photos that are over a day old", async () => {
	const owner = await signUp("owner");
	await openApp({ as: owner, path: "premises-editor" });
	await type("Title", "Half written");
	const { values } = useListingStore.getState().drafts.new;
	const url = `/api/photos/${owner.id}`;
	const draft = {
		values: { ...values, photoUrls: [url] },
		photosAddedAt: { [url]: Date.now() - DAY_MS },
	};
	useListingStore.setState({ drafts: { new: draft } });

	await openApp({ path: "premises-editor" });
	await see(/photos added over a day ago/);
	expect(screen.getByLabelText("Title")).toHaveDisplayValue("Half written");
	await tap("Discard draft");
	await agree();
	await waitFor(() => expect(screen.getByLabelText("Title")).toHaveDisplayValue(""));
});

test("a sale keeps its tenant's terms through an edit, and a listing with no key money pays back in 0 months", async () => {
	const owner = await signUp("owner");
	const sale = await makeListing(owner, { dealType: "sale", ...freshPlace() });
	await openApp({ as: owner, path: `premises-editor/${sale.id}` });
	await type("Title", "Let to a café");
	await tap("Save");
	await see("Saved.");
	expect(await owner.get(`/premises/${sale.id}`)).toMatchObject({
		title: "Let to a café",
		deposit: sale.deposit,
		monthlyRent: sale.monthlyRent,
	});

	const free = { price: 30e6, monthlyRent: null, monthlyProfit: 3e6, region: "seoul" };
	const { id } = await makeListing(owner, { ...free, ...freshPlace() });
	await openApp({ as: owner, path: `premises/${id}` });
	await see("0 mo");
	await tap("More on fees");
	expect(screen.queryByText(/^Seoul: at or below/)).toBeNull();
});

test("on a second launch over a slow link, a sold listing goes and a confidential one loses its photo", async () => {
	const [seller, buyer] = [await signUp("owner"), await signUp("owner")];
	const place = freshPlace();
	await Promise.all(Array.from({ length: 25 }, () => makeListing(seller, pointFrom(place, 900))));
	const sold = await makeListing(seller, { ...place, title: "Soon sold" });
	const photoUrls = [await makePhoto(seller, "premises")];
	const secret = await makeListing(seller, { ...place, photoUrls });
	await openApp({ as: buyer, at: place, path: "neighbourhood" });
	await quitAfterStoring("Soon sold");

	for (const status of ["reserved", "done"]) await seller.put(`/premises/${sold.id}`, { status });
	await seller.put(`/premises/${secret.id}`, { confidential: true });
	const release = holdAnswers(/^GET \/premises\?/);
	await openApp({ at: place, path: "neighbourhood" });
	await see("Soon sold");
	await scrollToEnd();
	release();
	await seeGone("Soon sold");
	await waitFor(() => expect(listRows()).toHaveLength(26));
	expect(listRows().find(({ id }) => id === secret.id).photoUrls).toEqual([]);
});
