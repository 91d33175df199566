import {
	estimateCost,
	planSchema,
	postFieldsOf,
	tryCheck,
	wageFloor,
} from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { usePlansStore } from "../src/stores/usePlansStore";
import { today } from "../utils/format";
import { useConfig } from "./useConfig";
import { useSchemaForm } from "./useSchemaForm";

/** For values as typed: the clean `plan` and its `estimate`, or the `problems` that prevent one. */
export function useEstimate(values) {
	const { i18n } = useTranslation();
	const { rates } = useConfig();
	const { value: plan, error } = tryCheck(planSchema, values);
	return error
		? { problems: Object.values(error.fields(i18n.language)) }
		: { plan, estimate: estimateCost(plan, rates) };
}

/** Where a new plan starts: the last one worked on, or weekday lunches at the minimum wage. */
export function useStartingPlan(shop) {
	const { rates } = useConfig();
	const startDate = today();
	const { recent } = usePlansStore.getState();
	return {
		category: shop?.category === "cafe" ? "cafe" : "hall",
		specialty: null,
		period: "long",
		endDate: null,
		weekdays: [1, 2, 3, 4, 5],
		startTime: "11:00",
		endTime: "15:30",
		breakMinutes: null,
		hourlyWage: wageFloor({ startDate }, startDate, rates),
		headcount: 1,
		holidayShifts: null,
		...recent,
		...(!(recent?.startDate >= startDate) && { startDate, endDate: null }),
		...(shop && { fiveOrMoreStaff: shop.fiveOrMoreStaff }),
	};
}

/** A plan's `form`, checked as it is typed, with what `useEstimate` gives for it. */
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
	return { form, ...useEstimate(values) };
}

/** `(plan) => …` opens the post editor, filled in. */
export function usePostFromPlan(shop) {
	const navigation = useNavigation();
	return (plan) =>
		navigation.navigate("PostEditor", {
			...(shop && { shopId: shop.id }),
			plan: JSON.stringify(postFieldsOf(plan)),
		});
}
