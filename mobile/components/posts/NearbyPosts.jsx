import { useDeferredValue, useMemo } from "react";
import { useNearbyPosts } from "../../hooks/posts/useNearbyPosts";
import { countPostFilters, usePostFilterStore } from "../../src/stores/usePostFilterStore";
import { widerRadius } from "../../utils/text/options";
import CodeReminder from "../account/CodeReminder";
import ConsentBanner from "../account/ConsentBanner";
import { NearbyList } from "../map";
import ActiveFilters from "./ActiveFilters";
import AlertButton from "./AlertButton";
import PostCard from "./PostCard";
import NoPosts, { NoPins } from "./NoPosts";
import WidenRadius from "./WidenRadius";

function Matches({ view, filters }) {
	const { query, pins } = useNearbyPosts(filters);
	const wider = widerRadius(filters.radiusKm);
	const offersAlert = countPostFilters(filters) > 0 && query.data?.length > 0;
	return (
		<NearbyList
			view={view}
			query={query}
			pins={pins}
			radiusKm={filters.radiusKm}
			row={PostCard}
			header={
				<>
					<CodeReminder />
					<ConsentBanner />
					<ActiveFilters filters={filters}>
						{offersAlert && <AlertButton filters={filters} />}
					</ActiveFilters>
				</>
			}
			footer={wider && <WidenRadius filters={filters} km={wider} shown={query.data?.length} />}
			emptyMap={<NoPins filters={filters} />}
			empty={<NoPosts filters={filters} />}
		/>
	);
}

/** Home's list or map. When a filter is tapped, the filter is redrawn first, and this follows. */
export default function NearbyPosts({ view }) {
	const filters = useDeferredValue(usePostFilterStore());
	// Not memo(Matches): inside one, React 19.2 leaves useEffectEvent with its first render's values.
	return useMemo(() => <Matches view={view} filters={filters} />, [view, filters]);
}
