import { useDeferredValue, useMemo } from "react";
import { useNearbyPosts } from "../../hooks/posts/useNearbyPosts";
import { countPostFilters, usePostFilterStore } from "../../src/stores/usePostFilterStore";
import { makeStyles } from "../../src/styles/theming";
import { widerRadius } from "../../utils/text/options";
import CodeReminder from "../account/CodeReminder";
import ConsentBanner from "../account/ConsentBanner";
import { NearbyList } from "../map";
import ActiveFilters from "./ActiveFilters";
import AlertButton from "./AlertButton";
import PostCard from "./PostCard";
import NoPosts, { NoPins } from "./NoPosts";
import WidenRadius from "./WidenRadius";
import { View } from "../ui";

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

/**
 * Home's list or map. When a filter is tapped, the filter is redrawn first, and this is dimmed
 * until it has caught up.
 */
export default function NearbyPosts({ view }) {
	const styles = useStyles();
	const chosen = usePostFilterStore();
	const filters = useDeferredValue(chosen);
	const isBehind = filters !== chosen;
	// Not memo(Matches): inside one, React 19.2 leaves useEffectEvent with its first render's values.
	const matches = useMemo(() => <Matches view={view} filters={filters} />, [view, filters]);
	return (
		<View aria-busy={isBehind} style={[styles.posts, isBehind && styles.behind]}>
			{matches}
		</View>
	);
}

const useStyles = makeStyles(({ opacity }) => ({
	posts: { flex: 1 },
	behind: { opacity: opacity.disabled },
}));
