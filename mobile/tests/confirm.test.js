import { confirm, useConfirmStore } from "../src/stores/useConfirmStore";

test("a question that another replaces counts as declined, so its action is not left waiting", async () => {
	const answers = [];
	const ask = (title) => confirm({ title }).then((agreed) => answers.push([title, agreed]));
	ask("Delete?");
	const second = ask("Reopen?");

	const { question } = useConfirmStore.getState();
	expect(question.title).toBe("Reopen?");
	question.answer(true);
	await second;
	expect(answers).toEqual([
		["Delete?", false],
		["Reopen?", true],
	]);
});
