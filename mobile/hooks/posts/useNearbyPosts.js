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

/** `{ total, byCategory }` near the origin. The last figures stay while new ones load. */
export function usePostCounts(filters) {
	const { point } = useOrigin();
	const queryKey = ["posts", "counts", filters, point];
	useRefreshOnReturn(queryKey);
	return useQuery({
		queryKey,
		queryFn: () => fetchPostCounts({ ...filters, ...point }),
		enabled: point !== null,
		placeholderData: keepPreviousData,
		// Each GPS fix is a new key, and these must not crowd the lists out of the stored cache.
		meta: { stored: false },
	});
}
