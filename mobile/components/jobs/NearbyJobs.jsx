import { useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import { useNearbyJobs } from "../../hooks/useNearbyJobs";
import { useJobFilterStore } from "../../src/stores/useJobFilterStore";
import { makeStyles } from "../../src/styles/theming";
import { widerRadius } from "../../utils/options";
import { NearbyList } from "../map";
import ActiveFilters from "./ActiveFilters";
import JobCard from "./JobCard";
import NoJobs from "./NoJobs";
import WidenRadius from "./WidenRadius";

function Matches({ view, filters }) {
	const { query, pins } = useNearbyJobs(filters);
	const wider = widerRadius(filters.radiusKm);
	return (
		<NearbyList
			view={view}
			query={query}
			pins={pins}
			radiusKm={filters.radiusKm}
			row={JobCard}
			header={<ActiveFilters filters={filters} />}
			footer={wider && <WidenRadius filters={filters} km={wider} shown={query.data?.length} />}
			empty={<NoJobs filters={filters} />}
		/>
	);
}

/** Home's list or map. A tapped filter is answered first, and this is dimmed until it has followed. */
export default function NearbyJobs({ view }) {
	const styles = useStyles();
	const chosen = useJobFilterStore();
	const filters = useDeferredValue(chosen);
	const isBehind = filters !== chosen;
	// Not memo(Matches): inside one, React 19.2 leaves useEffectEvent with its first render's values.
	const matches = useMemo(() => <Matches view={view} filters={filters} />, [view, filters]);
	return (
		<View aria-busy={isBehind} style={[styles.jobs, isBehind && styles.behind]}>
			{matches}
		</View>
	);
}

const useStyles = makeStyles(({ opacity }) => ({
	jobs: { flex: 1 },
	behind: { opacity: opacity.disabled },
}));
