import { useTranslation } from "../../src/locales/useTranslation";
import { Button, EmptyState, Skeleton } from "../ui";

/**
 * Says whether a query has data to show. Cached data does not count once the server has answered
 * that the record is gone or forbidden.
 */
export const hasData = ({ data, error }) =>
	data !== undefined && error?.status !== 404 && error?.status !== 403;

/**
 * Stands in for a query's data until it is drawn: a skeleton, or what went wrong and a way to
 * retry.
 */
export default function QueryFallback({ query }) {
	const { t } = useTranslation();
	if (hasData(query) || !(query.isError || query.isPaused)) return <Skeleton />;
	const isGone = query.error?.status === 404;
	return (
		<EmptyState
			icon={isGone ? "eye-off-outline" : "cloud-offline-outline"}
			title={isGone ? t("common.gone") : t("common.loadFailed")}
			hint={query.isPaused ? t("common.offline") : query.error.message}
		>
			{!isGone && <Button kind="quiet" label={t("common.retry")} onPress={query.refetch} />}
		</EmptyState>
	);
}
