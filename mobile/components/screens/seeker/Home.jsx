import { useState } from "react";
import { setPostFilters, usePostFilterStore } from "../../../src/stores/usePostFilterStore";
import FilterBar from "../../posts/FilterBar";
import NearbyPosts from "../../posts/NearbyPosts";
import { LocationBanner, OriginButton, ViewToggle } from "../../map";
import { NoticeBell } from "../../notices";
import { Screen } from "../../ui";

export default function Home() {
	const [view, setView] = useState("list");
	const km = usePostFilterStore(({ radiusKm }) => radiusKm);
	const radius = { km, onChange: (radiusKm) => setPostFilters({ radiusKm }) };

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
			<NearbyPosts view={view} />
		</Screen>
	);
}
