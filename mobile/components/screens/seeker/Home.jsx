import { useState } from "react";
import { setJobFilters, useJobFilterStore } from "../../../src/stores/useJobFilterStore";
import FilterBar from "../../jobs/FilterBar";
import NearbyJobs from "../../jobs/NearbyJobs";
import { LocationBanner, OriginButton, ViewToggle } from "../../map";
import { NoticeBell } from "../../notices";
import { Screen } from "../../ui";

export default function Home() {
	const [view, setView] = useState("list");
	const km = useJobFilterStore(({ radiusKm }) => radiusKm);
	const radius = { km, onChange: (radiusKm) => setJobFilters({ radiusKm }) };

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
					<FilterBar />
				</>
			}
		>
			<NearbyJobs view={view} />
		</Screen>
	);
}
