import { useQuery } from "@tanstack/react-query";
import { fetchNotices, fetchUnreadNotices } from "../services/noticeService";
import { usePagedQuery } from "./usePagedQuery";

const NONE = { count: 0, byKind: {} };

export const useNotices = () => usePagedQuery(["notices", "list"], fetchNotices);

export const useUnreadNotices = () =>
	useQuery({ queryKey: ["notices", "unread"], queryFn: fetchUnreadNotices }).data ?? NONE;
