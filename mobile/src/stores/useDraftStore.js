import { createPersonalStore } from "./personalStore";

/** What is typed in each thread's box, so that leaving the room does not lose it. */
export const useDraftStore = createPersonalStore("drafts", () => ({ drafts: {} }));

export const saveDraft = (threadId, text) =>
	useDraftStore.setState(({ drafts: { [threadId]: before, ...others } }) => ({
		drafts: text === "" ? others : { ...others, [threadId]: text },
	}));
