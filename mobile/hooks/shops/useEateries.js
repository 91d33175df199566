import { RADII_KM } from "@local-part-time-job/domain";
import { fetchEateries, fetchEateryPins } from "../../services/shopService";
import { useNearbyQuery } from "../map/useNearbyQuery";
import { useOrigin } from "../map/useOrigin";

/** The promoted shops near the origin, as the `query` and `pins` of a NearbyList. */
export function useEateries(radiusKm) {
	const origin = useOrigin().point;
	const key = ["eateries", radiusKm];
	return {
		query: useNearbyQuery(key, (point, cursor) => fetchEateries({ ...point, radiusKm, cursor })),
		pins: {
			key,
			fetchPins: () => fetchEateryPins({ ...origin, radiusKm }),
			fetchPage: (point, cursor) => fetchEateries({ ...point, radiusKm: RADII_KM[0], cursor }),
		},
	};
}
