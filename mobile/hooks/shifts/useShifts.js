import { addDays, clashesWith, datesToCompare, MINUTE_MS } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import {
	fetchAskBackChoice,
	fetchClockCode,
	fetchCover,
	fetchRoster,
	fetchShift,
	fetchShifts,
	fetchShiftsToCome,
	fetchStaff,
	fetchToday,
} from "../../services/shiftService";
import { today } from "../../utils/text/format";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useRefreshOnReturn } from "../shared/useRefreshOnReturn";

const TICK_MS = 15_000;
const CODE_REFRESH_MS = 20_000;

/**
 * Returns the time and updates it regularly, because a shift becomes late or over without any event
 * from the server.
 */
export function useNow() {
	const [now, setNow] = useState(Date.now);
	useEffect(() => {
		const timer = setInterval(() => setNow(Date.now()), TICK_MS);
		return () => clearInterval(timer);
	}, []);
	return now;
}

export const useShift = (id) =>
	useQuery({ queryKey: ["shifts", "one", id], queryFn: () => fetchShift(id) });

export const useShifts = (query) =>
	usePagedQuery(["shifts", "list", query], (cursor) => fetchShifts({ ...query, cursor }));

/**
 * Lists the worker's shifts from yesterday on. The date is left out of the key, so that the cached
 * list still opens offline the next day.
 */
export const useMyWork = () =>
	usePagedQuery(["shifts", "mine"], (cursor) =>
		fetchShifts({ as: "worker", view: "standing", from: addDays(today(), -1), cursor }),
	);

/** The shifts that the user is still to work, soonest first. */
export const useUpcomingShifts = () =>
	useQuery({
		queryKey: ["shifts", "upcoming"],
		queryFn: async () => (await fetchShifts({ as: "worker", view: "upcoming", limit: 100 })).items,
		meta: { stored: false },
	});

/** Lists the user's own shifts that overlap a post's hours. */
export function useClashes(post) {
	const dates = datesToCompare(post, today());
	const { data = [] } = useQuery({
		queryKey: ["shifts", "toCome", dates],
		queryFn: () => fetchShiftsToCome(dates),
		meta: { stored: false },
	});
	return clashesWith(post, data);
}

export function useToday() {
	const queryKey = ["shifts", "today"];
	useRefreshOnReturn(queryKey);
	return useQuery({ queryKey, queryFn: fetchToday, refetchInterval: MINUTE_MS });
}

export const useRoster = (query) =>
	useQuery({ queryKey: ["shifts", "roster", query], queryFn: () => fetchRoster(query) });

export const useStaff = (shopId) =>
	useQuery({
		queryKey: ["hires", "staff", shopId],
		queryFn: () => fetchStaff(shopId),
		meta: { stored: false },
	});

/**
 * The code is fetched at a fixed interval and not by its expiry time, so that a phone whose clock
 * is wrong still shows a valid code.
 */
export const useClockCode = (shopId) =>
	useQuery({
		queryKey: ["clockCode", shopId],
		queryFn: () => fetchClockCode(shopId),
		refetchInterval: CODE_REFRESH_MS,
		gcTime: 0,
		meta: { stored: false },
	});

export const useCoverPreview = (id) =>
	useQuery({
		queryKey: ["cover", id],
		queryFn: () => fetchCover(id),
		gcTime: 0,
		meta: { stored: false },
	});

export const useAskBackChoice = (hireId) =>
	useQuery({ queryKey: ["hires", "askBack", hireId], queryFn: () => fetchAskBackChoice(hireId) });
