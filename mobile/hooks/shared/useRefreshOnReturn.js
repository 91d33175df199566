import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { queryClient } from "../../services/queryCache";

/** Starting the request at once would hold up the frames that bring the screen back. */
const SETTLE_MS = 200;

/**
 * Fetches a query again when the user comes back to its screen, which stayed mounted meanwhile. The
 * server sends no event when a stranger changes something, such as closing a nearby post.
 */
export function useRefreshOnReturn(queryKey) {
	const navigation = use(NavigationContext);
	const refresh = useEffectEvent(() =>
		queryClient.refetchQueries({ queryKey, exact: true, type: "active" }, { cancelRefetch: false }),
	);
	useEffect(
		() => navigation?.addListener("focus", () => setTimeout(() => refresh(), SETTLE_MS)),
		[navigation],
	);
}
