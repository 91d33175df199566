import { api } from "./httpClient";

export const fetchSavedPosts = (cursor) => api.get("/me/saved-posts", { cursor });

export const fetchSavedPostIds = async () => (await api.get("/me/saved-posts/ids")).ids;

export const setPostSaved = (id, isSaved) =>
	isSaved ? api.put(`/posts/${id}/saved`) : api.delete(`/posts/${id}/saved`);

export const fetchSavedSearches = (cursor) => api.get("/saved-searches", { cursor });

export const saveSearch = (search) => api.post("/saved-searches", search);

export const deleteSavedSearch = (id) => api.delete(`/saved-searches/${id}`);
