import { createPersonalStore } from "./personalStore";

const KEPT = 8;

export const useRecentSearchStore = createPersonalStore("recentSearches", () => ({ searches: [] }));

export const rememberSearch = (q) =>
	useRecentSearchStore.setState(({ searches }) => ({
		searches: [q, ...searches.filter((other) => other !== q)].slice(0, KEPT),
	}));

export const forgetSearches = () => useRecentSearchStore.setState({ searches: [] });
