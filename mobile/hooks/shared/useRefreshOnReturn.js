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
	const refresh = useEffectEvent((returnedAt) => {
		// A screen's first opening counts as a return too, and its own request may have been answered.
		const predicate = ({ state }) => state.dataUpdatedAt < returnedAt;
		const filters = { queryKey, exact: true, type: "active", predicate };
		if (navigation.isFocused()) queryClient.refetchQueries(filters, { cancelRefetch: false });
	});
	useEffect(
		() =>
			navigation?.addListener("focus", () => {
				const returnedAt = Date.now();
				setTimeout(() => refresh(returnedAt), SETTLE_MS);
			}),
		[navigation],
	);
}
