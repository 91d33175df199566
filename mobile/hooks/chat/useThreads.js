import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
	endThread,
	fetchThreads,
	fetchUnreadMessages,
	threadQuery,
} from "../../services/threadService";
import { useOutboxStore } from "../../src/stores/useOutboxStore";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";

const LIST = ["threads", "list"];

const rowsOf = (list) => list?.pages.flatMap((page) => page.items) ?? [];

export const useThreads = () => usePagedQuery(LIST, fetchThreads);

/**
 * A thread. It starts from its row in the list, so the room opens at once, even with no signal.
 * That row is also used in place of an older cached answer, until a new answer comes.
 */
export function useThread(id) {
	const list = useQueryClient().getQueryState(LIST);
	const row = rowsOf(list?.data).find((thread) => thread.id === id);
	const query = useQuery({
		...threadQuery(id),
		initialData: row,
		initialDataUpdatedAt: list?.dataUpdatedAt,
	});
	return row?.lastSeq > query.data?.lastSeq ? { ...query, data: row } : query;
}

/** Whether all of a thread has been read on this device, though the server may not have heard. */
export const isReadHere = (thread, reads) => reads[thread.id] >= thread.lastSeq;

export function useUnreadMessages() {
	const { data } = useQuery({ queryKey: ["threads", "unread"], queryFn: fetchUnreadMessages });
	const reads = useOutboxStore((outbox) => outbox.reads);
	const readHere = rowsOf(useQueryClient().getQueryData(LIST))
		.filter((thread) => isReadHere(thread, reads))
		.reduce((sum, thread) => sum + thread.unreadCount, 0);
	return Math.max(0, (data?.count ?? 0) - readHere);
}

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
