import { DEFAULT_RADIUS_KM, tradeItems } from "@local-part-time-job/domain";
import { createPersonalStore } from "./personalStore";

/** Every filter but the radius, turned off. */
const NO_JOB_FILTERS = {
	category: [],
	period: null,
	specialty: [],
	weekdays: [],
	timeOfDay: [],
	minWage: null,
	beginnersWelcome: null,
};

/** Home's filters, under the names that `GET /posts` takes. */
export const useJobFilterStore = createPersonalStore("jobFilters", () => ({
	...NO_JOB_FILTERS,
	radiusKm: DEFAULT_RADIUS_KM,
}));

/** A specialty goes with its category: left behind, it would hide every job. */
export const setJobFilters = (changes) =>
	useJobFilterStore.setState((before) => {
		const next = { ...before, ...changes };
		const offered = tradeItems("specialties", next.category);
		return { ...next, specialty: next.specialty.filter((id) => offered.includes(id)) };
	});

export const clearJobFilters = () => setJobFilters(NO_JOB_FILTERS);

export const countJobFilters = (filters) =>
	Object.keys(NO_JOB_FILTERS).filter((name) => String(filters[name] ?? "") !== "").length;
