import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { usePostCounts } from "../../hooks/posts/useNearbyPosts";
import { setPostFilters } from "../../src/stores/usePostFilterStore";
import { categoryOptions } from "../../utils/text/options";
import { formatPostCount } from "../../utils/text/postText";
import { Chips } from "../ui";

/**
 * The categories, commonest first, each with how many posts it holds under the other filters. On
 * Home's bar, which `scroll`s, those with none are left out. The sheet keeps them, for alerts.
 */
export default function CategoryChips({ filters, scroll }) {
	const { t } = useTranslation();
	const counts = usePostCounts(useDeferredValue(filters)).data?.byCategory;
	const countOf = ({ value }) => counts[value] ?? 0;
	const isShown = (option) =>
		!scroll || countOf(option) > 0 || filters.category.includes(option.value);
	const counted = (options) =>
		options
			.filter(isShown)
			.sort((a, b) => countOf(b) - countOf(a))
			.map((option) => ({
				...option,
				label: `${option.label} ${formatPostCount(countOf(option))}`,
			}));
	return (
		<Chips
			scroll={scroll}
			label={t("posts.field.category")}
			options={counts ? counted(categoryOptions()) : categoryOptions()}
			value={filters.category}
			onChange={(category) => setPostFilters({ category })}
		/>
	);
}
