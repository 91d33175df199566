import { MINUTE_MS } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
	fetchApplication,
	fetchAppliedMarks,
	fetchMyApplications,
	setApplicationStatus,
} from "../../services/applicationService";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";

export const useMyApplications = () =>
	usePagedQuery(["applications", "mine"], (cursor) => fetchMyApplications({ cursor }));

/** `data` is the user's application to a post, or null. */
export const useMyApplicationTo = (postId) =>
	useQuery({
		queryKey: ["applications", "to", postId],
		queryFn: async () => (await fetchMyApplications({ postId })).items[0] ?? null,
	});

/** The status of the user's application to an open post, if any. One query serves every row. */
export const useAppliedMark = (postId) =>
	useQuery({
		queryKey: ["applications", "marks"],
		queryFn: fetchAppliedMarks,
		select: (marks) => marks.find((mark) => mark.postId === postId)?.status,
		// Rows mount as a list scrolls, and a change to any mark refreshes this anyway.
		staleTime: MINUTE_MS,
		retryOnMount: false,
	}).data;

export const useApplication = (id) =>
	useQuery({ queryKey: ["applications", id], queryFn: () => fetchApplication(id) });

export function useWithdrawal(id) {
	const { t } = useTranslation();
	return useAction(() => setApplicationStatus(id, "withdrawn"), {
		changes: ["applications"],
		ask: {
			title: t("people.mine.withdrawTitle"),
			message: t("people.mine.withdrawMessage"),
			confirmLabel: t("people.mine.withdraw"),
			cancelLabel: t("people.mine.keep"),
			destructive: true,
		},
		success: t("people.mine.withdrawn"),
	});
}
