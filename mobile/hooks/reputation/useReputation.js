import { MINUTE_MS } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { giveConsents, withdrawConsent } from "../../services/privacyService";
import {
	fetchFeedback,
	fetchOwnTrackRecord,
	fetchReputation,
	fetchTrackRecord,
	giveFeedback,
} from "../../services/reputationService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useAction } from "../shared/useAction";

export const useFeedback = (hireId) =>
	useQuery({ queryKey: ["feedback", hireId], queryFn: () => fetchFeedback(hireId) });

/** `run(tags)` stores the user's tags for the other side of a hire. */
export function useGiveFeedback(hireId, onDone) {
	const { t } = useTranslation();
	return useAction((tags) => giveFeedback(hireId, tags), {
		changes: ["feedback"],
		success: t("common.saved"),
		onDone,
	});
}

export const useReputation = (shopId) =>
	useQuery({
		queryKey: ["reputation", shopId],
		queryFn: () => fetchReputation(shopId),
		staleTime: MINUTE_MS,
	});

export const useTrackRecord = (seekerId) =>
	useQuery({
		queryKey: ["trackRecord", seekerId],
		queryFn: () => fetchTrackRecord(seekerId),
		staleTime: MINUTE_MS,
	});

export const useOwnTrackRecord = () =>
	useQuery({ queryKey: ["trackRecord", "own"], queryFn: fetchOwnTrackRecord });

/** `run(isShared)` gives or withdraws the seeker's consent to showing owners their track record. */
export const useShareTrackRecord = () =>
	useAction(
		(isShared) => (isShared ? giveConsents(["trackRecord"]) : withdrawConsent("trackRecord")),
		{ changes: ["consents"] },
	);
