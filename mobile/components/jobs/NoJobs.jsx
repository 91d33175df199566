import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { clearJobFilters, countJobFilters } from "../../src/stores/useJobFilterStore";
import { widerRadius } from "../../utils/options";
import { Button, EmptyState } from "../ui";
import WidenRadius from "./WidenRadius";

/** An empty Home, with each way to find more. */
export default function NoJobs({ filters }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const wider = widerRadius(filters.radiusKm);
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
