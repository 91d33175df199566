import { RADII_KM } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useQuery, useQueries } from "@tanstack/react-query";
import {
	fetchListings,
	fetchListingPins,
	fetchListing,
	fetchSurroundings,
	fetchEnquirers,
	fetchMyListings,
	fetchSavedListings,
	changeListing,
	deleteListing,
	revealListing,
} from "../../services/listingService";
import { useTranslation } from "../../src/locales/useTranslation";
import { dropListingDraft } from "../../src/stores/useListingStore";
import { useAction } from "../shared/useAction";
import { useNearbyQuery } from "../map/useNearbyQuery";
import { useOrigin } from "../map/useOrigin";
import { usePagedQuery } from "../shared/usePagedQuery";

const listingQuery = (id) => ({
	queryKey: ["listings", "listing", id],
	queryFn: () => fetchListing(id),
	enabled: Boolean(id),
});

export const useListing = (id) => useQuery(listingQuery(id));

export const useListingsById = (ids) => useQueries({ queries: ids.map(listingQuery) });

export const useSurroundings = (id) =>
	useQuery({ queryKey: ["listings", "surroundings", id], queryFn: () => fetchSurroundings(id) });

export const useEnquirers = (id) =>
	usePagedQuery(["listings", "enquirers", id], (cursor) => fetchEnquirers(id, cursor));

export const useMyListings = () => usePagedQuery(["listings", "mine"], fetchMyListings);

export const useSavedListings = () => usePagedQuery(["listings", "saved"], fetchSavedListings);

/** Returns the listings near the origin, as the `query` and `pins` that a NearbyList takes. */
export function useNearbyListings(radiusKm, filters) {
	const { point } = useOrigin();
	const search = (from, radius, cursor) =>
		fetchListings({ ...filters, ...from, radiusKm: radius, cursor });
	return {
		query: useNearbyQuery(["listings", "nearby", radiusKm, filters], (from, cursor) =>
			search(from, radiusKm, cursor),
		),
		pins: {
			key: ["listings", "pins", radiusKm, filters, point],
			fetchPins: () => fetchListingPins({ ...filters, ...point, radiusKm }),
			fetchPage: (from, cursor) => search(from, RADII_KM[0], cursor),
		},
	};
}

export const useChangeListing = (id, options) =>
	useAction((changes) => changeListing(id, changes), { changes: ["listings"], ...options });

export function useDeleteListing(id) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return useAction(() => deleteListing(id), {
		changes: ["listings"],
		ask: {
			title: t("listings.seller.deleteTitle"),
			message: t("listings.seller.deleteMessage"),
			confirmLabel: t("common.delete"),
			destructive: true,
		},
		onDone() {
			dropListingDraft({ id });
			navigation.goBack();
		},
	});
}

/** Shows a confidential listing to the enquirer in `thread`. */
export function useRevealListing({ id, subjectId, peer }) {
	const { t } = useTranslation();
	return useAction(() => revealListing(subjectId, id), {
		changes: ["listings"],
		ask: {
			title: t("listings.chat.revealTitle", { name: peer.displayName }),
			message: t("listings.chat.revealMessage"),
			confirmLabel: t("listings.chat.reveal"),
		},
		success: t("listings.chat.revealed", { name: peer.displayName }),
	});
}
