import { useQuery } from "@tanstack/react-query";
import { queryClient } from "../../services/queryCache";
import { deleteResume, fetchResumes } from "../../services/resumeService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useAction } from "../shared/useAction";

/** `data` is every resume of the user, the latest edited first. */
export const useResumes = () => useQuery({ queryKey: ["resumes"], queryFn: fetchResumes });

/**
 * Moves a resume that was just saved to the top of the cached list, because the seeker may send an
 * application before the list has been fetched again.
 */
export const listResumeFirst = (resume) =>
	queryClient.setQueryData(
		["resumes"],
		(held) => held && [resume, ...held.filter(({ id }) => id !== resume.id)],
	);

export function useDeleteResume({ id, title }) {
	const { t } = useTranslation();
	return useAction(() => deleteResume(id), {
		changes: ["resumes"],
		ask: {
			title: t("people.resumes.deleteTitle", { title }),
			message: t("people.resumes.deleteMessage"),
			confirmLabel: t("common.delete"),
			destructive: true,
		},
		success: t("people.resumes.deleted"),
	});
}
