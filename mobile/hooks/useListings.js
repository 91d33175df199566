import { RADII_KM } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useQuery, useQueries } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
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
} from "../services/premisesService";
import { dropListingDraft } from "../src/stores/usePremisesStore";
import { useAction } from "./useAction";
import { useNearbyQuery } from "./useNearbyQuery";
import { useOrigin } from "./useOrigin";
import { usePagedQuery } from "./usePagedQuery";

const listingQuery = (id) => ({
	queryKey: ["premises", "listing", id],
	queryFn: () => fetchListing(id),
	enabled: Boolean(id),
});

export const useListing = (id) => useQuery(listingQuery(id));

export const useListingsById = (ids) => useQueries({ queries: ids.map(listingQuery) });

export const useSurroundings = (id) =>
	useQuery({ queryKey: ["premises", "surroundings", id], queryFn: () => fetchSurroundings(id) });

export const useEnquirers = (id) =>
	usePagedQuery(["premises", "enquirers", id], (cursor) => fetchEnquirers(id, cursor));

export const useMyListings = () => usePagedQuery(["premises", "mine"], fetchMyListings);

export const useSavedListings = () => usePagedQuery(["premises", "saved"], fetchSavedListings);

/** The `query` and `pins` of a NearbyList. */
export function useNearbyListings(radiusKm, filters) {
	const { point } = useOrigin();
	const search = (from, radius, cursor) =>
		fetchListings({ ...filters, ...from, radiusKm: radius, cursor });
	return {
		query: useNearbyQuery(["premises", "nearby", radiusKm, filters], (from, cursor) =>
			search(from, radiusKm, cursor),
		),
		pins: {
			key: ["premises", "pins", radiusKm, filters, point],
			fetchPins: () => fetchListingPins({ ...filters, ...point, radiusKm }),
			fetchPage: (from, cursor) => search(from, RADII_KM[0], cursor),
		},
	};
}

export const useChangeListing = (id, options) =>
	useAction((changes) => changeListing(id, changes), options);

export function useDeleteListing(id) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return useAction(() => deleteListing(id), {
		ask: {
			title: t("premises.seller.deleteTitle"),
			message: t("premises.seller.deleteMessage"),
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
		ask: {
			title: t("premises.chat.revealTitle", { name: peer.displayName }),
			message: t("premises.chat.revealMessage"),
			confirmLabel: t("premises.chat.reveal"),
		},
		success: t("premises.chat.revealed", { name: peer.displayName }),
	});
}
