import {
	groupDigits,
	planFromToday,
	planSchema,
	tryCheck,
	VENUES,
	wageFloor,
} from "@local-part-time-job/domain";
import { useEffect, useMemo } from "react";
import { useWatch } from "react-hook-form";
import {
	addPlan,
	keepCurrentPlan,
	removeCurrentPlan,
	selectPlan,
	usePlansStore,
} from "../../src/stores/usePlansStore";
import { today } from "../../utils/text/format";
import { useConfig } from "../shared/useConfig";
import { useSchemaForm } from "../shared/useSchemaForm";
import { useCost } from "./useCost";

const LUNCHES = { startTime: "11:00", endTime: "15:30", breakMinutes: null };

/**
 * Returns the values that the form opens with: the current plan, or if there is none, weekday lunch
 * shifts at the minimum wage.
 */
function startingValues(shop, rates) {
	const { plans, current } = usePlansStore.getState();
	const startDate = today();
	const plan = plans[current]
		? planFromToday(plans[current], startDate)
		: {
				category: shop ? VENUES[shop.category].hires : "hall",
				specialty: null,
				period: "long",
				startDate,
				endDate: null,
				weekdays: [1, 2, 3, 4, 5],
				...LUNCHES,
				hourlyWage: wageFloor({ startDate }, startDate, rates),
				headcount: 1,
				fiveOrMoreStaff: false,
			};
	return { ...plan, hourlyWage: groupDigits(plan.hourlyWage) };
}

/**
 * Picks out what the going rate and the reach need from the typed terms, so that both still work
 * while the wage is blank or the hours are invalid. `days` is undefined if the dates or weekdays
 * are invalid.
 */
function marketOf(values) {
	const anyPay = { ...LUNCHES, hourlyWage: 1, headcount: 1 };
	return {
		category: values.category,
		hourlyWage: tryCheck(planSchema.shape.hourlyWage, values.hourlyWage).value,
		days: tryCheck(planSchema, { ...values, ...anyPay }).value,
	};
}

/**
 * Runs the cost calculator. Its one `form` edits the `current` one of the `plans` and is checked as
 * it is typed. `cost` and `market` follow the form. Every plan is costed with the shop's number of
 * staff, as its post will be.
 */
export function usePlans(shop) {
	const { rates } = useConfig();
	const form = useSchemaForm({ schema: planSchema, defaultValues: startingValues(shop, rates) });
	const { trigger } = form;
	const typed = JSON.stringify(useWatch({ control: form.control }));
	const values = useMemo(() => JSON.parse(typed), [typed]);
	useEffect(() => {
		trigger();
		const { value: plan } = tryCheck(planSchema, values);
		if (plan) keepCurrentPlan(plan);
	}, [trigger, values]);

	const atShop = (plan) => (shop ? { ...plan, fiveOrMoreStaff: shop.fiveOrMoreStaff } : plan);
	const { plans, current } = usePlansStore();
	const thenShow = (change) => (index) => {
		change(index);
		form.reset(startingValues(shop, rates));
	};
	return {
		form,
		cost: useCost(atShop(values)),
		market: marketOf(values),
		plans: plans.map((plan, index) =>
			atShop(index === current ? plan : planFromToday(plan, today())),
		),
		current,
		select: thenShow(selectPlan),
		add: thenShow(addPlan),
		remove: thenShow(removeCurrentPlan),
	};
}
