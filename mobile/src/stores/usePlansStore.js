import { createPersonalStore } from "./personalStore";

export const MOST_PLANS = 3;

/** The `plans` being compared, and the `recent` one that each hiring tool opens with. */
export const usePlansStore = createPersonalStore("plans", () => ({ plans: [], recent: null }));

const changePlans = (change) => usePlansStore.setState(({ plans }) => ({ plans: change(plans) }));

/** Replaces the plan at `index`, or adds one if that is past the end. */
export const putPlan = (index, plan) =>
	changePlans((plans) => [...plans.slice(0, index), plan, ...plans.slice(index + 1)]);

export const removePlan = (index) => changePlans((plans) => plans.filter((_, at) => at !== index));
