import { onlineManager, useMutation, useMutationState } from "@tanstack/react-query";
import { useEffect } from "react";
import { refreshAccount, setTopicMuted } from "../../services/accountService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { showToast } from "../../src/stores/useToastStore";

const mutationKey = ["muted topics"];

/**
 * Backs the notification switches. A tap shows at once, and taps are saved one at a time, in order.
 */
export function useMutedTopics() {
	const { t } = useTranslation();
	const stored = useUser()?.mutedTopics ?? [];
	useEffect(() => void refreshAccount(), []);
	const { mutate } = useMutation({
		mutationKey,
		mutationFn: setTopicMuted,
		scope: { id: "muted topics" },
		networkMode: "always",
		onError: (error) => showToast("error", error.message),
	});
	const unsaved = useMutationState({
		filters: { mutationKey, status: "pending" },
		select: ({ state }) => state.variables,
	});
	return {
		isMuted: (topic) =>
			unsaved.filter((tap) => tap.topic === topic).at(-1)?.isMuted ?? stored.includes(topic),
		setMuted: (topic, isMuted) =>
			onlineManager.isOnline()
				? mutate({ topic, isMuted })
				: showToast("error", t("common.offline")),
	};
}
