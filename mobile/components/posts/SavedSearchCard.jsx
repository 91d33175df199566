import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useDeleteSearch } from "../../hooks/posts/useSaved";
import { useTranslation } from "../../src/locales/useTranslation";
import { pickOrigin } from "../../src/stores/useOriginStore";
import { filtersOfSearch, setPostFilters } from "../../src/stores/usePostFilterStore";
import { formatFilters } from "../../utils/text/filterText";
import { formatRadius } from "../../utils/text/options";
import { describeArea } from "../../utils/text/placeText";
import { IconButton, Panel, Row, Stack } from "../ui";

/** A saved search. Tapping it runs it on Home. */
function SavedSearchCard({ item: search }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const remove = useDeleteSearch();
	const filters = filtersOfSearch(search);
	const label = formatFilters(filters);

	function show() {
		pickOrigin(search);
		setPostFilters(filters);
		navigation.popTo("Tabs", { screen: "Home" });
	}

	return (
		<Panel>
			<Stack row gap="xs">
				<Stack grow>
					<Row
						icon="notifications"
						label={label}
						hint={`${describeArea(search)} · ${formatRadius(search.radiusKm, "map.within")}`}
						end={null}
						onPress={show}
					/>
				</Stack>
				<IconButton
					icon="trash-outline"
					tone="secondary"
					label={t("common.remove", { label })}
					onPress={() => remove.run(search.id)}
				/>
			</Stack>
		</Panel>
	);
}

export default memo(SavedSearchCard);
