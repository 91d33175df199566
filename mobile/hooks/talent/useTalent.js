import { useQuery } from "@tanstack/react-query";
import {
	fetchRecommendations,
	fetchTalent,
	fetchTalentProfile,
} from "../../services/talentService";
import { usePagedQuery } from "../shared/usePagedQuery";

/** `data` is null if the user has no profile. */
export const useTalentProfile = (options) =>
	useQuery({ queryKey: ["talentProfile"], queryFn: fetchTalentProfile, ...options });

export const useTalent = (search) =>
	usePagedQuery(["talent", search], (cursor) => fetchTalent({ ...search, cursor }));

export const useRecommendations = (postId, radiusKm) =>
	usePagedQuery(["recommendations", postId, radiusKm], () =>
		fetchRecommendations(postId, { radiusKm }),
	);
