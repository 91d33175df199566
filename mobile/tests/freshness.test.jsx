// These tests check what the screens show on a return visit, on a slow link and with no signal.
import { pointFrom } from "@local-part-time-job/domain";
import { act } from "@testing-library/react-native";
import { queryClient } from "../services/queryCache";
import { useLiveStore } from "../src/stores/useLiveStore";
import {
	agree,
	freshPlace,
	listRows,
	makeListing,
	makePost,
	makeProfile,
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
	waitFor,
	within,
} from "./support/app";
import { setOnline } from "./support/device";
import { failRequests, holdAnswers, requestsLike } from "./support/link";

const NEARBY_POSTS = /^GET \/posts\?/;

async function neighbourhood() {
	const here = freshPlace();
	const [owner, seeker] = [await signUp("owner"), await signUp("seeker")];
	const shop = await makeShop(owner, {
		...pointFrom(here, 500),
		name: "Corner cafe",
		promoted: true,
	});
	return { here, owner, seeker, shop };
}

const atRest = () =>
	waitFor(() =>
		expect([useLiveStore.getState().isConnected, queryClient.isFetching()]).toEqual([true, 0]),
	);

test("on a second launch, reaching the end of the old list does not throw the new one away", async () => {
	const { here, owner, seeker, shop } = await neighbourhood();
	await Promise.all(Array.from({ length: 45 }, () => makePost(owner, shop, { title: "Old job" })));
	await openApp({ as: seeker, at: here });
	await quitAfterStoring("Old job");

	await makePost(owner, await makeShop(owner, here), { title: "Nearer job" });
	const release = holdAnswers(NEARBY_POSTS);
	await openApp({ at: here });
	await see("Old job");
	await scrollToEnd();
	release();
	await see("Nearer job");
	await waitFor(() => expect(listRows().length).toBe(40));

	const mend = failRequests(NEARBY_POSTS);
	await scrollToEnd();
	await see("Load more");
	mend();
	await tap("Load more");
	await waitFor(() => expect(new Set(listRows().map(({ id }) => id)).size).toBe(46));
});

test("Home, eateries and Talent search drop rows that disappeared while another screen was in front", async () => {
	const { here, owner, seeker, shop } = await neighbourhood();
	const post = await makePost(owner, shop, { title: "Closing job" });
	await makeProfile(seeker, here);
	await openApp({ as: seeker, at: here });
	await tapTab("Neighbourhood");
	await see("Corner cafe");
	await tapTab("Home");
	await see("Closing job");
	await atRest();
	await owner.put(`/posts/${post.id}`, { status: "closed" });
	await tap(/Closing job/);
	await see("Closed");
	await tap("Back");
	await seeGone("Closing job");

	await owner.put(`/shops/${shop.id}`, { name: "Renamed cafe" });
	await tapTab("Neighbourhood");
	await see("Renamed cafe");
	await quitAfterStoring("Renamed cafe");

	await openApp({ as: owner });
	await tapTab("Talent");
	await see(seeker.user.displayName);
	await tapTab("Profile");
	await seeker.put("/me/profile", { visible: false });
	await tapTab("Talent");
	await seeGone(seeker.user.displayName);
});

test("an open list and listing say how old they are when the network drops", async () => {
	const { here, owner, seeker, shop } = await neighbourhood();
	await makePost(owner, shop, { title: "Open job" });
	const listing = await makeListing(owner, { title: "Open listing" });
	for (const [path, title] of [
		[undefined, "Open job"],
		[`premises/${listing.id}`, "Open listing"],
	]) {
		await openApp({ as: seeker, at: here, path });
		await see(title);
		await atRest();
		act(() => setOnline(false));
		await see(/^Last updated/);
		act(() => setOnline(true));
		await seeGone(/^Last updated/);
	}
});

test("offline after travelling, the stored list says where it was fetched and shows distances from here", async () => {
	const { here, owner, seeker, shop } = await neighbourhood();
	await makePost(owner, shop, { title: "Job back home" });
	await openApp({ as: seeker, at: here });
	await quitAfterStoring("Job back home");

	setOnline(false);
	await openApp({ at: pointFrom(here, 300_500) });
	await see(/From your earlier location/);
	await see("300.0 km");
});

test("a write fetches again only what shows its topic, and an answered offer loses its badge", async () => {
	const { here, owner, seeker, shop } = await neighbourhood();
	const post = await makePost(owner, shop, { title: "Offered job" });
	await makeProfile(seeker, here);
	await openApp({ as: seeker, at: here });
	await see("Offered job");
	await tapTab("Applications");
	await atRest();
	const searches = requestsLike(NEARBY_POSTS).length;

	await owner.post(`/posts/${post.id}/offers`, { seekerId: seeker.id, message: "Join us" });
	const tab = within(screen.getByTestId("Applications tab"));
	await tab.findByText("1");
	await tap(/^Offers/);
	await tap("Decline");
	await agree();
	await waitFor(() => expect(tab.queryAllByText("1").length).toBe(0));
	await atRest();
	expect(requestsLike(NEARBY_POSTS).length).toBe(searches);
});

test("a notice of a deleted listing says so in place, and blocking a shop's owner leaves its page", async () => {
	const { here, owner, seeker, shop } = await neighbourhood();
	const listing = await makeListing(owner, { title: "Sold shop" });
	await seeker.put(`/premises/${listing.id}/saved`);
	await owner.put(`/premises/${listing.id}`, { price: 70_000_000 });
	await owner.delete(`/premises/${listing.id}`);
	await makePost(owner, shop, { title: "Their job" });
	await openApp({ as: seeker, at: here, path: "notices" });
	const row = await see(/no longer available/);
	await tap(/no longer available/);
	await waitFor(async () =>
		expect((await seeker.getAll("/notices")).some(({ readAt }) => readAt)).toBe(true),
	);
	expect(row).toBeOnTheScreen();
	expect(requestsLike(/^GET \/premises/)).toEqual([]);

	await openApp({ at: here, path: `shops/${shop.id}` });
	await see("Their job");
	await tap("Report or block");
	await tap(/^Block/);
	await agree();
	await screen.findByTestId("Home tab");
	await seeGone("Their job");
});
