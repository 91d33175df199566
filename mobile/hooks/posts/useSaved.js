import { coarsePoint, filtersInUse, MINUTE_MS } from "@local-part-time-job/domain";
import { queryClient } from "../../services/queryCache";
import {
	deleteSavedSearch,
	fetchSavedPostIds,
	fetchSavedPosts,
	fetchSavedSearches,
	saveSearch,
	setPostSaved,
} from "../../services/savedService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useQueryData } from "../shared/useQueryData";

const IDS = ["saved", "ids"];

/** Says whether a post is saved. All rows share one query, which any save refreshes. */
export const useIsSaved = (postId) =>
	useQueryData({
		queryKey: IDS,
		queryFn: fetchSavedPostIds,
		select: (ids) => ids.includes(postId),
		staleTime: MINUTE_MS,
		retryOnMount: false,
	}) ?? false;

/**
 * `run({ id, isSaved })` saves or unsaves a post. The hearts change as soon as the server answers,
 * without waiting for a refetch.
 */
export const useSavePost = (options) =>
	useAction(
		async ({ id, isSaved }) => {
			await setPostSaved(id, isSaved);
			queryClient.setQueryData(IDS, (ids = []) =>
				isSaved ? [...ids, id] : ids.filter((other) => other !== id),
			);
		},
		{ changes: ["saved"], ...options },
	);

export const useSavedPosts = () => usePagedQuery(["saved", "posts"], fetchSavedPosts);

export const useSavedSearches = (options) =>
	usePagedQuery(["saved", "searches"], fetchSavedSearches, options);

/**
 * Turns Home's filters and a point into a saved search. The point is rounded here, so that the
 * exact position is not sent with it.
 */
export const searchAt = (point, { period, ...filters }) => ({
	...coarsePoint(point),
	radiusKm: filters.radiusKm,
	...filtersInUse({ ...filters, period: period && [period] }),
});

export const isSameSearch = (a, b) =>
	["lat", "lng", "radiusKm"].every((name) => a[name] === b[name]) &&
	JSON.stringify(filtersInUse(a)) === JSON.stringify(filtersInUse(b));

export function useSaveSearch() {
	const { t } = useTranslation();
	return useAction(saveSearch, { changes: ["saved"], success: t("finding.alerts.saved") });
}

export function useDeleteSearch() {
	const { t } = useTranslation();
	return useAction(deleteSavedSearch, {
		changes: ["saved"],
		ask: {
			title: t("finding.alerts.deleteTitle"),
			confirmLabel: t("common.delete"),
			destructive: true,
		},
	});
}
