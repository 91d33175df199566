import { coarsePoint, filtersInUse, MINUTE_MS } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { queryClient } from "../../services/queryCache";
import {
	deleteSavedSearch,
	fetchSavedPostIds,
	fetchSavedPosts,
	fetchSavedSearches,
	saveSearch,
	setPostSaved,
} from "../../services/savedService";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";

const IDS = ["saved", "ids"];

/** One query serves every row, and a change to any mark refreshes it. */
export const useIsSaved = (postId) =>
	useQuery({
		queryKey: IDS,
		queryFn: fetchSavedPostIds,
		select: (ids) => ids.includes(postId),
		staleTime: MINUTE_MS,
		retryOnMount: false,
	}).data ?? false;

/** `run({ id, isSaved })`. Hearts show the result as soon as the server has agreed. */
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

/** Home's filters at a point, as the server keeps them. The point is rounded before it leaves the phone. */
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
