import { applyFormFor, MINUTE_MS, quickResume } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import {
	applyToPost,
	fetchApplication,
	fetchAppliedMarks,
	fetchMyStandings,
	withdrawFrom,
} from "../../services/applicationService";
import { refreshTopics } from "../../services/queryCache";
import { createResume } from "../../services/resumeService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useSchemaForm } from "../shared/useSchemaForm";
import { termsOfPost, wasTurnedDown, writeOnSeenTerms } from "./seenTerms";
import { useQueryData } from "../shared/useQueryData";

/**
 * Lists one card for each post that the seeker has applied to or been offered. `view` is `{
 * standing?, via? }`.
 */
export const useMyStandings = (view) =>
	usePagedQuery(["applications", "standings", view], (cursor) =>
		fetchMyStandings({ ...view, cursor }),
	);

/** `data` is the seeker's card for a post, or null. */
export const useMyStandingOn = (postId, options) =>
	useQuery({
		queryKey: ["applications", "standing", postId],
		queryFn: async () => (await fetchMyStandings({ postId })).items[0] ?? null,
		...options,
	});

/**
 * Returns the seeker's standing on an open post, if they have applied. All rows share one query.
 */
export const useAppliedMark = (postId) =>
	useQueryData({
		queryKey: ["applications", "marks"],
		queryFn: fetchAppliedMarks,
		select: (marks) => marks.find((mark) => mark.postId === postId)?.status,
		// Without this, every row that scrolls into view would refetch. Any change to an application
		// refreshes the query anyway.
		staleTime: MINUTE_MS,
		retryOnMount: false,
	});

export const useApplication = (id) =>
	useQuery({ queryKey: ["applications", id], queryFn: () => fetchApplication(id) });

/**
 * The Apply form. It sends the terms that the screen opened with, so that the server refuses if
 * they have changed since.
 */
export function useApplyForm(post, resumeId, onDone) {
	const { t } = useTranslation();
	const [seen] = useState(() => termsOfPost(post));
	const asking = { postId: post.id, seen, confirmLabel: t("people.apply.anyway") };
	const words = {
		title: t("finding.resume.title", { name: useUser()?.displayName }),
		shop: t("finding.resume.shop"),
		role: t(`trade.category.${post.category}`),
		healthCertificate: t("posts.term.healthCertificate"),
	};

	const send = (answers) =>
		writeOnSeenTerms(asking, (seenTerms) => applyToPost(post.id, { ...answers, seenTerms }));

	async function sendWithNewResume(answers) {
		const { id } = await createResume(quickResume(answers, post.category, words));
		// If applying fails, the next try must not make a second resume.
		form.setValue("resumeId", id);
		return send({ ...answers, resumeId: id }).finally(() => void refreshTopics(["resumes"]));
	}

	const form = useSchemaForm({
		schema: applyFormFor(post),
		defaultValues: {
			resumeId,
			note: "",
			confirmsAdult: false,
			sharesPhone: false,
			months: null,
			hasHealthCertificate: null,
			healthCertificateExpiresOn: null,
		},
		save: (answers) => (answers.resumeId ? send(answers) : sendWithNewResume(answers)),
		changes: ["applications"],
		success: t("people.apply.sent"),
		onRefused: wasTurnedDown,
		onDone,
	});
	return { form, seen };
}

export function useWithdrawal(postId) {
	const { t } = useTranslation();
	return useAction(() => withdrawFrom(postId), {
		changes: ["applications", "offers", "hires"],
		ask: {
			title: t("people.mine.withdrawTitle"),
			message: t("people.mine.withdrawMessage"),
			confirmLabel: t("people.mine.withdraw"),
			cancelLabel: t("people.mine.keep"),
			destructive: true,
		},
		success: t("people.mine.withdrawn"),
	});
}
