import {
	agree,
	cardOf,
	inOneModal,
	openApp,
	pick,
	screen,
	see,
	seeGone,
	tap,
	type,
	waitFor,
} from "./support/app";
import { hiringShop } from "./support/scenes";

const seeNames = (...names) =>
	waitFor(() =>
		expect(screen.queryAllByText(/^(Mina|Junho|Sora)$/).map((name) => name.props.children)).toEqual(
			names,
		),
	);

test("acceptance 7 and 8: the visible match is offered the job, accepts, and is hired", async () => {
	const { owner, post, ...scene } = await hiringShop();
	const mina = await scene.seeker("Mina", {});
	await scene.seeker("Junho", { visible: false });

	await openApp({ as: owner, path: `recommended/${post.id}` });
	await seeNames("Mina");
	await see(/^about 1\.1 km/);
	await tap(/93 pts/);
	await screen.findByLabelText("Score 93 of 100. Category 40, period 25, distance 13, days 15");
	await inOneModal(() => tap("Offer"));
	await type("Message", "Join us?");
	await tap("Send offer");
	await see("Offer: Awaiting reply");

	await openApp({ as: mina, path: "applications?list=offers" });
	await see("Join us?");
	await tap("Accept");
	await see("Offer accepted. Say hello to the owner.");
	const [{ status, threadId }] = await mina.getAll("/me/offers");
	expect(status).toBe("accepted");
	for (const party of [mina, owner])
		expect(await party.getAll("/threads")).toMatchObject([{ id: threadId }]);

	await openApp({ as: owner });
	await tap("To review 1");
	await see("1 to review");
	await tap("Applicants");
	await see("Accepted");
	await tap("Hire");
	await tap("Confirm the hire");
	await see("Every place is filled");
	await agree();
	await waitFor(async () => expect((await owner.get(`/posts/${post.id}`)).status).toBe("closed"));
	await seeGone("Confirm the hire");
	await tap("Offers sent");
	await tap(/^Mina/);
	await tap("Cancel the hire");
	await agree();
	await see("0 of 1 hired");
});

test("the dashboard leads to those who wait, and one is hired from the resume", async () => {
	const { owner, ...scene } = await hiringShop({ headcount: 2 });
	await scene.apply(await scene.seeker("Mina"));
	const { id } = await scene.apply(await scene.seeker("Junho"));
	await owner.put(`/applications/${id}`, { status: "rejected" });

	await openApp({ as: owner });
	await tap("1 applicant to review");
	await seeNames("Mina");
	await tap(/^Mina/);
	await see("Mina's resume");
	await inOneModal(() => tap("Hire"));
	await tap("Confirm the hire");
	await see("Nobody has this status");
	await tap("Hired 1");
	await seeNames("Mina");
	expect(screen.queryByText("Mina's resume")).toBeNull();
});

test("an owner sorts, reviews, rejects, undoes, hires and chats", async () => {
	const { owner, post, ...scene } = await hiringShop({
		headcount: 2,
		requiredCertificates: ["baker"],
	});
	const mina = await scene.seeker("Mina", { certificates: ["baker"] }, 2000);
	await scene.apply(mina);
	await scene.apply(await scene.seeker("Junho", {}, 0));
	await scene.apply(await scene.seeker("Sora", { categories: ["hall"] }));

	await openApp({ as: owner, path: `applicants/${post.id}` });
	await seeNames("Sora", "Junho", "Mina");
	await tap(/^Sora/);
	await screen.findByLabelText("Another category: Missing");
	await tap("Close");
	await tap("Sort by: Newest");
	await tap("Top score");
	await seeNames("Junho", "Mina", "Sora");
	await tap("Sort by: Top score");
	await tap("Best fit");
	await seeNames("Mina", "Junho", "Sora");

	const card = await cardOf("candidate", "Mina");
	await tap(/^Mina/);
	await screen.findByLabelText("Craftsman Baker: Met");
	await tap("Mark reviewed");
	await card.findByText("Reviewed");
	await tap("Reject", card);
	await see("Reject Mina?");
	expect(await mina.getAll("/me/applications")).toMatchObject([{ status: "reviewed" }]);
	await agree();
	await card.findByText("Rejected");
	await tap("Reconsider", card);
	await card.findByText("Reviewed");
	await tap("Hire", card);
	await tap("Confirm the hire");
	await card.findByText("Hired");
	await see("1 of 2 hired");
	expect(screen.queryByText("Every place is filled")).toBeNull();
	await tap("Hired 1");
	await seeNames("Mina");
	await tap("Chat");
	await waitFor(async () =>
		expect(await mina.getAll("/threads")).toMatchObject([{ contextType: "application" }]),
	);
});

test("with no matches the owner goes on to Talent search, filters it, offers and blocks", async () => {
	const { owner, post, ...scene } = await hiringShop();
	const other = { categories: ["cook"], periods: ["short"] };
	const mina = await scene.seeker(
		"Mina",
		{
			...other,
			specialties: ["grill"],
			certificates: ["korean_cook"],
			experienceMonths: { cook: 24 },
		},
		4000,
	);
	await scene.seeker("Junho", other);
	const newer = await scene.anotherPost({ title: "Newer", category: "cook" });

	await openApp({ as: owner, path: `recommended/${post.id}` });
	await tap("Widen to 5 km");
	await see("No matches within 5 km");
	await tap("Talent search");
	await seeNames("Junho");
	await tap("5 km");
	await seeNames("Junho", "Mina");
	for (const choice of [
		"Filters",
		"Cook",
		"Grill",
		"1 yr+",
		"Certificates",
		"Craftsman Cook, Korean food",
		"Done",
	])
		await tap(choice);
	await seeNames("Mina");

	await tap("Offer");
	await inOneModal(() => see("Send offer"));
	await tap("Send offer");
	await see("Offer sent.");
	expect(await mina.getAll("/me/offers")).toMatchObject([{ jobPostId: newer.id }]);

	await tap("Offer");
	await pick("Job to offer", newer.id);
	await see(/^Already offered to Mina\./);
	expect(screen.getByRole("button", { name: "Send offer" })).toBeDisabled();
	await tap("Close");

	await tap(/^Mina/);
	await tap(/Report or block/);
	await tap("Block");
	await agree();
	await seeGone("Mina");
	await tap("Clear filters");
	await seeNames("Junho");
});
