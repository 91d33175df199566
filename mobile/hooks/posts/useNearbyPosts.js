import { RADII_KM } from "@local-part-time-job/domain";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { fetchNearbyPosts, fetchPostCounts, fetchPostPins } from "../../services/postService";
import { useNearbyQuery } from "../map/useNearbyQuery";
import { useOrigin } from "../map/useOrigin";
import { useRefreshOnReturn } from "../shared/useRefreshOnReturn";

/** The posts near the origin that pass `filters`, as the `query` and `pins` of a NearbyList. */
export function useNearbyPosts(filters) {
	const origin = useOrigin().point;
	const key = ["posts", "nearby", filters];
	const fetchPage = (point, cursor, radiusKm = filters.radiusKm) =>
		fetchNearbyPosts({ ...filters, ...point, radiusKm, cursor });

	return {
		query: useNearbyQuery(key, fetchPage),
		pins: {
			key,
			fetchPins: () => fetchPostPins({ ...filters, ...origin }),
			fetchPage: (point, cursor) => fetchPage(point, cursor, RADII_KM[0]),
		},
	};
}

/**
 * Counts the posts near the origin, as `{ total, byCategory }`. The previous counts stay on show
 * while new ones load.
 */
export function usePostCounts(filters) {
	const { point } = useOrigin();
	const queryKey = ["posts", "counts", filters, point];
	useRefreshOnReturn(queryKey);
	return useQuery({
		queryKey,
		queryFn: () => fetchPostCounts({ ...filters, ...point }),
		enabled: point !== null,
		placeholderData: keepPreviousData,
		// Every new position makes a new key, so storing these would crowd the lists out of the cache.
		meta: { stored: false },
	});
}
