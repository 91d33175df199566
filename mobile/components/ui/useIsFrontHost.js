import { useEffect, useId } from "react";

/**
 * Says whether this toast or confirm host is the most recently mounted of those in `store`. Each
 * dialog has its own hosts, because a modal covers whatever the root draws and iOS will not open a
 * second modal beside it. Only the front host should draw anything.
 */
export function useIsFrontHost(useStore) {
	const id = useId();
	useEffect(() => {
		useStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
		return () => useStore.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
	}, [useStore, id]);
	return useStore(({ hosts }) => hosts.at(-1) === id);
}
