import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
	endThread,
	fetchThreads,
	fetchUnreadMessages,
	threadQuery,
} from "../../services/threadService";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";

const LIST = ["threads", "list"];

export const useThreads = () => usePagedQuery(LIST, fetchThreads);

/** It starts from its row in the list, so the room opens at once and with no signal. */
export function useThread(id) {
	const list = useQueryClient().getQueryState(LIST);
	return useQuery({
		...threadQuery(id),
		initialData: () => list?.data?.pages.flatMap((page) => page.items).find((row) => row.id === id),
		initialDataUpdatedAt: list?.dataUpdatedAt,
	});
}

export const useUnreadMessages = () =>
	useQuery({ queryKey: ["threads", "unread"], queryFn: fetchUnreadMessages }).data?.count ?? 0;

export function useEndThread(id) {
	const { t } = useTranslation();
	return useAction(() => endThread(id), {
		changes: ["threads", "listings"],
		ask: {
			title: t("chat.end.title"),
			message: t("chat.end.message"),
			confirmLabel: t("chat.end.confirm"),
			destructive: true,
		},
	});
}
