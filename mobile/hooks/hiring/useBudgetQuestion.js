import { budgetOverrun, monthOf } from "@local-part-time-job/domain";
import { onlineManager } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { fetchBudget } from "../../services/hiringService";
import { ApiError } from "../../services/httpClient";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { formatOverrun, notBeforeToday } from "../../utils/text/hiringText";
import { useConfig } from "../shared/useConfig";

/**
 * `allows(step, post, options)` resolves to whether to go on with a step that adds cost: "publish",
 * "save", "reopen" or "hire". It asks the owner first if the step would exceed the shop's budget,
 * or if the budget could not be checked.
 *
 * - `options.firstDay` is the day on which the person being hired starts.
 * - `options.before` is the post before an edit, so that an edit which adds no cost asks nothing.
 */
export function useBudgetQuestion() {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const [pending, setPending] = useState(false);
	const running = useRef(false);

	async function doubtAbout(step, post, { firstDay, before } = {}) {
		const from = notBeforeToday(firstDay ?? post.startDate);
		setPending(true);
		try {
			const query = { month: monthOf(from), exceptPostId: post.id };
			const budget = await fetchBudget(post.shopId, query);
			const change = { post, from, before, ...(step === "hire" && { people: 1 }) };
			const overrun = budgetOverrun(change, budget, rates);
			return overrun && { title: t(`hiring.budget.ask.${step}`), message: formatOverrun(overrun) };
		} catch (error) {
			if (!(error instanceof ApiError)) throw error;
			return { title: t("hiring.budget.unchecked"), message: error.message };
		} finally {
			setPending(false);
		}
	}

	async function ask(step, ...change) {
		const doubt = await doubtAbout(step, ...change);
		return !doubt || confirm({ ...doubt, confirmLabel: t(`hiring.budget.anyway.${step}`) });
	}

	async function allows(...request) {
		// While offline there is nothing to ask, because the write itself is blocked with a message.
		if (!onlineManager.isOnline()) return true;
		if (running.current) return false;
		running.current = true;
		return ask(...request).finally(() => (running.current = false));
	}
	return { allows, pending };
}
