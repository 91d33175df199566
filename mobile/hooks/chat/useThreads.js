import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
	endThread,
	fetchThreads,
	fetchUnreadMessages,
	threadQuery,
} from "../../services/threadService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useOutboxStore } from "../../src/stores/useOutboxStore";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";

const LIST = ["threads", "list"];

const rowsOf = (list) => list?.pages.flatMap((page) => page.items) ?? [];

export const useThreads = () => usePagedQuery(LIST, fetchThreads);

/**
 * Fetches a thread. Its row in the chat list is the initial data, so the room opens at once, even
 * offline. That row is also used whenever it has a later message than the cached thread.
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

/**
 * Says whether a whole thread has been read on this device, even if the server does not know yet.
 */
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
