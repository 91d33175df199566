import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { changeAccount } from "../../services/accountService";
import { fetchNotices, fetchUnreadNotices, markNoticesRead } from "../../services/noticeService";
import { refreshTopics } from "../../services/queryCache";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { showToast } from "../../src/stores/useToastStore";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useQueryData } from "../shared/useQueryData";

const NONE = { count: 0, byKind: {} };

export const useNotices = () => usePagedQuery(["notices", "list"], fetchNotices);

export const useUnreadNotices = () =>
	useQueryData({ queryKey: ["notices", "unread"], queryFn: fetchUnreadNotices }) ?? NONE;

/**
 * Marks notices as read as a side effect of opening something. If that fails, they stay unread and
 * no error is shown.
 */
export const markSeen = (selection) =>
	markNoticesRead(selection).then(
		() => refreshTopics(["notices"]),
		() => {},
	);

/**
 * Returns a function that opens the `target` of an alert or notice, switching role first if needed.
 */
export function useOpenTarget() {
	const navigation = useNavigation();
	return useCallback(
		async ({ screen, params, role, noticeId }) => {
			if (noticeId) markSeen({ id: noticeId });
			try {
				if (role && role !== useSessionStore.getState().user.activeRole)
					await changeAccount({ activeRole: role });
				navigation.navigate(screen, params, { pop: true });
			} catch (error) {
				showToast("error", error.message);
			}
		},
		[navigation],
	);
}
