import { useInfiniteQuery } from "@tanstack/react-query";
import { useRefreshOnReturn } from "./useRefreshOnReturn";

const allItems = ({ pages }) => pages.flatMap((page) => page.items);

/** A list that the server pages by cursor. Its `data` is the items of every page loaded so far. */
export function usePagedQuery(queryKey, fetchPage, options) {
	useRefreshOnReturn(queryKey);
	return useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam }) => fetchPage(pageParam),
		initialPageParam: null,
		getNextPageParam: (page) => page.nextCursor,
		select: allItems,
		...options,
	});
}
