import { useEffect, useId } from "react";

/**
 * Whether this is the last mounted of the hosts listed in `store`. A modal covers whatever the
 * root shows, and iOS will not open a second one beside it, so each dialog has hosts of its own.
 */
export function useIsFrontHost(useStore) {
	const id = useId();
	useEffect(() => {
		useStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
		return () => useStore.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
	}, [useStore, id]);
	return useStore(({ hosts }) => hosts.at(-1) === id);
}
