import { MINUTE_MS, savedCandidateSchema } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import {
	fetchPastHires,
	fetchSavedCandidates,
	fetchSavedMarks,
	forgetCandidate,
	saveCandidate,
} from "../../services/candidateService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useSchemaForm } from "../shared/useSchemaForm";

export const usePastHires = () => usePagedQuery(["candidates", "hired"], fetchPastHires);

export const useSavedCandidates = () =>
	usePagedQuery(["candidates", "saved"], fetchSavedCandidates);

/**
 * Returns whether a seeker is saved, and the action that toggles that. All rows share one query.
 */
export function useSavedMark(seekerId) {
	const { t } = useTranslation();
	const { data: mark } = useQuery({
		queryKey: ["candidates", "marks"],
		queryFn: fetchSavedMarks,
		select: (marks) => marks.find((saved) => saved.seekerId === seekerId),
		// Without this, every row that scrolls into view would refetch. Saving or forgetting a candidate
		// refreshes the query anyway.
		staleTime: MINUTE_MS,
	});
	const save = useAction(() => saveCandidate(seekerId), {
		changes: ["candidates"],
		success: t("hiring.candidates.saved"),
	});
	const forget = useAction(() => forgetCandidate(seekerId), {
		changes: ["candidates"],
		ask: mark?.hasNote && {
			title: t("hiring.candidates.forgetTitle"),
			message: t("hiring.candidates.forgetMessage"),
			confirmLabel: t("hiring.candidates.forget"),
			destructive: true,
		},
	});
	return { isSaved: Boolean(mark), toggle: mark ? forget : save };
}

export const useNoteForm = ({ seekerId, note }, onDone) =>
	useSchemaForm({
		schema: savedCandidateSchema,
		defaultValues: { note },
		changes: ["candidates"],
		save: (fields) => saveCandidate(seekerId, fields),
		onDone,
	});
