import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { queryClient } from "../../services/queryCache";

/**
 * Fetches a query again when the user comes back to its screen, which stayed mounted meanwhile. The
 * server sends no event when a stranger changes something, such as closing a nearby post.
 */
export function useRefreshOnReturn(queryKey) {
	const navigation = use(NavigationContext);
	const refresh = useEffectEvent(() =>
		queryClient.refetchQueries({ queryKey, exact: true, type: "active" }, { cancelRefetch: false }),
	);
	useEffect(() => {
		// The refetch waits until the screen has been drawn, because starting it would delay that frame.
		const afterFrame = () => requestAnimationFrame(() => setTimeout(() => refresh()));
		return navigation?.addListener("focus", afterFrame);
	}, [navigation]);
}
