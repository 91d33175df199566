import { createPersonalStore } from "./personalStore";

export const PLAN_NAMES = ["A", "B", "C"];

/** Version 1 kept the terms last edited in `recent`, separately from the plans being compared. */
function migrate({ plans, recent }) {
	const index = plans.findIndex((plan) => JSON.stringify(plan) === JSON.stringify(recent));
	if (index >= 0) return { plans, current: index };
	const hasRoom = recent && plans.length < PLAN_NAMES.length;
	return hasRoom ? { plans: [...plans, recent], current: plans.length } : { plans, current: 0 };
}

/** The calculator's `plans`, and the index of the `current` one, whose terms are in its form. */
export const usePlansStore = createPersonalStore("plans", () => ({ plans: [], current: 0 }), {
	version: 2,
	migrate,
});

export const keepCurrentPlan = (plan) =>
	usePlansStore.setState(({ plans, current }) => ({
		plans: [...plans.slice(0, current), plan, ...plans.slice(current + 1)],
	}));

export const selectPlan = (current) => usePlansStore.setState({ current });

/** A new plan starts as a copy of the current one, and takes its place in the form. */
export const addPlan = () =>
	usePlansStore.setState(({ plans, current }) => ({
		plans: [...plans, plans[current]],
		current: plans.length,
	}));

export const removeCurrentPlan = () =>
	usePlansStore.setState(({ plans, current }) => ({
		plans: plans.filter((_, index) => index !== current),
		current: Math.max(0, current - 1),
	}));
