import { api } from "./httpClient";

export const fetchPastHires = (cursor) => api.get("/past-hires", { cursor });

export const fetchSavedCandidates = (cursor) => api.get("/saved-candidates", { cursor });

export const fetchSavedMarks = async () => (await api.get("/saved-candidates/marks")).marks;

export const saveCandidate = (seekerId, fields = {}) =>
	api.put(`/saved-candidates/${seekerId}`, fields);

export const forgetCandidate = (seekerId) => api.delete(`/saved-candidates/${seekerId}`);
