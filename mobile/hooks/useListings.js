import { RADII_KM } from "@local-part-time-job/domain";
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
} from "../services/premisesService";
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
