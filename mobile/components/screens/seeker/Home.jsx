import { useState } from "react";
import { useTranslation } from "../../../src/locales/useTranslation";
import { setPostFilters, usePostFilterStore } from "../../../src/stores/usePostFilterStore";
import { useIsGuest } from "../../../src/stores/useSessionStore";
import FilterBar, { FilterButton } from "../../posts/FilterBar";
import NearbyPosts from "../../posts/NearbyPosts";
import SearchBar from "../../posts/SearchBar";
import { LocationBanner, OriginButton, ViewToggle } from "../../map";
import { NoticeBell } from "../../notices";
import { IconButton, Screen } from "../../ui";

export default function Home({ navigation }) {
	const { t } = useTranslation();
	const isGuest = useIsGuest();
	const [view, setView] = useState("list");
	const km = usePostFilterStore(({ radiusKm }) => radiusKm);
	const radius = { km, onChange: (radiusKm) => setPostFilters({ radiusKm }) };
	const saved = (
		<IconButton
			filled
			icon="heart-outline"
			label={t("finding.saved.title")}
			onPress={() => navigation.navigate("SavedPosts")}
		/>
	);

	return (
		<Screen
			heading={<OriginButton isHeading radius={radius} />}
			actions={
				<>
					<ViewToggle view={view} onChange={setView} />
					{!isGuest && <NoticeBell />}
				</>
			}
			top={
				<>
					<LocationBanner />
					<SearchBar
						end={
							<>
								<FilterButton />
								{!isGuest && saved}
							</>
						}
					/>
					<FilterBar />
				</>
			}
		>
			<NearbyPosts view={view} />
		</Screen>
	);
}
