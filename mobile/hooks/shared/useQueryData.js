import { useQuery } from "@tanstack/react-query";

/** Gives a query's data alone, so that a refetch which changes nothing draws nothing again. */
export const useQueryData = (options) =>
	useQuery({ ...options, notifyOnChangeProps: ["data"] }).data;
