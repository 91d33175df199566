import { budgetOverrun, estimateCost, planSchema, tryCheck } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatOverrun, notBeforeToday } from "../../utils/text/hiringText";
import { useConfig } from "../shared/useConfig";
import { useBudgetQuestion } from "./useBudgetQuestion";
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
export function useBudgetWarning(shop, { plan }, postId) {
	const { rates } = useConfig();
	const from = notBeforeToday(plan?.startDate);
	const { data: budget } = useBudget(shop, from, postId);
	const overrun = budget && plan && budgetOverrun({ post: plan, from }, budget, rates);
	return overrun ? formatOverrun(overrun) : undefined;
}

const planOfPost = ({ values, shop }) => ({ ...values, fiveOrMoreStaff: shop.fiveOrMoreStaff });

/** The post editor's live `cost`, and a sentence if it is `overBudget`. */
export function usePostCost(editor) {
	const cost = useCost(planOfPost(editor));
	return { cost, overBudget: useBudgetWarning(editor.shop, cost, editor.post?.id) };
}

/** `useBudgetQuestion` for the post in the editor, as `allows(step)`. */
export function useEditorBudgetQuestion(editor) {
	const { shop, post } = editor;
	const question = useBudgetQuestion();
	function allows(step) {
		const { value: plan } = tryCheck(planSchema, planOfPost(editor));
		// Terms that make no plan are refused by the form, which names the field.
		if (!plan) return true;
		const edited = { ...plan, id: post?.id, shopId: shop.id };
		return question.allows(step, edited, { before: step === "save" && post });
	}
	return { ...question, allows };
}
