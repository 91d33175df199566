import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { deleteResume, fetchResumes } from "../../services/resumeService";
import { useAction } from "../shared/useAction";

/** `data` is every resume of the user, the latest edited first. */
export const useResumes = () => useQuery({ queryKey: ["resumes"], queryFn: fetchResumes });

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
