import { makeChat, sayOnce } from "../../tests/support/chat";
import {
	freshPlace,
	makePost,
	makeShop,
	openApp,
	screen,
	see,
	signUp,
	tap,
	type,
} from "./support/app";

test("an owner reads which words got a post held, and asks for a review", async () => {
	const owner = await signUp("owner");
	const shop = await makeShop(owner, freshPlace());
	const post = await makePost(owner, shop, { description: "선.입.금 5만원" });

	await openApp({ as: owner, path: `jobs/${post.id}` });
	await see("“선.입.금”");
	await see("Asks for money up front");
	await tap("Ask for review");
	await type("What the operator should know", "Guests pay it");
	await tap("Send the request");
	await see("The operator is reviewing this.");
	expect((await owner.getAll("/me/holds"))[0].appeal.status).toBe("pending");
});

test("only the other side's suspect message has a caution, and a deleted account can be reported", async () => {
	const [owner, seeker] = await Promise.all([signUp("owner"), signUp("seeker")]);
	const { thread } = await makeChat(owner, seeker, freshPlace());
	await sayOnce(owner, thread, "급여는 계좌이체로 드려요");
	await sayOnce(owner, thread, "체크카드를 맡겨 주세요");
	await sayOnce(seeker, thread, "체크카드를 맡기라고요?");
	await owner.send("DELETE", "/me");

	await openApp({ as: seeker, path: `chats/${thread.id}` });
	await see("체크카드를 맡기라고요?");
	expect(screen.getAllByText(/Never hand over a bank book/)).toHaveLength(1);
	await tap("Report");
	await tap(/^Scam/);
	await tap("Send report");
	await see("Your report was sent.");
});
