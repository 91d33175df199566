import { rebaseListingDraft, UNUSED_PHOTO_KEPT_MS } from "@local-part-time-job/domain";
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

/** `base` is the listing that the values began from. */
export function keepListingDraft(listing, values, base) {
	const addedAt = storedDraft(listing)?.photosAddedAt;
	const photosAddedAt = Object.fromEntries(
		values.photoUrls.map((url) => [url, addedAt?.[url] ?? Date.now()]),
	);
	storeDraft(listing, { values, base, photosAddedAt });
}

export const dropListingDraft = (listing) => storeDraft(listing, undefined);

export const useHasListingDraft = (listing) =>
	useListingStore(({ drafts }) => Boolean(drafts[keyOf(listing)]));

/**
 * `{ values, base, lostPhotos }`, with what has changed in the listing since, and without the photos
 * that the server has swept away as unused. A draft from the first release has no `base`.
 */
export function readListingDraft(listing) {
	const draft = storedDraft(listing);
	if (!draft) return null;
	const { photosAddedAt } = draft;
	const { values, base } = draft.base ? rebaseListingDraft(draft, listing) : draft;
	const photoUrls = values.photoUrls.filter(
		(url) =>
			listing?.photoUrls.includes(url) || Date.now() - photosAddedAt[url] < UNUSED_PHOTO_KEPT_MS,
	);
	return {
		values: { ...values, photoUrls },
		base,
		lostPhotos: photoUrls.length < values.photoUrls.length,
	};
}
