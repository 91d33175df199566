import { create } from "zustand";

export const useConfirmStore = create(() => ({ question: null, hosts: [] }));

/**
 * Asks `{ title, message?, confirmLabel, cancelLabel?, destructive? }` in a dialog, and resolves
 * to whether the user agreed. A question that is still open is replaced, and counts as declined.
 */
export const confirm = (question) =>
	new Promise((resolve) => {
		function answer(agreed) {
			useConfirmStore.setState({ question: null });
			resolve(agreed);
		}
		useConfirmStore.getState().question?.answer(false);
		useConfirmStore.setState({ question: { ...question, answer } });
	});
