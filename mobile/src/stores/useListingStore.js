import { UNUSED_PHOTO_KEPT_MS } from "@local-part-time-job/domain";
import { createPersonalStore } from "./personalStore";

/** The market's radius and filters, and the editor's drafts by listing id. */
export const useListingStore = createPersonalStore("premises", () => ({
	radiusKm: 10,
	typedFilters: {},
	drafts: {},
}));

const keyOf = (listing) => listing?.id ?? "new";

const storedDraft = (listing) => useListingStore.getState().drafts[keyOf(listing)];

const storeDraft = (listing, draft) =>
	useListingStore.setState(({ drafts }) => ({ drafts: { ...drafts, [keyOf(listing)]: draft } }));

export function keepListingDraft(listing, values) {
	const addedAt = storedDraft(listing)?.photosAddedAt;
	const photosAddedAt = Object.fromEntries(
		values.photoUrls.map((url) => [url, addedAt?.[url] ?? Date.now()]),
	);
	storeDraft(listing, { values, photosAddedAt });
}

export const dropListingDraft = (listing) => storeDraft(listing, undefined);

export const useHasListingDraft = (listing) =>
	useListingStore(({ drafts }) => Boolean(drafts[keyOf(listing)]));

/** `{ values, lostPhotos }`, without the photos that the server has since swept away as unused. */
export function readListingDraft(listing) {
	const draft = storedDraft(listing);
	if (!draft) return null;
	const { values, photosAddedAt } = draft;
	const photoUrls = values.photoUrls.filter(
		(url) =>
			listing?.photoUrls.includes(url) || Date.now() - photosAddedAt[url] < UNUSED_PHOTO_KEPT_MS,
	);
	return {
		values: { ...values, photoUrls },
		lostPhotos: photoUrls.length < values.photoUrls.length,
	};
}
