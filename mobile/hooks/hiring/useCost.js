import { budgetOverrun, estimateCost, planSchema, tryCheck } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatOverrun, notBeforeToday } from "../../utils/text/hiringText";
import { useConfig } from "../shared/useConfig";
import { useBudgetQuestion } from "./useBudgetQuestion";
import { useBudget } from "./useHiring";

const EVERY_SPAN = ["shift", "week", "month", "whole"];

/**
 * Estimates the cost of a form's values as typed. It returns the parsed `plan`, its `estimate` and
 * the `span` being shown, or else the `problem` that prevents an estimate. `pick` switches to
 * another of `spanNames`.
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

/**
 * Returns a warning if hiring everyone in the plan would exceed the shop's budget. `postId` is the
 * post being edited, whose stored cost must not be counted twice.
 */
export function useBudgetWarning(shop, { plan }, postId) {
	const { rates } = useConfig();
	const from = notBeforeToday(plan?.startDate);
	const { data: budget } = useBudget(shop, from, postId);
	const overrun = budget && plan && budgetOverrun({ post: plan, from }, budget, rates);
	return overrun ? formatOverrun(overrun) : undefined;
}

const planOfPost = ({ values, shop }) => ({ ...values, fiveOrMoreStaff: shop.fiveOrMoreStaff });

/**
 * Returns the `cost` of the post in the editor, and a warning as `overBudget` if it is too high.
 */
export function usePostCost(editor) {
	const cost = useCost(planOfPost(editor));
	return { cost, overBudget: useBudgetWarning(editor.shop, cost, editor.post?.id) };
}

/** Adapts `useBudgetQuestion` to the post in the editor, so that `allows` takes only the step. */
export function useEditorBudgetQuestion(editor) {
	const { shop, post } = editor;
	const question = useBudgetQuestion();
	function allows(step) {
		const { value: plan } = tryCheck(planSchema, planOfPost(editor));
		// Invalid terms cannot be costed. The form will refuse them and point to the faulty field.
		if (!plan) return true;
		const edited = { ...plan, id: post?.id, shopId: shop.id };
		return question.allows(step, edited, { before: step === "save" && post });
	}
	return { ...question, allows };
}
