import { check, listingFilterForm } from "@local-part-time-job/domain";
import { useMemo } from "react";
import { useListingStore } from "../../src/stores/useListingStore";

const NO_FILTERS = check(listingFilterForm, {});

const setRadius = (radiusKm) => useListingStore.setState({ radiusKm });
const apply = (typedFilters) => useListingStore.setState({ typedFilters });

/** Returns the market's radius and filters, both as `typed` in the sheet and as parsed `values`. */
export function useListingFilters() {
	const radiusKm = useListingStore((store) => store.radiusKm);
	const typed = useListingStore((store) => store.typedFilters);
	const values = useMemo(() => check(listingFilterForm, typed), [typed]);
	const isInUse = (name) => String(values[name]) !== String(NO_FILTERS[name]);
	return {
		radiusKm,
		setRadius,
		typed: { ...NO_FILTERS, areaUnit: "m2", ...typed },
		values,
		inUse: Object.keys(NO_FILTERS).filter(isInUse).length,
		apply,
		reset: () => apply({}),
	};
}
