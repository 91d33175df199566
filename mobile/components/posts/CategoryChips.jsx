import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { usePostCounts } from "../../hooks/posts/useNearbyPosts";
import { setPostFilters } from "../../src/stores/usePostFilterStore";
import { categoryOptions } from "../../utils/text/options";
import { formatPostCount } from "../../utils/text/postText";
import { Chips } from "../ui";

/** The categories, each with how many jobs it holds under the other filters. */
export default function CategoryChips({ filters, scroll }) {
	const { t } = useTranslation();
	const counts = usePostCounts(useDeferredValue(filters)).data?.byCategory;
	const withCount = (option) =>
		counts
			? { ...option, label: `${option.label} ${formatPostCount(counts[option.value] ?? 0)}` }
			: option;
	return (
		<Chips
			scroll={scroll}
			label={t("posts.field.category")}
			options={categoryOptions().map(withCount)}
			value={filters.category}
			onChange={(category) => setPostFilters({ category })}
		/>
	);
}
