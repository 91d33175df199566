import {
	copyOfPost,
	firstShiftDay,
	hireDetails,
	proposedStretch,
} from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { decideOn, fetchApplicantCounts, fetchApplicants } from "../../services/applicationService";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { showToast } from "../../src/stores/useToastStore";
import { today } from "../../utils/text/format";
import { useBudgetQuestion } from "../hiring/useBudgetQuestion";
import { useClosePost } from "../posts/usePosts";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useSchemaForm } from "../shared/useSchemaForm";

/**
 * Lists one card for each person on each post. `view` is `{ postId?, shopId?, sort?, standing?,
 * via? }`.
 */
export const useApplicants = (view) =>
	usePagedQuery(["applicants", "cards", view], (cursor) => fetchApplicants({ ...view, cursor }));

/** `scope` is `{ postId?, shopId? }`. With neither, it counts across all of the owner's shops. */
export const useApplicantCounts = (scope) =>
	useQuery({
		queryKey: ["applicants", "counts", scope],
		queryFn: () => fetchApplicantCounts(scope),
	});

export const useReviewing = (card, onDone) =>
	useAction(() => decideOn(card, { status: "reviewed" }), {
		changes: ["applications", "offers"],
		onDone,
	});

export function useRejecting(card) {
	const { t } = useTranslation();
	return useAction(() => decideOn(card, { status: "rejected" }), {
		changes: ["applications", "offers"],
		ask: {
			title: t("people.applicants.rejectTitle", { name: card.displayName }),
			message: t("people.applicants.rejectMessage"),
			confirmLabel: t("people.applicants.reject"),
			cancelLabel: t("people.mine.keep"),
			destructive: true,
		},
	});
}

/**
 * Builds the form that hires the person on `card` on the given `terms`. It asks the owner before
 * going over the budget or the headcount. When a hire fills the last place, it offers to close the
 * post.
 */
export function useHiringForm(card, terms, onDone) {
	const { t } = useTranslation();
	const budget = useBudgetQuestion();
	const close = useClosePost({
		ask: {
			title: t("people.applicants.filledTitle"),
			message: t("people.applicants.filledMessage"),
			confirmLabel: t("people.applicants.closePost"),
			cancelLabel: t("people.applicants.keepOpen"),
		},
	});
	const [days] = useState(() => {
		const now = new Date();
		const stretch = proposedStretch(terms, now, card.hire) ?? {
			firstDay: today(),
			lastDay: today(),
		};
		return { firstDay: firstShiftDay(terms, stretch, now), lastDay: stretch.lastDay };
	});

	async function hire(details) {
		const decision = { ...details, status: "hired", seenTerms: copyOfPost(terms) };
		try {
			return await decideOn(card, { ...decision, withinHeadcount: true });
		} catch (error) {
			const question = {
				title: t("hires.make.fullTitle"),
				message: t("hires.make.fullMessage", { name: card.displayName }),
				confirmLabel: t("hires.make.anyway"),
			};
			if (error.code !== "headcount_full" || !(await confirm(question))) throw error;
			return decideOn(card, decision);
		}
	}

	const form = useSchemaForm({
		schema: hireDetails,
		defaultValues: { ...days, reportNote: "" },
		save: hire,
		changes: ["applications", "offers", "hires"],
		success: t("hires.make.done", { name: card.displayName }),
		onRefused({ code }) {
			if (code !== "invalid_transition") return code === "headcount_full";
			// Only a withdrawal makes hiring an invalid transition, so the seeker must have withdrawn.
			showToast("error", t("hires.make.withdrew", { name: card.displayName }));
			onDone();
			return true;
		},
		async onDone({ fillsHeadcount }) {
			if (fillsHeadcount) await close.run(card.postId);
			onDone();
		},
	});

	async function submit() {
		// A deleted post may have lost its shop too, and then there is no budget to check.
		const isToAsk = !terms.deleted && (await form.trigger());
		const post = { ...terms, id: card.postId, endDate: form.getValues("lastDay") };
		if (!isToAsk || (await budget.allows("hire", post, { firstDay: form.getValues("firstDay") })))
			await form.submit();
	}
	return { ...form, submit, pending: form.pending || budget.pending || close.pending };
}
