import { createPersonalStore } from "./personalStore";

/** The market's radius and filters, and the editor's drafts by listing id, or "new". */
export const usePremisesStore = createPersonalStore("premises", () => ({
	radiusKm: 10,
	filters: {},
	drafts: {},
}));

export const keepListingDraft = (key, values) =>
	usePremisesStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: values } }));

export const dropListingDraft = (key) => keepListingDraft(key, undefined);
