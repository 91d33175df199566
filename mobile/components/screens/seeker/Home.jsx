import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNearbyJobs } from "../../../hooks/useNearbyJobs";
import { useJobFilterStore } from "../../../src/stores/useJobFilterStore";
import FilterBar from "../../jobs/FilterBar";
import FilterChips from "../../jobs/FilterChips";
import JobCard from "../../jobs/JobCard";
import NoJobs from "../../jobs/NoJobs";
import { NearbyList, ViewToggle } from "../../map";
import { NoticeBell } from "../../notices";
import { Screen } from "../../ui";

export default function Home() {
	const { t } = useTranslation();
	const [view, setView] = useState("list");
	const filters = useJobFilterStore();
	const { query, pins } = useNearbyJobs(filters);

	return (
		<Screen
			title={t("jobs.home")}
			actions={
				<>
					<ViewToggle view={view} onChange={setView} />
					<NoticeBell />
				</>
			}
			top={<FilterBar filters={filters} />}
		>
			<NearbyList
				view={view}
				query={query}
				pins={pins}
				radiusKm={filters.radiusKm}
				row={JobCard}
				header={<FilterChips filters={filters} />}
				empty={<NoJobs filters={filters} />}
			/>
		</Screen>
	);
}
