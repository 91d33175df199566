import { formatKorean, koreanDate } from "@local-part-time-job/domain";
import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useHasLasted } from "../../hooks/shared/useHasLasted";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDate, today } from "../../utils/text/format";
import { describePoint } from "../../utils/text/placeText";
import { Banner, Button } from "../ui";

const SLOW_MS = 1500;

const isOffline = () => !onlineManager.isOnline();

/**
 * Says how old a query's data is, whenever the server is slow, failing or offline. A nearby list
 * that was fetched before the phone moved also says where it was fetched.
 */
export default function LastUpdated({ query }) {
	const { t } = useTranslation();
	const isSlow = useHasLasted(query.isRefetching, SLOW_MS);
	const isCutOff = useSyncExternalStore(onlineManager.subscribe, isOffline) || query.isPaused;
	if (!query.dataUpdatedAt || !(isSlow || isCutOff || query.isError)) return null;

	const date = koreanDate(query.dataUpdatedAt);
	const when = `${date === today() ? t("common.date.today") : formatDate(date)} ${formatKorean(query.dataUpdatedAt, "HH:mm")}`;
	const place = query.foundNear && describePoint(query.foundNear);
	const where = place ? `\n${t("map.foundNear", { place })}` : "";
	return (
		<Banner
			hue="slate"
			icon={isSlow ? "time-outline" : "cloud-offline-outline"}
			message={t("common.lastUpdated", { when }) + where}
		>
			{query.isError && !query.isFetching && !isCutOff && (
				<Button kind="link" label={t("common.retry")} onPress={query.refetch} />
			)}
		</Banner>
	);
}
