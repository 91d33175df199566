import { useTranslation } from "react-i18next";
import { useJobCounts } from "../../hooks/useNearbyJobs";
import { setJobFilters } from "../../src/stores/useJobFilterStore";
import { formatJobCount } from "../../utils/postText";
import { Button } from "../ui";

/** Widens Home to `km`, and says how many jobs that holds. After `shown` jobs, only if it adds some. */
export default function WidenRadius({ filters, km, shown = 0 }) {
	const { t } = useTranslation();
	const { data, isPlaceholderData } = useJobCounts({ ...filters, radiusKm: km });
	const total = isPlaceholderData ? undefined : data?.total;
	if (shown > 0 && (total ?? 0) <= shown) return null;
	return (
		<Button
			kind={shown > 0 ? "quiet" : "primary"}
			icon="expand"
			label={
				total === undefined
					? t("jobs.empty.widen", { km })
					: t("jobs.empty.widenFor", { km, count: total, number: formatJobCount(total) })
			}
			onPress={() => setJobFilters({ radiusKm: km })}
		/>
	);
}
