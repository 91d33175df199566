import {
	estimateCost,
	firstMonthOverBudget,
	planSchema,
	tryCheck,
} from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../src/stores/useConfirmStore";
import { today } from "../../utils/text/format";
import { formatEstimate, formatMonth } from "../../utils/text/hiringText";
import { useConfig } from "../shared/useConfig";
import { useBudget } from "./useHiring";

const EVERY_SPAN = ["shift", "week", "month", "whole"];

/**
 * For values as typed: the clean `plan`, its `estimate` and the `span` of it on show, or else the
 * `problem` that prevents one. `pick` takes one of `spanNames`.
 */
export function useCost(values) {
	const { t, i18n } = useTranslation();
	const { rates } = useConfig();
	const [picked, pick] = useState();
	const { value: plan, error } = tryCheck(planSchema, values);
	if (error) {
		const [field, message] = Object.entries(error.fields(i18n.language))[0];
		const problem = `${t(`hiring.plan.${field}`, t("hiring.plan.title"))}: ${message}`;
		return {
			problem,
			pick,
			spanName: picked,
			spanNames: values.period === "same_day" ? [] : EVERY_SPAN,
		};
	}
	const estimate = estimateCost(plan, rates);
	const spanName = estimate.spans[picked] ? picked : estimate.usualSpan;
	const spanNames = Object.keys(estimate.spans);
	return { plan, estimate, pick, spanName, spanNames, span: estimate.spans[spanName] };
}

/** A sentence, if filling a plan would pass the shop's budget. `postId` is the post being edited. */
export function useBudgetWarning(shop, { plan, estimate }, postId) {
	const { t } = useTranslation();
	const from = plan?.startDate > today() ? plan.startDate : today();
	const { data: budget } = useBudget(shop, from, postId);
	const over = budget && estimate && firstMonthOverBudget(estimate.byMonth, budget);
	if (!over) return undefined;
	const isEstimate = estimate.spans.whole.estimated.length > 0;
	return t("hiring.budget.warning", {
		month: formatMonth(over.month),
		total: formatEstimate(over.total, isEstimate),
		excess: formatEstimate(over.excess, isEstimate),
	});
}

/** For the post editor. `mayPublish()` asks first if the post would pass the budget. */
export function usePostCost({ values, shop, post }) {
	const { t } = useTranslation();
	const cost = useCost({ ...values, fiveOrMoreStaff: shop.fiveOrMoreStaff });
	const overBudget = useBudgetWarning(shop, cost, post?.id);
	const question = {
		title: t("hiring.budget.ask"),
		message: overBudget,
		confirmLabel: t("hiring.budget.anyway"),
	};
	return { cost, overBudget, mayPublish: () => !overBudget || confirm(question) };
}
