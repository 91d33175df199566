import { api } from "./httpClient";

/** Resolves to null for a seeker who has not made a profile yet. */
export const fetchTalentProfile = () =>
	api.get("/me/profile").catch((error) => {
		if (error.status === 404) return null;
		throw error;
	});

export const fetchTalentProfileToEdit = () => api.getToEdit("/me/profile");

export const saveTalentProfile = (changes, version) => api.put("/me/profile", changes, version);

export const fetchTalent = (query) => api.get("/talent", query);

export const fetchRecommendations = (postId, query) =>
	api.get(`/posts/${postId}/recommendations`, query);
