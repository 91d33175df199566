import { useDeferredValue } from "react";
import { usePostCounts } from "../../hooks/posts/useNearbyPosts";
import { useTranslation } from "../../src/locales/useTranslation";
import { setPostFilters } from "../../src/stores/usePostFilterStore";
import { categoryOptions } from "../../utils/text/options";
import { formatPostCount } from "../../utils/text/postText";
import { Chips } from "../ui";

/**
 * Shows the categories, each with the number of posts that it holds under the other filters,
 * largest first. Home's bar, which passes `scroll`, leaves out the empty ones. The filter sheet
 * keeps them, so that a seeker can save a search for a category that has no posts yet.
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
