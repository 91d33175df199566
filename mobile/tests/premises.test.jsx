import { agree, freshPlace, makeListing, openApp, see, signUp, tap } from "./support/app";

test("acceptance 12: an owner reserves her listing and finishes the deal", async () => {
	const owner = await signUp("owner");
	const place = freshPlace();
	await makeListing(owner, place);
	await openApp({ as: owner, path: "my-premises" });
	await see("₩80M");
	await tap("Reserve");
	await tap("Reserve without naming anyone");
	await tap("Finish deal");
	await agree();
	await see("Done");
	expect(await owner.getAll("/premises", place)).toEqual([]);
});
