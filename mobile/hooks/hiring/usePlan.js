import { planSchema, tryCheck, VENUES, wageFloor } from "@local-part-time-job/domain";
import { useEffect, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { usePlansStore } from "../../src/stores/usePlansStore";
import { today } from "../../utils/text/format";
import { useConfig } from "../shared/useConfig";
import { useCost } from "./useCost";
import { useSchemaForm } from "../shared/useSchemaForm";

/** Where a new plan starts: the last one worked on, or weekday lunches at the minimum wage. */
export function useStartingPlan(shop) {
	const { rates } = useConfig();
	const startDate = today();
	const { recent } = usePlansStore.getState();
	return {
		category: shop ? VENUES[shop.category].hires : "hall",
		specialty: null,
		period: "long",
		endDate: null,
		weekdays: [1, 2, 3, 4, 5],
		startTime: "11:00",
		endTime: "15:30",
		breakMinutes: null,
		hourlyWage: wageFloor({ startDate }, startDate, rates),
		headcount: 1,
		...recent,
		...(!(recent?.startDate >= startDate) && { startDate, endDate: null }),
		...(shop && { fiveOrMoreStaff: shop.fiveOrMoreStaff }),
	};
}

/** A plan's `form`, checked as it is typed, its `cost`, and the `lastPlan` that was a possible one. */
export function usePlanForm(defaultValues) {
	const form = useSchemaForm({ schema: planSchema, defaultValues });
	const { trigger } = form;
	const typed = JSON.stringify(useWatch({ control: form.control }));
	const values = useMemo(() => JSON.parse(typed), [typed]);
	useEffect(() => {
		trigger();
		const { value: recent } = tryCheck(planSchema, values);
		if (recent) usePlansStore.setState({ recent });
	}, [trigger, values]);
	const cost = useCost(values);
	const recent = usePlansStore((state) => state.recent);
	return { form, cost, lastPlan: cost.plan ?? recent };
}
