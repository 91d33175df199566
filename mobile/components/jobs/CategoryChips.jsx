import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { useJobCounts } from "../../hooks/useNearbyJobs";
import { setJobFilters } from "../../src/stores/useJobFilterStore";
import { categoryOptions } from "../../utils/options";
import { formatJobCount } from "../../utils/postText";
import { Chips } from "../ui";

/** The categories, each with how many jobs it holds under the other filters. */
export default function CategoryChips({ filters, scroll }) {
	const { t } = useTranslation();
	const counts = useJobCounts(useDeferredValue(filters)).data?.byCategory;
	const withCount = (option) =>
		counts
			? { ...option, label: `${option.label} ${formatJobCount(counts[option.value] ?? 0)}` }
			: option;
	return (
		<Chips
			scroll={scroll}
			label={t("jobs.field.category")}
			options={categoryOptions().map(withCount)}
			value={filters.category}
			onChange={(category) => setJobFilters({ category })}
		/>
	);
}
