import { memo, useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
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

/**
 * Opens the filter sheet. Its badge counts the filters in force, apart from the period and the
 * keywords, which Home already shows.
 */
export function FilterButton() {
	const { t } = useTranslation();
	const filters = usePostFilterStore();
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<IconButton
				filled
				icon="options-outline"
				label={t("posts.filter.title")}
				count={countPostFilters({ ...filters, period: null, q: null })}
				onPress={() => setOpen(true)}
			/>
			{isOpen && <FilterSheet filters={filters} onClose={() => setOpen(false)} />}
		</>
	);
}

/** Shows the period and category filters, which stay above Home's list and map. */
function FilterBar() {
	const { t } = useTranslation();
	const styles = useStyles();
	const filters = usePostFilterStore();
	// The labels are brief, so that all four fit the narrowest phone at the largest text size.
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
			<CategoryChips scroll filters={filters} />
		</Stack>
	);
}

export default memo(FilterBar);

const useStyles = makeStyles(({ space }) => ({
	bar: { marginBottom: -space.xs },
}));
