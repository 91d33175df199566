import { useState } from "react";
import { useNearbyJobs } from "../../../hooks/useNearbyJobs";
import { setJobFilters, useJobFilterStore } from "../../../src/stores/useJobFilterStore";
import { widerRadius } from "../../../utils/options";
import ActiveFilters from "../../jobs/ActiveFilters";
import FilterBar from "../../jobs/FilterBar";
import JobCard from "../../jobs/JobCard";
import NoJobs from "../../jobs/NoJobs";
import WidenRadius from "../../jobs/WidenRadius";
import { LocationBanner, NearbyList, OriginButton, ViewToggle } from "../../map";
import { NoticeBell } from "../../notices";
import { Screen } from "../../ui";

export default function Home() {
	const [view, setView] = useState("list");
	const filters = useJobFilterStore();
	const { query, pins } = useNearbyJobs(filters);
	const wider = widerRadius(filters.radiusKm);
	const radius = { km: filters.radiusKm, onChange: (radiusKm) => setJobFilters({ radiusKm }) };

	return (
		<Screen
			heading={<OriginButton isHeading radius={radius} />}
			actions={
				<>
					<ViewToggle view={view} onChange={setView} />
					<NoticeBell />
				</>
			}
			top={
				<>
					<LocationBanner />
					<FilterBar filters={filters} />
				</>
			}
		>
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
		</Screen>
	);
}
