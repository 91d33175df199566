import { usePostCounts } from "../../hooks/posts/useNearbyPosts";
import { useTranslation } from "../../src/locales/useTranslation";
import { setPostFilters } from "../../src/stores/usePostFilterStore";
import { formatPostCount } from "../../utils/text/postText";
import { Button } from "../ui";

/**
 * Widens Home's radius to `km`, and says how many posts that holds. Beneath a list of `shown`
 * posts, it appears only if widening would add some.
 */
export default function WidenRadius({ filters, km, shown = 0, kind = "quiet" }) {
	const { t } = useTranslation();
	const { data, isPlaceholderData } = usePostCounts({ ...filters, radiusKm: km });
	const total = isPlaceholderData ? undefined : data?.total;
	if (shown > 0 && (total ?? 0) <= shown) return null;
	return (
		<Button
			kind={kind}
			icon="expand"
			label={
				total
					? t("posts.empty.widenFor", { km, count: total, number: formatPostCount(total) })
					: t("posts.empty.widen", { km })
			}
			onPress={() => setPostFilters({ radiusKm: km })}
		/>
	);
}
