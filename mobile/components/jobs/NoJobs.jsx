import { RADII_KM } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useJobCounts } from "../../hooks/useNearbyJobs";
import {
	clearJobFilters,
	countJobFilters,
	setJobFilters,
} from "../../src/stores/useJobFilterStore";
import { formatJobCount } from "../../utils/postText";
import { Button, EmptyState } from "../ui";

function WidenRadius({ filters, km }) {
	const { t } = useTranslation();
	const { data, isPlaceholderData } = useJobCounts({ ...filters, radiusKm: km });
	const label =
		data && !isPlaceholderData
			? t("jobs.empty.widenFor", { km, count: data.total, number: formatJobCount(data.total) })
			: t("jobs.empty.widen", { km });
	return <Button icon="expand" label={label} onPress={() => setJobFilters({ radiusKm: km })} />;
}

/** An empty Home, with each way to find more. */
export default function NoJobs({ filters }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const wider = RADII_KM.find((km) => km > filters.radiusKm);
	const isFiltered = countJobFilters(filters) > 0;

	return (
		<EmptyState
			icon="search-outline"
			title={t(isFiltered ? "jobs.empty.filtered" : "jobs.empty.title", { km: filters.radiusKm })}
			hint={wider ? undefined : t("jobs.empty.profileHint")}
		>
			{wider && <WidenRadius filters={filters} km={wider} />}
			{isFiltered && (
				<Button kind="quiet" label={t("jobs.empty.clear")} onPress={clearJobFilters} />
			)}
			<Button
				kind="link"
				label={t("jobs.empty.profile")}
				onPress={() => navigation.navigate("TalentProfile")}
			/>
		</EmptyState>
	);
}
