import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
	fetchApplicantCounts,
	fetchApplicants,
	setApplicationStatus,
} from "../../services/applicationService";
import { changeOffer } from "../../services/offerService";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useClosePost } from "../posts/usePosts";

/** `view` is `{ sort, status? }`. */
export const useApplicants = (postId, view) =>
	usePagedQuery(["applicants", postId, view], (cursor) =>
		fetchApplicants(postId, { ...view, cursor }),
	);

export const useApplicantCounts = (postId) =>
	useQuery({
		queryKey: ["applicants", postId, "counts"],
		queryFn: () => fetchApplicantCounts(postId),
	});

/** An owner's decision. The hire that fills the last place goes on to offer closing the post. */
function useDecision(write) {
	const { t } = useTranslation();
	const close = useClosePost({
		ask: {
			title: t("people.applicants.filledTitle"),
			message: t("people.applicants.filledMessage"),
			confirmLabel: t("people.applicants.closePost"),
			cancelLabel: t("people.applicants.keepOpen"),
		},
	});
	return useAction(write, {
		changes: ["applications", "offers", "hires"],
		onDone: ({ fillsHeadcount, jobPostId }) => fillsHeadcount && close.run(jobPostId),
	});
}

/** `run(status)` */
export const useApplicationDecision = (id) =>
	useDecision((status) => setApplicationStatus(id, status));

/** `run(hired)` */
export const useOfferHire = (id) => useDecision((hired) => changeOffer(id, { hired }));
