import { PERIODS, pointFrom } from "@local-part-time-job/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { usePostFilterStore } from "../src/stores/usePostFilterStore";
import {
	freshPlace,
	makePost,
	makeProfile,
	makeShop,
	openApp,
	pick,
	screen,
	see,
	seeGone,
	signUp,
	tap,
	tapTab,
	type,
	waitFor,
	within,
} from "./support/app";
import { ownerWithShop } from "./support/scenes";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => {}) }));

test("acceptance 2: the nearer post is first, and shows its distance", async () => {
	const { place, owner } = await ownerWithShop();
	for (const [title, metres] of [
		["Near job", 500],
		["Far job", 2000],
	]) {
		await makePost(owner, await makeShop(owner, pointFrom(place, metres)), { title });
	}
	await openApp({ as: await signUp("seeker"), at: place });
	const [first, second] = await screen.findAllByTestId("job");
	expect(within(first).getByText("Near job")).toBeOnTheScreen();
	expect(within(first).getByText("500 m")).toBeOnTheScreen();
	expect(within(second).getByText("2.0 km")).toBeOnTheScreen();
});

test("acceptance 3: the same-day filter shows only same-day posts", async () => {
	const { place, owner, shop } = await ownerWithShop();
	for (const period of PERIODS) await makePost(owner, shop, { period, title: `A ${period} job` });
	await openApp({ as: await signUp("seeker"), at: place });
	await see("A long job");
	await tap("Same-day", within(screen.getByLabelText("Period")));
	await waitFor(() => expect(screen.getByTestId("job")).toHaveTextContent(/A same_day job/));
});

test("acceptance 11: a shop registered and then promoted shows in Local eateries", async () => {
	const place = freshPlace();
	const [owner, seeker] = [await signUp("owner"), await signUp("seeker")];
	await openApp({ as: owner, at: place });
	await tap("Register a shop");
	await type("Shop name", "Corner Noodles");
	await pick("Venue type", "restaurant");
	await type("Address", "12 Test-ro");
	await tap("Use my location");
	await screen.findByTestId("map", { includeHiddenElements: true });
	await tap("Save");
	await see("Saved.");
	expect(await seeker.getAll("/eateries", place)).toEqual([]);

	await tap("Edit Corner Noodles");
	await tap("Promote as a local eatery");
	await tap("Save");
	await seeGone("Promote as a local eatery");

	await openApp({ as: seeker, at: pointFrom(place, 300) });
	await tapTab("Neighbourhood");
	await see("300 m");
	await tap(/Corner Noodles/);
	await see("12 Test-ro");
});

test("widening skips an empty radius, and a job's pay and fit unfold", async () => {
	const place = freshPlace();
	const [owner, seeker] = [await signUp("owner"), await signUp("seeker")];
	await makePost(owner, await makeShop(owner, pointFrom(place, 8000)), { title: "Far job" });
	await makeProfile(seeker, place);
	await openApp({ as: seeker, at: place });
	await tap("Widen radius to 10 km (1 job)");
	await tap(/Far job/);
	await see(/^About ₩[\d,]+ after deductions$/);
	await see("80 of 100 · 2 of 2 requirements met");
	expect(screen.queryByText("Deductions")).toBeNull();
	expect(screen.queryByText("Requirements")).toBeNull();

	await tap("Expected pay a month");
	await see("Deductions");
	await tap("How you fit");
	await screen.findByLabelText(/^Score 80 of 100/);
});

test("widening says how many jobs it adds; a job can be called, asked about and reported", async () => {
	const place = freshPlace();
	const owner = await signUp("owner", { phone: "01012345678" });
	await makePost(owner, await makeShop(owner, pointFrom(place, 4000)), {
		title: "Far job",
		sharePhone: true,
	});
	await openApp({ as: await signUp("seeker"), at: place });
	await tap("Widen radius to 5 km (1 job)");
	await tap(/Far job/);
	await tap("Call");
	expect(openURL).toHaveBeenCalledWith("tel:010-1234-5678");

	await tap("Report or block");
	await tap("Report");
	await tap("Scam or asks for money");
	await tap("Send report");
	await see("Your report was sent.");
	await tap("Chat");
	await type("Message", "Is it still open?");
	await tap("Send");
	await waitFor(async () =>
		expect(await owner.getAll("/threads")).toMatchObject([{ unreadCount: 1 }]),
	);
});

test("filters are set in the sheet, outlast a restart, and come off one by one", async () => {
	const { place, owner, shop } = await ownerWithShop();
	const wanted = {
		specialty: "barista",
		weekdays: [6, 0],
		startTime: "08:00",
		endTime: "14:00",
		hourlyWage: 30_000,
		beginnersWelcome: true,
	};
	const misses = {
		"Beginners welcome": { beginnersWelcome: false },
		Morning: { startTime: "12:00" },
		Weekends: { weekdays: [1, 2, 3, 4] },
		Barista: { specialty: "baking" },
		Café: { category: "hall", specialty: null },
	};
	await makePost(owner, shop, { ...wanted, title: "Just right" });
	await makePost(owner, shop, { ...wanted, title: "Pays less", hourlyWage: 15_000 });
	for (const [filter, fields] of Object.entries(misses))
		await makePost(owner, shop, { ...wanted, ...fields, title: `Not ${filter}` });
	await makePost(owner, await makeShop(owner, pointFrom(place, 2000)), wanted);
	const seePosts = (count) =>
		waitFor(() => expect(screen.getByTestId("list").props.data).toHaveLength(count));

	await openApp({ as: await signUp("seeker"), at: place });
	await tap("Filters");
	for (const choice of ["1 km", /^Café \d/, "Barista", "Sat", "Sun", /^Morning/, /^₩[\d,]+\+$/])
		await tap(choice);
	await tap("Beginners welcome");
	await tap("Show 1 job");
	await seePosts(1);

	// A restart forgets all but what the device holds.
	const held = await AsyncStorage.getItem("jobFilters");
	screen.unmount();
	usePostFilterStore.setState(usePostFilterStore.getInitialState());
	await AsyncStorage.setItem("jobFilters", held);
	await openApp({ at: place });
	await see("Just right");
	await seePosts(1);
	await tap(/^Remove ₩/);
	await see("Pays less");
	for (const [index, filter] of Object.keys(misses).entries()) {
		await tap(`Remove ${filter}`);
		await seePosts(index + 3);
	}
	await see("Mon–Thu 08:00–14:00");
	await tap("Widen radius to 3 km (8 jobs)");
	await seePosts(8);
});

test("an owner who would apply elsewhere is offered the seeker's role first", async () => {
	const { owner, shop } = await ownerWithShop();
	const post = await makePost(owner, shop);
	await openApp({ as: await signUp("owner"), path: `apply/${post.id}` });
	await tap("Switch to job seeker");
	await tap("Write a full resume");
	await type("Resume title", "Evenings");
	await tap("Save");
	await tap("Send application");
	await see("Application sent.");
});

test("reaching the end of Home loads the next page", async () => {
	const { place, owner, shop } = await ownerWithShop();
	for (let count = 0; count < 21; count++) await makePost(owner, shop);
	await openApp({ as: await signUp("seeker"), at: place });
	const loaded = () => screen.getByTestId("list").props.data;
	await waitFor(() => expect(loaded()).toHaveLength(20));
	fireEvent(screen.getByTestId("list"), "endReached");
	await waitFor(() => expect(loaded()).toHaveLength(21));
});
