import {
	NATIONWIDE_KM,
	rebaseListingDraft,
	UNUSED_PHOTO_KEPT_MS,
} from "@local-part-time-job/domain";
import { createPersonalStore } from "./personalStore";

/** The market's radius and filters, and the editor's drafts by listing id. */
export const useListingStore = createPersonalStore(
	"premises",
	() => ({ radiusKm: 10, typedFilters: {}, drafts: {} }),
	{
		version: 2,
		// In version 1, "nationwide" was 500 km.
		migrate: (stored) =>
			stored.radiusKm === 500 ? { ...stored, radiusKm: NATIONWIDE_KM } : stored,
	},
);

const keyOf = (listing) => listing?.id ?? "new";

export const storedListingDraft = (listing) => useListingStore.getState().drafts[keyOf(listing)];

const storeDraft = (listing, draft) =>
	useListingStore.setState(({ drafts }) => ({ drafts: { ...drafts, [keyOf(listing)]: draft } }));

/** `base` is the listing that the `values` began from, or undefined for a new one. */
export function keepListingDraft(base, values) {
	const addedAt = storedListingDraft(base)?.photosAddedAt;
	const photosAddedAt = Object.fromEntries(
		values.photoUrls.map((url) => [url, addedAt?.[url] ?? Date.now()]),
	);
	storeDraft(base, { base, values, photosAddedAt });
}

/**
 * Adds a photo whose upload may have ended after its editor closed. If the draft has been
 * discarded, it is not brought back.
 */
export function addPhotoToDraft(listing, url) {
	const draft = storedListingDraft(listing);
	if (!draft || draft.values.photoUrls.includes(url)) return;
	const values = { ...draft.values, photoUrls: [...draft.values.photoUrls, url] };
	const photosAddedAt = { ...draft.photosAddedAt, [url]: Date.now() };
	storeDraft(listing, { ...draft, values, photosAddedAt });
}

export const dropListingDraft = (listing) => storeDraft(listing, undefined);

export const useHasListingDraft = (listing) =>
	useListingStore(({ drafts }) => Boolean(drafts[keyOf(listing)]));

/**
 * Brings a draft up to date with its listing. A draft from release 0.1 has no `base`, so saving it
 * warns about every field that differs from the stored listing.
 */
function upToDate(draft, listing) {
	if (!listing) return draft;
	return draft.base?.dealType
		? rebaseListingDraft(draft, listing)
		: { ...draft, base: { id: listing.id } };
}

/**
 * Returns a listing's draft as `{ values, base, lostPhotos }`, or null. Photos that the server will
 * have deleted as unused are left out.
 */
export function readListingDraft(listing) {
	const draft = storedListingDraft(listing);
	if (!draft) return null;
	const { values, base } = upToDate(draft, listing);
	const photoUrls = values.photoUrls.filter(
		(url) =>
			listing?.photoUrls.includes(url) ||
			Date.now() - draft.photosAddedAt[url] < UNUSED_PHOTO_KEPT_MS,
	);
	return {
		base,
		values: { ...values, photoUrls },
		lostPhotos: photoUrls.length < values.photoUrls.length,
	};
}
