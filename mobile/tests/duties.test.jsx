import { workedScene } from "../../tests/support/reputationScene";
import { GANGNAM, openApp, see, seeGone, signUp, tap, waitFor } from "./support/app";

test("tags reach the shop's page, and praise reaches owners once the worker shares it", async () => {
	const { owner, worker, hire, shop, post, staff } = await workedScene({ signUp });
	for (const { tag } of staff.slice(1)) await tag("paid_on_time");
	await owner.put(`/hires/${hire.id}/feedback`, { tags: ["tidy"] });
	await openApp({ as: worker, path: `shifts/${staff[0].shift.id}` });
	await tap("How was this shop?");
	await tap("Paid on time");
	await tap("Kind people");
	await tap("Save");
	await see("Paid on time · Kind people");
	await openApp({ as: worker, path: `shops/${shop.id}` });
	await see("Paid on time 3");

	await openApp({ as: worker, path: "track-record" });
	await see("Praise from owners");
	await see("Thorough");
	await tap("Show to owners");
	await waitFor(async () => expect((await worker.get("/me/track-record")).isShared).toBe(true));
	await openApp({ as: owner, path: `applicants/${post.id}` });
	await see("Thorough 1");
	await see("Shifts finished: 1");
});

test("an account with no consents on record browses under a banner until it agrees", async () => {
	const seeker = await signUp("seeker");
	await openApp({ as: seeker, at: GANGNAM });
	await tap("Read and agree");
	await tap("Agree to all");
	await tap("Agree");
	await see("Your consent was recorded.");
	await seeGone("Please look over the current terms.");
	expect((await seeker.get("/me/consents")).due).toEqual([]);

	await openApp({ as: seeker, path: "settings" });
	await tap("Location log");
	await see("Finding jobs nearby");
});
