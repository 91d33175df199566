import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { clearPostFilters, countPostFilters } from "../../src/stores/usePostFilterStore";
import { widerRadius } from "../../utils/text/options";
import { Button, EmptyState } from "../ui";
import WidenRadius from "./WidenRadius";

/** An empty Home, with each way to find more. */
export default function NoPosts({ filters }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const wider = widerRadius(filters.radiusKm);
	const isFiltered = countPostFilters(filters) > 0;

	return (
		<EmptyState
			icon="search-outline"
			title={t(isFiltered ? "posts.empty.filtered" : "posts.empty.title", { km: filters.radiusKm })}
			hint={wider ? undefined : t("posts.empty.profileHint")}
		>
			{wider && <WidenRadius filters={filters} km={wider} />}
			{isFiltered && (
				<Button kind="quiet" label={t("posts.empty.clear")} onPress={clearPostFilters} />
			)}
			<Button
				kind="link"
				label={t("posts.empty.profile")}
				onPress={() => navigation.navigate("TalentProfile")}
			/>
		</EmptyState>
	);
}
