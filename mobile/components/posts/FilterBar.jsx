import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
	countPostFilters,
	setPostFilters,
	usePostFilterStore,
} from "../../src/stores/usePostFilterStore";
import { makeStyles } from "../../src/styles/theming";
import { periodOptions } from "../../utils/text/options";
import { IconButton, Pills, Stack } from "../ui";
import CategoryChips from "./CategoryChips";
import FilterSheet from "./FilterSheet";

function FilterButton({ filters }) {
	const { t } = useTranslation();
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<IconButton
				filled
				icon="options-outline"
				label={t("posts.filter.title")}
				count={countPostFilters({ ...filters, period: null })}
				onPress={() => setOpen(true)}
			/>
			{isOpen && <FilterSheet filters={filters} onClose={() => setOpen(false)} />}
		</>
	);
}

/** What stays above Home's list and map: the period, the categories and the way to the rest. */
function FilterBar() {
	const { t } = useTranslation();
	const styles = useStyles();
	const filters = usePostFilterStore();
	// Brief, so that all four fit the narrowest phone at the largest text size.
	const periods = periodOptions().map((option) => ({
		...option,
		label: t(`posts.filter.period.${option.value}`),
	}));

	return (
		<Stack gap="xs" style={styles.bar}>
			<Pills
				label={t("posts.field.period")}
				options={[{ value: null, label: t("common.all") }, ...periods]}
				value={filters.period}
				onChange={(period) => setPostFilters({ period })}
			/>
			<Stack row gap="sm">
				<FilterButton filters={filters} />
				<View style={styles.categories}>
					<CategoryChips scroll filters={filters} />
				</View>
			</Stack>
		</Stack>
	);
}

export default memo(FilterBar);

const useStyles = makeStyles(({ space }) => ({
	bar: { marginBottom: -space.xs },
	// The chips run to the screen's right edge, and stop at the button on their left.
	categories: { flex: 1, overflow: "hidden", marginRight: -space.lg, paddingRight: space.lg },
}));
