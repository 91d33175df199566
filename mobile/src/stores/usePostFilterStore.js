import {
	DEFAULT_RADIUS_KM,
	filtersInUse,
	tradeItems,
	tradesWanted,
} from "@local-part-time-job/domain";
import { createPersonalStore } from "./personalStore";

/** Every filter but the radius, turned off. */
const NO_POST_FILTERS = {
	q: "",
	category: [],
	period: null,
	specialty: [],
	weekdays: [],
	timeOfDay: [],
	minWage: null,
	beginnersWelcome: null,
	paidSameDay: null,
	shopChecked: null,
};

/** Home's filters, under the names that `GET /posts` takes. */
export const usePostFilterStore = createPersonalStore("jobFilters", () => ({
	...NO_POST_FILTERS,
	radiusKm: DEFAULT_RADIUS_KM,
}));

/**
 * Changes Home's filters. Removing a category also removes its specialties, which would otherwise
 * keep the list limited to that category.
 */
export const setPostFilters = (changes) =>
	usePostFilterStore.setState((before) => {
		const next = { ...before, ...changes };
		const offered = tradeItems("specialties", next.category);
		return { ...next, specialty: next.specialty.filter((id) => offered.includes(id)) };
	});

export const clearPostFilters = () => setPostFilters(NO_POST_FILTERS);

/** Turns a saved search into Home's filters, which allow only one period at a time. */
export const filtersOfSearch = ({ radiusKm, period, ...search }) => ({
	...NO_POST_FILTERS,
	...filtersInUse(search),
	category: tradesWanted(search).categories,
	period: period?.length === 1 ? period[0] : null,
	radiusKm,
});

export const countPostFilters = (filters) =>
	Object.keys(NO_POST_FILTERS).filter((name) => String(filters[name] ?? "") !== "").length;
